import {
  createPhoneWithProject,
  createRecordingPhone,
  LOCATION_OFF,
  LOCATION_ON,
} from '../../test/recording/createRecordingPhone';
import { createFix, createWalk, MINUTE_MS } from '../../test/recording/testFixes';

type Phone = Awaited<ReturnType<typeof createRecordingPhone>>;

async function signOutAndIn(phone: Phone) {
  await phone.signOut();
  await phone.setConnected(true);
  await phone.signIn(phone.account);
}

describe.each([
  ['Pause', 'paused', (phone: Phone) => phone.pauseRecording()],
  ['Stop', 'ended', (phone: Phone) => phone.stopRecording()],
  [
    'the notification action',
    'paused',
    (phone: Phone) => phone.device.foregroundService.pressPauseAction(),
  ],
  ['sign-out', 'paused', signOutAndIn],
])('%s', (_, expectedStatus, endRecording) => {
  it(`stores the buffered fixes and the status ${expectedStatus}, and turns location off`, async () => {
    const phone = await createRecordingPhone();
    await phone.device.emitFixes([...createWalk(2), ...createWalk(2, 500_000)]);
    expect(await phone.listPoints()).toHaveLength(2);

    await endRecording(phone);
    expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
    await phone.restart();
    await phone.device.emitFixes(createWalk(10, 500_100));
    expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
    expect(await phone.listPoints()).toHaveLength(4);
    expect(await phone.getStatus()).toBe(expectedStatus);
    expect(phone.device.crashReporter.errors).toEqual([]);
  });
});

it('removes the watcher synchronously and ignores a fix that the platform delivers later', async () => {
  const phone = await createPhoneWithProject();
  const watchPosition = jest.spyOn(phone.device.location, 'watchPosition');
  await phone.startRecording();
  await phone.device.emitFixes(createWalk(2));

  const pauseRequest = phone.pauseRecording();
  expect(phone.device.location.watcherCount).toBe(0);
  watchPosition.mock.calls[0][0].onFix(createFix(90, 60));
  await pauseRequest;
  expect(await phone.listPoints()).toHaveLength(2);
  expect(phone.user.recorder.latestFix.getSnapshot()).toBeNull();
});

it('regression 14: Pause at any moment of a pending Start leaves no watcher', async () => {
  const phone = await createPhoneWithProject();
  const startStatuses = new Set();
  for (let microtaskCount = 0; microtaskCount < 600; microtaskCount += 7) {
    const startRequest = phone.startRecording();
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
    await phone.pauseRecording();
    startStatuses.add((await startRequest).status);
    await phone.device.waitUntilIdle();
    expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
    expect(await phone.getStatus()).not.toBe('recording');
  }
  expect(startStatuses).toEqual(new Set(['cancelled', 'started']));
});

it('regression 14: two quick taps on Start give one prompt and one watcher', async () => {
  const phone = await createPhoneWithProject();
  const results = [
    ...(await Promise.all([phone.startRecording(), phone.startRecording()])),
    await phone.startRecording(),
  ];
  expect(results.map(result => result.status)).toEqual(['started', 'started', 'started']);
  expect(phone.device.permissions.requestedNames).toEqual([
    'foregroundLocation',
    'backgroundLocation',
    'notifications',
  ]);
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
});

it('is recording after Start, Pause and Start without waiting between them', async () => {
  const phone = await createPhoneWithProject();
  await Promise.all([phone.startRecording(), phone.pauseRecording(), phone.startRecording()]);
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
  expect(await phone.getStatus()).toBe('recording');
});

it('signs out while a permission prompt is open, and starts nothing when it is answered', async () => {
  const phone = await createPhoneWithProject();
  let answerPrompt!: (isGranted: boolean) => void;
  const answer = new Promise<boolean>(resolve => (answerPrompt = resolve));
  Object.assign(phone.device.permissions, {
    requestNotifications: () => phone.device.activity.suspendOperation(answer),
  });
  const startRequest = phone.startRecording();
  await phone.device.waitUntilIdle();

  await phone.signOut();
  answerPrompt(true);
  expect(await startRequest).toEqual({ status: 'cancelled' });
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
});

it('starts a second project only after the first is paused', async () => {
  const phone = await createRecordingPhone();
  const { id: secondId } = await phone.createProject({ name: 'Terelj' });
  expect(await phone.user.recorder.start(secondId)).toEqual({
    status: 'other_project_recording',
    projectId: phone.projectId,
  });

  await phone.pauseRecording();
  expect(await phone.user.recorder.start(secondId)).toEqual({ status: 'started' });
  await phone.stopRecording();
  expect(await phone.getStatus()).toBe('ended');
  expect(phone.getRecorderState().projectId).toBe(secondId);
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
});

it('starts one of two projects that are requested at once', async () => {
  const phone = await createPhoneWithProject();
  const { id: secondId } = await phone.createProject();
  const results = await Promise.all([phone.startRecording(), phone.user.recorder.start(secondId)]);
  expect(results.map(result => result.status)).toEqual(['started', 'other_project_recording']);
});

it('does not restart an ended project', async () => {
  const phone = await createRecordingPhone();
  await phone.stopRecording();
  expect(await phone.startRecording()).toEqual({ status: 'cancelled' });
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
});

it('offers the latest valid fix for a new pin for 60 s, in the recording project only', async () => {
  const phone = await createRecordingPhone();
  const { recorder } = phone.user;
  const otherProject = await phone.createProject();
  expect(recorder.getPinPosition(phone.projectId)).toBeNull();

  await phone.device.emitFixes([{ lat: 43.571 }, { lat: 43.572, accuracyM: 65 }], MINUTE_MS);
  expect(recorder.latestFix.getSnapshot()).toMatchObject({ accuracyM: 65, isUsable: false });
  expect(recorder.getPinPosition(phone.projectId)).toEqual({ lat: 43.571, lng: 104.42 });
  expect(recorder.getPinPosition(otherProject.id)).toBeNull();
  await phone.device.advanceTime(1);
  expect(recorder.getPinPosition(phone.projectId)).toBeNull();
});

it('offers no pin position from a fix that preceded a CPU sleep', async () => {
  const phone = await createRecordingPhone();
  const { clock } = phone.device;
  await phone.device.emitFixes(createWalk(2));
  expect(phone.user.recorder.getPinPosition(phone.projectId)).not.toBeNull();

  // Only the wall clock advances during the sleep.
  clock.setTime(clock.getTimeMs() + 30 * MINUTE_MS);
  expect(phone.user.recorder.getPinPosition(phone.projectId)).toBeNull();
});

it('records in the background without notifying screens', async () => {
  const phone = await createRecordingPhone();
  const listener = jest.fn();
  phone.user.recorder.latestFix.subscribe(listener);
  phone.user.recorder.events.on('stateChange', listener);
  phone.device.setForeground(false);
  await phone.device.emitFixes(createWalk(11));
  expect(await phone.listPoints()).toHaveLength(11);
  expect(listener).not.toHaveBeenCalled();

  phone.device.setForeground(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
