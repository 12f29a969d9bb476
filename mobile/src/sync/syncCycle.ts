import type { User } from '@ovoo/core';
import { type ApiClient, NetworkError } from '../api';
import type { Database } from '../database/Database';
import type { SyncEntity, SyncOp } from '../database/syncOp';
import { listSendableSyncOps } from '../database/syncOpRepository';
import type { DeviceServices } from '../device';
import type { MediaStore } from '../media/MediaStore';
import type { DownloadBackoff } from './DownloadBackoff';
import { classifyFailure, isCycleEndingFailure } from './failureClassification';
import { getRemainingDelayMs } from './retryPolicy';
import type { SyncStatus } from './syncStatus';

export interface SyncDependencies {
  database: Database;
  api: ApiClient;
  mediaStore: MediaStore;
  device: Pick<
    DeviceServices,
    'appState' | 'clock' | 'crashReporter' | 'fileSystem' | 'imageResizer' | 'network' | 'timers'
  >;
  getUser: () => User;
}

export interface CycleOptions extends SyncDependencies {
  signal: AbortSignal;
  downloadBackoff: DownloadBackoff;
  /** The project whose route downloads first. */
  openedProjectId: string | null;
  updateStatus: (changes: Partial<SyncStatus>) => void;
  onRequestSuccess: () => void;
  requestNextCycle: () => void;
  isNextCycleRequested: () => boolean;
}

export interface CycleOutcome {
  hasServerError: boolean;
  /** Whether a server error left work that has no retry delay of its own. */
  hasSkippedWork: boolean;
}

export interface SyncCycle extends CycleOptions, CycleOutcome {
  /** SyncOps with a greater id wait for the next cycle. */
  lastSyncOpId: number;
  hasSuccessfulRequest: boolean;
  consecutiveServerErrorCount: number;
  /** The SyncOps that used an attempt, as they were before it. */
  failedSyncOps: SyncOp[];
}

/** Every request of a cycle goes through this function, which tracks the outcomes. */
export async function sendRequest<Result>(
  cycle: SyncCycle,
  callApi: (api: ApiClient, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (cycle.signal.aborted) throw new NetworkError('The sync cycle was aborted');
  try {
    const result = await callApi(cycle.api, cycle.signal);
    cycle.onRequestSuccess();
    cycle.hasSuccessfulRequest = true;
    cycle.consecutiveServerErrorCount = 0;
    return result;
  } catch (error) {
    if (classifyFailure(error) === 'server') {
      cycle.hasServerError = true;
      cycle.consecutiveServerErrorCount += 1;
    }
    throw error;
  }
}

/** Rethrows an error that ends the cycle. Any other failed read is repeated by the next cycle. */
export function handleReadFailure(cycle: SyncCycle, error: unknown): void {
  if (isCycleEndingFailure(error)) throw error;
  cycle.hasServerError = true;
  cycle.hasSkippedWork = true;
}

export async function listDueSyncOps<Entity extends SyncEntity>(
  cycle: SyncCycle,
  entity: Entity,
): Promise<SyncOp<Entity>[]> {
  const syncOps = await listSendableSyncOps(cycle.database, entity);
  const nowMs = cycle.device.clock.getTimeMs();
  return syncOps.filter(
    syncOp => syncOp.id <= cycle.lastSyncOpId && getRemainingDelayMs(syncOp, nowMs) === 0,
  );
}
