import {
  calculatePointChecksum,
  calculateRouteLength,
  POINT_CHECKSUM_MODULUS,
  type TimedPosition,
} from '@ovoo/core';
import type { TrackStatistics } from '../database/trackDayRepository';
import type { RoutePoint } from '../database/trackPointRepository';
import type { SummaryLines, TrackSummary } from '../database/trackSummaryRepository';
import { countVertices, joinLines, simplifyLines, type RouteLine } from './routeLines';

/** Below 5 m by a margin for the projection's scale error. */
export const DETAIL_TOLERANCE_M = 4.75;
export const OVERVIEW_TOLERANCE_M = 75;

export function parseLines(serializedLines: string): RouteLine[] {
  return JSON.parse(serializedLines) as RouteLine[];
}

function serializeLines(detailLines: RouteLine[], overviewLines: RouteLine[]): SummaryLines {
  return {
    detailLines: JSON.stringify(detailLines),
    detailVertexCount: countVertices(detailLines),
    overviewLines: JSON.stringify(overviewLines),
    overviewVertexCount: countVertices(overviewLines),
  };
}

/** `points` is not empty. `previousPoint` precedes it on the same local date. */
export function summarizePoints(
  points: readonly RoutePoint[],
  previousPoint: TimedPosition | undefined,
): TrackSummary {
  const lines: RouteLine[] = [];
  let line: RouteLine | undefined;
  let movingTimeMs = 0;
  const routeLength = calculateRouteLength(
    previousPoint ? [previousPoint, ...points] : points,
    (from, to, kind, distanceM) => {
      const isGap = kind !== 'continuous';
      if (line?.isGap !== isGap) {
        line = { isGap, vertices: [[from.lng, from.lat]] };
        lines.push(line);
      }
      line.vertices.push([to.lng, to.lat]);
      // A stationary point repeats the previous coordinates, so any distance is movement.
      if (!isGap && distanceM > 0) movingTimeMs += Math.max(0, to.timeMs - from.timeMs);
    },
  );
  const ids = points.map(point => point.id);
  const times = points.map(point => point.timeMs);
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  const detailLines = simplifyLines(lines, DETAIL_TOLERANCE_M);
  return {
    firstPointId: ids[0] ?? '',
    lastPointId: ids[ids.length - 1] ?? '',
    pointCount: points.length,
    pointChecksum: calculatePointChecksum(ids),
    ...routeLength,
    movingTimeMs,
    startTimeMs: Math.min(...times),
    endTimeMs: Math.max(...times),
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
    ...serializeLines(detailLines, simplifyLines(detailLines, OVERVIEW_TOLERANCE_M)),
  };
}

export function mergeStatistics(left: TrackStatistics, right: TrackStatistics): TrackStatistics {
  return {
    pointCount: left.pointCount + right.pointCount,
    lengthM: left.lengthM + right.lengthM,
    gapLengthM: left.gapLengthM + right.gapLengthM,
    movingTimeMs: left.movingTimeMs + right.movingTimeMs,
    startTimeMs: Math.min(left.startTimeMs, right.startTimeMs),
    endTimeMs: Math.max(left.endTimeMs, right.endTimeMs),
    west: Math.min(left.west, right.west),
    south: Math.min(left.south, right.south),
    east: Math.max(left.east, right.east),
    north: Math.max(left.north, right.north),
  };
}

/** The lines are joined without further simplification, so their error does not accumulate. */
export function concatenateSummaries(first: TrackSummary, second: TrackSummary): TrackSummary {
  return {
    firstPointId: first.firstPointId,
    lastPointId: second.lastPointId,
    pointChecksum: (first.pointChecksum + second.pointChecksum) % POINT_CHECKSUM_MODULUS,
    ...mergeStatistics(first, second),
    ...serializeLines(
      joinLines([first.detailLines, second.detailLines].flatMap(parseLines)),
      joinLines([first.overviewLines, second.overviewLines].flatMap(parseLines)),
    ),
  };
}
