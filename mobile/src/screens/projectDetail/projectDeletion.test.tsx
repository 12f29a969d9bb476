import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../test/createTestPhone';
import {
  createProjectScenario,
  getProjectStatus,
  openProject,
} from '../../../test/screens/mapScenarios';

test('deleting a project asks first, stops its recording and returns to the list', async () => {
  const { phone, projectId } = await createProjectScenario({ isRecording: true });
  await openProject(phone);
  for (const [answer, expectedStatus] of [
    ['취소', 'recording'],
    ['삭제', undefined],
  ] as const) {
    await phone.press('프로젝트 메뉴');
    await phone.press('프로젝트 삭제');
    await phone.press(answer);
    expect(await getProjectStatus(phone, projectId)).toBe(expectedStatus);
  }
  expect(phone.device.location.watcherCount).toBe(0);
  expect(screen.getByText('아직 프로젝트가 없습니다')).toBeOnTheScreen();
});

test('the second tap of a double tap on the menu item does not confirm the deletion', async () => {
  const { phone, projectId } = await createProjectScenario();
  await openProject(phone);
  await phone.press('프로젝트 메뉴');
  await phone.press('프로젝트 삭제');
  await phone.pressImmediately('삭제');

  expect(screen.getByText('프로젝트를 삭제할까요?')).toBeOnTheScreen();
  expect(await getProjectStatus(phone, projectId)).toBe('draft');
});

test.each([
  ['Project detail', []],
  ['the full-screen map', ['전체 화면']],
  ['the tour summary', ['프로젝트 메뉴', '투어 요약']],
])(
  'a pulled deletion replaces %s with an explanation that leads to the list',
  async (_, buttonLabels) => {
    const { phone, projectId } = await createProjectScenario();
    await phone.user.sync.syncNow();
    const { user } = await createSignedInPhone({ server: phone.server, account: phone.account });
    await openProject(phone);
    for (const label of buttonLabels) await phone.press(label);

    await user.projects.deleteProject(projectId);
    await user.sync.syncNow();
    await phone.runAction(() => phone.user.sync.syncNow());
    expect(screen.getByText('삭제된 프로젝트입니다')).toBeOnTheScreen();
    await phone.press('닫기');
    expect(screen.getByText('아직 프로젝트가 없습니다')).toBeOnTheScreen();
  },
);
