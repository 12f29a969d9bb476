import type { Unsubscribe } from './system';

/** Every field is translated text. */
export interface NotificationContent {
  title: string;
  body: string;
  /** Name of the Android notification channel, shown in the system settings. */
  channelName: string;
}

export interface RecordingNotification extends NotificationContent {
  pauseActionLabel: string;
}

export interface ForegroundService {
  /** Requires location permission and an app in the foreground. */
  startService(notification: RecordingNotification): Promise<void>;
  updateNotification(notification: RecordingNotification): Promise<void>;
  /** Idempotent. Also removes a notification left by a previous process. */
  stopService(): Promise<void>;
  /** The listener is called even when no screen is mounted. */
  subscribeToPauseAction(listener: () => Promise<void>): Unsubscribe;
}

/** A notification replaces a displayed or scheduled one with the same `id`. */
export interface Notifications {
  displayNotification(id: string, content: NotificationContent): Promise<void>;
  /** The system displays it at `timeMs`, which must be in the future, even if the app has exited. */
  scheduleNotification(id: string, content: NotificationContent, timeMs: number): Promise<void>;
  cancelScheduledNotifications(): Promise<void>;
  dismissDisplayedNotifications(): Promise<void>;
}
