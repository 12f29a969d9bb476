import { POINT_CHECKSUM_MODULUS, type TimedPosition, type TrackPoint } from '@ovoo/core';
import { chunk } from 'es-toolkit';
import type { SqlValue } from '../device';
import type { SqlExecutor, Transaction } from './Database';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MAX_INSERT_ROW_COUNT = 500;
/** Sorts after every lowercase UUID. */
const ID_UPPER_BOUND = 'g';

const ROUTE_POINT_COLUMNS = `id, lat, lng,
  CAST(round(unixepoch(recorded_at, 'subsec') * 1000) AS INTEGER) AS timeMs`;

export interface TrackPointQuery {
  /** Exclusive lower bound. */
  afterId?: string;
  /** Inclusive lower bound. */
  firstId?: string;
  /** Inclusive upper bound. */
  lastId?: string;
  localDate?: string;
  limit: number;
}

export interface TrackDayKey {
  projectId: string;
  localDate: string;
}

/** Both bounds are inclusive. */
export interface PointIdRange {
  firstPointId: string;
  lastPointId: string;
}

/** The fields of a point from which summaries are calculated. */
export interface RoutePoint extends TimedPosition {
  id: string;
}

export interface TrackTotals {
  projectId: string;
  pointCount: number;
  pointChecksum: number;
}

/** Returns the points whose ids were not stored yet, each id once. */
export async function insertTrackPoints(
  transaction: Transaction,
  projectId: string,
  points: readonly TrackPoint[],
): Promise<TrackPoint[]> {
  const insertedIds = new Set<string>();
  for (const batch of chunk(points, MAX_INSERT_ROW_COUNT)) {
    // Bound parameters, not `json_each`: SQLite's decimal parser is not always correctly rounded.
    const parameters: SqlValue[] = [];
    for (const { id, lat, lng, accuracyM, altitudeM, speedMps, recordedAt, localDate } of batch) {
      parameters.push(
        projectId,
        id,
        lat,
        lng,
        accuracyM,
        altitudeM,
        speedMps,
        recordedAt,
        localDate,
      );
    }
    const rows = await transaction.execute<{ id: string }>(
      `INSERT INTO track_points
         (project_id, id, lat, lng, accuracy_m, altitude_m, speed_mps, recorded_at, local_date)
       VALUES ${batch.map(() => '(?,?,?,?,?,?,?,?,?)').join()}
       ON CONFLICT DO NOTHING RETURNING id`,
      parameters,
    );
    rows.forEach(row => insertedIds.add(row.id));
  }
  return points.filter(point => insertedIds.delete(point.id));
}

/** Returns the points in id order. */
export function listTrackPoints(
  sql: SqlExecutor,
  projectId: string,
  { afterId = '', firstId = '', lastId = ID_UPPER_BOUND, localDate, limit }: TrackPointQuery,
): Promise<TrackPoint[]> {
  // SQLite seeks to only one lower bound, so it receives the greater of the two.
  return sql.execute<TrackPoint>(
    `SELECT id, project_id AS projectId, lat, lng, accuracy_m AS accuracyM,
       altitude_m AS altitudeM, speed_mps AS speedMps, recorded_at AS recordedAt,
       local_date AS localDate
     FROM track_points
     WHERE project_id = ? AND id BETWEEN ? AND ? AND id <> ? AND local_date = coalesce(?, local_date)
     ORDER BY id LIMIT ?`,
    [projectId, afterId > firstId ? afterId : firstId, lastId, afterId, localDate ?? null, limit],
  );
}

export function listRoutePoints(
  sql: SqlExecutor,
  { projectId, localDate }: TrackDayKey,
  { firstPointId, lastPointId }: PointIdRange,
): Promise<RoutePoint[]> {
  return sql.execute<RoutePoint>(
    `SELECT ${ROUTE_POINT_COLUMNS} FROM track_points
     WHERE project_id = ? AND id BETWEEN ? AND ? AND local_date = ? ORDER BY id`,
    [projectId, firstPointId, lastPointId, localDate],
  );
}

/** Returns the point with the greatest id that does not exceed `lastId`. */
export async function findLastRoutePoint(
  sql: SqlExecutor,
  projectId: string,
  lastId = ID_UPPER_BOUND,
): Promise<RoutePoint | undefined> {
  const [point] = await sql.execute<RoutePoint>(
    `SELECT ${ROUTE_POINT_COLUMNS} FROM track_points
     WHERE project_id = ? AND id <= ? ORDER BY id DESC LIMIT 1`,
    [projectId, lastId],
  );
  return point;
}

/** Returns one row for every project, including projects without points. */
export function listTrackTotals(sql: SqlExecutor): Promise<TrackTotals[]> {
  return sql.execute<TrackTotals>(
    `SELECT projects.id AS projectId, coalesce(sum(track_days.point_count), 0) AS pointCount,
       coalesce(sum(track_days.point_checksum), 0) % ${POINT_CHECKSUM_MODULUS} AS pointChecksum
     FROM projects LEFT JOIN track_days ON track_days.project_id = projects.id
     GROUP BY projects.id`,
  );
}

export async function deleteTrackPoints(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM track_points WHERE project_id = ?', [projectId]);
}
