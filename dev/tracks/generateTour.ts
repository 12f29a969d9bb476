import type { TrackPoint } from '@ovoo/core';
import type { LocationFix } from '../../mobile/src/device';
import { createPointFactory } from '../../mobile/src/recording/pointFactory';
import { getLocalDate } from '../../mobile/src/records/localDate';
import { generateDrive } from './generateDrive';
import {
  GOBI_DESTINATIONS,
  ULAANBAATAR,
  ULAANBAATAR_UTC_OFFSET_MINUTES,
  type Waypoint,
} from './gobiItinerary';
import { createRandomSource } from './randomSource';
import { SimulatedReceiver } from './SimulatedReceiver';

const DAY_MS = 24 * 60 * 60_000;
const MAX_POINTS_PER_DAY = 25_000;
const ULAANBAATAR_CLOCK = { getUtcOffsetMinutes: () => ULAANBAATAR_UTC_OFFSET_MINUTES };

export interface TourOptions {
  seed: number;
  pointCount: number;
  /** At most 25,000, the default, which is a fix every second. Fewer points are farther apart. */
  pointsPerDay?: number;
  /** `YYYY-MM-DD` in Ulaanbaatar. */
  startDate?: string;
}

export interface TourDay {
  localDate: string;
  destination: Waypoint;
  fixes: LocationFix[];
}

/** Yields one day at a time. After nine days, the itinerary repeats with different tracks. */
export function* generateTourDays({
  seed,
  pointCount,
  pointsPerDay = MAX_POINTS_PER_DAY,
  startDate = '2026-09-01',
}: TourOptions): Generator<TourDay> {
  if (!Number.isInteger(pointsPerDay) || pointsPerDay < 1 || pointsPerDay > MAX_POINTS_PER_DAY) {
    throw new RangeError(
      `pointsPerDay must be an integer in 1-${MAX_POINTS_PER_DAY}, received ${pointsPerDay}`,
    );
  }
  const random = createRandomSource(seed);
  const firstMorningMs = Date.parse(`${startDate}T08:00:00+08:00`);
  const receiver = new SimulatedReceiver(random, ULAANBAATAR, ULAANBAATAR.altitudeM, 0);
  for (let dayIndex = 0; dayIndex * pointsPerDay < pointCount; dayIndex += 1) {
    receiver.timeMs = firstMorningMs + dayIndex * DAY_MS + Math.floor(random(0, 3600)) * 1000;
    const localDate = getLocalDate(ULAANBAATAR_CLOCK, receiver.timeMs);
    const destination = GOBI_DESTINATIONS[dayIndex % GOBI_DESTINATIONS.length] ?? ULAANBAATAR;
    const fixes = generateDrive(random, receiver, destination, pointsPerDay);
    yield { localDate, destination, fixes: fixes.slice(0, pointCount - dayIndex * pointsPerDay) };
  }
}

export function generateTourFixes(options: TourOptions): LocationFix[] {
  return [...generateTourDays(options)].flatMap(day => day.fixes);
}

/** Converts every fix as the recorder does in Ulaanbaatar's time zone. The ids are not seeded. */
export function createTrackPoints(projectId: string, fixes: readonly LocationFix[]): TrackPoint[] {
  return fixes.map(createPointFactory({ projectId, clock: ULAANBAATAR_CLOCK }));
}

export function generateTourPoints(projectId: string, options: TourOptions): TrackPoint[] {
  return createTrackPoints(projectId, generateTourFixes(options));
}
