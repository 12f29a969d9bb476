import type { Position } from '@ovoo/core';
import type { LocationFix } from '../../mobile/src/device';
import { createCorrelatedNoise, createRandomSource } from './randomSource';
import { SimulatedReceiver } from './SimulatedReceiver';

const WALKING_SPEED_MPS = 1.35;
const DALANZADGAD = { lat: 43.57, lng: 104.42, altitudeM: 1470 };

export interface WalkOptions {
  seed: number;
  lengthM: number;
  startTimeMs: number;
  startPosition?: Position;
}

/** Returns a fix every second. The recorder keeps about one in eight. */
export function generateWalk({
  seed,
  lengthM,
  startTimeMs,
  startPosition = DALANZADGAD,
}: WalkOptions): LocationFix[] {
  const random = createRandomSource(seed);
  const receiver = new SimulatedReceiver(
    random,
    startPosition,
    DALANZADGAD.altitudeM,
    startTimeMs - 1000,
  );
  const meanHeading = random(0, 2 * Math.PI);
  const getBendRadians = createCorrelatedNoise(random, 0.7, 300);
  return Array.from({ length: Math.ceil(lengthM / WALKING_SPEED_MPS) + 1 }, () =>
    receiver.advancePosition(meanHeading + getBendRadians(WALKING_SPEED_MPS), WALKING_SPEED_MPS, 1),
  );
}
