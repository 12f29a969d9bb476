import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { toMerged } from 'es-toolkit';
import type { NotificationContent, Notifications } from '../notifications';
import { prepareNotification } from './notificationPayload';

const ALERT_CHANNEL = { id: 'alerts', importance: AndroidImportance.HIGH, sound: 'default' };

async function prepareAlert(id: string, content: NotificationContent): Promise<Notification> {
  const notification = await prepareNotification(id, content, ALERT_CHANNEL);
  return toMerged(notification, {
    // Without this style, Android truncates the body to one line.
    android: { style: { type: AndroidStyle.BIGTEXT, text: notification.body } },
    ios: { sound: 'default' },
  });
}

export const notifications: Notifications = {
  async displayNotification(id, content) {
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(await prepareAlert(id, content));
  },
  async scheduleNotification(id, content, timeMs) {
    await notifee.createTriggerNotification(await prepareAlert(id, content), {
      type: TriggerType.TIMESTAMP,
      timestamp: timeMs,
      // An inexact alarm fires in Doze and needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  cancelScheduledNotifications: () => notifee.cancelTriggerNotifications(),
  dismissDisplayedNotifications: () => notifee.cancelDisplayedNotifications(),
};
