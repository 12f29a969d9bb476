import type { SqlValue } from '../device';
import type { SqlExecutor, Transaction } from './Database';
import { RANGE_COLUMNS, STATISTICS_COLUMNS, type TrackStatistics } from './trackDayRepository';
import type { PointIdRange, TrackDayKey } from './trackPointRepository';

export interface SummaryRange extends PointIdRange {
  pointCount: number;
}

/** `detailLines` and `overviewLines` are JSON arrays of `RouteLine`. */
export interface SummaryLines {
  detailLines: string;
  detailVertexCount: number;
  overviewLines: string;
  overviewVertexCount: number;
}

export type SummaryGeometry = SummaryRange & SummaryLines;

/** Covers consecutive points of one day, and the segment from the day's preceding point. */
export interface TrackSummary extends SummaryRange, SummaryLines, TrackStatistics {
  pointChecksum: number;
}

/** A null `localDate` selects all days. */
export interface RouteSelection {
  projectId: string;
  localDate: string | null;
}

const LINE_COLUMNS = `detail_lines AS detailLines, detail_vertex_count AS detailVertexCount,
  overview_lines AS overviewLines, overview_vertex_count AS overviewVertexCount`;
const SELECTION_CONDITION = 'project_id = ? AND local_date BETWEEN ? AND ?';

function getSelectionParameters({ projectId, localDate }: RouteSelection): SqlValue[] {
  return [projectId, localDate ?? '0000-01-01', localDate ?? '9999-12-31'];
}

export async function upsertTrackSummary(
  transaction: Transaction,
  day: TrackDayKey,
  summary: TrackSummary,
): Promise<void> {
  const values = {
    last_point_id: summary.lastPointId,
    point_count: summary.pointCount,
    point_checksum: summary.pointChecksum,
    length_m: summary.lengthM,
    gap_length_m: summary.gapLengthM,
    moving_time_ms: summary.movingTimeMs,
    start_time_ms: summary.startTimeMs,
    end_time_ms: summary.endTimeMs,
    west: summary.west,
    south: summary.south,
    east: summary.east,
    north: summary.north,
    detail_vertex_count: summary.detailVertexCount,
    overview_vertex_count: summary.overviewVertexCount,
    overview_lines: summary.overviewLines,
    detail_lines: summary.detailLines,
  };
  const columns = Object.keys(values);
  await transaction.execute(
    `INSERT INTO track_summaries (project_id, local_date, first_point_id, ${columns.join()})
     VALUES (?, ?, ?${', ?'.repeat(columns.length)})
     ON CONFLICT DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join()}`,
    [day.projectId, day.localDate, summary.firstPointId, ...Object.values(values)],
  );
}

export async function findLastTrackSummary(
  sql: SqlExecutor,
  day: TrackDayKey,
): Promise<TrackSummary | undefined> {
  const [summary] = await sql.execute<TrackSummary>(
    `SELECT ${RANGE_COLUMNS}, ${STATISTICS_COLUMNS}, ${LINE_COLUMNS},
       point_checksum AS pointChecksum
     FROM track_summaries WHERE project_id = ? AND local_date = ?
     ORDER BY first_point_id DESC LIMIT 1`,
    [day.projectId, day.localDate],
  );
  return summary;
}

export function listSummaryRanges(sql: SqlExecutor, day: TrackDayKey): Promise<SummaryRange[]> {
  return sql.execute<SummaryRange>(
    `SELECT ${RANGE_COLUMNS}, point_count AS pointCount FROM track_summaries
     WHERE project_id = ? AND local_date = ? ORDER BY first_point_id`,
    [day.projectId, day.localDate],
  );
}

/** Returns the summaries in date order, then in id order. */
export function listSummaryGeometries(
  sql: SqlExecutor,
  selection: RouteSelection,
): Promise<SummaryGeometry[]> {
  return sql.execute<SummaryGeometry>(
    `SELECT ${RANGE_COLUMNS}, point_count AS pointCount, ${LINE_COLUMNS} FROM track_summaries
     WHERE ${SELECTION_CONDITION} ORDER BY local_date, first_point_id`,
    getSelectionParameters(selection),
  );
}

export interface TailSummary {
  firstPointId: string;
  lastPointId: string;
  detailLines: string;
  /** The number of selected points in all other summaries. */
  stablePointCount: number;
}

/** Returns the summary that holds the greatest point id of `selection`. */
export async function findTailSummary(
  sql: SqlExecutor,
  selection: RouteSelection,
): Promise<TailSummary | undefined> {
  // With `max()`, SQLite takes the bare columns from the row that holds the maximum.
  const [summary] = await sql.execute<TailSummary>(
    `SELECT ${RANGE_COLUMNS}, detail_lines AS detailLines,
       day.total_count - point_count AS stablePointCount
     FROM (
       SELECT project_id, local_date, max(last_point_id), sum(point_count) AS total_count
       FROM track_days WHERE ${SELECTION_CONDITION}
     ) AS day
     CROSS JOIN track_summaries ON track_summaries.rowid = (
       SELECT rowid FROM track_summaries
       WHERE project_id = day.project_id AND local_date = day.local_date
       ORDER BY first_point_id DESC LIMIT 1
     )`,
    getSelectionParameters(selection),
  );
  return summary;
}

export async function deleteSummariesInRange(
  transaction: Transaction,
  day: TrackDayKey,
  range: PointIdRange,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM track_summaries
     WHERE project_id = ? AND local_date = ? AND first_point_id BETWEEN ? AND ?`,
    [day.projectId, day.localDate, range.firstPointId, range.lastPointId],
  );
}

export async function deleteTrackSummaries(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM track_summaries WHERE project_id = ?', [projectId]);
}
