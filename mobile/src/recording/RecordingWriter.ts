import { canChangeStatus, MAX_BATCH_SIZE, type ProjectStatus, type TrackPoint } from '@ovoo/core';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { Transaction } from '../database/Database';
import { findProject } from '../database/projectRepository';
import {
  deleteActiveRecording,
  updateLastActiveTime,
  upsertActiveRecording,
} from '../database/recordingRepository';
import type { CancelTimer } from '../device';
import { writeProjectStatus } from '../records/projectWrites';
import { writeLocalPoints } from '../records/pointWrites';
import type { RecorderDependencies } from './recorderDependencies';

const RETRY_DELAY_MS = 15_000;

export interface RecordingWriterListener {
  onPointsStored(): void;
  onFailureChange(): void;
}

/** Commits points and status changes in order. A failed write stays in memory and is retried. */
export class RecordingWriter {
  private readonly mutex = new Mutex();
  /** All of one project, because a start commits them first. */
  private readonly pendingPoints: TrackPoint[] = [];
  private readonly pendingPauseIds = new Set<string>();
  private cancelRetry: CancelTimer = noop;
  private hasFailed = false;

  constructor(
    private readonly dependencies: RecorderDependencies,
    private readonly listener: RecordingWriterListener,
  ) {}

  isFailing(): boolean {
    return this.hasFailed;
  }

  /** True if the stored status is still `recording` only because a write failed. */
  hasPendingPause(projectId: string): boolean {
    return this.pendingPauseIds.has(projectId);
  }

  writePoints(points: readonly TrackPoint[]): void {
    this.pendingPoints.push(...points);
    this.startFlush();
  }

  /** A failed Stop is retried as a Pause: the watcher is off, and `ended` is irreversible. */
  writeStatus(projectId: string, status: Exclude<ProjectStatus, 'draft'>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.commitPendingWrites();
        await this.commitStatus(projectId, status);
      } catch (error) {
        if (status !== 'recording') {
          this.pendingPauseIds.add(projectId);
          this.handleFailure(error);
        }
        throw error;
      }
    });
  }

  /** Makes a last attempt at the pending writes. */
  async dispose(): Promise<void> {
    this.startFlush();
    await this.mutex.runExclusive(() => this.cancelRetry());
  }

  private startFlush(): void {
    void this.mutex.runExclusive(() =>
      this.commitPendingWrites().catch(error => this.handleFailure(error)),
    );
  }

  private async commitPendingWrites(): Promise<void> {
    // After a failure one point probes the storage, so a long outage costs little for each fix.
    let batchSize = this.hasFailed ? 1 : MAX_BATCH_SIZE;
    while (this.pendingPoints[0]) {
      const { projectId } = this.pendingPoints[0];
      const points = this.pendingPoints.slice(0, batchSize);
      await this.dependencies.database.runTransaction(transaction =>
        this.storePoints(transaction, projectId, points),
      );
      this.pendingPoints.splice(0, points.length);
      this.listener.onPointsStored();
      batchSize = MAX_BATCH_SIZE;
    }
    for (const projectId of this.pendingPauseIds) {
      await this.commitStatus(projectId, 'paused');
      this.pendingPauseIds.delete(projectId);
    }
    this.cancelRetry();
    this.setFailed(false);
  }

  private async storePoints(
    transaction: Transaction,
    projectId: string,
    points: readonly TrackPoint[],
  ): Promise<void> {
    // A deletion can commit between a fix and its write.
    if (!(await findProject(transaction, projectId))) return;
    const nowMs = this.dependencies.clock.getTimeMs();
    await writeLocalPoints(transaction, projectId, points, nowMs);
    await updateLastActiveTime(transaction, { projectId, lastActiveTimeMs: nowMs });
  }

  /** Skips a transition that a pulled change or a repeated command has made invalid. */
  private commitStatus(projectId: string, status: ProjectStatus): Promise<void> {
    return this.dependencies.database.runTransaction(async transaction => {
      const nowMs = this.dependencies.clock.getTimeMs();
      const project = await findProject(transaction, projectId);
      await deleteActiveRecording(transaction, projectId);
      if (!project || !canChangeStatus(project.status, status)) return;
      await writeProjectStatus(transaction, projectId, status, nowMs);
      if (status === 'recording') {
        await upsertActiveRecording(transaction, { projectId, lastActiveTimeMs: nowMs });
      }
    });
  }

  private handleFailure(error: unknown): void {
    const { crashReporter, timers } = this.dependencies;
    if (!this.hasFailed) crashReporter.reportError(error);
    this.cancelRetry();
    this.cancelRetry = timers.scheduleTimeout(() => this.startFlush(), RETRY_DELAY_MS);
    this.setFailed(true);
  }

  private setFailed(hasFailed: boolean): void {
    if (this.hasFailed === hasFailed) return;
    this.hasFailed = hasFailed;
    this.listener.onFailureChange();
  }
}
