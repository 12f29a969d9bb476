import { screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { createSignedInPhone } from '../../../test/createTestPhone';
import { createScreenPhone, renderScreenPhone } from '../../../test/screens/createScreenPhone';
import { getViewProps } from '../../../test/screens/fakeViews';
import type { ScreenPhone } from '../../../test/screens/ScreenPhone';

function listRowLabels() {
  return screen.queryAllByLabelText(/, 핀 \d+개$/).map(row => row.props.accessibilityLabel);
}

function getListProps() {
  return screen.UNSAFE_root.findAll(node => 'onEndReached' in node.props)[0].props;
}

/** The tab navigator commits once more after two chained real timers, of 16 ms and 32 ms. */
async function waitForTabTransition() {
  await setTimeout(50);
  await setTimeout(50);
}

async function pickDate(phone: ScreenPhone, fieldLabel: RegExp, date: string) {
  await phone.press(fieldLabel);
  await phone.runAction(() => getViewProps('DatePicker').onConfirm(date));
}

describe('project list', () => {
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

    expect(listRowLabels()).toEqual([
      'Gobi, 2025년 12월 30일 – 2026년 1월 2일, 준비 중, 핀 0개',
      'Terelj, 2026년 9월 1일 – 9월 3일, 종료, 핀 1개',
    ]);
    expect(screen.getAllByRole('img')).toEqual([
      screen.getByLabelText('동기화 대기 중'),
      screen.getByLabelText('동기화됨'),
    ]);
    expect(screen.getByText('오프라인')).toBeOnTheScreen();

    await phone.press('종료', 'radio');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^Terelj/)]);
    await phone.press('기록 중', 'radio');
    expect(screen.getByText('이 상태의 프로젝트가 없습니다')).toBeOnTheScreen();
    await phone.press('전체 보기');
    expect(listRowLabels()).toHaveLength(2);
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
    expect(listRowLabels()).toHaveLength(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('recording bar', () => {
  test("a fix updates today's distance without rendering the list, and renders nothing in the background", async () => {
    const phone = await createScreenPhone();
    const project = await phone.createProject();
    await phone.setConnected(false);
    await phone.user.recorder.start(project.id);
    await phone.device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]);
    await phone.render();
    await phone.runAction(waitForTabTransition);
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
});

describe('project form', () => {
  test('creates a draft from the empty state, with the local date as the default', async () => {
    // 07:00 on September 1 in Ulaanbaatar.
    const phone = await renderScreenPhone({ timeMs: Date.parse('2026-08-31T23:00Z') });
    expect(screen.getByText('아직 프로젝트가 없습니다')).toBeOnTheScreen();

    await phone.press('프로젝트 만들기');
    await phone.enterText('프로젝트 이름', '  Gobi\u0000 Day Tour ');
    await pickDate(phone, /^종료일/, '2026-09-03');
    await phone.press('저장');

    expect(listRowLabels()).toEqual(['Gobi Day Tour, 2026년 9월 1일 – 9월 3일, 준비 중, 핀 0개']);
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
    expect(listRowLabels()).toEqual([`${'🐪'.repeat(80)}, 2026년 9월 10일, 준비 중, 핀 0개`]);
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
    expect(listRowLabels()).toEqual([expect.stringMatching(/^Gobi,/)]);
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
});
