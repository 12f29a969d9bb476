import {
  createPhoneWithProject,
  createRecordingPhone,
} from '../../test/recording/createRecordingPhone';
import { createWalk, HOUR_MS, MINUTE_MS } from '../../test/recording/testFixes';
import type { TestPhone } from '../../test/TestPhone';
import { ko, mn } from '../i18n/resources/recording';

function listReminderTimes(phone: TestPhone, body: string) {
  return [...phone.device.notifications.scheduled.values()]
    .filter(reminder => reminder.body === body)
    .map(reminder => new Date(reminder.timeMs).toISOString());
}

it('reminds at 08:00 on each remaining tour date while the project is paused', async () => {
  const phone = await createRecordingPhone();
  await phone.pauseRecording();
  expect(listReminderTimes(phone, ko.reminder.paused)).toEqual([
    '2026-09-02T00:00:00.000Z',
    '2026-09-03T00:00:00.000Z',
  ]);

  phone.device.killProcess();
  await phone.device.advanceTime(23 * HOUR_MS);
  expect(phone.listAlerts()).toMatchObject([{ title: 'Gobi Day Tour', body: ko.reminder.paused }]);
});

it('reminds of a recording project only after its tour dates', async () => {
  const phone = await createRecordingPhone();
  await phone.pauseRecording();
  await phone.startRecording();
  expect(listReminderTimes(phone, ko.reminder.paused)).toEqual([]);
  expect(listReminderTimes(phone, ko.reminder.overdue)[0]).toBe('2026-09-04T00:00:00.000Z');
});

it.each(['stopRecording', 'signOut'] as const)('cancels every reminder at %s', async command => {
  const phone = await createRecordingPhone();
  expect(phone.device.notifications.scheduled.size).toBeGreaterThan(0);
  await phone[command]();
  expect(phone.device.notifications.scheduled.size).toBe(0);
});

it('follows the tour dates, the time zone and the language', async () => {
  const phone = await createRecordingPhone();
  await phone.pauseRecording();
  await phone.user.projects.updateProject(phone.projectId, {
    ...phone.project,
    endDate: '2026-09-02',
  });
  phone.device.clock.timeZone = 'Asia/Seoul';
  await phone.app.setLocale('mn');
  await phone.device.waitUntilIdle();
  expect(listReminderTimes(phone, mn.reminder.paused)).toEqual(['2026-09-01T23:00:00.000Z']);
  expect(phone.device.notifications.scheduled.size).toBe(1);
});

it('does not cancel a due reminder, which the system can deliver late', async () => {
  const phone = await createRecordingPhone({ timeMs: Date.parse('2026-09-03T23:58:00Z') });
  const cancelReminders = jest.spyOn(phone.device.notifications, 'cancelScheduledNotifications');
  await phone.device.advanceTime(4 * MINUTE_MS);
  expect(phone.listAlerts()).toMatchObject([{ body: ko.reminder.overdue }]);
  expect(cancelReminders).not.toHaveBeenCalled();
});

it('alerts 15 to 20 minutes after the last point of a killed process', async () => {
  const phone = await createRecordingPhone();
  await phone.device.emitFixes(createWalk(25));
  phone.device.killProcess();
  await phone.device.advanceTime(15 * MINUTE_MS - 1);
  expect(phone.listAlerts()).toEqual([]);

  await phone.device.advanceTime(5 * MINUTE_MS);
  expect(phone.listAlerts()).toMatchObject([
    { title: 'Gobi Day Tour', body: ko.interrupted.no_points },
  ]);
});

it('alerts once during a night without a GPS signal', async () => {
  const phone = await createRecordingPhone();
  const displayNotification = jest.spyOn(phone.device.notifications, 'displayNotification');
  await phone.device.advanceTime(2 * HOUR_MS);
  expect(displayNotification).toHaveBeenCalledTimes(1);
  expect(phone.listAlerts()).toMatchObject([{ body: ko.interrupted.no_points }]);
});

it('postpones the alert every 5 minutes while points arrive, even if no timer fires', async () => {
  const phone = await createPhoneWithProject();
  const { clock, notifications } = phone.device;
  const scheduleTimeout = clock.scheduleTimeout.bind(clock);
  // Only the app's timers have an `isFrozen` callback; the system's alarms still fire.
  jest
    .spyOn(clock, 'scheduleTimeout')
    .mockImplementation((callback, delayMs, isFrozen) =>
      scheduleTimeout(callback, delayMs, isFrozen && (() => true)),
    );
  await phone.startRecording();
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');
  await phone.device.emitFixes(createWalk(120));

  expect(phone.listAlerts()).toEqual([]);
  expect(scheduleNotification).toHaveBeenCalledTimes(12);
});
