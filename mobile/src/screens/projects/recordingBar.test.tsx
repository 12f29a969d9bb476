import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { createScreenPhone } from '../../../test/screens/createScreenPhone';
import { getListProps } from '../../../test/screens/listQueries';
import { createFixes, createProjectScenario } from '../../../test/screens/mapScenarios';

test("a fix updates today's distance without rendering the list, and renders nothing in the background", async () => {
  const phone = await createScreenPhone();
  const project = await phone.createProject();
  await phone.setConnected(false);
  await phone.user.recorder.start(project.id);
  await phone.device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]);
  await phone.render();
  const listProps = getListProps();

  await phone.runAction(() => phone.device.emitFixes([{ lat: 43.572 }]));
  expect(screen.getByText(/오늘 0.2 km/)).toBeOnTheScreen();
  expect(getListProps()).toBe(listProps);

  await phone.runAction(() => phone.device.setForeground(false));
  const { commitCount } = phone;
  await phone.runAction(() => phone.device.emitFixes([{ lat: 43.573 }, { lat: 43.574 }]));
  await phone.runAction(() => phone.setConnected(true));
  expect(phone.commitCount).toBe(commitCount);

  await phone.runAction(() => phone.device.setForeground(true));
  expect(screen.getByText(/오늘 0.4 km/)).toBeOnTheScreen();
  expect(screen.queryByText('오프라인')).not.toBeOnTheScreen();
});

test('pauses and resumes, and disappears when a paused project is past its tour dates', async () => {
  const phone = await createScreenPhone();
  const project = await phone.createProject();
  await phone.user.recorder.start(project.id);
  await phone.render();

  await phone.press('일시정지');
  expect(phone.device.location.watcherCount).toBe(0);
  await phone.press('이어서 기록');
  expect(phone.device.location.watcherCount).toBe(1);
  await phone.press('일시정지');

  phone.device.clock.setTime(Date.parse('2026-09-03T16:00Z'));
  await phone.runAction(() => phone.device.advanceTime(60_000));
  expect(screen.queryByLabelText('이어서 기록')).not.toBeOnTheScreen();
});

test('the second tap of a double tap undoes neither Pause nor Resume', async () => {
  const { phone } = await createProjectScenario({ isRecording: true });
  await phone.render();

  await phone.press('일시정지');
  await phone.pressImmediately('이어서 기록');
  expect(phone.device.location.watcherCount).toBe(0);

  await phone.press('이어서 기록');
  await phone.pressImmediately('일시정지');
  expect(phone.device.location.watcherCount).toBe(1);
});

test.each<[string, (device: FakeDevice) => unknown]>([
  ['location services are off', device => device.location.setServicesEnabled(false)],
  [
    'storage is full',
    device => {
      device.disk.freeSpaceBytes = 0;
      return device.emitFixes(createFixes(3));
    },
  ],
])('reports at once that nothing is recorded when %s', async (_, injectFault) => {
  const { phone } = await createProjectScenario({ isRecording: true });
  await phone.render();
  await phone.runAction(() => injectFault(phone.device));
  expect(screen.getByText(phone.t('projects.recordingBar.stalled'))).toBeOnTheScreen();
});
