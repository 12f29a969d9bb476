import type { TrackPoint } from '@ovoo/core';
import { chunk, groupBy } from 'es-toolkit';
import type { Transaction } from '../database/Database';
import { deleteTrackDays, updateTrackDay } from '../database/trackDayRepository';
import {
  deleteTrackPoints,
  findLastRoutePoint,
  insertTrackPoints,
  listRoutePoints,
  type PointIdRange,
  type TrackDayKey,
} from '../database/trackPointRepository';
import {
  deleteSummariesInRange,
  deleteTrackSummaries,
  findLastTrackSummary,
  listSummaryRanges,
  upsertTrackSummary,
  type TrackSummary,
} from '../database/trackSummaryRepository';
import { concatenateSummaries, summarizePoints } from './trackSummary';

export const MAX_SUMMARY_POINT_COUNT = 500;
/** The last summary is rebuilt, which simplifies its appended vertices, at multiples of this. */
const REBUILD_INTERVAL_POINT_COUNT = 25;

function getIdRange(ids: readonly string[]): PointIdRange {
  return {
    firstPointId: ids.reduce((least, id) => (id < least ? id : least)),
    lastPointId: ids.reduce((greatest, id) => (id > greatest ? id : greatest)),
  };
}

function canExtendSummary(summary: TrackSummary, range: PointIdRange, pointCount: number): boolean {
  return (
    summary.lastPointId < range.firstPointId &&
    summary.pointCount < MAX_SUMMARY_POINT_COUNT &&
    (summary.pointCount % REBUILD_INTERVAL_POINT_COUNT) + pointCount < REBUILD_INTERVAL_POINT_COUNT
  );
}

async function extendSummary(
  transaction: Transaction,
  day: TrackDayKey,
  summary: TrackSummary,
  lastPointId: string,
): Promise<void> {
  const range = { firstPointId: summary.lastPointId, lastPointId };
  const [previousPoint, ...points] = await listRoutePoints(transaction, day, range);
  const extendedSummary = concatenateSummaries(summary, summarizePoints(points, previousPoint));
  await upsertTrackSummary(transaction, day, extendedSummary);
}

/**
 * Rebuilds, from the points, the summaries into which `insertedRange` falls. A point between two
 * summaries joins the later one, so the leading segment of every other summary stays valid.
 */
async function rebuildSummaries(
  transaction: Transaction,
  day: TrackDayKey,
  insertedRange: PointIdRange,
): Promise<void> {
  const ranges = await listSummaryRanges(transaction, day);
  const precedingRanges = ranges.filter(
    ({ lastPointId, pointCount }, index) =>
      lastPointId < insertedRange.firstPointId &&
      (index < ranges.length - 1 || pointCount === MAX_SUMMARY_POINT_COUNT),
  );
  const endIndex = ranges.filter(range => range.lastPointId < insertedRange.lastPointId).length + 1;
  const rebuiltRange = getIdRange(
    [insertedRange, ...ranges.slice(precedingRanges.length, endIndex)].flatMap(range => [
      range.firstPointId,
      range.lastPointId,
    ]),
  );
  const points = await listRoutePoints(transaction, day, rebuiltRange);
  await deleteSummariesInRange(transaction, day, rebuiltRange);

  // Equal parts keep repeated insertions inside a day from producing one-point summaries.
  const summarySize =
    endIndex >= ranges.length
      ? MAX_SUMMARY_POINT_COUNT
      : Math.ceil(points.length / Math.ceil(points.length / MAX_SUMMARY_POINT_COUNT));
  const previousRange = precedingRanges.pop();
  let previousPoint =
    previousRange &&
    (await findLastRoutePoint(transaction, day.projectId, previousRange.lastPointId));
  for (const summaryPoints of chunk(points, summarySize)) {
    await upsertTrackSummary(transaction, day, summarizePoints(summaryPoints, previousPoint));
    previousPoint = summaryPoints.pop();
  }
}

/** Stores `points`, which can be in any order, and updates the summaries. Ignores stored ids. */
export async function appendTrackPoints(
  transaction: Transaction,
  projectId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  const insertedPoints = await insertTrackPoints(transaction, projectId, points);
  const pointsByDate = groupBy(insertedPoints, point => point.localDate);
  for (const [localDate, dayPoints] of Object.entries(pointsByDate)) {
    const day = { projectId, localDate };
    const insertedRange = getIdRange(dayPoints.map(point => point.id));
    const lastSummary = await findLastTrackSummary(transaction, day);
    if (lastSummary && canExtendSummary(lastSummary, insertedRange, dayPoints.length)) {
      await extendSummary(transaction, day, lastSummary, insertedRange.lastPointId);
    } else {
      await rebuildSummaries(transaction, day, insertedRange);
    }
    await updateTrackDay(transaction, day);
    transaction.markChanged('track');
  }
}

export async function deleteTrack(transaction: Transaction, projectId: string): Promise<void> {
  await deleteTrackDays(transaction, projectId);
  await deleteTrackSummaries(transaction, projectId);
  await deleteTrackPoints(transaction, projectId);
  transaction.markChanged('track');
}
