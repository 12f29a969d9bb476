import { AlertScheduler } from './AlertScheduler';
import { listMorningReminders } from './morningReminders';
import {
  createAlertNotification,
  createRecordingNotification,
  INTERRUPTION_NOTIFICATION_ID,
} from './notificationContent';
import type { RecorderDependencies } from './recorderDependencies';
import type { StorageLevel } from './recorderState';
import type { RecorderStateStore } from './RecorderStateStore';
import type { RecordingSession } from './RecordingSession';
import type { RecordingWriter } from './RecordingWriter';
import { runIndependentSteps } from './runIndependentSteps';
import { ServiceController } from './ServiceController';

/** Leaves room for about a day of photo originals; a day of points takes 5 MB. */
const LOW_STORAGE_BYTES = 200 * 1024 * 1024;

/** Derives the warnings, the persistent notification and the scheduled alerts from a session. */
export class StatusPublisher {
  private readonly service: ServiceController;
  private readonly alerts: AlertScheduler;

  constructor(
    private readonly dependencies: RecorderDependencies,
    private readonly stateStore: RecorderStateStore,
    private readonly writer: RecordingWriter,
  ) {
    this.service = new ServiceController(dependencies);
    this.alerts = new AlertScheduler(dependencies);
  }

  /** Never rejects. */
  publishStatus(session: RecordingSession | null): Promise<void> {
    return runIndependentSteps(this.dependencies.crashReporter, [
      () => this.updateWarnings(session),
      () => this.updateService(session),
      () => this.updateAlerts(session),
    ]);
  }

  /** Leaves nothing scheduled that would show this user's project to the next user. Never rejects. */
  dispose(): Promise<void> {
    return runIndependentSteps(this.dependencies.crashReporter, [
      () => this.service.stopService(),
      () => this.alerts.cancelAlerts(),
    ]);
  }

  private async updateWarnings(session: RecordingSession | null): Promise<void> {
    const stall = session?.stallDetector.getStall(this.writer.isFailing()) ?? null;
    // A location problem already explains the missing points.
    this.stateStore.updateState({
      stall: this.stateStore.getState().locationProblem ? null : stall,
    });
    this.stateStore.updateState({ storageLevel: await this.getStorageLevel() });
  }

  private async getStorageLevel(): Promise<StorageLevel> {
    if (this.writer.isFailing()) return 'full';
    const freeBytes = await this.dependencies.fileSystem.getFreeSpaceBytes();
    return freeBytes < LOW_STORAGE_BYTES ? 'low' : 'sufficient';
  }

  private updateService(session: RecordingSession | null): Promise<void> {
    if (!session) return this.service.stopService();
    const state = this.stateStore.getState();
    return this.service.showNotification(
      createRecordingNotification(this.dependencies, session.project.name, state),
      state.locationProblem === null,
    );
  }

  private async updateAlerts(session: RecordingSession | null): Promise<void> {
    const alerts = await listMorningReminders(this.dependencies, session?.project);
    if (session) {
      // Stored points keep postponing this alert, so it also reports a killed or suspended process.
      alerts.unshift({
        id: INTERRUPTION_NOTIFICATION_ID,
        content: createAlertNotification(
          this.dependencies.t,
          session.project.name,
          'interrupted.no_points',
        ),
        timeMs: session.stallDetector.getAlertTimeMs(),
      });
    }
    await this.alerts.replaceAlerts(alerts);
  }
}
