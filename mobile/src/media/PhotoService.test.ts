import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createPhoneWithProject } from '../../test/syncScenarios';
import { createJpeg } from '../../test/testFiles';

it('regression 24: photos survive an emptied cache, a moved container and a restart', async () => {
  const { phone, device, server, projectId } = await createPhoneWithProject();
  await phone.setConnected(false);
  const pin = await phone.createPin(projectId, {}, [await createJpeg(), await createJpeg()]);
  device.fileSystem.clearCache();
  device.fileSystem.relocateStorage();
  await phone.restart();
  await phone.setConnected(true);

  const { thumbnails } = await phone.user.pins.findPin(pin.id);
  expect(
    await Promise.all(thumbnails.map(({ uri }) => sharp(fileURLToPath(uri)).metadata())),
  ).toMatchObject([{ format: 'jpeg' }, { format: 'jpeg' }]);
  expect(server.listPhotos(projectId)).toHaveLength(2);
});

// The corner of the stored pixels that each EXIF orientation displays at the top left.
it.each([
  [1, 'northwest'],
  [2, 'northeast'],
  [3, 'southeast'],
  [4, 'southwest'],
  [5, 'northwest'],
  [6, 'southwest'],
  [7, 'southeast'],
  [8, 'northeast'],
])(
  'regression 25: orientation %i is stored upright, at 1,920 px and without EXIF',
  async (orientation, gravity) => {
    const { phone, projectId } = await createPhoneWithProject();
    const marker = await createJpeg({ width: 400, height: 400, color: 'black' });
    const jpeg = await sharp({
      create: { width: 4_000, height: 3_000, channels: 3, background: 'white' },
    })
      .composite([{ input: marker, gravity }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const pin = await phone.createPin(projectId, {}, [jpeg]);

    const [photo] = await phone.user.photos.listPhotos(pin.id);
    const storedImage = sharp(fileURLToPath(photo.uri));
    const { width, height, exif } = await storedImage.metadata();
    expect([width, height, exif]).toEqual(
      orientation < 5 ? [1_920, 1_440, undefined] : [1_440, 1_920, undefined],
    );
    const [topLeftRed] = await storedImage
      .extract({ left: 0, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topLeftRed).toBeLessThan(32);
  },
);

it('regression 25: a small photo is not scaled up', async () => {
  const { phone, projectId } = await createPhoneWithProject();
  const pin = await phone.createPin(projectId, {}, [await createJpeg({ width: 800, height: 600 })]);
  expect(await phone.user.photos.listPhotos(pin.id)).toMatchObject([{ width: 800, height: 600 }]);
});

it('regression 26: the draft and its photos return after a kill while the camera is open', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  const draft = await phone.createPinDraft(projectId);
  device.imagePicker.enqueueSelection([await createJpeg()]);
  await phone.user.photos.addPhotos(draft, 'gallery');
  const editedDraft = { ...draft, memo: 'Өдрийн хоол 점심' };
  device.imagePicker.enqueueSelection('pending');
  void phone.user.photos.addPhotos(editedDraft, 'camera');
  await device.waitUntilIdle();

  await phone.restart();

  expect(await phone.user.pinDrafts.findLatestDraft()).toEqual(editedDraft);
  expect(await phone.user.photos.listPhotos(draft.pinId)).toMatchObject([{ uploadState: 'draft' }]);
  await phone.user.pinDrafts.discardDraft(draft.pinId);
  await device.waitUntilIdle();
  expect(device.fileSystem.listStoredFiles()).toEqual([]);
});

it('keeps 10 of 11 selected photos, and accepts another after one is removed', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  const { photos } = phone.user;
  const jpeg = await createJpeg();
  const draft = await phone.createPinDraft(projectId);
  device.imagePicker.enqueueSelection(Array(11).fill(jpeg));
  expect(await photos.addPhotos(draft, 'gallery')).toEqual({
    addedCount: 10,
    problem: 'photo_limit_reached',
  });
  expect(await photos.addPhotos(draft, 'camera')).toEqual({
    addedCount: 0,
    problem: 'photo_limit_reached',
  });

  const [firstPhoto] = await photos.listPhotos(draft.pinId);
  await phone.savePin({ ...draft, removedPhotoIds: [firstPhoto.id] }, [jpeg]);
  const savedIds = (await photos.listPhotos(draft.pinId)).map(photo => photo.id);
  expect(savedIds).toHaveLength(10);
  expect(savedIds).not.toContain(firstPhoto.id);
});

it('adds the readable photos of a selection and reports the unreadable one', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  device.imagePicker.enqueueSelection([Buffer.from('text'), await createJpeg()]);
  expect(
    await phone.user.photos.addPhotos(await phone.createPinDraft(projectId), 'gallery'),
  ).toEqual({ addedCount: 1, problem: 'image_unreadable' });
});

it('leaves no row without its files and no file without its row after a kill at any write', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  await phone.setConnected(false);
  const draft = await phone.createPinDraft(projectId);
  const jpeg = await createJpeg();
  let photoCount = 0;
  for (let writeCount = 0; photoCount === 0; writeCount++) {
    device.imagePicker.enqueueSelection([jpeg]);
    device.killAfterWrites(writeCount);
    void phone.user.photos.addPhotos(draft, 'gallery');
    await device.waitUntilIdle();
    device.disk.cancelInterruption();
    await phone.restart();
    photoCount = (await phone.user.photos.listPhotos(draft.pinId)).length;
    expect(device.fileSystem.listStoredFiles()).toHaveLength(photoCount * 3);
  }
});

it('keeps photos in the order they were added, whatever their capture times', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  const pin = await phone.createPin(projectId, {}, [await createJpeg({ width: 10 })]);
  device.clock.setTime(Date.UTC(2020, 0));
  await phone.editPin(pin.id, {}, [await createJpeg({ width: 20 })]);
  expect(await phone.user.photos.listPhotos(pin.id)).toMatchObject([{ width: 10 }, { width: 20 }]);
});
