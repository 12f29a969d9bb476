import type { FakePermissions } from '../../../dev/fakes/FakePermissions';
import {
  createPhoneWithProject,
  createRecordingPhone,
  LOCATION_OFF,
  LOCATION_ON,
} from '../../test/recording/createRecordingPhone';
import { createWalk, MINUTE_MS } from '../../test/recording/testFixes';
import { ko } from '../i18n/resources/recording';

it.each<[string, string, (permissions: FakePermissions) => void]>([
  ['foreground_denied', 'app', permissions => permissions.setGranted('foregroundLocation', false)],
  ['background_denied', 'app', permissions => permissions.setGranted('backgroundLocation', false)],
  ['approximate_only', 'app', permissions => (permissions.isPrecise = false)],
  ['services_disabled', 'location', permissions => (permissions.areServicesEnabled = false)],
])('Start reports %s and keeps the status', async (cause, settingsPage, restrictAccess) => {
  const phone = await createPhoneWithProject();
  restrictAccess(phone.device.permissions);
  const problem = { projectId: phone.projectId, cause, settingsPage };
  expect(await phone.startRecording()).toEqual({ status: 'location_problem', problem });
  expect(phone.getRecorderState().locationProblem).toEqual(problem);
  expect(await phone.getStatus()).toBe('draft');
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
});

it('clears the problem on return from Settings and starts nothing by itself', async () => {
  const phone = await createPhoneWithProject();
  phone.device.permissions.setGranted('backgroundLocation', false);
  await phone.startRecording();
  phone.device.setForeground(false);
  phone.device.permissions.setGranted('backgroundLocation', true);
  phone.device.setForeground(true);
  await phone.device.waitUntilIdle();
  expect(phone.getRecorderState().locationProblem).toBeNull();
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
});

it('records without the notification permission', async () => {
  const phone = await createPhoneWithProject();
  phone.device.permissions.setGranted('notifications', false);
  expect(await phone.startRecording()).toEqual({ status: 'started' });
});

it('pauses and notifies when the permission is revoked during a recording', async () => {
  const phone = await createRecordingPhone();
  phone.device.permissions.setGranted('foregroundLocation', false);
  phone.device.location.emitError('permission_denied');
  await phone.device.waitUntilIdle();
  expect(await phone.getStatus()).toBe('paused');
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
  expect(phone.getRecorderState().locationProblem?.cause).toBe('foreground_denied');
  expect(phone.listAlerts()).toMatchObject([{ body: ko.interrupted.permission_revoked }]);

  await phone.stopRecording();
  expect(phone.getRecorderState().locationProblem).toBeNull();
});

it('warns while location is switched off and continues without a tap when it is on', async () => {
  const phone = await createRecordingPhone();
  phone.device.setForeground(false);
  await phone.device.emitFixes(createWalk(3));
  phone.device.location.setServicesEnabled(false);
  await phone.device.waitUntilIdle();
  expect(phone.getRecorderState().locationProblem?.cause).toBe('services_disabled');
  await phone.device.advanceTime(10 * MINUTE_MS);
  expect(phone.getNotificationBody()).toBe(ko.status.services_disabled);
  expect(phone.getRecorderState().stall).toBeNull();

  phone.device.location.setServicesEnabled(true);
  await phone.device.emitFixes(createWalk(3, 500), 2000);
  expect(await phone.listPoints()).toHaveLength(6);
  expect(phone.getRecorderState()).toMatchObject({ locationProblem: null, stall: null });
  expect(phone.getNotificationBody()).toBe(ko.status.recording);
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
});

it.each([
  ['permission_denied', 1],
  ['position_unavailable', 0],
] as const)(
  'with access intact, replaces the watcher after the error %s %d times',
  async (errorCode, expectedCount) => {
    const phone = await createRecordingPhone();
    const watchPosition = jest.spyOn(phone.device.location, 'watchPosition');
    phone.device.location.emitError(errorCode);
    await phone.device.advanceTime(3 * MINUTE_MS);
    expect(watchPosition).toHaveBeenCalledTimes(expectedCount);
    expect(phone.getLocationUse()).toEqual(LOCATION_ON);
  },
);
