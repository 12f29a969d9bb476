import { calculatePointChecksum, type ListedProject, MAX_BATCH_SIZE } from '@ovoo/core';
import { sortBy } from 'es-toolkit';
import { v7 as generateUuid } from 'uuid';
import { listPointSyncOps } from '../database/pointQueueRepository';
import { findProject, listProjectPullStates } from '../database/projectRepository';
import {
  listTrackPoints,
  listTrackTotals,
  type TrackTotals,
} from '../database/trackPointRepository';
import { parseUuidTimeMs } from '../recording/pointFactory';
import { pullProjects, type RemoteProjects } from './pullRecords';
import { scanRemotePoints } from './scanRemotePoints';
import { handleReadFailure, type SyncCycle } from './syncCycle';

/** Another phone's points can arrive behind the cursor, usually not far. Each scan starts earlier. */
const SCAN_REWINDS_MS = [0, 15 * 60_000, 24 * 60 * 60_000, Infinity];

function rewindCursor(cursor: string | null, rewindMs: number): string | null {
  if (cursor === null || rewindMs === 0) return cursor;
  const timeMs = parseUuidTimeMs(cursor) - rewindMs;
  return timeMs > 0 ? generateUuid({ msecs: timeMs }) : null;
}

/** Returns whether the local points are exactly the server's points and `queuedIds`. */
function areTotalsEqual(
  local: TrackTotals,
  remote: ListedProject,
  queuedIds: string[] = [],
): boolean {
  return (
    local.pointCount === remote.pointCount + queuedIds.length &&
    local.pointChecksum === calculatePointChecksum(queuedIds, remote.pointChecksum)
  );
}

/**
 * Resolves to the local totals if they differ from the server's, else to null. A failed or backlogged
 * upload also gives null, because it is unknown how much of it the server holds.
 */
function findDifferingTotals(
  { database }: SyncCycle,
  project: ListedProject,
): Promise<TrackTotals | null> {
  return database.runTransaction(async transaction => {
    const [syncOp, ...laterSyncOps] = await listPointSyncOps(transaction, project.id);
    if (
      syncOp?.attempts ||
      laterSyncOps.length > 0 ||
      !(await findProject(transaction, project.id))
    )
      return null;
    const queuedPoints = syncOp
      ? await listTrackPoints(transaction, project.id, { ...syncOp.payload, limit: MAX_BATCH_SIZE })
      : [];
    const totals = (await listTrackTotals(transaction)).find(
      ({ projectId }) => projectId === project.id,
    );
    return totals &&
      !areTotalsEqual(
        totals,
        project,
        queuedPoints.map(point => point.id),
      )
      ? totals
      : null;
  });
}

async function reconcileProjectPoints(
  cycle: SyncCycle,
  listedProject: ListedProject,
  storedCursor: string | null,
): Promise<void> {
  let project: ListedProject | undefined = listedProject;
  let localTotals = await findDifferingTotals(cycle, project);
  for (const rewindMs of SCAN_REWINDS_MS) {
    if (!project || !localTotals) return;
    const cursor = rewindCursor(storedCursor, rewindMs);
    const { downloadedCount, enqueuedCount, isComplete } = await scanRemotePoints(cycle, project, {
      startCursor: cursor,
      localPointCount: localTotals.pointCount,
      // The next cycle starts at the first rewind, so preempting a later one could repeat it forever.
      isPreemptible: rewindMs === 0,
    });
    if (enqueuedCount > 0) return cycle.requestNextCycle();
    if (cursor === null || !isComplete) return;
    if (downloadedCount > 0) {
      // The scan can include points that were uploaded after the project was listed.
      project = (await pullProjects(cycle)).get(project.id);
      localTotals = project ? await findDifferingTotals(cycle, project) : null;
    }
  }
}

/** Makes both sides hold the same points, for each project that is opened or has local points. */
export async function reconcilePoints(
  cycle: SyncCycle,
  remoteProjects: RemoteProjects,
): Promise<void> {
  const totalsByProjectId = new Map(
    (await listTrackTotals(cycle.database)).map(totals => [totals.projectId, totals]),
  );
  const pullStates = sortBy(await listProjectPullStates(cycle.database), [
    ({ projectId }) => projectId !== cycle.openedProjectId,
  ]);
  for (const { projectId, isOpened, pointCursor } of pullStates) {
    const project = remoteProjects.get(projectId);
    const totals = totalsByProjectId.get(projectId);
    if (
      project &&
      totals &&
      (isOpened || totals.pointCount > 0) &&
      !areTotalsEqual(totals, project)
    ) {
      await reconcileProjectPoints(cycle, project, pointCursor).catch((error: unknown) =>
        handleReadFailure(cycle, error),
      );
    }
  }
}
