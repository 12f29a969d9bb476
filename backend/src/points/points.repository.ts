import { Injectable } from '@nestjs/common';
import type { TrackPoint } from '@ovoo/core';
import { uniq } from 'es-toolkit';
import type { SqlExecutor } from '../database/sql-executor';

/** In the order of the `unnest` parameters of INSERT_POINTS. */
const POINT_FIELDS = [
  'projectId',
  'id',
  'lat',
  'lng',
  'accuracyM',
  'altitudeM',
  'speedMps',
  'recordedAt',
  'localDate',
] as const;

// One statement checks ownership, inserts and updates the totals, in one round trip. The row lock
// returns the latest committed `deleted`, so a point cannot outlive a concurrent deletion.
const INSERT_POINTS = {
  name: 'insert-points',
  text: `
    WITH parents AS MATERIALIZED (
      SELECT id, deleted FROM projects WHERE owner_id = $1 AND id = ANY ($2::uuid[])
      ORDER BY id FOR NO KEY UPDATE),
    authorized AS MATERIALIZED (
      SELECT array_agg(id) FILTER (WHERE NOT deleted) AS live_ids
      FROM parents HAVING count(*) = cardinality($2)),
    inserted AS (
      INSERT INTO track_points (owner_id, project_id, id, lat, lng, accuracy_m, altitude_m,
        speed_mps, recorded_at, local_date)
      SELECT $1, sent.* FROM unnest($3::uuid[], $4::uuid[], $5::float8[], $6::float8[],
        $7::float8[], $8::float8[], $9::float8[], $10::timestamptz[], $11::date[]
      ) AS sent (project_id)
      WHERE project_id = ANY ((SELECT live_ids FROM authorized)::uuid[])
      ON CONFLICT DO NOTHING
      RETURNING project_id, local_date, id::text COLLATE "C" AS id),
    totals AS (
      INSERT INTO route_days AS stored
        (project_id, local_date, point_count, point_id_sum, first_point_id, last_point_id)
      SELECT project_id, local_date, count(*), sum(('x' || right(id, 8))::bit(32)::bigint),
        min(id)::uuid, max(id)::uuid
      FROM inserted GROUP BY project_id, local_date
      ON CONFLICT (project_id, local_date) DO UPDATE SET
        point_count = stored.point_count + excluded.point_count,
        point_id_sum = stored.point_id_sum + excluded.point_id_sum,
        first_point_id = least(stored.first_point_id, excluded.first_point_id),
        last_point_id = greatest(stored.last_point_id, excluded.last_point_id))
    SELECT (SELECT count(*) FROM inserted) AS "insertedCount" FROM authorized`,
};

@Injectable()
export class PointsRepository {
  /**
   * Returns the number of new rows. Returns null, with nothing inserted, unless `ownerId` owns the
   * project of every point. `points` must be in id order, so that overlapping batches cannot deadlock.
   */
  async insertPoints(
    sql: SqlExecutor,
    ownerId: string,
    points: TrackPoint[],
  ): Promise<number | null> {
    const row = await sql.queryRow<{ insertedCount: number }>(INSERT_POINTS, [
      ownerId,
      uniq(points.map(point => point.projectId)),
      ...POINT_FIELDS.map(field => points.map(point => point[field])),
    ]);
    return row?.insertedCount ?? null;
  }

  listPoints(
    sql: SqlExecutor,
    projectId: string,
    afterId: string | null,
    limit: number,
  ): Promise<TrackPoint[]> {
    return sql.queryRows(
      `SELECT id, project_id AS "projectId", lat, lng, accuracy_m AS "accuracyM",
         altitude_m AS "altitudeM", speed_mps AS "speedMps",
         recorded_at AS "recordedAt", local_date AS "localDate"
       FROM track_points WHERE project_id = $1 AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [projectId, afterId, limit],
    );
  }
}
