import { GAP_THRESHOLD_MS, type Project } from '@ovoo/core';
import { findProject } from '../database/projectRepository';
import { findActiveRecording } from '../database/recordingRepository';
import { findLastRoutePoint } from '../database/trackPointRepository';
import { createLocationProblem, findLocationProblemCause } from './locationAccess';
import {
  createAlertNotification,
  INTERRUPTION_NOTIFICATION_ID,
  type InterruptionCause,
} from './notificationContent';
import type { RecorderDependencies } from './recorderDependencies';
import type { RecorderStateStore } from './RecorderStateStore';
import { RecordingSession, type RecordingSessionListener } from './RecordingSession';
import type { RecordingWriter } from './RecordingWriter';

/** Opens and closes the only session. `Recorder` serializes its asynchronous methods. */
export class SessionController {
  private session: RecordingSession | null = null;
  private hasRequestedLaunch = false;

  constructor(
    private readonly dependencies: RecorderDependencies,
    private readonly stateStore: RecorderStateStore,
    private readonly writer: RecordingWriter,
    private readonly sessionListener: RecordingSessionListener,
  ) {}

  /** With `projectId`, returns the session only if it records that project. */
  getSession(projectId?: string): RecordingSession | null {
    return projectId === undefined || this.session?.project.id === projectId ? this.session : null;
  }

  /** Resolves to false if the project has been ended or deleted. */
  async startSession(projectId: string): Promise<boolean> {
    await this.writer.writeStatus(projectId, 'recording');
    const project = await findProject(this.dependencies.database, projectId);
    if (!project || project.status === 'ended') return false;
    const session = await this.openSession(project);
    this.stateStore.updateState({ projectId, locationProblem: null, gapNotice: null });
    session.watch.ensureWatcher();
    return true;
  }

  /** The session closes even if the write of `status` fails. */
  async endSession(projectId: string, status: 'paused' | 'ended'): Promise<void> {
    const session = this.getSession(projectId);
    session?.close();
    try {
      await this.writer.writeStatus(projectId, status);
      if (
        status === 'ended' &&
        this.stateStore.getState().locationProblem?.projectId === projectId
      ) {
        this.stateStore.updateState({ locationProblem: null });
      }
    } finally {
      if (session) {
        this.session = null;
        this.stateStore.latestFix.setSnapshot(null);
        this.stateStore.updateState({ projectId: null, stall: null });
      }
    }
  }

  /** Reopens the session of a previous process. `applyLocationAccess` starts its watcher. */
  async restoreSession(): Promise<void> {
    if (this.session) return;
    const { appState, clock, database } = this.dependencies;
    const recording = await findActiveRecording(database);
    if (!recording || this.writer.hasPendingPause(recording.projectId)) return;
    const { projectId, lastActiveTimeMs: startTimeMs } = recording;
    const project = await findProject(database, projectId);
    if (!project || project.status === 'ended') return this.endSession(projectId, 'paused');
    // Android cannot start the service in the background, and location is never read without it.
    if (!appState.isForeground()) return this.requestAppLaunch(project);

    await this.openSession(project);
    const endTimeMs = clock.getTimeMs();
    const hasGap = endTimeMs - startTimeMs > GAP_THRESHOLD_MS;
    const gapNotice = hasGap ? { projectId, startTimeMs, endTimeMs } : null;
    this.stateStore.updateState({ projectId, gapNotice });
  }

  /** Applies a rename, a pulled status or a deletion of the recording project. */
  async applyProjectChanges(): Promise<void> {
    const { session } = this;
    if (!session) return;
    const project = await findProject(this.dependencies.database, session.project.id);
    if (!project) return this.interruptSession(session.project, 'deleted');
    session.project = project;
    if (project.status === 'ended') return this.interruptSession(project, 'ended');
    if (project.status !== 'recording') await this.writer.writeStatus(project.id, 'recording');
  }

  /**
   * A lost permission pauses the project. Disabled location services do not, so that the route
   * continues without a tap. A watcher error passes `canStartWatcher` false, which prevents a loop.
   */
  async applyLocationAccess(canStartWatcher: boolean): Promise<void> {
    const { session, stateStore } = this;
    const projectId = session?.project.id ?? stateStore.getState().locationProblem?.projectId;
    if (projectId === undefined) return;
    let cause = await findLocationProblemCause(this.dependencies.permissions);
    if (cause === null && canStartWatcher) session?.watch.ensureWatcher();
    if (session?.watch.getErrorCode() === 'services_disabled') cause ??= 'services_disabled';
    stateStore.updateState({ locationProblem: cause && createLocationProblem(projectId, cause) });
    if (session && cause !== null && cause !== 'services_disabled') {
      await this.interruptSession(session.project, 'permission_revoked');
    }
  }

  private async openSession(project: Project): Promise<RecordingSession> {
    const lastPoint = await findLastRoutePoint(this.dependencies.database, project.id);
    this.session = new RecordingSession(
      this.dependencies,
      project,
      lastPoint,
      this.sessionListener,
    );
    return this.session;
  }

  private async requestAppLaunch(project: Project): Promise<void> {
    if (this.hasRequestedLaunch) return;
    this.hasRequestedLaunch = true;
    await this.displayInterruption(project, 'process_killed');
  }

  private async interruptSession(project: Project, cause: InterruptionCause): Promise<void> {
    try {
      await this.endSession(project.id, 'paused');
    } finally {
      await this.displayInterruption(project, cause);
    }
  }

  private displayInterruption(project: Project, cause: InterruptionCause): Promise<void> {
    const { notifications, t } = this.dependencies;
    const content = createAlertNotification(t, project.name, `interrupted.${cause}`);
    return notifications.displayNotification(INTERRUPTION_NOTIFICATION_ID, content);
  }
}
