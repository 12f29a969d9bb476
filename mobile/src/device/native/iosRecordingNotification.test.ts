import { notifeeModule } from '../../../test/native/libraries/notifeeModule';
import { NotifeeForegroundService } from './NotifeeForegroundService';

test('iOS shows a silent, unescaped notification with a Pause action until the stop', async () => {
  const service = new NotifeeForegroundService();
  await service.startService({
    title: '<Говь>',
    body: 'Бичиж байна',
    channelName: 'Маршрут',
    pauseActionLabel: 'Түр зогсоох',
  });
  expect(notifeeModule.setNotificationCategories.mock.lastCall).toMatchObject([
    [{ id: 'recording', actions: [{ id: 'pause', title: 'Түр зогсоох' }] }],
  ]);
  expect(notifeeModule.displayedNotifications.get('recording')).toMatchObject({
    title: '<Говь>',
    ios: {
      categoryId: 'recording',
      foregroundPresentationOptions: { list: true, banner: false, sound: false },
    },
  });

  await service.stopService();
  expect(notifeeModule.displayedNotifications.size).toBe(0);
});
