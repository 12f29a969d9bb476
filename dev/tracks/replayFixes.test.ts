import { calculateDistanceM, calculateRouteLength } from '@ovoo/core';
import { generateTourDays } from './generateTour';
import { generateWalk } from './generateWalk';
import { replayFixes } from './replayFixes';

const TOUR_OPTIONS = { seed: 1, pointCount: 900, pointsPerDay: 300 };

it('generates the same tour for a seed, with each day ending near its destination', () => {
  const days = [...generateTourDays(TOUR_OPTIONS)];
  expect([...generateTourDays(TOUR_OPTIONS)]).toEqual(days);
  expect([...generateTourDays({ ...TOUR_OPTIONS, seed: 2 })]).not.toEqual(days);
  for (const { fixes, destination } of days) {
    expect(calculateDistanceM(fixes.at(-1)!, destination)).toBeLessThan(3000);
  }
});

it('keeps every fix of a generated tour', async () => {
  const days = [...generateTourDays(TOUR_OPTIONS)];
  const result = await replayFixes(
    days.flatMap(day => day.fixes),
    'Asia/Ulaanbaatar',
  );
  expect(result.days).toEqual(
    days.map(({ localDate, fixes }) => ({
      localDate,
      pointCount: 300,
      lengthM: expect.closeTo(calculateRouteLength(fixes).lengthM, 3),
      gapLengthM: 0,
    })),
  );
});

it('records about 200 m of a 200 m walk, split at midnight in the given time zone', async () => {
  const walk = generateWalk({
    seed: 1,
    lengthM: 200,
    startTimeMs: Date.parse('2026-09-01T14:59:00Z'),
  });
  const { lengthM, days } = await replayFixes(walk, 'Asia/Seoul');
  expect(Math.abs(lengthM - 200)).toBeLessThan(30);
  expect(days.map(day => day.localDate)).toEqual(['2026-09-01', '2026-09-02']);
});
