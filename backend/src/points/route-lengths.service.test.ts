import { calculateRouteLength, POINT_PAGE_SIZE } from '@ovoo/core';
import { chunk, groupBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildPoints, buildTombstone, getTimestamp } from '../../test/record-factories';
import { storePoints, storeProject } from '../../test/store-records';
import { useTestBackend } from '../../test/use-test-backend';
import { RouteDaysRepository } from './route-days.repository';
import { RouteLengthsService } from './route-lengths.service';

const backend = useTestBackend();
const listDayLengths = projectId =>
  backend.application.get(RouteLengthsService).listDayLengths([projectId]);

function calculateExpectedDays(points) {
  const days = Object.entries(
    groupBy(sortBy(points, ['localDate', 'id']), point => point.localDate),
  );
  return days.map(([localDate, dayPoints]) => {
    const { lengthM, gapLengthM } = calculateRouteLength(
      dayPoints.map(point => ({ ...point, timeMs: Date.parse(point.recordedAt) })),
    );
    return {
      projectId: points[0].projectId,
      localDate,
      pointCount: dayPoints.length,
      lengthM: expect.closeTo(lengthM, 4),
      gapLengthM: expect.closeTo(gapLengthM, 4),
    };
  });
}

test('a gap is counted, an overspeed segment is not, and days are not joined', async () => {
  const { id } = await storeProject(backend.client);
  const fixes = [
    [43.57, 0],
    [43.571, 30],
    [43.67, 3630],
    [47.9, 3660],
    [48, 90_000, '2026-09-02'],
  ];
  const points = buildPoints(id, fixes.length).map((point, index) => {
    const [lat, offsetSeconds, localDate = point.localDate] = fixes[index];
    return { ...point, lat, recordedAt: getTimestamp(offsetSeconds), localDate };
  });
  await storePoints(backend.client, points);

  expect(await listDayLengths(id)).toMatchObject([
    {
      pointCount: 4,
      lengthM: expect.closeTo(11_119.5, 0),
      gapLengthM: expect.closeTo(11_008.3, 0),
    },
    { pointCount: 1, lengthM: 0 },
  ]);
});

test('the cached lengths equal a full calculation after batches in any order', async () => {
  const fixesArbitrary = fc.array(
    fc.record({
      lng: fc.double({ min: 104, max: 104.05, noNaN: true }),
      recordedAt: fc.nat(400).map(getTimestamp),
      localDate: fc.constantFrom('2026-09-01', '2026-09-02'),
    }),
    { minLength: 20, maxLength: 20 },
  );
  const orderArbitrary = fc.array(fc.nat(4), { minLength: 3, maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(fixesArbitrary, orderArbitrary, async (fixes, batchIndexes) => {
      const { id } = await storeProject(backend.client);
      const batches = chunk(
        buildPoints(id, fixes.length).map((point, index) => ({ ...point, ...fixes[index] })),
        4,
      );
      const sentBatches = new Set();
      for (const index of batchIndexes) {
        sentBatches.add(await storePoints(backend.client, batches[index]));
        expect(await listDayLengths(id)).toEqual(calculateExpectedDays([...sentBatches].flat()));
      }
    }),
    { seed: 20_260_901, numRuns: 15 },
  );
});

test('after the periodic task, a read loads only the points that were added since', async () => {
  const { id } = await storeProject(backend.client);
  const points = buildPoints(id, POINT_PAGE_SIZE + 110);
  await storePoints(backend.client, points.slice(0, -10));
  await backend.application.get(RouteLengthsService).runTask(new AbortController().signal);
  const listPositions = jest.spyOn(backend.application.get(RouteDaysRepository), 'listPositions');

  expect(await listDayLengths(id)).toEqual(calculateExpectedDays(points.slice(0, -10)));
  await storePoints(backend.client, points.slice(-10));
  expect(await listDayLengths(id)).toEqual(calculateExpectedDays(points));

  const pages = await Promise.all(listPositions.mock.results.map(result => result.value));
  expect(pages.flat()).toHaveLength(11);
});

test('a deleted project has no days', async () => {
  const project = await storeProject(backend.client);
  await storePoints(backend.client, buildPoints(project.id, 3));
  expect(await listDayLengths(project.id)).toHaveLength(1);

  await backend.client.post('/sync/projects', { projects: [buildTombstone(project)] });

  expect(await listDayLengths(project.id)).toEqual([]);
});
