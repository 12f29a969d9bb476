import { isEqual } from 'es-toolkit';
import type { DeviceServices, RecordingNotification } from '../device';

/** Keeps the foreground service and its notification equal to the requested state. */
export class ServiceController {
  /** Null while the service is not running. */
  private notification: RecordingNotification | null = null;
  /** False initially, because a previous process can have left its notification. */
  private isStopped = false;

  constructor(
    private readonly dependencies: Pick<DeviceServices, 'appState' | 'foregroundService'>,
  ) {}

  /** Android starts a location service only in the foreground and with location access. */
  async showNotification(
    notification: RecordingNotification,
    hasLocationAccess: boolean,
  ): Promise<void> {
    const { appState, foregroundService } = this.dependencies;
    if (this.notification === null) {
      if (!hasLocationAccess || !appState.isForeground()) return;
      this.isStopped = false;
      await foregroundService.startService(notification);
    } else if (!isEqual(notification, this.notification)) {
      await foregroundService.updateNotification(notification);
    }
    this.notification = notification;
  }

  async stopService(): Promise<void> {
    if (this.isStopped) return;
    this.notification = null;
    await this.dependencies.foregroundService.stopService();
    this.isStopped = true;
  }
}
