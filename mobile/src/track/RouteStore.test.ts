import { generateTourPoints } from '../../../dev/tracks/generateTour';
import { calculateMaxDeviationM, countRouteVertices } from '../../../dev/tracks/inspectGeometry';
import { createTestTrack } from '../../test/recording/createTestTrack';
import { loadRouteGeometry } from './routeGeometry';
import { RouteStore } from './RouteStore';

async function createRouteStore() {
  const track = await createTestTrack();
  const routeStore = new RouteStore({ ...track.services, database: track.database });
  const summaryQuery = routeStore.getSummaryQuery(track.projectId);
  const geometryQuery = routeStore.getGeometryQuery(track.projectId, null);
  const listener = jest.fn();
  const points = generateTourPoints(track.projectId, { seed: 5, pointCount: 1600 });
  return {
    ...track,
    routeStore,
    summaryQuery,
    geometryQuery,
    listener,
    points,
    async subscribeToQueries() {
      const subscriptions = [summaryQuery.subscribe(listener), geometryQuery.subscribe(listener)];
      await track.device.waitUntilIdle();
      listener.mockClear();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    async appendRange(startIndex: number, endIndex: number) {
      await track.appendPoints(points.slice(startIndex, endIndex));
      await track.device.waitUntilIdle();
    },
  };
}

let store: Awaited<ReturnType<typeof createRouteStore>>;

beforeEach(async () => {
  store = await createRouteStore();
});

it('opens a project from one row per day and one row per summary', async () => {
  await store.appendRange(0, 1600);
  expect(store.summaryQuery.getSnapshot()).toMatchObject({
    status: 'loading',
    data: { days: [], total: null },
  });
  const statements = await store.recordStatements(store.subscribeToQueries);

  expect(statements.map(statement => statement.rowCount)).toEqual([1, 4]);
  expect(store.summaryQuery.getSnapshot()).toMatchObject({
    status: 'ready',
    data: { total: { pointCount: 1600 } },
  });
  expect(store.routeStore.getSummaryQuery(store.projectId)).toBe(store.summaryQuery);
});

it('replaces only the tail for a new fix, and the stable part once per summary', async () => {
  await store.appendRange(0, 1460);
  await store.subscribeToQueries();
  const stableParts = new Set([store.geometryQuery.getSnapshot().data.stable]);
  for (let index = 1460; index < 1540; index += 1) {
    await store.appendRange(index, index + 1);
    const { stable, tail } = store.geometryQuery.getSnapshot().data;
    const { lng, lat } = store.points[index];
    stableParts.add(stable);
    expect(tail.features[0].geometry.coordinates[0].at(-1)).toEqual([lng, lat]);
    expect(countRouteVertices([tail])).toBeLessThan(100);
  }
  const { stable, tail } = store.geometryQuery.getSnapshot().data;
  expect(stableParts.size).toBe(2);
  expect(calculateMaxDeviationM(store.points.slice(0, 1540), [stable, tail])).toBeLessThanOrEqual(
    5,
  );
});

it('shows downloaded points that precede the tail, and a deletion', async () => {
  await store.appendRange(900, 1600);
  await store.subscribeToQueries();
  await store.appendRange(0, 900);
  const expected = await loadRouteGeometry(store.database, {
    projectId: store.projectId,
    localDate: null,
  });
  expect(store.geometryQuery.getSnapshot().data).toEqual(expected);
  expect(store.summaryQuery.getSnapshot().data.total?.pointCount).toBe(1600);

  await store.deletePoints();
  await store.device.waitUntilIdle();
  expect(store.summaryQuery.getSnapshot().data.days).toEqual([]);
  expect(store.geometryQuery.getSnapshot().data).toMatchObject({
    stable: { features: [] },
    tail: { features: [] },
  });
});

it('follows points that are added to an earlier day, the last day and a new day', async () => {
  const points = generateTourPoints(store.projectId, { seed: 6, pointCount: 30, pointsPerDay: 10 });
  await store.subscribeToQueries();
  const pointCounts = [];
  for (const startIndex of [10, 0, 15, 5, 20]) {
    await store.appendPoints(points.slice(startIndex, startIndex + 5));
    await store.device.waitUntilIdle();
    pointCounts.push(store.summaryQuery.getSnapshot().data.days.map(day => day.pointCount));
  }
  expect(pointCounts).toEqual([[5], [5, 5], [5, 10], [10, 10], [10, 10, 5]]);
});

it('notifies no listener when a reload finds no change', async () => {
  await store.appendRange(0, 600);
  await store.subscribeToQueries();
  store.summaryQuery.invalidate();
  store.geometryQuery.invalidate();
  await store.device.waitUntilIdle();
  expect(store.listener).not.toHaveBeenCalled();
});

it('loads nothing in the background and catches up in the foreground', async () => {
  await store.subscribeToQueries();
  store.device.setForeground(false);
  await store.appendRange(0, 10);
  await store.appendRange(10, 20);
  expect(store.listener).not.toHaveBeenCalled();
  expect(store.summaryQuery.getSnapshot().data.total).toBeNull();

  store.device.setForeground(true);
  await store.device.waitUntilIdle();
  expect(store.listener).toHaveBeenCalledTimes(2);
  expect(store.summaryQuery.getSnapshot().data.total?.pointCount).toBe(20);
});

it('keeps the data across an immediate resubscription and releases it without listeners', async () => {
  await store.appendRange(0, 10);
  (await store.subscribeToQueries())();
  const snapshot = store.geometryQuery.getSnapshot();
  const unsubscribe = await store.subscribeToQueries();
  expect(store.geometryQuery.getSnapshot()).toBe(snapshot);

  unsubscribe();
  await store.device.waitUntilIdle();
  expect(store.geometryQuery.getSnapshot()).toMatchObject({
    status: 'loading',
    data: { tail: { features: [] } },
  });
});

it('reports a failed read and loads again on request', async () => {
  store.device.sqlite.failNextStatement(/FROM track_days/, 'disk I/O error');
  await store.subscribeToQueries();
  expect(store.summaryQuery.getSnapshot().status).toBe('error');
  expect(store.device.crashReporter.errors).toHaveLength(1);

  store.summaryQuery.invalidate();
  await store.device.waitUntilIdle();
  expect(store.summaryQuery.getSnapshot().status).toBe('ready');
});
