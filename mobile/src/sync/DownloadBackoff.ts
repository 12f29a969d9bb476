import { ERROR_ATTEMPT_COUNT } from '../database/recordSyncState';
import type { Clock } from '../device';
import { getRemainingDelayMs, getRetryDelayMs } from './retryPolicy';

interface DownloadFailure {
  failureCount: number;
  failedAtMs: number;
  retryDelayMs: number;
}

/** Retry delays of file downloads, which have no SyncOp. They last until the process exits. */
export class DownloadBackoff {
  private readonly failuresByRecordId = new Map<string, DownloadFailure>();

  constructor(private readonly clock: Clock) {}

  getFailureCount(recordId: string): number {
    return this.failuresByRecordId.get(recordId)?.failureCount ?? 0;
  }

  getRemainingDelayMs(recordId: string): number {
    const failure = this.failuresByRecordId.get(recordId);
    return failure ? getRemainingDelayMs(failure, this.clock.getTimeMs()) : 0;
  }

  recordFailure(recordId: string): void {
    const failureCount = this.getFailureCount(recordId) + 1;
    // Downloads follow a successful pull, so every failure after the eighth is isolated.
    const retryDelayMs = getRetryDelayMs(
      failureCount,
      Math.max(0, failureCount - ERROR_ATTEMPT_COUNT),
    );
    this.failuresByRecordId.set(recordId, {
      failureCount,
      failedAtMs: this.clock.getTimeMs(),
      retryDelayMs,
    });
  }

  expireDelays(maxDelayMs: number): void {
    for (const failure of this.failuresByRecordId.values()) {
      if (failure.retryDelayMs <= maxDelayMs) failure.retryDelayMs = 0;
    }
  }
}
