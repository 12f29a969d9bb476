import '../../../test/native/selectAndroidPlatform';
import { AndroidForegroundServiceType } from '@notifee/react-native';
import {
  notifeeModule,
  pressActionInBackground,
  pressActionInForeground,
  startRunner,
} from '../../../test/native/libraries/notifeeModule';
import { NotifeeForegroundService } from './NotifeeForegroundService';

const CONTENT = {
  title: '고비 투어',
  body: '기록 중',
  channelName: '경로 기록',
  pauseActionLabel: '일시정지',
};

let service: NotifeeForegroundService;
beforeEach(() => void (service = new NotifeeForegroundService()));
afterEach(() => service.stopService());

function getNotification() {
  return notifeeModule.displayedNotifications.get('recording');
}

function expectNoService() {
  expect(notifeeModule).toMatchObject({ isServiceRunning: false, activeRunnerCount: 0 });
  expect(getNotification()).toBeUndefined();
}

test('starts a location service with a persistent notification and a Pause action', async () => {
  await service.startService(CONTENT);
  expect(notifeeModule).toMatchObject({ isServiceRunning: true, activeRunnerCount: 1 });
  expect(notifeeModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'recording', name: '경로 기록' }),
  );
  expect(getNotification()).toMatchObject({
    title: '고비 투어',
    android: {
      channelId: 'recording',
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      pressAction: { launchActivity: 'default' },
      actions: [{ title: '일시정지', pressAction: { id: 'pause' } }],
    },
  });
});

test('escapes a project name, because Android parses it as HTML', async () => {
  await service.startService(CONTENT);
  await service.updateNotification({ ...CONTENT, title: '<고비> & 테를지' });
  expect(getNotification()?.title).toBe('&lt;고비&gt; &amp; 테를지');
});

test('finishes the previous runner before a restart', async () => {
  await Promise.all([
    service.startService(CONTENT),
    service.stopService(),
    service.startService(CONTENT),
  ]);
  expect(notifeeModule).toMatchObject({ isServiceRunning: true, activeRunnerCount: 1 });
});

test('leaves nothing running after a stop that overlaps the start', async () => {
  await Promise.all([service.startService(CONTENT), service.stopService()]);
  // Notifee delays the first runner of a process by 500 ms.
  await startRunner();
  expectNoService();
});

test('an update restarts neither a stopped service nor one that failed to start', async () => {
  await service.updateNotification(CONTENT);
  notifeeModule.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));
  await expect(service.startService(CONTENT)).rejects.toThrow('Start not allowed');
  await service.updateNotification(CONTENT);
  expectNoService();
});

test('delivers only the Pause action, in the foreground and in the background', async () => {
  const listener = jest.fn(async () => {});
  const unsubscribe = service.subscribeToPauseAction(listener);
  pressActionInForeground('pause');
  await pressActionInBackground('pause');
  await pressActionInBackground('default');
  unsubscribe();
  await pressActionInBackground('pause');
  expect(listener).toHaveBeenCalledTimes(2);
});

test('delivers a Pause action that launched the process to the first subscriber only', async () => {
  await pressActionInBackground('pause');
  const listeners = [jest.fn(async () => {}), jest.fn(async () => {})];
  listeners.forEach(listener => service.subscribeToPauseAction(listener));
  expect(listeners.map(listener => listener.mock.calls.length)).toEqual([1, 0]);
});
