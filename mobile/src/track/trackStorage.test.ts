import { calculatePointChecksum, calculateRouteLength, type TrackPoint } from '@ovoo/core';
import { chunk, groupBy, partition, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createTrackPoints, generateTourPoints } from '../../../dev/tracks/generateTour';
import { createRandomSource } from '../../../dev/tracks/randomSource';
import { createTestTrack } from '../../test/recording/createTestTrack';
import {
  createFix,
  createMotion,
  getLatitude,
  START_TIME_MS,
} from '../../test/recording/testFixes';
import { listTrackPoints, listTrackTotals } from '../database/trackPointRepository';
import { listSummaryGeometries } from '../database/trackSummaryRepository';
import { loadRouteSummary, selectRouteTotals } from './routeSummary';

const MIDNIGHT_SECOND = 14 * 3600;

let track: Awaited<ReturnType<typeof createTestTrack>>;

beforeEach(async () => {
  track = await createTestTrack();
});

const loadSummary = () => loadRouteSummary(track.database, track.projectId);

async function listSummarySizes() {
  const summaries = await listSummaryGeometries(track.database, {
    projectId: track.projectId,
    localDate: null,
  });
  return summaries.map(summary => summary.pointCount);
}

/** Has stops, gaps, jumps, and times that cross midnight in both directions. */
function generateIrregularPoints(seed: number, pointCount: number) {
  const random = createRandomSource(seed);
  let second = MIDNIGHT_SECOND - 3000;
  let northM = 0;
  const fixes = range(pointCount).map(() => {
    second += Math.round(random(0, 1) < 0.01 ? random(-3000, 3000) : random(1, 8));
    northM += random(0, 1) < 0.02 ? 5000 : Math.max(0, random(-10, 40));
    return createFix(second, northM);
  });
  return createTrackPoints(track.projectId, fixes);
}

function calculateExpectedLength(points: TrackPoint[]) {
  const { lengthM, gapLengthM } = calculateRouteLength(
    points.map(point => ({ ...point, timeMs: Date.parse(point.recordedAt) })),
  );
  return { lengthM: expect.closeTo(lengthM, 5), gapLengthM: expect.closeTo(gapLengthM, 5) };
}

it('reports each day, and totals that exclude the segment between days', async () => {
  const firstDay = [createFix(0, 0), createFix(30, 100), createFix(60, 100), createFix(660, 1100)];
  await track.appendFixes([...firstDay, createFix(86_400, 5000), createFix(86_420, 5200)]);

  const summary = await loadSummary();
  expect(selectRouteTotals(summary, '2026-09-01')).toEqual({
    localDate: '2026-09-01',
    pointCount: 4,
    lengthM: expect.closeTo(1100, 1),
    gapLengthM: expect.closeTo(1000, 1),
    startTimeMs: START_TIME_MS,
    endTimeMs: START_TIME_MS + 660_000,
    durationMs: 660_000,
    movingTimeMs: 30_000,
    bounds: [104.42, 43.57, 104.42, getLatitude(1100)],
    firstPosition: { lat: 43.57, lng: 104.42 },
    lastPosition: { lat: getLatitude(1100), lng: 104.42 },
  });
  expect(selectRouteTotals(summary, null)).toMatchObject({
    pointCount: 6,
    lengthM: expect.closeTo(1300, 1),
    durationMs: 680_000,
    movingTimeMs: 50_000,
    firstPosition: { lat: 43.57 },
    lastPosition: { lat: getLatitude(5200) },
  });
  expect(selectRouteTotals(summary, '2026-09-03')).toBeNull();
});

it('equals a rebuild and the core route length for any insertion order, with repeats', async () => {
  const batchArbitrary = fc.record({
    offset: fc.nat(),
    size: fc.constantFrom(1, 2, 20, 500, 1200),
    stride: fc.integer({ min: 1, max: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.integer({ min: 1, max: 1800 }),
      fc.array(batchArbitrary, { minLength: 4 }),
      async (seed, pointCount, batches) => {
        const points = generateIrregularPoints(seed, pointCount);
        await track.deletePoints();
        await track.appendPoints(points);
        const rebuilt = await loadSummary();

        await track.deletePoints();
        const remainingPoints = new Set(points);
        for (const { offset, size, stride } of batches) {
          const batch = points
            .slice(offset % pointCount)
            .slice(0, size)
            .filter((_, index) => index % stride === 0);
          await track.appendPoints([...batch, batch[0]].reverse());
          batch.forEach(point => remainingPoints.delete(point));
        }
        for (const batch of chunk([...remainingPoints], 20)) await track.appendPoints(batch);

        const pointsByDate = groupBy(points, point => point.localDate);
        const expectedDays = rebuilt.days.map(day => ({
          ...day,
          ...calculateExpectedLength(pointsByDate[day.localDate]),
        }));
        expect((await loadSummary()).days).toEqual(expectedDays);
        expect(Math.max(...(await listSummarySizes()))).toBeLessThanOrEqual(500);
        expect(await listTrackTotals(track.database)).toEqual([
          {
            projectId: track.projectId,
            pointCount,
            pointChecksum: calculatePointChecksum(points.map(point => point.id)),
          },
        ]);
      },
    ),
    { seed: 5, numRuns: 25 },
  );
});

it('fills summaries to 500 points when points arrive one at a time', async () => {
  const points = generateTourPoints(track.projectId, { seed: 1, pointCount: 530 });
  for (const point of points) await track.appendPoints([point]);
  expect(await listSummarySizes()).toEqual([500, 30]);
  expect((await loadSummary()).total).toMatchObject(calculateExpectedLength(points));
});

it('does not fragment summaries when single points are inserted inside a day', async () => {
  const points = createTrackPoints(track.projectId, createMotion({ count: 1600 }));
  const [latePoints, storedPoints] = partition(points, point => points.indexOf(point) % 16 === 0);
  await track.appendPoints(storedPoints);
  for (const point of latePoints.slice(0, 60)) await track.appendPoints([point]);
  expect(Math.min(...(await listSummarySizes()))).toBeGreaterThanOrEqual(250);
});

it('reads a linear number of rows for pages that interleave with stored points', async () => {
  const points = generateTourPoints(track.projectId, { seed: 2, pointCount: 20_000 });
  await track.appendPoints(points.filter((_, index) => index % 2 === 0));
  const pages = chunk(
    points.filter((_, index) => index % 2 === 1),
    1000,
  );
  const statements = await track.recordStatements(async () => {
    for (const page of pages) await track.appendPoints(page);
  });
  expect(statements.reduce((sum, { rowCount }) => sum + rowCount, 0)).toBeLessThan(
    2 * points.length,
  );
});

it('lists stored points unchanged, in id order, within the requested bounds', async () => {
  const points = generateTourPoints(track.projectId, { seed: 3, pointCount: 600 });
  await track.appendPoints(sortBy(points, ['accuracyM']));
  const listPoints = (query: object) =>
    listTrackPoints(track.database, track.projectId, { limit: 1000, ...query });

  expect(await listPoints({})).toEqual(points);
  expect(await listPoints({ afterId: points[4].id, limit: 2 })).toEqual(points.slice(5, 7));
  expect(await listPoints({ firstId: points[4].id, lastId: points[6].id })).toEqual(
    points.slice(4, 7),
  );
  expect(
    await listPoints({ firstId: points[2].id, afterId: points[4].id, lastId: points[6].id }),
  ).toEqual(points.slice(5, 7));
});

it('deletes the points, summaries and totals of a track', async () => {
  await track.appendFixes(createMotion({ count: 10 }));
  await track.deletePoints();
  expect(await listTrackPoints(track.database, track.projectId, { limit: 1 })).toEqual([]);
  expect(await listSummarySizes()).toEqual([]);
  expect(await listTrackTotals(track.database)).toMatchObject([
    { pointCount: 0, pointChecksum: 0 },
  ]);
});
