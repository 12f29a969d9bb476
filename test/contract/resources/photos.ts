import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES, MAX_PHOTO_COUNT } from '@ovoo/core';
import { createForm } from '../../../backend/test/api-client';
import {
  buildPhotoFields,
  createImage,
  createJpeg,
  createPdf,
} from '../../../backend/test/record-factories';
import { storePhoto, storePin, storeProject, storeTour } from '../../../backend/test/store-records';
import {
  expectError,
  getContent,
  getContentRevision,
  type ContractContext,
} from '../contractContext';

export function describePhotos(context: ContractContext) {
  let guide, pin, jpeg;
  beforeEach(async () => {
    guide = context.guide;
    pin = await storePin(guide, (await storeProject(guide)).id);
    jpeg = await createJpeg(64, 48);
  });
  const listPhotos = async () => (await getContent(guide, pin.projectId)).photos;

  test('a photo is listed with its dimensions and downloads unchanged', async () => {
    const initialRevision = await getContentRevision(guide);
    const fields = buildPhotoFields(pin.id);

    expect((await guide.uploadFile('/media', fields, jpeg)).body).toEqual({ remoteId: fields.id });

    expect(await listPhotos()).toEqual([
      { ...fields, remoteId: fields.id, width: 64, height: 48, bytes: jpeg.length, deleted: false },
    ]);
    expect(await getContentRevision(guide)).not.toBe(initialRevision);
    const download = await guide.get(`/media/${fields.id}`);
    expect(download.headers.get('Content-Type')).toBe('image/jpeg');
    expect(download.bytes).toEqual(jpeg);
  });

  test('the file part may precede the fields', async () => {
    const form = createForm({}, jpeg, '../../사진.heic');
    for (const field of Object.entries(buildPhotoFields(pin.id))) form.append(...field);
    expect((await guide.sendRequest('/media', { method: 'POST', body: form })).status).toBe(200);
  });

  test('the dimensions follow the EXIF orientation', async () => {
    const rotated = createImage(64, 48)
      .withMetadata({ orientation: 6 })
      .jpeg({ progressive: true });
    await storePhoto(guide, pin.id, await rotated.toBuffer());
    expect(await listPhotos()).toMatchObject([{ width: 48, height: 64 }]);
  });

  test('regression 21: a repeated upload returns the same remoteId and changes nothing', async () => {
    const fields = await storePhoto(guide, pin.id, jpeg);
    const otherPin = await storePin(guide, pin.projectId);
    const revision = await getContentRevision(guide);

    const response = await guide.uploadFile(
      '/media',
      { ...fields, pinId: otherPin.id },
      await createJpeg(8, 8),
    );

    expect(response.body).toEqual({ remoteId: fields.id });
    expect(await listPhotos()).toMatchObject([{ pinId: pin.id, width: 64 }]);
    expect((await guide.get(`/media/${fields.id}`)).bytes).toEqual(jpeg);
    expect(await getContentRevision(guide)).toBe(revision);
  });

  test('the server accepts an 11th photo, so merging two phones loses none', async () => {
    for (let index = 0; index <= MAX_PHOTO_COUNT; index++) await storePhoto(guide, pin.id, jpeg);
    expect(await listPhotos()).toHaveLength(MAX_PHOTO_COUNT + 1);
  });

  test('a download supports Range', async () => {
    const path = `/media/${(await storePhoto(guide, pin.id, jpeg)).id}`;

    const part = await guide.get(path, { Range: 'bytes=10-19' });

    expect(part.status).toBe(206);
    expect(part.headers.get('Content-Range')).toBe(`bytes 10-19/${jpeg.length}`);
    expect(part.bytes).toEqual(jpeg.subarray(10, 20));
    expect((await guide.get(path, { Range: 'bytes=-5' })).bytes).toEqual(jpeg.subarray(-5));
    expect((await guide.get(path, { Range: `bytes=${jpeg.length}-` })).status).toBe(416);
  });

  test.each([
    ['no file', 'validation_failed', () => undefined],
    ['an empty file', 'media_type_unsupported', () => Buffer.alloc(0)],
    ['a text file', 'media_type_unsupported', () => Buffer.from('not an image')],
    ['a PNG', 'media_type_unsupported', () => createImage().png().toBuffer()],
    ['a PDF', 'media_type_unsupported', () => createPdf()],
    ['a truncated JPEG header', 'media_type_unsupported', () => jpeg.subarray(0, 40)],
    ['one byte over 20 MiB', 'payload_too_large', () => Buffer.concat([jpeg], MAX_FILE_BYTES + 1)],
  ])('an upload with %s is rejected as %s', async (_, code, createFile) => {
    const response = await guide.uploadFile(
      '/media',
      buildPhotoFields(pin.id),
      await createFile(),
      'photo.jpg',
    );
    expectError(response, code);
    expect(await listPhotos()).toEqual([]);
  });

  test.each(['id', 'pinId', 'takenAt'])('a malformed %s is a 400', async field => {
    const response = await guide.uploadFile(
      '/media',
      { ...buildPhotoFields(pin.id), [field]: '1' },
      jpeg,
    );
    expectError(response, 'validation_failed', { field });
  });

  test("an unknown pin is a 404, and another user's pin or photo is a 403", async () => {
    const foreign = await storeTour(context.staff);
    const uploadPhoto = overrides =>
      guide.uploadFile('/media', { ...buildPhotoFields(pin.id), ...overrides }, jpeg);

    expectError(await uploadPhoto({ pinId: randomUUID() }), 'record_not_found');
    expectError(await uploadPhoto({ pinId: foreign.pin.id }), 'record_forbidden');
    expectError(await uploadPhoto({ id: foreign.photo.id }), 'record_forbidden');
    expectError(await guide.get(`/media/${foreign.photo.id}`), 'record_forbidden');
    expectError(await guide.get(`/media/${randomUUID()}`), 'record_not_found');
    expectError(await guide.get('/media/..%2Fincoming'), 'validation_failed');
    expect(await listPhotos()).toEqual([]);
  });
}
