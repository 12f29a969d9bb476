import type { Database } from '../database/Database';
import { listDownloadableDocuments } from '../database/documentRepository';
import { listDownloadablePhotos } from '../database/photoRepository';
import { listSendableSyncOps } from '../database/syncOpRepository';
import type { DownloadBackoff } from './DownloadBackoff';
import { getRemainingDelayMs } from './retryPolicy';

/** Collects a burst of edits into one cycle. */
export const EDIT_SYNC_DELAY_MS = 2_000;
/** Lets the radio idle between the uploads of a recording. */
export const POINT_SYNC_INTERVAL_MS = 120_000;

/** Resolves to the time until the earliest remaining upload or download is due; Infinity if none. */
export async function getNextCycleDelayMs(
  database: Database,
  downloadBackoff: DownloadBackoff,
  nowMs: number,
): Promise<number> {
  const uploadDelaysMs = (await listSendableSyncOps(database)).map(syncOp =>
    syncOp.entity === 'points' && syncOp.attempts === 0
      ? POINT_SYNC_INTERVAL_MS
      : getRemainingDelayMs(syncOp, nowMs),
  );
  const downloads = [
    ...(await listDownloadableDocuments(database)),
    ...(await listDownloadablePhotos(database)),
  ];
  const downloadDelaysMs = downloads.map(({ id }) => downloadBackoff.getRemainingDelayMs(id));
  return Math.max(
    EDIT_SYNC_DELAY_MS,
    Math.min(...new Set([...uploadDelaysMs, ...downloadDelaysMs])),
  );
}
