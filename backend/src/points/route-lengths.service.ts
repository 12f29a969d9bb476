import { Injectable } from '@nestjs/common';
import { calculateRouteLength, POINT_PAGE_SIZE } from '@ovoo/core';
import { pick } from 'es-toolkit';
import { PeriodicTask } from '../common/periodic-task';
import { DatabaseService } from '../database/database.service';
import {
  RouteDaysRepository,
  type DayLength,
  type Measurement,
  type RouteDay,
} from './route-days.repository';

const EMPTY_MEASUREMENT: Measurement = {
  measuredPointCount: 0,
  lastMeasuredPointId: null,
  lengthM: 0,
  gapLengthM: 0,
};

/** Caches each day's length. Ingest only counts points; lengths are updated on read and periodically. */
@Injectable()
export class RouteLengthsService extends PeriodicTask {
  constructor(
    private readonly database: DatabaseService,
    private readonly routeDays: RouteDaysRepository,
  ) {
    super();
  }

  /** Returns the days that have points, ordered by project and date. */
  async listDayLengths(projectIds: string[]): Promise<DayLength[]> {
    const dayLengths: DayLength[] = [];
    for (const storedDay of await this.routeDays.listDays(this.database, projectIds)) {
      const day = await this.refreshDay(storedDay);
      dayLengths.push(pick(day, ['projectId', 'localDate', 'pointCount', 'lengthM', 'gapLengthM']));
    }
    return dayLengths;
  }

  async runTask(signal: AbortSignal): Promise<void> {
    for (const day of await this.routeDays.listStaleDays(this.database)) {
      if (signal.aborted) return;
      await this.refreshDay(day);
    }
  }

  private async refreshDay(storedDay: RouteDay): Promise<RouteDay> {
    if (storedDay.measuredPointCount === storedDay.pointCount) return storedDay;
    let day = await this.measureRemainingPoints(storedDay);
    // Points are only added, so a shortfall means that some have ids below the measured range's end.
    if (day.measuredPointCount < day.pointCount) {
      day = await this.measureRemainingPoints({ ...day, ...EMPTY_MEASUREMENT });
    }
    await this.routeDays.saveMeasurement(this.database, day);
    return day;
  }

  private async measureRemainingPoints(initialDay: RouteDay): Promise<RouteDay> {
    const day = { ...initialDay };
    for (;;) {
      // A page repeats the last measured point, so the segment between two pages is counted.
      const repeatedCount = day.lastMeasuredPointId === null ? 0 : 1;
      const fromId = day.lastMeasuredPointId ?? day.firstPointId;
      const positions = await this.routeDays.listPositions(
        this.database,
        day,
        fromId,
        POINT_PAGE_SIZE,
      );
      const { lengthM, gapLengthM } = calculateRouteLength(positions);
      day.lengthM += lengthM;
      day.gapLengthM += gapLengthM;
      day.measuredPointCount += positions.length - repeatedCount;
      day.lastMeasuredPointId = positions.at(-1)?.id ?? null;
      if (positions.length < POINT_PAGE_SIZE) return day;
    }
  }
}
