import type {
  ForegroundService,
  RecordingNotification,
  Unsubscribe,
} from '../../mobile/src/device';
import type { FakePermissions } from './FakePermissions';
import type { Synchronous } from './FakeProcess';
import type { ObservableFlag } from './ObservableFlag';

export class FakeForegroundService implements Synchronous<ForegroundService> {
  isRunning = false;
  /** It outlives a killed process, as on iOS. */
  notification: RecordingNotification | null = null;
  private readonly pauseListeners = new Set<() => Promise<void>>();

  constructor(
    private readonly permissions: FakePermissions,
    private readonly foreground: ObservableFlag,
  ) {}

  /** Throws where Android would crash the app. */
  startService(notification: RecordingNotification): void {
    if (!this.permissions.checkLocationAccess().isForegroundGranted) {
      throw new Error('startService was called without location permission');
    }
    if (!this.foreground.getValue()) throw new Error('startService was called in the background');
    this.isRunning = true;
    this.notification = notification;
  }

  updateNotification(notification: RecordingNotification): void {
    if (this.isRunning) this.notification = notification;
  }

  stopService(): void {
    this.isRunning = false;
    this.notification = null;
  }

  subscribeToPauseAction(listener: () => Promise<void>): Unsubscribe {
    this.pauseListeners.add(listener);
    return () => this.pauseListeners.delete(listener);
  }

  async pressPauseAction(): Promise<void> {
    await Promise.all([...this.pauseListeners].map(listener => listener()));
  }
}
