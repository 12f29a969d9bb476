import { sumBy } from 'es-toolkit';
import type { FeatureCollection, MultiLineString } from 'geojson';
import type { SqlExecutor } from '../database/Database';
import {
  findTailSummary,
  listSummaryGeometries,
  type RouteSelection,
  type SummaryGeometry,
  type TailSummary,
} from '../database/trackSummaryRepository';
import { joinLines, limitVertexCount, type RouteLine } from './routeLines';
import { MAX_SUMMARY_POINT_COUNT } from './trackStorage';
import { DETAIL_TOLERANCE_M, OVERVIEW_TOLERANCE_M, parseLines } from './trackSummary';

export const MAX_ROUTE_VERTEX_COUNT = 20_000;
/** A summary whose segments alternate between solid and dashed has two vertices per point. */
const MAX_STABLE_VERTEX_COUNT = MAX_ROUTE_VERTEX_COUNT - 2 * MAX_SUMMARY_POINT_COUNT;

/** At most two features: the solid lines, and the dashed lines with `isGap` true. */
export type RouteFeatures = FeatureCollection<MultiLineString, { isGap: boolean }>;

export interface RouteGeometry {
  /** Keeps its identity while fixes extend `tail`. */
  stable: RouteFeatures;
  /** The lines of the last summary. */
  tail: RouteFeatures;
  /** The source of `tail`, from which the next load detects what changed. */
  tailSummary: TailSummary | null;
}

function createFeatures(lines: readonly RouteLine[]): RouteFeatures {
  const features: RouteFeatures['features'] = [false, true].map(isGap => ({
    type: 'Feature',
    properties: { isGap },
    geometry: {
      type: 'MultiLineString',
      coordinates: lines.filter(line => line.isGap === isGap).map(line => line.vertices),
    },
  }));
  return {
    type: 'FeatureCollection',
    features: features.filter(feature => feature.geometry.coordinates.length > 0),
  };
}

export const EMPTY_ROUTE_GEOMETRY: RouteGeometry = {
  stable: createFeatures([]),
  tail: createFeatures([]),
  tailSummary: null,
};

function createDayLines(summaries: readonly SummaryGeometry[]): RouteLine[] {
  const lines = joinLines(summaries.flatMap(summary => parseLines(summary.detailLines)));
  return limitVertexCount(lines, MAX_STABLE_VERTEX_COUNT, 2 * DETAIL_TOLERANCE_M);
}

/** Replaces detail lines with overview lines, oldest first, until the vertex limit holds. */
function createProjectLines(summaries: readonly SummaryGeometry[]): RouteLine[] {
  let vertexCount = sumBy(summaries, summary => summary.detailVertexCount);
  const lines = summaries.flatMap(summary => {
    if (vertexCount <= MAX_STABLE_VERTEX_COUNT) return parseLines(summary.detailLines);
    vertexCount -= summary.detailVertexCount - summary.overviewVertexCount;
    return parseLines(summary.overviewLines);
  });
  return limitVertexCount(joinLines(lines), MAX_STABLE_VERTEX_COUNT, 2 * OVERVIEW_TOLERANCE_M);
}

export function createRouteGeometry(
  summaries: readonly SummaryGeometry[],
  localDate: string | null,
): RouteGeometry {
  if (summaries.length === 0) return EMPTY_ROUTE_GEOMETRY;
  const lastSummary = summaries.reduce((last, summary) =>
    summary.lastPointId > last.lastPointId ? summary : last,
  );
  const stableSummaries = summaries.filter(summary => summary !== lastSummary);
  const createLines = localDate === null ? createProjectLines : createDayLines;
  return {
    stable: createFeatures(createLines(stableSummaries)),
    tail: createFeatures(parseLines(lastSummary.detailLines)),
    tailSummary: {
      ...lastSummary,
      stablePointCount: sumBy(stableSummaries, summary => summary.pointCount),
    },
  };
}

/** Reads only the last summary if no other has changed since `previous` was loaded. */
export async function loadRouteGeometry(
  sql: SqlExecutor,
  selection: RouteSelection,
  previous = EMPTY_ROUTE_GEOMETRY,
): Promise<RouteGeometry> {
  if (previous.tailSummary) {
    const tailSummary = await findTailSummary(sql, selection);
    if (
      tailSummary?.firstPointId === previous.tailSummary.firstPointId &&
      tailSummary.stablePointCount === previous.tailSummary.stablePointCount
    ) {
      if (tailSummary.detailLines === previous.tailSummary.detailLines) return previous;
      const tail = createFeatures(parseLines(tailSummary.detailLines));
      return { stable: previous.stable, tail, tailSummary };
    }
  }
  return createRouteGeometry(await listSummaryGeometries(sql, selection), selection.localDate);
}
