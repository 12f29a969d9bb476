import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../test/createTestPhone';
import { createScreenPhone, renderScreenPhone } from '../../../test/screens/createScreenPhone';
import { getListProps, listProjectLabels, pullToRefresh } from '../../../test/screens/listQueries';

test('lists the newest project first with its dates, status, pin count and sync state, and filters by status', async () => {
  const phone = await createScreenPhone();
  const olderProject = await phone.createProject({ name: 'Terelj' });
  await phone.createPin(olderProject.id);
  await phone.user.recorder.start(olderProject.id);
  await phone.user.recorder.stop(olderProject.id);
  await phone.user.sync.syncNow();
  await phone.setConnected(false);
  await phone.device.advanceTime(1_000);
  await phone.createProject({ name: 'Gobi', startDate: '2025-12-30', endDate: '2026-01-02' });
  await phone.render();

  expect(listProjectLabels()).toEqual([
    'Gobi, 2025년 12월 30일 – 2026년 1월 2일, 준비 중, 핀 0개',
    'Terelj, 2026년 9월 1일 – 9월 3일, 종료, 핀 1개',
  ]);
  expect(screen.getAllByRole('img')).toEqual([
    screen.getByLabelText('동기화 대기 중'),
    screen.getByLabelText('동기화됨'),
  ]);
  expect(screen.getByText('오프라인')).toBeOnTheScreen();

  await phone.press('종료', 'radio');
  expect(listProjectLabels()).toEqual([expect.stringMatching(/^Terelj/)]);
  await phone.press('기록 중', 'radio');
  expect(screen.getByText('이 상태의 프로젝트가 없습니다')).toBeOnTheScreen();
  await phone.press('전체 보기');
  expect(listProjectLabels()).toHaveLength(2);
});

test('loads the next page at the end of the list', async () => {
  const phone = await createScreenPhone();
  for (let index = 0; index < 31; index += 1) await phone.createProject();
  await phone.render();
  expect(getListProps().data).toHaveLength(30);

  await phone.runAction(getListProps().onEndReached);
  expect(getListProps().data).toHaveLength(31);
});

test('the retry icon explains a rejection and sends the record again', async () => {
  const phone = await createScreenPhone();
  const project = await phone.createProject();
  phone.server.switches.rejectedRecordIds = [project.id];
  await phone.user.sync.syncNow();
  await phone.render();

  await phone.press(phone.t('common.syncState.showError'));
  expect(screen.getByText(/서버가 이 내용을 받지 않았습니다/)).toBeOnTheScreen();
  phone.server.switches.rejectedRecordIds = [];
  await phone.press('다시 시도');

  expect(screen.getByLabelText('동기화됨')).toBeOnTheScreen();
  expect(phone.server.listProjects(phone.account.id)).toHaveLength(1);
});

test('a new phone reports an interrupted restore and its progress until the projects arrive', async () => {
  const firstPhone = await createSignedInPhone();
  await firstPhone.createProject();
  await firstPhone.user.sync.syncNow();
  const { server, account } = firstPhone;
  const phone = await createScreenPhone({ server, account, isSignedIn: false });
  phone.device.network.injectFault('lost_request', { route: 'GET /projects' });
  await phone.signIn(account);
  await phone.render();
  expect(screen.getByText(phone.t('projects.restore.incomplete'))).toBeOnTheScreen();

  phone.device.network.clearFaults();
  const request = phone.device.network.holdRequest('GET /projects', 'response');
  await phone.runAction(() => phone.device.advanceTime(5_000));
  expect(screen.getByText(phone.t('projects.restore.running'))).toBeOnTheScreen();
  expect(screen.queryByText('아직 프로젝트가 없습니다')).not.toBeOnTheScreen();

  await phone.runAction(() => request.release());
  expect(listProjectLabels()).toHaveLength(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('pulling the list, empty or not, fetches new projects or names the connection failure', async () => {
  const phone = await renderScreenPhone();
  const otherPhone = await createSignedInPhone({ server: phone.server, account: phone.account });
  for (const expectedCount of [1, 2]) {
    await otherPhone.createProject();
    await otherPhone.user.sync.syncNow();
    await phone.runAction(pullToRefresh);
    expect(listProjectLabels()).toHaveLength(expectedCount);
  }

  await phone.runAction(() => phone.setConnected(false));
  await phone.runAction(pullToRefresh);
  expect(screen.getByText(phone.t('errors.network_error'))).toBeOnTheScreen();
});
