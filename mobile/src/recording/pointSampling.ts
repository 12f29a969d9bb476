import { calculateDistanceM, type TimedPosition } from '@ovoo/core';
import type { LocationFix } from '../device';

const SAMPLE_DISTANCE_M = 10;
const SAMPLE_INTERVAL_MS = 30_000;
const STATIONARY_SPEED_MPS = 0.5;
const MIN_DRIFT_RADIUS_M = 20;

export interface SampledPosition extends TimedPosition {
  /** True if the point repeats the coordinates of the previous point. */
  isStationary?: boolean;
}

export type SampledFix = LocationFix & SampledPosition;

function getMovementThresholdM(previous: SampledPosition, fix: LocationFix): number {
  return previous.isStationary && fix.speedMps !== null && fix.speedMps < STATIONARY_SPEED_MPS
    ? Math.max(MIN_DRIFT_RADIUS_M, fix.accuracyM)
    : SAMPLE_DISTANCE_M;
}

/** Applies the rule "every 10 m or every 30 s". Returns null if `fix` is not kept. */
export function sampleLocationFix(
  previous: SampledPosition | undefined,
  fix: LocationFix,
): SampledFix | null {
  if (!previous || calculateDistanceM(previous, fix) >= getMovementThresholdM(previous, fix)) {
    return fix;
  }
  if (Math.abs(fix.timeMs - previous.timeMs) < SAMPLE_INTERVAL_MS) return null;
  return { ...fix, lat: previous.lat, lng: previous.lng, isStationary: true };
}
