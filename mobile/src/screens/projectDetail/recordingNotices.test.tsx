import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../test/createTestPhone';
import { createScreenPhone } from '../../../test/screens/createScreenPhone';
import { getViewProps } from '../../../test/screens/fakeViews';
import {
  createFixes,
  createProjectScenario,
  listLatitudes,
  openProject,
} from '../../../test/screens/mapScenarios';

test.each([
  ['no fixes', 0, /GPS 신호가 없어/, /GPS 정확도 5 m, 5분 전/],
  ['65 m fixes', 11, /GPS 정확도가 낮아/, /GPS 정확도 65 m, 방금/],
])(
  'regression 12: 5 minutes of %s show the cause and the last fix time',
  async (_, fixCount, expectedCause, expectedFixStatus) => {
    const { phone } = await createProjectScenario({ isRecording: true });
    await phone.device.emitFixes(createFixes(2));
    await openProject(phone);
    await phone.runAction(async () => {
      await phone.device.emitFixes(Array(fixCount).fill({ lat: 43.571, accuracyM: 65 }));
      await phone.device.advanceTime((11 - fixCount) * 30_000);
    });

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(screen.getByText(/마지막 기록 10:01/)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedFixStatus)).toBeOnTheScreen();
    await phone.press('배터리 설정');
    expect(phone.device.permissions.openedSettingsPages).toEqual(['battery']);

    await phone.runAction(() => phone.device.emitFixes(createFixes(2, 43.572)));
    expect(screen.queryByText(expectedCause)).toBeNull();
  },
);

test('regression 13: a launch with revoked permission shows the banner and the route, and manual pins work', async () => {
  const { phone } = await createProjectScenario({ isRecording: true });
  await phone.device.emitFixes(createFixes(3));
  phone.device.permissions.setGranted('foregroundLocation', false);
  await phone.restart();
  await openProject(phone);

  expect(screen.getByText('위치 꺼짐 — 경로를 기록할 수 없습니다')).toBeOnTheScreen();
  expect(screen.getByLabelText('이어서 기록')).toBeOnTheScreen();
  expect(screen.getByLabelText('거리: 0.2 km')).toBeOnTheScreen();

  await phone.press('핀 추가');
  await phone.runAction(() => getViewProps('MapView').onPress!({ lat: 43.6, lng: 104.4 }));
  await phone.press('위험', 'radio');
  await phone.press('저장');
  expect(listLatitudes('pins')).toEqual([43.6]);
});

test('a relaunch reports the gap until it is dismissed, and the length notes its distance', async () => {
  const { phone } = await createProjectScenario({ isRecording: true });
  await phone.device.emitFixes(createFixes(2));
  phone.device.killProcess();
  await phone.device.advanceTime(20 * 60_000);
  await phone.restart();
  await phone.device.emitFixes(createFixes(2, 43.67));
  await openProject(phone);

  expect(screen.getByText(/10:01부터 10:21까지/)).toBeOnTheScreen();
  await phone.press('닫기');
  expect(screen.queryByText(/10:01부터/)).toBeNull();
  expect(screen.getByLabelText('거리: 11.2 km')).toBeOnTheScreen();
  expect(screen.getByText(/11\.0 km 포함/)).toBeOnTheScreen();
});

test('warns before storage fills, and says when points can no longer be stored', async () => {
  const { phone } = await createProjectScenario();
  phone.device.disk.freeSpaceBytes = 20 * 1024 * 1024;
  await openProject(phone);
  await phone.press('기록 시작');
  expect(screen.getByText('저장 공간이 얼마 남지 않았습니다')).toBeOnTheScreen();

  phone.device.disk.freeSpaceBytes = 0;
  await phone.runAction(() => phone.device.emitFixes(createFixes(3)));
  expect(screen.getByText(/저장 공간이 가득 차/)).toBeOnTheScreen();
});

test('a route that cannot be read shows an error, and Retry loads it', async () => {
  const { phone } = await createProjectScenario({ isRecording: true });
  await phone.device.emitFixes(createFixes(2));
  phone.device.sqlite.failNextStatement(/detail_lines/);
  await openProject(phone);

  expect(screen.getByText('경로를 불러오지 못했습니다')).toBeOnTheScreen();
  await phone.press('다시 시도');
  expect(listLatitudes('route-tail')).toEqual([43.57, 43.571]);
});

test('a second phone marks the route as incomplete until it is downloaded, and offers Resume', async () => {
  const firstPhone = await createSignedInPhone();
  await firstPhone.user.recorder.start((await firstPhone.createProject()).id);
  await firstPhone.device.emitFixes(createFixes(3));
  await firstPhone.user.sync.syncNow();
  const phone = await createScreenPhone({
    server: firstPhone.server,
    account: firstPhone.account,
  });
  await phone.setConnected(false);
  await openProject(phone);

  expect(screen.getByText('경로를 0% 내려받았습니다')).toBeOnTheScreen();
  await phone.runAction(() => phone.setConnected(true));
  expect(screen.queryByText(/내려받/)).toBeNull();
  expect(screen.getByLabelText('거리: 0.2 km')).toBeOnTheScreen();

  expect(screen.getByText('다른 휴대폰에서 기록 중입니다')).toBeOnTheScreen();
  expect(phone.device.location.watcherCount).toBe(0);
  await phone.press('이어서 기록');
  expect(screen.queryByText('다른 휴대폰에서 기록 중입니다')).toBeNull();
  expect(phone.device.location.watcherCount).toBe(1);
});
