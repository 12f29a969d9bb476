import { Injectable } from '@nestjs/common';
import { POINT_PAGE_SIZE, type TrackPoint } from '@ovoo/core';
import { uniq } from 'es-toolkit';
import type { DatabaseService } from '../database/database.service';
import type { SqlExecutor } from '../database/sql-executor';
import { queryInIndexOrder } from './query-in-index-order';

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

const PAGE_SOURCE = `
  FROM track_points WHERE project_id = $1 AND ($2::uuid IS NULL OR id > $2) ORDER BY id`;

// PostgreSQL writes the JSON, which keeps 5,000 rows a request off the event loop. No value is
// text, so none needs escaping.
const SELECT_PAGE = `
  SELECT
    string_agg(concat(
      '{"id":"', id, '","projectId":"', project_id, '","lat":', lat, ',"lng":', lng,
      ',"accuracyM":', accuracy_m,
      ',"altitudeM":', coalesce(altitude_m::text, 'null'),
      ',"speedMps":', coalesce(speed_mps::text, 'null'),
      ',"recordedAt":"', to_char(recorded_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      '","localDate":"', local_date, '"}'), ',') AS points,
    (SELECT (array_agg(id))[1]
     FROM (SELECT id ${PAGE_SOURCE} OFFSET ${POINT_PAGE_SIZE - 1} LIMIT 2) AS page_boundary
     HAVING count(*) = 2) AS "nextCursor"
  FROM (SELECT * ${PAGE_SOURCE} LIMIT ${POINT_PAGE_SIZE}) AS page`;

/** For ids, dates, numbers and null, a JSON array differs from an array literal only in its brackets. */
function formatArrayLiteral(values: unknown[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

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
      ...POINT_FIELDS.map(field => formatArrayLiteral(points.map(point => point[field]))),
    ]);
    return row?.insertedCount ?? null;
  }

  /** Returns a `PointPage` as JSON text. */
  async getPageJson(
    database: DatabaseService,
    projectId: string,
    afterId: string | null,
  ): Promise<string> {
    const values = [projectId, afterId];
    const [page] = await queryInIndexOrder<{ points: string; nextCursor: string | null }>(
      database,
      SELECT_PAGE,
      values,
    );
    return `{"points":[${page?.points ?? ''}],"nextCursor":${JSON.stringify(page?.nextCursor)}}`;
  }
}
