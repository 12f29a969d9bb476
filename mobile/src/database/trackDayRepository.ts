import { POINT_CHECKSUM_MODULUS } from '@ovoo/core';
import type { SqlExecutor, Transaction } from './Database';
import type { PointIdRange, TrackDayKey } from './trackPointRepository';

/** The values that add up from summaries to days and from days to a project. */
export interface TrackStatistics {
  pointCount: number;
  lengthM: number;
  gapLengthM: number;
  movingTimeMs: number;
  startTimeMs: number;
  endTimeMs: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface TrackDay extends TrackStatistics, PointIdRange {
  localDate: string;
  firstLat: number;
  firstLng: number;
  lastLat: number;
  lastLng: number;
}

export const RANGE_COLUMNS = 'first_point_id AS firstPointId, last_point_id AS lastPointId';
export const STATISTICS_COLUMNS = `point_count AS pointCount, length_m AS lengthM,
  gap_length_m AS gapLengthM, moving_time_ms AS movingTimeMs, start_time_ms AS startTimeMs,
  end_time_ms AS endTimeMs, west, south, east, north`;

/** Recalculates the row of `day` from its summaries. */
export async function updateTrackDay(transaction: Transaction, day: TrackDayKey): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO track_days
       (project_id, local_date, point_count, point_checksum, length_m, gap_length_m, moving_time_ms,
        start_time_ms, end_time_ms, west, south, east, north, first_point_id, last_point_id)
     SELECT project_id, local_date, sum(point_count),
       sum(point_checksum) % ${POINT_CHECKSUM_MODULUS}, sum(length_m), sum(gap_length_m),
       sum(moving_time_ms), min(start_time_ms), max(end_time_ms),
       min(west), min(south), max(east), max(north), min(first_point_id), max(last_point_id)
     FROM track_summaries WHERE project_id = ? AND local_date = ?`,
    [day.projectId, day.localDate],
  );
}

/** Returns the days from `firstDate` on, in date order. */
export function listTrackDays(
  sql: SqlExecutor,
  projectId: string,
  firstDate = '',
): Promise<TrackDay[]> {
  return sql.execute<TrackDay>(
    `SELECT day.local_date AS localDate, ${STATISTICS_COLUMNS}, ${RANGE_COLUMNS},
       first_point.lat AS firstLat, first_point.lng AS firstLng,
       last_point.lat AS lastLat, last_point.lng AS lastLng
     FROM track_days AS day
     CROSS JOIN track_points AS first_point
       ON first_point.project_id = day.project_id AND first_point.id = day.first_point_id
     CROSS JOIN track_points AS last_point
       ON last_point.project_id = day.project_id AND last_point.id = day.last_point_id
     WHERE day.project_id = ? AND day.local_date >= ? ORDER BY day.local_date`,
    [projectId, firstDate],
  );
}

export async function countPointsBeforeDay(sql: SqlExecutor, day: TrackDayKey): Promise<number> {
  const [row] = await sql.execute<{ pointCount: number | null }>(
    'SELECT sum(point_count) AS pointCount FROM track_days WHERE project_id = ? AND local_date < ?',
    [day.projectId, day.localDate],
  );
  return row?.pointCount ?? 0;
}

export async function deleteTrackDays(transaction: Transaction, projectId: string): Promise<void> {
  await transaction.execute('DELETE FROM track_days WHERE project_id = ?', [projectId]);
}
