import { ERROR_ATTEMPT_COUNT } from '../database/recordSyncState';
import { markFailureIsolated } from '../database/syncFailureRepository';
import { getLastSyncOpId } from '../database/syncOpRepository';
import { setLastSyncedAt } from '../database/syncStatusRepository';
import { downloadDocuments, downloadPhotos } from './downloadMedia';
import { pullContents, pullProjects } from './pullRecords';
import { pushDocuments, pushPhotos } from './pushMedia';
import { pushPoints } from './pushPoints';
import { pushPins, pushProjects } from './pushRecords';
import { reconcilePoints } from './reconcilePoints';
import { getRetryDelayMs } from './retryPolicy';
import {
  type CycleOptions,
  type CycleOutcome,
  handleReadFailure,
  type SyncCycle,
} from './syncCycle';
import { pullDeletionRequests, pushDeletionRequests } from './syncDeletionRequests';

async function runStages(cycle: SyncCycle): Promise<void> {
  const skipFailedRead = (error: unknown): void => handleReadFailure(cycle, error);

  await pushProjects(cycle);
  await pushPoints(cycle);
  await pushPins(cycle);
  await pushDeletionRequests(cycle);

  const remoteProjects = await pullProjects(cycle).catch(skipFailedRead);
  if (remoteProjects) await pullContents(cycle, remoteProjects);
  await pullDeletionRequests(cycle).catch(skipFailedRead);
  if (!cycle.hasSkippedWork) await setLastSyncedAt(cycle.database, cycle.device.clock.getTimeMs());
  // A new document precedes a photo backlog, but a failing one must not block that backlog.
  if (remoteProjects) await downloadDocuments(cycle, { includeRetries: false });

  await pushPhotos(cycle);
  await pushDocuments(cycle);

  if (!remoteProjects) return;
  await reconcilePoints(cycle, remoteProjects);
  await downloadDocuments(cycle, { includeRetries: true });
  await downloadPhotos(cycle);
}

/** A record that still fails while other requests succeed is at fault itself, so it waits longer. */
async function extendIsolatedRetryDelays(cycle: SyncCycle): Promise<void> {
  if (!cycle.hasSuccessfulRequest) return;
  for (const { id, attempts, isolatedFailureCount } of cycle.failedSyncOps) {
    if (attempts >= ERROR_ATTEMPT_COUNT) {
      await markFailureIsolated(
        cycle.database,
        id,
        getRetryDelayMs(attempts, isolatedFailureCount + 1),
      );
    }
  }
}

/** Rejects with the error that ended the cycle early. */
export async function runSyncCycle(options: CycleOptions): Promise<CycleOutcome> {
  const cycle: SyncCycle = {
    ...options,
    lastSyncOpId: await getLastSyncOpId(options.database),
    hasSuccessfulRequest: false,
    hasServerError: false,
    hasSkippedWork: false,
    consecutiveServerErrorCount: 0,
    failedSyncOps: [],
  };
  try {
    await runStages(cycle);
  } finally {
    await extendIsolatedRetryDelays(cycle);
  }
  return cycle;
}
