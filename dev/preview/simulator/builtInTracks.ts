import { calculateDistanceM, type Position } from '@ovoo/core';
import { minBy } from 'es-toolkit';
import type { LocationFix } from '../../../mobile/src/device';
import { generateDrive } from '../../tracks/generateDrive';
import { generateWalk } from '../../tracks/generateWalk';
import { GOBI_DESTINATIONS, ULAANBAATAR } from '../../tracks/gobiItinerary';
import { createRandomSource } from '../../tracks/randomSource';
import { SimulatedReceiver } from '../../tracks/SimulatedReceiver';

const MIN_DRIVE_DISTANCE_M = 20_000;
const DRIVE_STEP_M = 10;
const MAX_DRIVE_FIX_COUNT = 25_000;

interface BuiltInTrack {
  label: string;
  generateFixes(startPosition: Position, seed: number): LocationFix[];
}

function createWalk(label: string, lengthM: number): BuiltInTrack {
  return {
    label,
    generateFixes: (startPosition, seed) =>
      generateWalk({ seed, lengthM, startPosition, startTimeMs: 0 }),
  };
}

function generateDriveToNextDestination(startPosition: Position, seed: number): LocationFix[] {
  const getDistanceM = (position: Position): number => calculateDistanceM(startPosition, position);
  const candidates = GOBI_DESTINATIONS.filter(stop => getDistanceM(stop) > MIN_DRIVE_DISTANCE_M);
  const destination = minBy(candidates, getDistanceM) ?? ULAANBAATAR;
  const random = createRandomSource(seed);
  const receiver = new SimulatedReceiver(random, startPosition, destination.altitudeM, 0);
  const fixCount = Math.round(getDistanceM(destination) / DRIVE_STEP_M);
  return generateDrive(random, receiver, destination, Math.min(fixCount, MAX_DRIVE_FIX_COUNT));
}

/** Each track starts at the phone's current position, so consecutive tracks form one route. */
export const BUILT_IN_TRACKS: Record<string, BuiltInTrack> = {
  shortWalk: createWalk('Walk, 200 m', 200),
  longWalk: createWalk('Walk, 3 km', 3_000),
  drive: { label: 'Gobi drive', generateFixes: generateDriveToNextDestination },
};
