import { screen } from '@testing-library/react-native';
import { getViewProps } from '../../../test/screens/fakeViews';
import {
  createFixes,
  createProjectScenario,
  listLatitudes,
  listStoredPins,
  openNewPin,
  openProject,
} from '../../../test/screens/mapScenarios';
import { createJpeg } from '../../../test/testFiles';

function getMarker() {
  return getViewProps('MapView').draggableMarker;
}

describe('position', () => {
  test('three taps save a pin at the fix that was current when the editor opened', async () => {
    const { phone } = await openNewPin();
    await phone.runAction(() => phone.device.emitFixes([{ lat: 43.572 }]));
    await phone.press('식사', 'radio');
    await phone.press('저장');

    expect(await listStoredPins(phone)).toMatchObject([
      { categoryId: 'meal', lat: 43.571, localDate: '2026-09-01' },
    ]);
    expect(listLatitudes('pins')).toEqual([43.571]);
    await phone.runAction(() => phone.device.advanceTime(1_000));
    expect(await phone.user.pinDrafts.findLatestDraft()).toBeNull();
  });

  test('without a fix in the last 60 s, the map opens at the last position and the user taps and drags', async () => {
    const { phone } = await createProjectScenario({ isRecording: true });
    await phone.device.emitFixes(createFixes(2));
    await phone.device.advanceTime(61_000);
    await openProject(phone);
    await phone.press('핀 추가');
    expect(getMarker()).toBeUndefined();
    expect(getViewProps('MapView').cameraTarget.center?.lat).toBe(43.571);

    await phone.press('식사', 'radio');
    await phone.press('저장');
    expect(screen.getByText(/핀의 위치를 정해야/)).toBeOnTheScreen();
    await phone.runAction(() => getViewProps('MapView').onPress!({ lat: 43.6, lng: 104.4 }));
    await phone.runAction(() => getMarker()!.onDragEnd({ lat: 43.7, lng: 104.5 + 360 }));
    await phone.runAction(() => phone.device.emitFixes([{ lat: 43.572 }]));
    await phone.press('저장');
    expect(await listStoredPins(phone)).toMatchObject([{ lat: 43.7, lng: 104.5 }]);
  });

  test('a paused project reads no location until Resume, whose first fix sets the position', async () => {
    const { phone, projectId } = await createProjectScenario({ isRecording: true });
    await phone.device.emitFixes(createFixes(2));
    await phone.user.recorder.pause(projectId);
    await openProject(phone);
    await phone.press('핀 추가');
    expect(getMarker()).toBeUndefined();
    expect(phone.device.location.watcherCount).toBe(0);

    await phone.press('이어서 기록');
    await phone.runAction(() => phone.device.emitFixes([{ lat: 43.572 }, { lat: 43.572 }]));
    expect(getMarker()?.position.lat).toBe(43.572);
  });

  test("the map draws only the route of the pin's own day", async () => {
    const { phone } = await createProjectScenario({ isRecording: true });
    await phone.device.emitFixes(createFixes(2));
    phone.device.clock.setTime(Date.parse('2026-09-02T02:00Z'));
    await phone.device.emitFixes(createFixes(2, 43.6));
    await openProject(phone);
    await phone.press('핀 추가');
    expect(listLatitudes('route', 'route-tail')).toEqual([43.6, 43.601]);
  });

  test('regression 27: editing a memo on the next day at another position keeps position and date', async () => {
    const { phone, projectId } = await createProjectScenario({ isRecording: true });
    await phone.createPin(projectId, { memo: 'lunch' });
    phone.device.clock.setTime(Date.parse('2026-09-02T02:00Z'));
    await phone.device.emitFixes(createFixes(2, 43.669));
    await openProject(phone);
    await phone.press('핀', 'tab');
    await phone.press(/lunch/);
    await phone.enterText('메모', 'late lunch');
    await phone.press('저장');

    expect(screen.getByText('late lunch')).toBeOnTheScreen();
    expect(await listStoredPins(phone)).toMatchObject([
      { lat: 43.57, lng: 104.42, localDate: '2026-09-01' },
    ]);
  });
});

describe('saving', () => {
  test('a missing category and a 2,001-character memo each block Save with a message', async () => {
    const { phone } = await openNewPin();
    await phone.press('저장');
    expect(screen.getByText('분류를 선택하세요.')).toBeOnTheScreen();

    await phone.press('식사', 'radio');
    await phone.enterText('메모', 'ө'.repeat(2_001));
    await phone.press('저장');
    expect(screen.queryByText('분류를 선택하세요.')).toBeNull();
    expect(screen.getByText('2,000자까지 입력할 수 있습니다')).toBeOnTheScreen();
    expect(await listStoredPins(phone)).toEqual([]);

    const memo = '🐪'.repeat(2_000);
    await phone.enterText('메모', memo);
    await phone.press('저장');
    expect(await listStoredPins(phone)).toMatchObject([{ memo }]);
  });

  test('regression 15: full storage keeps the memo on screen and names the cause, and a later save works', async () => {
    const { phone } = await openNewPin();
    await phone.press('식사', 'radio');
    await phone.enterText('메모', 'lunch stop');
    phone.device.sqlite.failNextStatement(/INTO sync_ops/);
    await phone.press('저장');

    expect(screen.getByText(/저장 공간이 부족합니다/)).toBeOnTheScreen();
    expect(screen.getByLabelText('메모')).toHaveDisplayValue('lunch stop');
    expect(await listStoredPins(phone)).toEqual([]);
    await phone.press('저장');
    expect(await listStoredPins(phone)).toMatchObject([
      { memo: 'lunch stop', syncState: 'pending' },
    ]);
  });

  test('a double tap on Save stores one pin and closes only the editor', async () => {
    const { phone } = await openNewPin();
    await phone.press('식사', 'radio');
    await phone.pressTwice('저장');

    expect(screen.getByLabelText('프로젝트 메뉴')).toBeOnTheScreen();
    expect(await listStoredPins(phone)).toHaveLength(1);
  });

  test("a double tap on a photo's remove button removes one photo", async () => {
    const { phone } = await openNewPin();
    phone.device.imagePicker.enqueueSelection([await createJpeg(), await createJpeg()]);
    await phone.press('갤러리');
    await phone.press('사진 1 삭제');
    await phone.pressImmediately('사진 1 삭제');
    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });

  test('deleting a pin asks first', async () => {
    const { phone, projectId } = await createProjectScenario();
    await phone.createPin(projectId, { memo: 'lunch' });
    await phone.render();
    await phone.press('핀', 'tab');
    await phone.press(/lunch/);
    await phone.press('핀 삭제');
    await phone.press('취소');
    expect(await listStoredPins(phone)).toHaveLength(1);

    await phone.press('핀 삭제');
    await phone.press('삭제');
    expect(screen.getByText('아직 핀이 없습니다')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  test('regression 26: after a kill with the camera open, the draft returns with its position and photos', async () => {
    const { phone } = await openNewPin();
    phone.device.imagePicker.enqueueSelection([await createJpeg()]);
    await phone.press('갤러리');
    await phone.press('식사', 'radio');
    await phone.enterText('메모', 'Өдрийн хоол 점심');
    phone.device.imagePicker.enqueueSelection('pending');
    await phone.press('카메라');
    await phone.restart();

    expect(screen.getByLabelText('메모')).toHaveDisplayValue('Өдрийн хоол 점심');
    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
    await phone.press('저장');
    expect(listLatitudes('pins')).toEqual([43.571]);
    expect(await listStoredPins(phone)).toMatchObject([{ categoryId: 'meal', thumbnails: [{}] }]);
  });

  test('typed text survives a kill, and is discarded only after a question', async () => {
    const { phone } = await openNewPin();
    await phone.enterText('메모', 'well');
    await phone.runAction(() => phone.device.advanceTime(500));
    await phone.restart();

    await phone.press('뒤로');
    await phone.press('계속 작성');
    expect(screen.getByLabelText('메모')).toHaveDisplayValue('well');
    await phone.press('뒤로');
    await phone.press('저장하지 않고 나가기');
    await phone.restart();
    expect(screen.queryByLabelText('메모')).toBeNull();
  });

  test('leaving after a cancelled camera asks nothing and leaves no draft', async () => {
    const { phone } = await openNewPin();
    await phone.press('사진 찍기');
    await phone.press('뒤로');
    expect(screen.getByLabelText('핀 추가')).toBeOnTheScreen();
    expect(await phone.user.pinDrafts.findLatestDraft()).toBeNull();
  });
});
