import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import type { ForegroundService, RecordingNotification } from '../notifications';
import type { Unsubscribe } from '../system';
import { prepareNotification } from './notificationPayload';

const RECORDING_ID = 'recording';
const PAUSE_ACTION_ID = 'pause';
const RECORDING_CHANNEL = { id: RECORDING_ID, importance: AndroidImportance.LOW, badge: false };

/**
 * A location foreground service on Android, and an ordinary notification on iOS.
 * Notifee keeps one runner and one background handler, so the entry point creates one instance.
 */
export class NotifeeForegroundService implements ForegroundService {
  private readonly mutex = new Mutex();
  private readonly pauseListeners = new Set<() => Promise<void>>();
  private readonly runnerResolvers: (() => void)[] = [];
  private isRunning = false;
  private isPausePending = false;

  constructor() {
    notifee.registerForegroundService(() => this.waitUntilStopped());
    notifee.onBackgroundEvent(event => this.handleEvent(event));
    notifee.onForegroundEvent(event => void this.handleEvent(event));
  }

  startService(notification: RecordingNotification): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Android can call the runner before `displayNotification` resolves.
      const wasRunning = this.isRunning;
      this.isRunning = true;
      try {
        await displayRecordingNotification(notification);
      } catch (error) {
        this.isRunning = wasRunning;
        throw error;
      }
    });
  }

  updateNotification(notification: RecordingNotification): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Displaying the notification would restart a stopped service.
      if (this.isRunning) await displayRecordingNotification(notification);
    });
  }

  stopService(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isRunning = false;
      // `stopForegroundService` does not finish the runner's headless task.
      this.runnerResolvers.splice(0).forEach(resolve => resolve());
      await notifee.stopForegroundService();
      await notifee.cancelDisplayedNotification(RECORDING_ID);
    });
  }

  subscribeToPauseAction(listener: () => Promise<void>): Unsubscribe {
    this.pauseListeners.add(listener);
    if (this.isPausePending) void this.notifyPauseListeners();
    return () => this.pauseListeners.delete(listener);
  }

  /** While this promise is pending, Android keeps JavaScript timers running in the background. */
  private waitUntilStopped(): Promise<void> {
    return this.isRunning
      ? new Promise(resolve => this.runnerResolvers.push(resolve))
      : Promise.resolve();
  }

  private async handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === PAUSE_ACTION_ID) {
      await this.notifyPauseListeners();
    }
  }

  private async notifyPauseListeners(): Promise<void> {
    // An action that launches the process arrives before the recorder exists.
    this.isPausePending = this.pauseListeners.size === 0;
    await Promise.all([...this.pauseListeners].map(listener => listener()));
  }
}

async function displayRecordingNotification(content: RecordingNotification): Promise<void> {
  const notification = await prepareNotification(RECORDING_ID, content, RECORDING_CHANNEL);
  await notifee.setNotificationCategories([
    { id: RECORDING_ID, actions: [{ id: PAUSE_ACTION_ID, title: content.pauseActionLabel }] },
  ]);
  await notifee.displayNotification({
    ...notification,
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      actions: [{ title: content.pauseActionLabel, pressAction: { id: PAUSE_ACTION_ID } }],
    },
    ios: {
      categoryId: RECORDING_ID,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { list: true, banner: false, sound: false, badge: false },
    },
  });
}
