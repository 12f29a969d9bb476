import {
  createPhoneWithProject,
  createRecordingPhone,
  LOCATION_OFF,
  LOCATION_ON,
} from '../../test/recording/createRecordingPhone';
import { createWalk, HOUR_MS, MINUTE_MS } from '../../test/recording/testFixes';
import { ko } from '../i18n/resources/recording';

it('regression 11: a launch after process death keeps the points, restarts one watcher and reports the gap', async () => {
  const phone = await createRecordingPhone();
  await phone.device.emitFixes(createWalk(100), 15_000);
  const killTimeMs = phone.device.clock.getTimeMs();
  phone.device.killProcess();
  await phone.device.advanceTime(20 * MINUTE_MS);
  await phone.restart();

  expect(await phone.listPoints()).toHaveLength(100);
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
  expect(phone.getRecorderState().gapNotice).toEqual({
    projectId: phone.projectId,
    startTimeMs: killTimeMs,
    endTimeMs: killTimeMs + 20 * MINUTE_MS,
  });
  phone.user.recorder.dismissGapNotice();
  expect(phone.getRecorderState().gapNotice).toBeNull();
});

it('regression 13: a launch with the permission revoked pauses the project and keeps pins working', async () => {
  const phone = await createRecordingPhone();
  await phone.device.emitFixes(createWalk(5));
  phone.device.permissions.setGranted('foregroundLocation', false);
  const watchPosition = jest.spyOn(phone.device.location, 'watchPosition');
  await phone.restart();

  expect(await phone.getStatus()).toBe('paused');
  expect(await phone.listPoints()).toHaveLength(5);
  expect(phone.getRecorderState()).toMatchObject({
    projectId: null,
    locationProblem: { cause: 'foreground_denied' },
  });
  expect(watchPosition).not.toHaveBeenCalled();
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
  expect(await phone.createPin(phone.projectId)).toMatchObject({ lat: 43.57 });
});

it('reports no gap after a restart within 120 s', async () => {
  const phone = await createRecordingPhone();
  await phone.device.emitFixes(createWalk(10));
  await phone.restart();
  expect(phone.getRecorderState()).toMatchObject({ projectId: phone.projectId, gapNotice: null });
});

it('after a launch in the background, starts the service only when the app is visible', async () => {
  const phone = await createRecordingPhone();
  phone.device.setForeground(false);
  await phone.restart();
  expect(phone.device.foregroundService.isRunning).toBe(false);
  expect(await phone.getStatus()).toBe('recording');

  phone.device.setForeground(true);
  await phone.device.waitUntilIdle();
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
  expect(phone.device.crashReporter.errors).toEqual([]);
});

it('after a launch in the background, asks to open the app and reports the gap up to that moment', async () => {
  const phone = await createRecordingPhone();
  const killTimeMs = phone.device.clock.getTimeMs();
  phone.device.setForeground(false);
  await phone.restart();
  expect(phone.device.location.watcherCount).toBe(0);
  expect(phone.listAlerts()).toMatchObject([{ body: ko.interrupted.process_killed }]);

  await phone.device.advanceTime(HOUR_MS);
  phone.device.setForeground(true);
  await phone.device.waitUntilIdle();
  expect(phone.getRecorderState().gapNotice).toMatchObject({
    startTimeMs: killTimeMs,
    endTimeMs: killTimeMs + HOUR_MS,
  });
});

it('pauses from the notification after a launch in the background', async () => {
  const phone = await createRecordingPhone();
  phone.device.setForeground(false);
  await phone.restart();
  await phone.device.foregroundService.pressPauseAction();
  expect(await phone.getStatus()).toBe('paused');
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
});

it('keeps the route order when the time is set back between two processes', async () => {
  const phone = await createRecordingPhone();
  const walk = createWalk(6);
  await phone.device.emitFixes(walk.slice(0, 3));
  phone.device.clock.setTime(phone.device.clock.getTimeMs() - HOUR_MS);
  await phone.restart();
  await phone.device.emitFixes(walk.slice(3));
  expect(await phone.listPoints()).toMatchObject(walk);
});

it('has uploaded exactly the stored points after a kill between two writes', async () => {
  const phone = await createRecordingPhone();
  await phone.device.emitFixes(createWalk(2), 1000);
  phone.device.killAfterWrites(3);
  await phone.device.emitFixes(createWalk(8, 40), 1000);
  await phone.restart();
  await phone.setConnected(true);

  const points = await phone.listPoints();
  expect(points).toHaveLength(5);
  expect((await phone.loadRoute()).total?.pointCount).toBe(5);
  expect(phone.server.listPoints(phone.projectId)).toMatchObject(points);
});

it('keeps recording when the service fails to start, and starts it at the next check', async () => {
  const phone = await createPhoneWithProject();
  const startService = jest
    .spyOn(phone.device.foregroundService, 'startService')
    .mockImplementation(() => {
      throw new Error('ForegroundServiceStartNotAllowedException');
    });
  await phone.startRecording();
  await phone.device.emitFixes(createWalk(2), 1000);
  expect(await phone.listPoints()).toHaveLength(2);

  startService.mockRestore();
  await phone.device.advanceTime(MINUTE_MS);
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
});
