import { screen, within } from '@testing-library/react-native';
import { createScreenPhone, renderScreenPhone } from '../../../test/screens/createScreenPhone';
import { createJpeg } from '../../../test/testFiles';

test('shows the account and version, and switches the language without a restart', async () => {
  const phone = await renderScreenPhone({ role: 'staff' });
  await phone.press('설정', 'tab');
  await phone.press('Монгол', 'radio');

  expect(screen.getByText(phone.account.displayName)).toBeOnTheScreen();
  expect(screen.getByText('Ажилтан')).toBeOnTheScreen();
  expect(screen.getByText('Ovoo хувилбар 1.0.0')).toBeOnTheScreen();
  expect(screen.getAllByText(/[가-힣]/, { includeHiddenElements: true })).toEqual([
    screen.getByText('한국어'),
  ]);
});

test('"Sync now" names a connection failure, then shows upload progress and empties the queue', async () => {
  const phone = await createScreenPhone();
  const project = await phone.createProject();
  await phone.createPin(project.id, {}, [await createJpeg()]);
  await phone.render();
  await phone.press('설정', 'tab');

  phone.device.network.injectFault('lost_request');
  await phone.press('지금 동기화');
  expect(screen.getByRole('alert')).toHaveTextContent(phone.t('errors.network_error'));
  expect(screen.getByLabelText('대기 중: 3')).toBeOnTheScreen();

  phone.device.network.clearFaults();
  phone.device.clock.setTime(Date.parse('2026-09-01T16:30Z'));
  const upload = phone.device.network.holdRequest('POST /media', 'request');
  await phone.press('지금 동기화');
  expect(screen.getByRole('progressbar', { name: '사진 보내는 중' })).toBeOnTheScreen();

  await phone.runAction(() => upload.release());
  expect(screen.getByLabelText('대기 중: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('마지막 동기화: 2026년 9월 2일 00:30')).toBeOnTheScreen();
});

test('lists a rejected record with its cause until a retry succeeds', async () => {
  const phone = await createScreenPhone();
  const project = await phone.createProject();
  const pin = await phone.createPin(project.id, { memo: 'lunch stop' });
  phone.server.switches.rejectedRecordIds = [pin.id];
  await phone.user.sync.syncNow();
  await phone.render();
  await phone.press('설정', 'tab');

  expect(screen.getByLabelText('실패: 1')).toBeOnTheScreen();
  expect(screen.getByText('핀 · lunch stop · Gobi Day Tour')).toBeOnTheScreen();
  expect(screen.getByText(phone.t('errors.validation_failed'))).toBeOnTheScreen();

  phone.server.switches.rejectedRecordIds = [];
  await phone.press(phone.t('common.syncState.showError'));
  await phone.press('다시 시도');
  expect(screen.getByLabelText('실패: 0')).toBeOnTheScreen();
});

test('a deletion request covers the listed projects and goes from queued to sent to done', async () => {
  const phone = await createScreenPhone();
  await phone.createProject();
  await phone.setConnected(false);
  await phone.render();
  await phone.press('설정', 'tab');

  await phone.press('데이터 삭제 요청');
  const dialog = within(screen.getByLabelText('데이터 삭제를 요청할까요?'));
  expect(dialog.getByText('Gobi Day Tour')).toBeOnTheScreen();
  await phone.runAction(() => phone.createProject({ name: 'Unlisted' }));
  await phone.press('요청 보내기');
  expect(screen.getByText('전송 대기')).toBeOnTheScreen();

  await phone.runAction(() => phone.setConnected(true));
  expect(screen.getByText('요청됨')).toBeOnTheScreen();

  phone.server.completeDeletionRequests(phone.account.id);
  await phone.press('지금 동기화');
  expect(screen.getByText('삭제 완료')).toBeOnTheScreen();
  expect(await phone.user.projects.listProjectNames()).toMatchObject([{ name: 'Unlisted' }]);
});

test('the sign-out dialog gives the pending count, and confirming it stops location', async () => {
  const phone = await createScreenPhone();
  const project = await phone.createProject();
  await phone.createPin(project.id);
  await phone.setConnected(false);
  await phone.user.recorder.start(project.id);
  await phone.render();
  await phone.press('설정', 'tab');

  await phone.press('로그아웃');
  expect(screen.getByText(/2건.*일시정지.*인터넷 연결이 필요/)).toBeOnTheScreen();
  await phone.press('취소');
  expect(phone.device.location.watcherCount).toBe(1);

  await phone.press('로그아웃');
  await phone.press('로그아웃');
  expect(screen.getByRole('button', { name: '로그인' })).toBeOnTheScreen();
  expect(phone.device.location.watcherCount).toBe(0);
});
