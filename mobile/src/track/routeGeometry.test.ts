import { chunk, range } from 'es-toolkit';
import { generateTourFixes } from '../../../dev/tracks/generateTour';
import { calculateMaxDeviationM, countRouteVertices } from '../../../dev/tracks/inspectGeometry';
import { createTestTrack } from '../../test/recording/createTestTrack';
import { createFix } from '../../test/recording/testFixes';
import type { LocationFix } from '../device';
import { createRouteGeometry, loadRouteGeometry } from './routeGeometry';
import { summarizePoints } from './trackSummary';

function createSources(fixes: LocationFix[], localDate: string | null) {
  const points = fixes.map((fix, index) => ({ ...fix, id: String(index).padStart(8, '0') }));
  const summaries = chunk(points, 500).map((page, index) =>
    summarizePoints(page, points[index * 500 - 1]),
  );
  const { stable, tail } = createRouteGeometry(summaries, localDate);
  return [stable, tail];
}

/** No vertex can be removed at a tolerance of 5 m. */
function createZigzag(pointCount: number) {
  return range(pointCount).map(index =>
    createFix(index * 2, index * 20, {
      lng: 104.42 + (index % 2) * (0.0002 + Math.sin(index) * 0.0001),
    }),
  );
}

it('draws only the selected day, within 5 m of every point', async () => {
  const track = await createTestTrack();
  const fixes = generateTourFixes({ seed: 4, pointCount: 6000, pointsPerDay: 3000 });
  await track.appendFixes(fixes);
  const { stable, tail } = await loadRouteGeometry(track.database, {
    projectId: track.projectId,
    localDate: '2026-09-02',
  });

  const deviationM = calculateMaxDeviationM(fixes.slice(3000), [stable, tail]);
  expect(deviationM).toBeGreaterThan(4);
  expect(deviationM).toBeLessThanOrEqual(5);
  expect(stable.features).toHaveLength(1);
  expect(stable.features[0].geometry.coordinates.map(line => line[0])).toEqual([
    [fixes[3000].lng, fixes[3000].lat],
  ]);
});

it('reduces the oldest part of a long route and keeps the newest within 5 m', () => {
  const fixes = createZigzag(25_000);
  const sources = createSources(fixes, null);
  expect(countRouteVertices(sources)).toBeLessThanOrEqual(20_000);
  expect(calculateMaxDeviationM(fixes.slice(-15_000), sources)).toBeLessThanOrEqual(5);
  expect(calculateMaxDeviationM(fixes, sources)).toBeLessThanOrEqual(80);
});

it('keeps the vertex limit for a day that needs more vertices at 5 m', () => {
  const fixes = createZigzag(21_000);
  const sources = createSources(fixes, '2026-09-01');
  expect(countRouteVertices(sources)).toBeLessThanOrEqual(20_000);
  expect(calculateMaxDeviationM(fixes, sources)).toBeLessThanOrEqual(40);
});

it('keeps the vertex limit and the whole route when every second segment is a gap', () => {
  const fixes = range(12_000).map(index => createFix(index * 100 + (index % 2) * 50, index * 20));
  const sources = createSources(fixes, null);
  expect(countRouteVertices(sources)).toBeLessThanOrEqual(20_000);
  expect(calculateMaxDeviationM(fixes, sources)).toBeLessThanOrEqual(5);
});
