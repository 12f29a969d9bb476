import { isEqual } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { HttpError } from '../api';
import { markProjectOpened } from '../database/projectRepository';
import {
  expireRetryDelays,
  type FailedRecord,
  listFailedRecords,
  resetSyncOpsForRetry,
} from '../database/syncFailureRepository';
import { readSyncStatus } from '../database/syncStatusRepository';
import type { Unsubscribe } from '../device';
import { CycleScheduler } from './CycleScheduler';
import { DownloadBackoff } from './DownloadBackoff';
import { getSyncProblem } from './failureClassification';
import { EDIT_SYNC_DELAY_MS, getNextCycleDelayMs, POINT_SYNC_INTERVAL_MS } from './nextCycleDelay';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from './retryPolicy';
import { runSyncCycle } from './runSyncCycle';
import type { SyncDependencies } from './syncCycle';
import { INITIAL_SYNC_STATUS, type SyncProblem, type SyncStatus } from './syncStatus';

interface SyncEvents {
  statusChange: [status: SyncStatus];
  /** A cycle that followed launch, foreground, reconnection or a tap has reached the server. */
  serverReached: [];
}

/** Decides when sync cycles run, and publishes their status. Only `listFailedRecords` rejects. */
export class SyncEngine {
  readonly events = new EventEmitter<SyncEvents>();
  private readonly abortController = new AbortController();
  private readonly scheduler: CycleScheduler;
  private readonly downloadBackoff: DownloadBackoff;
  private subscriptions: Unsubscribe[] = [];
  private status = INITIAL_SYNC_STATUS;
  private openedProjectId: string | null = null;
  private pendingTrigger: 'manual' | 'resume' | null = null;
  private hasUnsentEdit = false;
  /** The number of cycles started since the last successful request or explicit trigger. */
  private unansweredCycleCount = 0;
  private failedCycleCount = 0;
  private lastCycleTimeMs = -Infinity;
  private rateLimitEndTimeMs = -Infinity;

  constructor(private readonly dependencies: SyncDependencies) {
    this.scheduler = new CycleScheduler(dependencies.device, () => this.runCycle());
    this.downloadBackoff = new DownloadBackoff(dependencies.device.clock);
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  /** Resolves when the stored status is loaded, without waiting for the first cycle. */
  async start(): Promise<void> {
    const { appState, network } = this.dependencies.device;
    this.subscriptions = [
      network.subscribe(isConnected => {
        this.updateStatus({ isConnected });
        if (isConnected) void this.resumeSync();
      }),
      appState.subscribe(isForeground => {
        if (isForeground) void this.resumeSync();
        else if (this.hasUnsentEdit) this.handleLocalEdit();
      }),
    ];
    this.updateStatus({ isConnected: network.isConnected() });
    await this.refreshStoredStatus();
    void this.resumeSync();
  }

  /** Retries every record, even if the device reports no connection. Resolves when sync is idle. */
  syncNow(): Promise<void> {
    this.downloadBackoff.expireDelays(Infinity);
    return this.retryRecord(null);
  }

  /** Retries a record and its children; every record if `recordId` is null. */
  async retryRecord(recordId: string | null): Promise<void> {
    await this.dependencies.database
      .runTransaction(transaction => resetSyncOpsForRetry(transaction, recordId))
      .catch(this.reportError);
    this.pendingTrigger = 'manual';
    await this.scheduler.requestCycle();
  }

  /** Downloads the project's route, documents and photos, now and in later cycles. */
  async openProject(projectId: string): Promise<void> {
    this.openedProjectId = projectId;
    this.downloadBackoff.expireDelays(Infinity);
    await markProjectOpened(this.dependencies.database, projectId).catch(this.reportError);
    await this.scheduler.requestCycle();
  }

  listFailedRecords(): Promise<FailedRecord[]> {
    return listFailedRecords(this.dependencies.database);
  }

  handleLocalEdit(): void {
    this.hasUnsentEdit = true;
    // In the background, a timer may not fire until the app is opened again.
    if (this.dependencies.device.appState.isForeground()) this.scheduleCycle(EDIT_SYNC_DELAY_MS);
    else void this.scheduler.requestCycle();
  }

  handleRecordingActivity(): void {
    if (!this.status.isConnected) return;
    const dueTimeMs = Math.max(
      this.lastCycleTimeMs + POINT_SYNC_INTERVAL_MS,
      this.rateLimitEndTimeMs,
    );
    const delayMs = dueTimeMs - this.getTimeMs();
    // A due cycle starts directly: the system can suspend timers while it still delivers fixes.
    if (delayMs <= 0) void this.scheduler.requestCycle();
    else this.scheduler.scheduleCycle(delayMs);
  }

  refreshStoredStatus(): Promise<void> {
    return readSyncStatus(this.dependencies.database).then(this.updateStatus, this.reportError);
  }

  /** Aborts the running cycle and waits for it to end. */
  async dispose(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.events.removeAllListeners();
    this.abortController.abort();
    await this.scheduler.stop();
  }

  private async resumeSync(): Promise<void> {
    this.downloadBackoff.expireDelays(MAX_RETRY_DELAY_MS);
    await expireRetryDelays(this.dependencies.database, MAX_RETRY_DELAY_MS).catch(this.reportError);
    this.pendingTrigger ??= 'resume';
    await this.scheduler.requestCycle();
  }

  private async runCycle(): Promise<void> {
    const trigger = this.pendingTrigger;
    if (trigger !== 'manual' && !this.dependencies.device.network.isConnected()) return;
    this.pendingTrigger = null;
    this.hasUnsentEdit = false;
    this.unansweredCycleCount = trigger ? 1 : this.unansweredCycleCount + 1;
    this.lastCycleTimeMs = this.getTimeMs();
    this.updateStatus({ isSyncing: true });
    const problem = await this.runStagesAndReschedule().catch(this.handleCycleFailure);
    this.lastCycleTimeMs = this.getTimeMs();
    await this.refreshStoredStatus();
    this.updateStatus({ isSyncing: false, progress: null, problem });
    if (trigger && problem !== 'network_error') this.events.emit('serverReached');
  }

  private async runStagesAndReschedule(): Promise<SyncProblem | null> {
    const { dependencies, downloadBackoff, scheduler } = this;
    const outcome = await runSyncCycle({
      ...dependencies,
      downloadBackoff,
      signal: this.abortController.signal,
      openedProjectId: this.openedProjectId,
      updateStatus: this.updateStatus,
      onRequestSuccess: this.handleRequestSuccess,
      requestNextCycle: () => void scheduler.requestCycle(),
      isNextCycleRequested: () => scheduler.isCycleRequested(),
    });
    if (outcome.hasSkippedWork) {
      this.scheduleRetry();
      return 'server_error';
    }
    const nowMs = dependencies.device.clock.getTimeMs();
    const delayMs = await getNextCycleDelayMs(dependencies.database, downloadBackoff, nowMs);
    this.failedCycleCount = 0;
    this.scheduleCycle(delayMs);
    return outcome.hasServerError && delayMs !== Infinity ? 'server_error' : null;
  }

  /** On a weak signal the device stays "connected", so a response after a failed cycle is a reconnection. */
  private readonly handleRequestSuccess = (): void => {
    if (this.unansweredCycleCount > 1) void this.resumeSync();
    this.unansweredCycleCount = 0;
  };

  private readonly handleCycleFailure = (error: unknown): SyncProblem => {
    this.reportError(error);
    if (error instanceof HttpError && error.retryAfterMs) {
      this.rateLimitEndTimeMs = this.getTimeMs() + Math.min(error.retryAfterMs, MAX_RETRY_DELAY_MS);
    }
    this.scheduleRetry();
    return getSyncProblem(error);
  };

  private scheduleRetry(): void {
    this.failedCycleCount += 1;
    this.scheduleCycle(getRetryDelayMs(this.failedCycleCount));
  }

  private scheduleCycle(delayMs: number): void {
    this.scheduler.scheduleCycle(Math.max(delayMs, this.rateLimitEndTimeMs - this.getTimeMs()));
  }

  private getTimeMs(): number {
    return this.dependencies.device.clock.getMonotonicTimeMs();
  }

  private readonly updateStatus = (changes: Partial<SyncStatus>): void => {
    const status = { ...this.status, ...changes };
    if (isEqual(status, this.status)) return;
    // On an intermittent signal every cycle ends in a timeout, so progress restarts the backoff.
    if (status.pendingCount < this.status.pendingCount) this.failedCycleCount = 0;
    this.status = status;
    this.events.emit('statusChange', status);
  };

  private readonly reportError = (error: unknown): void => {
    if (!this.abortController.signal.aborted && getSyncProblem(error) === 'unexpected_error') {
      this.dependencies.device.crashReporter.reportError(error);
    }
  };
}
