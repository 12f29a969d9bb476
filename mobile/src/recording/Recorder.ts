import { canChangeStatus, type Position } from '@ovoo/core';
import { Mutex } from 'async-mutex';
import type { EventEmitter } from 'eventemitter3';
import { DatabaseClosedError } from '../database/Database';
import { findProject } from '../database/projectRepository';
import { findActiveRecording } from '../database/recordingRepository';
import type { Unsubscribe } from '../device';
import type { ExternalStore } from '../track/SnapshotStore';
import { runIndependentSteps } from './runIndependentSteps';
import { createLocationProblem, requestRecordingPermissions } from './locationAccess';
import type { RecorderDependencies } from './recorderDependencies';
import type { LatestFix, RecorderState, StartResult } from './recorderState';
import { RecorderStateStore, type RecorderEvents } from './RecorderStateStore';
import { RecordingWriter } from './RecordingWriter';
import { SessionController } from './SessionController';
import { StatusPublisher } from './StatusPublisher';

/** Records one user's routes. It lives outside React and serializes all of its commands. */
export class Recorder {
  readonly events: EventEmitter<RecorderEvents>;
  readonly latestFix: ExternalStore<LatestFix | null>;
  private readonly mutex = new Mutex();
  private readonly stateStore: RecorderStateStore;
  private readonly writer: RecordingWriter;
  private readonly sessions: SessionController;
  private readonly publisher: StatusPublisher;
  /** Pending starts by project id. Removing an entry cancels its request. */
  private readonly startRequests = new Map<string, Promise<StartResult>>();
  private readonly subscriptions: Unsubscribe[];
  private isDisposed = false;

  constructor(private readonly dependencies: RecorderDependencies) {
    this.stateStore = new RecorderStateStore(dependencies.appState);
    this.events = this.stateStore.events;
    this.latestFix = this.stateStore.latestFix;
    this.writer = new RecordingWriter(dependencies, {
      onPointsStored: () => this.handleStoredPoints(),
      onFailureChange: () => void this.reconcile(),
    });
    this.publisher = new StatusPublisher(dependencies, this.stateStore, this.writer);
    this.sessions = new SessionController(dependencies, this.stateStore, this.writer, {
      onFix: fix => this.handleFix(fix),
      onPoints: points => this.writer.writePoints(points),
      onError: () => void this.runSteps(() => this.sessions.applyLocationAccess(false)),
      onCheckDue: () => void this.reconcile(),
    });
    this.subscriptions = [
      dependencies.appState.subscribe(isForeground => {
        if (isForeground) void this.reconcile();
      }),
      dependencies.foregroundService.subscribeToPauseAction(() =>
        this.runSteps(() => this.pauseActiveRecording()),
      ),
    ];
  }

  getState(): RecorderState {
    return this.stateStore.getState();
  }

  /** Returns the latest valid fix of the last 60 s, if this device records `projectId`. */
  getPinPosition(projectId: string): Position | null {
    return this.sessions.getSession(projectId)?.watch.getRecentPosition() ?? null;
  }

  dismissGapNotice(): void {
    this.stateStore.updateState({ gapNotice: null });
  }

  /** Starts or resumes `projectId`. Concurrent calls share one request. */
  start(projectId: string): Promise<StartResult> {
    const pendingRequest = this.startRequests.get(projectId);
    if (pendingRequest) return pendingRequest;
    const isCancelled = (): boolean =>
      this.isDisposed || this.startRequests.get(projectId) !== request;
    const request = this.runStartRequest(projectId, isCancelled).finally(() => {
      if (!isCancelled()) this.startRequests.delete(projectId);
    });
    this.startRequests.set(projectId, request);
    return request;
  }

  pause(projectId: string): Promise<void> {
    return this.endRecording(projectId, 'paused');
  }

  stop(projectId: string): Promise<void> {
    return this.endRecording(projectId, 'ended');
  }

  /** Continues the recording of a previous process. Never rejects. */
  restore(): Promise<void> {
    return this.reconcile();
  }

  /** Applies the stored projects, the location settings and the language. Never rejects. */
  reconcile(): Promise<void> {
    return this.runSteps(
      () => this.sessions.restoreSession(),
      () => this.sessions.applyProjectChanges(),
      () => this.sessions.applyLocationAccess(true),
    );
  }

  /** Pauses the recording for sign-out. The database must still be open. Never rejects. */
  async dispose(): Promise<void> {
    if (this.isDisposed) return this.mutex.waitForUnlock();
    this.isDisposed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.sessions.getSession()?.close();
    await this.mutex.runExclusive(() =>
      runIndependentSteps(this.dependencies.crashReporter, [
        () => this.pauseActiveRecording(),
        () => this.writer.dispose(),
        () => this.publisher.dispose(),
      ]),
    );
  }

  private async runStartRequest(
    projectId: string,
    isCancelled: () => boolean,
  ): Promise<StartResult> {
    const findEarlyResult = (): Promise<StartResult | null> =>
      this.findEarlyStartResult(projectId, isCancelled);
    const resultBeforePrompts = await this.mutex.runExclusive(findEarlyResult);
    if (resultBeforePrompts) return resultBeforePrompts;
    // A prompt can stay open indefinitely, so it must not hold the mutex.
    const cause = await requestRecordingPermissions(this.dependencies.permissions);

    return this.runCommand(async (): Promise<StartResult> => {
      const resultAfterPrompts = await findEarlyResult();
      if (resultAfterPrompts) return resultAfterPrompts;
      if (cause === null) {
        return { status: (await this.sessions.startSession(projectId)) ? 'started' : 'cancelled' };
      }
      const problem = createLocationProblem(projectId, cause);
      this.stateStore.updateState({ locationProblem: problem });
      return { status: 'location_problem', problem };
    });
  }

  /** Resolves to null if the request needs a new session. */
  private async findEarlyStartResult(
    projectId: string,
    isCancelled: () => boolean,
  ): Promise<StartResult | null> {
    const project = isCancelled() ? null : await findProject(this.dependencies.database, projectId);
    if (!project || !canChangeStatus(project.status, 'recording')) return { status: 'cancelled' };
    const recordingProjectId = this.sessions.getSession()?.project.id;
    if (recordingProjectId === undefined) return null;
    if (recordingProjectId === projectId) return { status: 'started' };
    return { status: 'other_project_recording', projectId: recordingProjectId };
  }

  private endRecording(projectId: string, status: 'paused' | 'ended'): Promise<void> {
    if (this.isDisposed) return Promise.reject(new DatabaseClosedError());
    this.startRequests.delete(projectId);
    // Location stops before the command waits for the mutex or for a write.
    this.sessions.getSession(projectId)?.close();
    return this.runCommand(() => this.sessions.endSession(projectId, status));
  }

  /** The stored recording has no session if the notification's action launched the process. */
  private async pauseActiveRecording(): Promise<void> {
    const projectId =
      this.sessions.getSession()?.project.id ??
      (await findActiveRecording(this.dependencies.database))?.projectId;
    if (projectId !== undefined) await this.sessions.endSession(projectId, 'paused');
  }

  private handleFix(fix: LatestFix): void {
    this.stateStore.publishFix(fix);
    if (this.getState().locationProblem) void this.reconcile();
  }

  private handleStoredPoints(): void {
    const stallDetector = this.sessions.getSession()?.stallDetector;
    if (!stallDetector) return;
    const previousAlertTimeMs = stallDetector.getAlertTimeMs();
    stallDetector.recordStoredPoint();
    // The periodic check can be too late to postpone the alert: timers stop while the CPU sleeps.
    const hasAlertTimeChanged = stallDetector.getAlertTimeMs() !== previousAlertTimeMs;
    if (hasAlertTimeChanged || this.getState().stall) void this.reconcile();
  }

  private runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        return await command();
      } finally {
        if (!this.isDisposed) await this.publisher.publishStatus(this.sessions.getSession());
      }
    });
  }

  private runSteps(...steps: (() => Promise<void>)[]): Promise<void> {
    return this.runCommand(async () => {
      if (!this.isDisposed) await runIndependentSteps(this.dependencies.crashReporter, steps);
    });
  }
}
