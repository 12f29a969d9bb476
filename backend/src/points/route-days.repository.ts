import { Injectable } from '@nestjs/common';
import type { RouteLength, TimedPosition } from '@ovoo/core';
import type { DatabaseService } from '../database/database.service';
import type { SqlExecutor } from '../database/sql-executor';
import { queryInIndexOrder } from './query-in-index-order';

export interface DayLength extends RouteLength {
  projectId: string;
  localDate: string;
  pointCount: number;
}

/** The length of the first `measuredPointCount` points that were read, in id order. */
export interface Measurement extends RouteLength {
  measuredPointCount: number;
  lastMeasuredPointId: string | null;
}

export interface RouteDay extends DayLength, Measurement {
  firstPointId: string;
  lastPointId: string;
}

const DAY_COLUMNS = `
  project_id AS "projectId", local_date AS "localDate", point_count AS "pointCount",
  first_point_id AS "firstPointId", last_point_id AS "lastPointId",
  measured_point_count AS "measuredPointCount", last_measured_point_id AS "lastMeasuredPointId",
  length_m AS "lengthM", gap_length_m AS "gapLengthM"`;

@Injectable()
export class RouteDaysRepository {
  listDays(sql: SqlExecutor, projectIds: string[]): Promise<RouteDay[]> {
    return sql.queryRows(
      `SELECT ${DAY_COLUMNS} FROM route_days WHERE project_id = ANY ($1)
       ORDER BY project_id, local_date`,
      [projectIds],
    );
  }

  listStaleDays(sql: SqlExecutor): Promise<RouteDay[]> {
    return sql.queryRows(
      `SELECT ${DAY_COLUMNS} FROM route_days WHERE measured_point_count <> point_count`,
    );
  }

  /** The result starts with the point `fromId`. */
  listPositions(
    database: DatabaseService,
    day: RouteDay,
    fromId: string,
    limit: number,
  ): Promise<(TimedPosition & { id: string })[]> {
    return queryInIndexOrder(
      database,
      `SELECT id, lat, lng, round(date_part('epoch', recorded_at) * 1000) AS "timeMs"
       FROM track_points WHERE project_id = $1 AND id BETWEEN $2 AND $3 AND local_date = $4
       ORDER BY id LIMIT $5`,
      [day.projectId, fromId, day.lastPointId, day.localDate, limit],
    );
  }

  async saveMeasurement(sql: SqlExecutor, day: RouteDay): Promise<void> {
    await sql.execute(
      `UPDATE route_days SET measured_point_count = $3, last_measured_point_id = $4,
         length_m = $5, gap_length_m = $6
       WHERE project_id = $1 AND local_date = $2 AND measured_point_count < $3`,
      [
        day.projectId,
        day.localDate,
        day.measuredPointCount,
        day.lastMeasuredPointId,
        day.lengthM,
        day.gapLengthM,
      ],
    );
  }
}
