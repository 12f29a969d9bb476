import { round } from 'es-toolkit';
import type { LocationFix } from '../device';

export const MAX_ACCURACY_M = 50;

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const GPS_ROLLOVER_MS = 1024 * WEEK_MS;
/** Covers a device clock whose date is set wrongly. */
const ROLLOVER_TOLERANCE_MS = 53 * WEEK_MS;
/** Later times have a local date that the API rejects. */
const MAX_FIX_TIME_MS = Date.UTC(9999, 11, 31);

/** NaN fails every comparison, so the range checks also reject non-finite values. */
function isWellFormed({ lat, lng, accuracyM, timeMs }: LocationFix): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (lat !== 0 || lng !== 0) &&
    accuracyM > 0 &&
    accuracyM < Infinity &&
    timeMs > 0 &&
    timeMs < MAX_FIX_TIME_MS
  );
}

function correctWeekRollover(timeMs: number, deviceTimeMs: number): number {
  const correctedTimeMs = timeMs + GPS_ROLLOVER_MS;
  return Math.abs(deviceTimeMs - correctedTimeMs) <= ROLLOVER_TOLERANCE_MS
    ? correctedTimeMs
    : timeMs;
}

function getValidMeasurement(value: number | null, minValue = -Infinity): number | null {
  return value !== null && Number.isFinite(value) && value >= minValue ? value : null;
}

/** Returns null if `fix` holds no position. The accuracy limit is left to `FixFilter`. */
export function normalizeLocationFix(fix: LocationFix, deviceTimeMs: number): LocationFix | null {
  // The filter measures distances between rounded coordinates, as the route length does.
  const normalizedFix: LocationFix = {
    lat: round(fix.lat, 7),
    lng: round(fix.lng, 7),
    accuracyM: fix.accuracyM,
    altitudeM: getValidMeasurement(fix.altitudeM),
    speedMps: getValidMeasurement(fix.speedMps, 0),
    timeMs: correctWeekRollover(Math.round(fix.timeMs), deviceTimeMs),
  };
  return isWellFormed(normalizedFix) ? normalizedFix : null;
}
