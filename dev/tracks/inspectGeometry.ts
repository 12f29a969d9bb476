import { calculateDistanceM, type Position } from '@ovoo/core';
import { clamp, sumBy, windowed } from 'es-toolkit';
import type { RouteFeatures } from '../../mobile/src/track/routeGeometry';

type Segment = [start: Position, end: Position];

function listLines(sources: readonly RouteFeatures[]): number[][][] {
  return sources.flatMap(source => source.features).flatMap(({ geometry }) => geometry.coordinates);
}

export function countRouteVertices(sources: readonly RouteFeatures[]): number {
  return sumBy(listLines(sources), line => line.length);
}

/** Uses only great-circle distances, so it is independent of the app's projection. */
function calculateSegmentDistanceM(point: Position, [start, end]: Segment): number {
  const lengthM = calculateDistanceM(start, end);
  const startM = calculateDistanceM(start, point);
  if (lengthM === 0) return startM;
  const alongM = (startM ** 2 + lengthM ** 2 - calculateDistanceM(end, point) ** 2) / (2 * lengthM);
  const beyondM = alongM - clamp(alongM, 0, lengthM);
  return Math.sqrt(Math.max(0, startM ** 2 - alongM ** 2) + beyondM ** 2);
}

/**
 * Returns the greatest distance from a point to the drawn segment that replaces it. `points` are
 * those of one day, in route order, and do not return to an earlier position.
 */
export function calculateMaxDeviationM(
  points: readonly Position[],
  sources: readonly RouteFeatures[],
): number {
  const getKey = ({ lat, lng }: Position): string => `${lat},${lng}`;
  const segments = listLines(sources)
    .map(line => line.map(([lng = NaN, lat = NaN]) => ({ lat, lng })))
    .flatMap(line => windowed(line, 2) as Segment[]);
  const segmentsByStart = new Map(segments.map(segment => [getKey(segment[0]), segment]));
  let segment: Segment | undefined;
  return points.reduce((maxDeviationM, point) => {
    segment = segmentsByStart.get(getKey(point)) ?? segment;
    return Math.max(maxDeviationM, segment ? calculateSegmentDistanceM(point, segment) : Infinity);
  }, 0);
}
