import type { Notification } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules, type TaskProvider } from 'react-native';

const RUNNER_TASK_KEY = 'app.notifee.foreground-service-headless-task';
const EVENT_KEY = 'app.notifee.notification-event';
const ACTION_PRESS_EVENT_TYPE = 2;

const taskProviders = new Map<string, TaskProvider>();
AppRegistry.registerHeadlessTask = (key, provider) => void taskProviders.set(key, provider);

async function runHeadlessTask(key: string, data: object) {
  const provider = taskProviders.get(key);
  if (!provider) throw new Error(`No headless task is registered for ${key}`);
  await provider()(data);
}

export const notifeeModule = {
  ANDROID_API_LEVEL: 36,
  isServiceRunning: false,
  activeRunnerCount: 0,
  displayedNotifications: new Map<string | undefined, Notification>(),
  displayNotification: jest.fn(async (notification: Notification) => {
    notifeeModule.displayedNotifications.set(notification.id, notification);
    if (notification.android?.asForegroundService && !notifeeModule.isServiceRunning) {
      notifeeModule.isServiceRunning = true;
      void startRunner();
    }
  }),
  stopForegroundService: async () => void (notifeeModule.isServiceRunning = false),
  // Android cancels through this method; type 1 selects displayed notifications.
  cancelAllNotificationsWithIds: jest.fn(async ([id]: string[], type: number) => {
    if (type === 1) notifeeModule.displayedNotifications.delete(id);
  }),
  cancelDisplayedNotification: async (id: string) =>
    void notifeeModule.displayedNotifications.delete(id),
  cancelDisplayedNotifications: async () => notifeeModule.displayedNotifications.clear(),
  cancelTriggerNotification: jest.fn().mockResolvedValue(undefined),
  cancelTriggerNotifications: jest.fn().mockResolvedValue(undefined),
  createChannel: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  setNotificationCategories: jest.fn().mockResolvedValue(undefined),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.NotifeeApiModule = notifeeModule;

/** Resolves when the app finishes the service's headless task. */
export async function startRunner() {
  notifeeModule.activeRunnerCount += 1;
  await runHeadlessTask(RUNNER_TASK_KEY, {});
  notifeeModule.activeRunnerCount -= 1;
}

function createActionEvent(actionId: string) {
  return { type: ACTION_PRESS_EVENT_TYPE, detail: { pressAction: { id: actionId } } };
}

export function pressActionInForeground(actionId: string) {
  DeviceEventEmitter.emit(EVENT_KEY, createActionEvent(actionId));
}

/** Android only. Resolves when the app's background handler does. */
export function pressActionInBackground(actionId: string) {
  return runHeadlessTask(EVENT_KEY, createActionEvent(actionId));
}
