import '../../../test/native/selectAndroidPlatform';
import { existsSync } from 'node:fs';
import { AlarmType } from '@notifee/react-native';
import { notifeeModule } from '../../../test/native/libraries/notifeeModule';
import { getMobilePath } from '../../../test/native/projectFiles';
import { notifications } from './notifications';

const CONTENT = { title: '고비 투어', body: 'A < B', channelName: '알림' };

test('displays the whole escaped body with an icon that the Android project contains', async () => {
  await notifications.displayNotification('reminder', CONTENT);
  const android = notifeeModule.displayedNotifications.get('reminder')?.android;
  expect(android?.style).toMatchObject({ text: 'A &lt; B' });
  expect(
    existsSync(getMobilePath(`android/app/src/main/res/drawable/${android?.smallIcon}.xml`)),
  ).toBe(true);
});

test('schedules an inexact alarm, because the manifest removes SCHEDULE_EXACT_ALARM', async () => {
  const timestamp = Date.now() + 3_600_000;
  await notifications.scheduleNotification('reminder', CONTENT, timestamp);
  expect(notifeeModule.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'reminder', title: '고비 투어' },
    { timestamp, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

test('cancels scheduled notifications and keeps displayed ones', async () => {
  await notifications.displayNotification('signed-out', CONTENT);
  await notifications.cancelScheduledNotifications();
  expect(notifeeModule.cancelTriggerNotifications).toHaveBeenCalled();
  expect(notifeeModule.displayedNotifications.has('signed-out')).toBe(true);
});

test('dismisses displayed notifications', async () => {
  await notifications.displayNotification('reminder', CONTENT);
  await notifications.dismissDisplayedNotifications();
  expect(notifeeModule.displayedNotifications.size).toBe(0);
});
