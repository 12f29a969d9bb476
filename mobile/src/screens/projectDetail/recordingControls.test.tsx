import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import {
  createProjectScenario,
  getProjectStatus,
  openProject,
} from '../../../test/screens/mapScenarios';

test('Stop ends the project only after a confirmation that says it is final and offers Pause', async () => {
  const { phone, projectId } = await createProjectScenario();
  await openProject(phone);
  expect(screen.queryByLabelText('기록 종료')).toBeNull();
  await phone.press('기록 시작');

  await phone.press('기록 종료');
  expect(screen.getByText(/다시 기록할 수 없습니다.*일시정지/)).toBeOnTheScreen();
  await phone.press('취소');
  expect(phone.device.location.watcherCount).toBe(1);

  await phone.press('기록 종료');
  await phone.press('일시정지');
  expect(await getProjectStatus(phone, projectId)).toBe('paused');
  expect(phone.device.location.watcherCount).toBe(0);

  await phone.press('이어서 기록');
  await phone.press('기록 종료');
  await phone.press('기록 종료');
  expect(await getProjectStatus(phone, projectId)).toBe('ended');
  expect(phone.device.location.watcherCount).toBe(0);
  expect(screen.queryByLabelText(/기록 시작|이어서 기록|기록 종료/)).toBeNull();
  expect(screen.getByLabelText('핀 추가')).toBeOnTheScreen();
});

test('regression 14: the second tap of a double tap on Start does not reach Pause', async () => {
  const { phone } = await createProjectScenario();
  await openProject(phone);
  await phone.press('기록 시작');
  await phone.pressImmediately('일시정지');
  expect(phone.device.location.watcherCount).toBe(1);

  await phone.press('일시정지');
  expect(phone.device.location.watcherCount).toBe(0);
});

test('starting a second project asks to pause the first', async () => {
  const { phone, projectId } = await createProjectScenario({ isRecording: true });
  const { id: secondProjectId } = await phone.createProject({ name: 'Terelj' });
  const listStatuses = () =>
    Promise.all([projectId, secondProjectId].map(id => getProjectStatus(phone, id)));
  await openProject(phone, 'Terelj');

  await phone.press('기록 시작');
  expect(screen.getByText(/“Gobi Day Tour” 기록을 일시정지하고/)).toBeOnTheScreen();
  await phone.press('취소');
  expect(await listStatuses()).toEqual(['recording', 'draft']);

  await phone.press('기록 시작');
  await phone.press('일시정지하고 시작');
  expect(await listStatuses()).toEqual(['paused', 'recording']);
  expect(phone.device.location.watcherCount).toBe(1);
});

test.each<[string, (device: FakeDevice) => void, RegExp, string]>([
  [
    'denied foreground location',
    device => device.permissions.setGranted('foregroundLocation', false),
    /위치 권한을 허용/,
    'app',
  ],
  [
    'denied background location',
    device => device.permissions.setGranted('backgroundLocation', false),
    /항상 허용/,
    'app',
  ],
  ['approximate location', device => (device.permissions.isPrecise = false), /정확한 위치/, 'app'],
  [
    'disabled location services',
    device => device.location.setServicesEnabled(false),
    /위치 서비스/,
    'location',
  ],
])(
  'Start with %s keeps the draft and links to the setting',
  async (_, restrictLocation, expectedAdvice, expectedPage) => {
    const { phone, projectId } = await createProjectScenario();
    restrictLocation(phone.device);
    await openProject(phone);
    await phone.press('기록 시작');

    expect(screen.getByText('위치 꺼짐 — 경로를 기록할 수 없습니다')).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
    expect(await getProjectStatus(phone, projectId)).toBe('draft');
    await phone.press('설정 열기');
    expect(phone.device.permissions.openedSettingsPages).toEqual([expectedPage]);
  },
);
