import { screen } from '@testing-library/react-native';
import { createScreenPhone } from '../../../test/screens/createScreenPhone';
import type { ScreenPhone } from '../../../test/screens/ScreenPhone';

/** September 1 has 1.1 km and two pins, September 2 has 0.4 km, and September 3 only a pin. */
async function recordTour() {
  const phone = await createScreenPhone();
  const { id: projectId } = await phone.createProject();
  await phone.setConnected(false);
  await phone.user.recorder.start(projectId);
  await phone.device.emitFixes([{ lat: 43.57 }, { lat: 43.575 }, { lat: 43.58 }]);
  phone.device.clock.setTime(Date.parse('2026-09-02T01:00Z'));
  await phone.device.emitFixes([{ lat: 43.6 }, { lat: 43.602 }, { lat: 43.604 }]);
  await phone.user.recorder.stop(projectId);
  await phone.createPin(projectId, { localDate: '2026-09-01' });
  await phone.createPin(projectId, { localDate: '2026-09-01', categoryId: 'hazard' });
  await phone.createPin(projectId, { localDate: '2026-09-03', memo: 'Өдрийн хоол' });
  return phone;
}

async function openMenuItem(phone: ScreenPhone, item: 'summary' | 'export') {
  await phone.render();
  await phone.press(/^Gobi Day Tour/);
  await phone.press(phone.t('projectDetail.menu.title'));
  await phone.press(phone.t(`projectDetail.menu.${item}`));
}

describe('tour summary', () => {
  test('shows the totals and each day, and a tap on a day selects it on the map', async () => {
    const phone = await recordTour();
    await openMenuItem(phone, 'summary');

    expect(screen.getByText('1.6 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('시작: 2026년 9월 1일 10:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('종료: 2026년 9월 2일 09:01')).toBeOnTheScreen();
    expect(screen.getByLabelText('이동 시간: 2분')).toBeOnTheScreen();
    expect(screen.getByLabelText('시작 – 종료: 09:00 – 09:01')).toBeOnTheScreen();
    const categoryCounts = screen.getAllByText(/^(식사|위험) \d$/).map(text => text.props.children);
    expect(categoryCounts).toEqual(['식사 2', '위험 1', '식사 1', '위험 1', '식사 1']);
    expect(screen.getByText('경로 없음')).toBeOnTheScreen();

    await phone.press('9월 2일 (수), 0.4 km, 지도에서 보기');
    expect(screen.getByRole('radio', { name: '9월 2일' })).toBeChecked();
    expect(screen.getByRole('tab', { name: '경로' })).toBeSelected();
  });

  test.each(['summary', 'export'] as const)(
    'the %s screen of an empty project explains what to do',
    async item => {
      const phone = await createScreenPhone();
      await phone.createProject();
      await openMenuItem(phone, item);
      expect(screen.getByText(/경로를 기록하거나 핀을 추가하면/)).toBeOnTheScreen();
    },
  );
});

describe('export', () => {
  test('shares the whole project or the selected day in the selected format, offline', async () => {
    const phone = await recordTour();
    await openMenuItem(phone, 'export');
    const shareExport = async () => {
      await phone.press('파일 만들어 공유');
      return phone.device.shareSheet.sharedFiles.pop()?.bytes.toString();
    };

    expect((await shareExport())?.match(/<trkpt/g)).toHaveLength(6);
    await phone.press('9월 2일', 'radio');
    expect((await shareExport())?.match(/<trkpt/g)).toHaveLength(3);

    await phone.press('날짜별 거리 (CSV)', 'radio');
    expect(await shareExport()).toMatch(/2026-09-02.*0\.4/);

    await phone.press('핀 목록 (CSV)', 'radio');
    expect(screen.getByText('이 기간에는 핀이 없습니다')).toBeOnTheScreen();
    expect(screen.getByLabelText('파일 만들어 공유')).toBeDisabled();
    await phone.press('9월 3일', 'radio');
    expect(await shareExport()).toContain('Өдрийн хоол');
  });

  test('a route cannot be exported until this phone has downloaded all of it', async () => {
    const firstPhone = await recordTour();
    await firstPhone.setConnected(true);
    const phone = await createScreenPhone({
      server: firstPhone.server,
      account: firstPhone.account,
    });
    await phone.setConnected(false);
    await openMenuItem(phone, 'export');
    expect(screen.getByText(phone.t('projectDetail.download.advice'))).toBeOnTheScreen();
    expect(screen.getAllByText(phone.t('summary.export.routeIncomplete'))).toHaveLength(2);
    expect(screen.getByLabelText('파일 만들어 공유')).toBeDisabled();

    await phone.runAction(() => phone.setConnected(true));
    expect(screen.getByLabelText('파일 만들어 공유')).toBeEnabled();
  });

  test.each(['취소', '뒤로'])('"%s" during an export opens no share sheet', async buttonLabel => {
    const phone = await recordTour();
    await openMenuItem(phone, 'export');
    // An open transaction blocks the export's first read.
    let commitTransaction!: () => void;
    void phone.user.database.runTransaction(
      () => new Promise<void>(resolve => (commitTransaction = resolve)),
    );

    await phone.press('파일 만들어 공유');
    expect(screen.getByRole('progressbar', { name: '파일을 만드는 중' })).toBeOnTheScreen();
    await phone.press(buttonLabel);
    await phone.runAction(commitTransaction);

    expect(phone.device.shareSheet.sharedFiles).toEqual([]);
  });
});
