import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../test/createTestPhone';
import { createScreenPhone, renderScreenPhone } from '../../../test/screens/createScreenPhone';
import { getViewProps } from '../../../test/screens/fakeViews';
import { listProjectLabels } from '../../../test/screens/listQueries';
import { createProjectScenario, openProject } from '../../../test/screens/mapScenarios';
import type { ScreenPhone } from '../../../test/screens/ScreenPhone';

async function pickDate(phone: ScreenPhone, fieldLabel: RegExp, date: string) {
  await phone.press(fieldLabel);
  await phone.runAction(() => getViewProps('DatePicker').onConfirm(date));
}

test('creates a draft from the empty state, with the local date as the default', async () => {
  // 07:00 on September 1 in Ulaanbaatar.
  const phone = await renderScreenPhone({ timeMs: Date.parse('2026-08-31T23:00Z') });
  expect(screen.getByText('아직 프로젝트가 없습니다')).toBeOnTheScreen();

  await phone.press('프로젝트 만들기');
  await phone.enterText('프로젝트 이름', '  Gobi\u0000 Day Tour ');
  await pickDate(phone, /^종료일/, '2026-09-03');
  await phone.press('저장');

  expect(listProjectLabels()).toEqual(['Gobi Day Tour, 2026년 9월 1일 – 9월 3일, 준비 중, 핀 0개']);
});

test('requires a name of 1 to 80 code points and an end date that is not before the start', async () => {
  const phone = await renderScreenPhone();
  await phone.press('새 프로젝트');

  await phone.enterText('프로젝트 이름', '   ');
  await phone.press('저장');
  expect(screen.getByRole('alert')).toHaveTextContent('프로젝트 이름을 입력하세요');

  await phone.enterText('프로젝트 이름', '가'.repeat(81));
  await phone.press('저장');
  expect(screen.getByRole('alert')).toHaveTextContent('80자까지 입력할 수 있습니다');

  await phone.enterText('프로젝트 이름', '🐪'.repeat(80));
  expect(screen.getByText('80 / 80')).toBeOnTheScreen();
  await pickDate(phone, /^종료일/, '2026-08-31');
  await phone.press('저장');
  expect(screen.getByRole('alert')).toHaveTextContent('종료일은 시작일보다 빠를 수 없습니다');
  expect(await phone.user.projects.listProjectNames()).toEqual([]);

  await pickDate(phone, /^시작일/, '2026-09-10');
  await phone.press('저장');
  expect(listProjectLabels()).toEqual([`${'🐪'.repeat(80)}, 2026년 9월 10일, 준비 중, 핀 0개`]);
});

test('asks before leaving an edited form, and not before leaving an unchanged one', async () => {
  const phone = await renderScreenPhone();
  await phone.press('새 프로젝트');
  await phone.press('뒤로');
  await phone.press('새 프로젝트');
  await phone.enterText('프로젝트 이름', 'Gobi');

  await phone.press('뒤로');
  await phone.press('계속 작성');
  expect(screen.getByLabelText('프로젝트 이름')).toHaveDisplayValue('Gobi');

  await phone.press('뒤로');
  await phone.press('저장하지 않고 나가기');
  expect(screen.getByText('아직 프로젝트가 없습니다')).toBeOnTheScreen();
});

test('a save on full storage names the cause, keeps the input and can be repeated', async () => {
  const phone = await renderScreenPhone();
  await phone.press('새 프로젝트');
  await phone.enterText('프로젝트 이름', 'Gobi');
  phone.device.sqlite.failNextStatement(/INTO sync_ops/);

  await phone.press('저장');
  expect(screen.getByText(phone.t('errors.storage_full'))).toBeOnTheScreen();
  await phone.press('저장');
  expect(listProjectLabels()).toEqual([expect.stringMatching(/^Gobi,/)]);
});

test('an ended project can change only its name and note', async () => {
  const phone = await createScreenPhone();
  const project = await phone.createProject();
  await phone.user.recorder.start(project.id);
  await phone.user.recorder.stop(project.id);
  await phone.render();
  await phone.press(/^Gobi Day Tour/);
  await phone.press(phone.t('projectDetail.menu.title'));
  await phone.press(phone.t('projectDetail.menu.edit'));

  expect(screen.getByLabelText(/^시작일/)).toBeDisabled();
  expect(screen.getByLabelText(/^종료일/)).toBeDisabled();
  await phone.enterText('프로젝트 이름', 'Өмнөговь');
  await phone.enterText('메모 (선택)', '손님 6명');
  await phone.press('저장');

  expect(await phone.user.projects.findProject(project.id)).toMatchObject({
    name: 'Өмнөговь',
    note: '손님 6명',
    status: 'ended',
    endDate: '2026-09-03',
  });
});

test('a double tap on Save creates one project', async () => {
  const phone = await renderScreenPhone();
  await phone.press('새 프로젝트');
  await phone.enterText('프로젝트 이름', 'Gobi');
  await phone.pressTwice('저장');
  expect(listProjectLabels()).toHaveLength(1);
});

test('a pull during an edit keeps the typed note, and Save keeps the pulled name', async () => {
  const { phone, projectId } = await createProjectScenario();
  await phone.user.sync.syncNow();
  const { user } = await createSignedInPhone({ server: phone.server, account: phone.account });
  await openProject(phone);
  await phone.press('프로젝트 메뉴');
  await phone.press('프로젝트 수정');
  await phone.enterText('메모 (선택)', '손님 6명');

  await user.projects.updateProject(projectId, {
    ...(await user.projects.findProject(projectId))!,
    name: 'Terelj',
  });
  await user.sync.syncNow();
  await phone.runAction(() => phone.user.sync.syncNow());
  await phone.press('뒤로');
  await phone.press('계속 작성');
  await phone.press('저장');

  await phone.press('프로젝트 메뉴');
  expect(screen.getByRole('heading', { name: 'Terelj' })).toBeOnTheScreen();
  expect(screen.getByText(/9월 3일\s손님 6명/)).toBeOnTheScreen();
});
