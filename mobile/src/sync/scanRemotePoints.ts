import { type ListedProject, MAX_BATCH_SIZE, type PointPage } from '@ovoo/core';
import { enqueuePoints, listPointSyncOps } from '../database/pointQueueRepository';
import { findProject, setPointCursor } from '../database/projectRepository';
import { listTrackPoints } from '../database/trackPointRepository';
import { appendTrackPoints } from '../track/trackStorage';
import { sendRequest, type SyncCycle } from './syncCycle';

export interface ScanOptions {
  startCursor: string | null;
  localPointCount: number;
  /** Whether the scan stops after a page when another cycle is requested. */
  isPreemptible: boolean;
}

export interface ScanResult {
  downloadedCount: number;
  /** Local points that the server lacks, now queued for upload. */
  enqueuedCount: number;
  /** False if the scan stopped before the last page. */
  isComplete: boolean;
}

/**
 * Compares the local points in the page's id range with `unmatchedIds`, the page's ids. Removes the
 * matches from that set, queues the others, and resolves to the number queued.
 */
async function enqueueUnlistedPoints(
  cycle: SyncCycle,
  projectId: string,
  cursor: string | null,
  page: PointPage,
  unmatchedIds: Set<string>,
): Promise<number> {
  let afterId = cursor ?? undefined;
  let enqueuedCount = 0;
  do {
    afterId = await cycle.database.runTransaction(async transaction => {
      const query = { afterId, lastId: page.nextCursor ?? undefined, limit: MAX_BATCH_SIZE };
      const localIds = (await listTrackPoints(transaction, projectId, query)).map(
        point => point.id,
      );
      const unlistedIds = localIds.filter(id => !unmatchedIds.delete(id));
      const [firstUnlistedId] = unlistedIds;
      if (firstUnlistedId !== undefined) {
        const queuedRanges = (await listPointSyncOps(transaction, projectId))
          .map(syncOp => syncOp.payload)
          .filter(range => range.lastId >= firstUnlistedId);
        const missingIds = unlistedIds.filter(
          id => !queuedRanges.some(range => range.firstId <= id && id <= range.lastId),
        );
        await enqueuePoints(transaction, projectId, missingIds, cycle.device.clock.getTimeMs());
        enqueuedCount += missingIds.length;
      }
      return localIds[MAX_BATCH_SIZE - 1];
    });
  } while (afterId !== undefined);
  return enqueuedCount;
}

/**
 * Pages through the server's points after `startCursor`, stores those that the phone lacks and
 * queues those that the server lacks. The cursor is stored after each page, so a scan resumes.
 */
export async function scanRemotePoints(
  cycle: SyncCycle,
  project: ListedProject,
  { startCursor, localPointCount, isPreemptible }: ScanOptions,
): Promise<ScanResult> {
  const { id: projectId, pointCount: totalCount } = project;
  const result: ScanResult = { downloadedCount: 0, enqueuedCount: 0, isComplete: false };
  let cursor = startCursor;
  do {
    const completedCount = Math.min(totalCount, localPointCount + result.downloadedCount);
    cycle.updateStatus({
      progress: { stage: 'routeDownload', projectId, completedCount, totalCount },
    });

    const pages = await sendRequest(cycle, (api, signal) =>
      api.listPoints(projectId, cursor, signal),
    );
    for (const page of pages) {
      const unmatchedIds = new Set(page.points.map(point => point.id));
      result.enqueuedCount += await enqueueUnlistedPoints(
        cycle,
        projectId,
        cursor,
        page,
        unmatchedIds,
      );
      const isProjectDeleted = await cycle.database.runTransaction(async transaction => {
        if (!(await findProject(transaction, projectId))) return true;
        const newPoints = page.points.filter(point => unmatchedIds.has(point.id));
        await appendTrackPoints(transaction, projectId, newPoints);
        await setPointCursor(transaction, projectId, page.points.at(-1)?.id ?? cursor);
        return false;
      });
      if (isProjectDeleted) return result;
      result.downloadedCount += unmatchedIds.size;
      cursor = page.nextCursor;
    }
  } while (cursor !== null && !(isPreemptible && cycle.isNextCycleRequested()));
  return { ...result, isComplete: cursor === null };
}
