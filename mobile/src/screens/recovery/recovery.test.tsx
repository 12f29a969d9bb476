import { screen } from '@testing-library/react-native';
import { createScreenPhone, renderScreenPhone } from '../../../test/screens/createScreenPhone';

test('a render error is reported and shows the recovery screen while the recording continues', async () => {
  // React logs every error that a boundary catches.
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const renderError = new Error('MapView failed to render');
  const phone = await createScreenPhone();
  phone.serviceOverrides.MapView = () => {
    throw renderError;
  };
  await phone.restart();
  const project = await phone.createProject();
  await phone.user.recorder.start(project.id);
  await phone.render();

  await phone.press(/^Gobi Day Tour,/);
  errorLog.mockRestore();
  expect(screen.getByText(phone.t('recovery.title'))).toBeOnTheScreen();
  expect(phone.device.crashReporter.errors).toEqual([renderError]);

  await phone.runAction(() => phone.device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]));
  await phone.press(phone.t('recovery.reload'));
  expect(screen.getByText(/오늘 0.1 km/)).toBeOnTheScreen();
});

test('a launch on full storage names the cause and succeeds on retry', async () => {
  const phone = await renderScreenPhone({ isSignedIn: false });
  phone.device.sqlite.failNextStatement(/journal_mode/);
  await phone.restart();
  expect(screen.getByText(/저장 공간이 부족합니다/)).toBeOnTheScreen();

  await phone.press('다시 시도');
  expect(screen.getByRole('button', { name: '로그인' })).toBeOnTheScreen();
});

test('a launch after process death reports the gap on the project list', async () => {
  const phone = await createScreenPhone();
  await phone.user.recorder.start((await phone.createProject()).id);
  await phone.device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]);
  phone.device.killProcess();
  await phone.device.advanceTime(20 * 60_000);
  await phone.restart();
  await phone.render();
  expect(screen.getByText(phone.t('projectDetail.gap.title'))).toBeOnTheScreen();
});
