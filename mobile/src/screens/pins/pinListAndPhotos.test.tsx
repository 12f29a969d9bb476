import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  createProjectScenario,
  listStoredPins,
  openNewPin,
} from '../../../test/screens/mapScenarios';
import { createJpeg } from '../../../test/testFiles';
import { PinList } from './PinList';

function listMemos() {
  return screen
    .UNSAFE_getByType(PinList)
    .findByType(FlashList)
    .props.data.map((pin: { memo: string }) => pin.memo);
}

describe('photos', () => {
  test('an 11th photo is refused until one is removed', async () => {
    const { phone } = await openNewPin();
    phone.device.imagePicker.enqueueSelection(Array(11).fill(await createJpeg()));
    await phone.press('갤러리');
    expect(screen.getByText('10 / 10')).toBeOnTheScreen();
    expect(screen.getByText(/10장까지/)).toBeOnTheScreen();

    await phone.press('카메라');
    await phone.press('사진 3 삭제');
    await phone.press('카메라');
    expect(phone.device.imagePicker.requests).toEqual([
      { source: 'gallery', selectionLimit: 10 },
      { source: 'camera', selectionLimit: 1 },
    ]);
    await phone.press('식사', 'radio');
    await phone.press('저장');
    expect((await listStoredPins(phone))[0].thumbnails).toHaveLength(9);
  });

  test('a toast explains a denied permission or an unreadable file, and the pin still saves', async () => {
    const { phone } = await openNewPin();
    phone.device.permissions.setGranted('camera', false);
    await phone.press('카메라');
    expect(screen.getByText(/카메라 권한이 꺼져 있습니다/)).toBeOnTheScreen();
    phone.device.imagePicker.enqueueSelection('permission_denied');
    await phone.press('갤러리');
    expect(screen.getByText(/사진 권한이 꺼져 있습니다/)).toBeOnTheScreen();
    phone.device.imagePicker.enqueueSelection([Buffer.from('not an image')]);
    await phone.press('갤러리');
    expect(screen.getByText(/손상된 파일/)).toBeOnTheScreen();

    await phone.press('식사', 'radio');
    await phone.press('저장');
    expect(await listStoredPins(phone)).toMatchObject([{ categoryId: 'meal', thumbnails: [] }]);
  });

  test('Save waits for photos that are still being compressed', async () => {
    const { phone } = await openNewPin();
    await phone.press('식사', 'radio');
    phone.device.imagePicker.enqueueSelection(Array(2).fill(await createJpeg()));
    fireEvent.press(screen.getByLabelText('갤러리'));
    await phone.press('저장');
    expect((await listStoredPins(phone))[0].thumbnails).toHaveLength(2);
  });

  test('each photo shows its upload state, and the viewer shares the opened one', async () => {
    const { phone, projectId } = await createProjectScenario();
    await phone.setConnected(false);
    const pin = await phone.createPin(projectId, {}, Array(2).fill(await createJpeg()));
    await phone.render();
    await phone.press('핀', 'tab');
    expect(screen.getAllByLabelText(/^사진 \d$/)).toHaveLength(2);
    await phone.press(/사진 2장/);
    expect(screen.getAllByLabelText(/업로드 대기/)).toHaveLength(2);
    await phone.runAction(() => phone.setConnected(true));

    await phone.press('사진 2 보기, 업로드 완료');
    expect(screen.getByText('사진 2 / 2')).toBeOnTheScreen();
    await phone.press('공유');
    const [, expectedPhoto] = await phone.user.photos.listPhotos(pin.id);
    expect(phone.device.shareSheet.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', fileName: expect.stringContaining(expectedPhoto.id.slice(-6)) },
    ]);
  });
});

describe('pin list', () => {
  test('combines the memo search with the category and project filters', async () => {
    const { phone, projectId } = await createProjectScenario();
    const { id: secondProjectId } = await phone.createProject({ name: 'Terelj' });
    for (const [pinProjectId, categoryId, memo] of [
      [projectId, 'meal', 'Өдрийн хоол'],
      [projectId, 'sight', 'ӨДРИЙН аялал'],
      [secondProjectId, 'meal', '점심'],
    ] as const) {
      await phone.createPin(pinProjectId, { categoryId, memo });
      await phone.device.advanceTime(1);
    }
    await phone.render();
    await phone.press('핀', 'tab');
    expect(listMemos()).toEqual(['점심', 'ӨДРИЙН аялал', 'Өдрийн хоол']);

    await phone.enterText('메모 검색', ' өдрийн');
    expect(listMemos()).toEqual(['ӨДРИЙН аялал', 'Өдрийн хоол']);
    await phone.press('식사', 'radio');
    expect(listMemos()).toEqual(['Өдрийн хоол']);
    await phone.press('모든 프로젝트');
    await phone.press('Terelj', 'radio');
    expect(screen.getByText('조건에 맞는 핀이 없습니다')).toBeOnTheScreen();
    await phone.press('검색어 지우기');
    expect(listMemos()).toEqual(['점심']);

    await phone.runAction(() => phone.user.projects.deleteProject(secondProjectId));
    expect(listMemos()).toEqual(['Өдрийн хоол']);
  });

  test('a hidden list does not render a new pin until its tab is selected', async () => {
    const { phone, projectId } = await createProjectScenario();
    await phone.createPin(projectId, { memo: 'lunch' });
    await phone.render();
    await phone.press('핀', 'tab');
    await phone.press('설정', 'tab');

    await phone.runAction(() => phone.createPin(projectId, { memo: 'well' }));
    expect(screen.queryByText('well', { includeHiddenElements: true })).toBeNull();
    await phone.press('핀', 'tab');
    expect(screen.getByText('well')).toBeOnTheScreen();
  });

  test('loads the next page at the end, and a new pin neither repeats nor hides a row', async () => {
    const { phone, projectId } = await createProjectScenario();
    const createPin = async (index: number) => {
      await phone.device.advanceTime(1);
      await phone.createPin(projectId, { memo: String(index) });
    };
    for (const index of range(45)) await createPin(index);
    await phone.render();
    await phone.press('핀', 'tab');
    expect(listMemos()).toHaveLength(40);

    await phone.runAction(() => createPin(45));
    await phone.runAction(() => fireEvent(screen.getByText('45'), 'endReached'));
    expect(listMemos()).toEqual(range(45, -1, -1).map(String));
  });
});
