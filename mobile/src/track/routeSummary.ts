import type { Position, RouteLength } from '@ovoo/core';
import { sumBy } from 'es-toolkit';
import type { SqlExecutor } from '../database/Database';
import {
  countPointsBeforeDay,
  listTrackDays,
  type TrackDay,
  type TrackStatistics,
} from '../database/trackDayRepository';
import type { MapBounds } from '../device';
import { mergeStatistics } from './trackSummary';

export interface RouteTotals extends RouteLength {
  pointCount: number;
  startTimeMs: number;
  endTimeMs: number;
  /** From the first to the last point of a day. The total of all days excludes the nights. */
  durationMs: number;
  /** Excludes stops and gaps. */
  movingTimeMs: number;
  bounds: MapBounds;
  firstPosition: Position;
  lastPosition: Position;
}

export interface RouteDay extends RouteTotals {
  localDate: string;
}

export interface RouteSummary {
  /** The dates that have points, in date order. An unchanged day keeps its identity. */
  days: readonly RouteDay[];
  /** Null for a project without points. */
  total: RouteTotals | null;
  /** The source of `days`, which the next load reuses. */
  trackDays: readonly TrackDay[];
}

export const EMPTY_ROUTE_SUMMARY: RouteSummary = { days: [], total: null, trackDays: [] };

/** `days` is not empty. */
function calculateTotals(days: readonly TrackDay[]): RouteTotals {
  const total = (days as readonly TrackStatistics[]).reduce(mergeStatistics);
  const firstDay = days.reduce((first, day) => (day.localDate < first.localDate ? day : first));
  const lastDay = days.reduce((last, day) => (day.lastPointId > last.lastPointId ? day : last));
  return {
    pointCount: total.pointCount,
    lengthM: total.lengthM,
    gapLengthM: total.gapLengthM,
    startTimeMs: total.startTimeMs,
    endTimeMs: total.endTimeMs,
    durationMs: sumBy(days, day => day.endTimeMs - day.startTimeMs),
    movingTimeMs: total.movingTimeMs,
    bounds: [total.west, total.south, total.east, total.north],
    firstPosition: { lat: firstDay.firstLat, lng: firstDay.firstLng },
    lastPosition: { lat: lastDay.lastLat, lng: lastDay.lastLng },
  };
}

/** Points are immutable and only added, so an equal point count implies equal days. */
async function reloadTrackDays(
  sql: SqlExecutor,
  projectId: string,
  previousDays: readonly TrackDay[],
): Promise<TrackDay[]> {
  const earlierDays = previousDays.slice(0, -1);
  const localDate = previousDays[earlierDays.length]?.localDate;
  const canReuseEarlierDays =
    localDate !== undefined &&
    (await countPointsBeforeDay(sql, { projectId, localDate })) ===
      sumBy(earlierDays, day => day.pointCount);
  if (!canReuseEarlierDays) return listTrackDays(sql, projectId);
  return earlierDays.concat(await listTrackDays(sql, projectId, localDate));
}

/** Reads at most one row per day. Returns `previous` if no day has changed. */
export async function loadRouteSummary(
  sql: SqlExecutor,
  projectId: string,
  previous = EMPTY_ROUTE_SUMMARY,
): Promise<RouteSummary> {
  const trackDays = await reloadTrackDays(sql, projectId, previous.trackDays);
  if (trackDays.length === 0) return EMPTY_ROUTE_SUMMARY;
  const days = trackDays.map((day, index) => {
    const previousDay = previous.days[index];
    return previousDay?.localDate === day.localDate && previousDay.pointCount === day.pointCount
      ? previousDay
      : { localDate: day.localDate, ...calculateTotals([day]) };
  });
  const total = calculateTotals(trackDays);
  return total.pointCount === previous.total?.pointCount ? previous : { days, total, trackDays };
}

/** Returns the totals of `localDate`, or of all days if it is null. */
export function selectRouteTotals(
  summary: RouteSummary,
  localDate: string | null,
): RouteTotals | null {
  if (localDate === null) return summary.total;
  return summary.days.find(day => day.localDate === localDate) ?? null;
}
