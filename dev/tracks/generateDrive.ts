import { calculateDistanceM } from '@ovoo/core';
import { clamp } from 'es-toolkit';
import type { LocationFix } from '../../mobile/src/device';
import type { Waypoint } from './gobiItinerary';
import { createCorrelatedNoise, type RandomSource } from './randomSource';
import type { SimulatedReceiver } from './SimulatedReceiver';

/** Steps in this range exceed the recorder's 10 m sampling distance and are not gaps. */
const MIN_STEP_M = 11;
const MAX_STEP_M = 1200;
const MEAN_SPEED_MPS = 12;
const MIN_DETOUR_RATIO = 1.15;
const MEANDER_WAVELENGTH_M = 60_000;
const STOP_COUNT = 3;
const MAX_STOP_POINT_COUNT = 60;
const STOP_INTERVAL_MS = 30_000;

/**
 * Returns one day's `pointCount` fixes, all of which the recorder keeps. With at least 300 points,
 * the drive ends near `destination`.
 */
export function generateDrive(
  random: RandomSource,
  receiver: SimulatedReceiver,
  destination: Waypoint,
  pointCount: number,
): LocationFix[] {
  const stopPointCount = Math.min(MAX_STOP_POINT_COUNT, Math.floor(pointCount / 50));
  const stepCount = pointCount - STOP_COUNT * stopPointCount;
  const stepsPerLeg = Math.floor(stepCount / (STOP_COUNT + 1)) + 1;
  const routeLengthM = MIN_DETOUR_RATIO * calculateDistanceM(receiver.position, destination);
  const baseStepM = clamp(routeLengthM / stepCount, MIN_STEP_M, MAX_STEP_M);
  const getBendRadians = createCorrelatedNoise(random, 0.23, 200);
  const getDetourRadians = createCorrelatedNoise(random, 0.3, 5000);
  const getSpeedVariation = createCorrelatedNoise(random, 0.04, 500);
  const getMeanderRate = createCorrelatedNoise(random, 1.3, 6000);
  let meanderPhase = random(0, 2 * Math.PI);

  const fixes: LocationFix[] = [];
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const remainingStepCount = stepCount - stepIndex;
    const stepM = baseStepM * (1 + Math.abs(getSpeedVariation(baseStepM)));
    // The deviation from the direct heading spends the length that exceeds the direct distance.
    const directDistanceM = calculateDistanceM(receiver.position, destination);
    const deviation = Math.acos(
      Math.min(1, (1.05 * directDistanceM) / (remainingStepCount * baseStepM)),
    );
    meanderPhase += (2 * Math.PI * stepM * (1 + getMeanderRate(stepM))) / MEANDER_WAVELENGTH_M;
    const heading =
      receiver.getHeadingTo(destination) +
      deviation * 1.5 * Math.sin(meanderPhase) +
      getDetourRadians(stepM) +
      getBendRadians(stepM);
    receiver.altitudeM += (destination.altitudeM - receiver.altitudeM) / remainingStepCount;
    const fix = receiver.advancePosition(heading, stepM, Math.round(baseStepM / MEAN_SPEED_MPS));
    fixes.push(fix);

    if ((stepIndex + 1) % stepsPerLeg !== 0) continue;
    for (let stopIndex = 0; stopIndex < stopPointCount; stopIndex += 1) {
      receiver.timeMs += STOP_INTERVAL_MS;
      fixes.push({ ...fix, speedMps: 0, timeMs: receiver.timeMs });
    }
  }
  return fixes;
}
