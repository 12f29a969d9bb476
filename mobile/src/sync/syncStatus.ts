import type { StoredSyncStatus } from '../database/syncStatusRepository';

export type SyncStage =
  | 'projects'
  | 'points'
  | 'pins'
  | 'deletionRequests'
  | 'pull'
  | 'photos'
  | 'documents'
  | 'routeDownload'
  | 'documentDownload'
  | 'photoDownload';

/** Why the last cycle did not complete. */
export type SyncProblem =
  'network_error' | 'server_error' | 'account_not_approved' | 'storage_full' | 'unexpected_error';

export interface SyncProgress {
  stage: SyncStage;
  /** Counts points in `points` and `routeDownload`, projects in `pull`, and records otherwise. */
  completedCount: number;
  totalCount: number;
  /** Set in `routeDownload`. */
  projectId?: string;
}

/** The photo or document that is being uploaded or downloaded. */
export interface FileTransferProgress {
  recordId: string;
  transferredBytes: number;
  totalBytes: number;
}

export interface SyncStatus extends StoredSyncStatus {
  isConnected: boolean;
  isSyncing: boolean;
  problem: SyncProblem | null;
  progress: SyncProgress | null;
  transfer: FileTransferProgress | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isConnected: true,
  isSyncing: false,
  pendingCount: 0,
  failedCount: 0,
  lastSyncedAt: null,
  problem: null,
  progress: null,
  transfer: null,
};
