import { screen, within } from '@testing-library/react-native';
import { createScreenPhone, renderScreenPhone } from '../../../test/screens/createScreenPhone';
import { createJpeg } from '../../../test/testFiles';

describe('sign-in', () => {
  test.each([
    ['ko', '로그인'],
    ['mn', 'Нэвтрэх'],
    ['ru', '로그인'],
  ])('the first launch on a device in %s shows "%s"', async (languageCode, expectedLabel) => {
    await renderScreenPhone({ isSignedIn: false, languageCode });
    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('the language toggle applies at once, survives a restart and reaches the hosted page', async () => {
    const phone = await renderScreenPhone({ isSignedIn: false });
    await phone.press('Монгол', 'radio');
    expect(screen.getByText('Нэвтрэх')).toBeOnTheScreen();

    await phone.restart();
    phone.device.authorizationBrowser.login = phone.account;
    await phone.press('Нэвтрэх');

    expect(phone.device.authorizationBrowser.requests).toMatchObject([{ locale: 'mn' }]);
    expect(screen.getByText('Одоогоор төсөл алга')).toBeOnTheScreen();
  });

  test('an unapproved account gets the message and no project list', async () => {
    const phone = await renderScreenPhone({ isSignedIn: false });
    phone.device.authorizationBrowser.login = phone.server.accounts.createAccount({
      approved: false,
    });
    await phone.press('로그인');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '승인되지 않은 계정입니다 — 사무실에 문의하세요',
    );
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  test('an offline launch with an expired access token opens the project list', async () => {
    const phone = await createScreenPhone();
    await phone.createProject();
    await phone.setConnected(false);
    phone.server.accounts.expireAccessTokens();
    await phone.restart();
    await phone.render();
    expect(screen.getByText('Gobi Day Tour')).toBeOnTheScreen();
  });

  test('a disabled account is signed out and told that unsynced records stay on the phone', async () => {
    const phone = await renderScreenPhone();
    phone.account.isDisabled = true;
    phone.server.accounts.expireAccessTokens();
    await phone.press('설정', 'tab');
    await phone.press('지금 동기화');

    expect(screen.getByRole('alert')).toHaveTextContent(phone.t('session.notice.session_expired'));
    expect(screen.queryByText(phone.t('errors.network_error'))).not.toBeOnTheScreen();
  });
});

describe('settings', () => {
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
});

describe('recovery', () => {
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
});
