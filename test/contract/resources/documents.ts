import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES, MAX_TITLE_LENGTH } from '@ovoo/core';
import {
  buildPhotoFields,
  createImage,
  createJpeg,
  createPdf,
} from '../../../backend/test/record-factories';
import { storeDocument, storeProject, storeTour } from '../../../backend/test/store-records';
import {
  expectError,
  getContent,
  getContentRevision,
  type ContractContext,
} from '../contractContext';

function uploadDocument(client, projectId, file, fields = {}) {
  return client.uploadFile(
    `/projects/${projectId}/documents`,
    { id: randomUUID(), title: 'Voucher', ...fields },
    file,
    'voucher.pdf',
  );
}

export function describeDocuments(context: ContractContext) {
  let staff, project;
  beforeEach(async () => {
    staff = context.staff;
    project = await storeProject(staff);
  });
  const listDocuments = async () => (await getContent(staff, project.id)).documents;

  test.each([
    ['application/pdf', () => createPdf()],
    ['image/jpeg', () => createJpeg()],
    ['image/png', () => createImage().png().toBuffer()],
  ])(
    'the type %s comes from the signature, and the file downloads unchanged',
    async (mimeType, createFile) => {
      const initialRevision = await getContentRevision(staff);
      const [id, file] = [randomUUID(), await createFile()];

      const { body } = await uploadDocument(staff, project.id, file, { id });

      expect(body).toEqual({
        id,
        remoteId: id,
        projectId: project.id,
        title: 'Voucher',
        mimeType,
        bytes: file.length,
        uploadedBy: staff.account.id,
        createdAt: expect.any(String),
        deleted: false,
      });
      expect(await listDocuments()).toEqual([body]);
      expect(await getContentRevision(staff)).not.toBe(initialRevision);
      const download = await staff.get(`/media/${id}`);
      expect(download.headers.get('Content-Type')).toBe(mimeType);
      expect(download.bytes).toEqual(file);
    },
  );

  test('a repeated id returns the stored document', async () => {
    const document = await storeDocument(staff, project.id);
    const response = await uploadDocument(staff, project.id, await createJpeg(), {
      id: document.id,
    });

    expect(response.body).toEqual(document);
    expect(await listDocuments()).toEqual([document]);
  });

  test('regression 28: a title in decomposed Hangul is stored composed', async () => {
    const title = '여행 확정서 Өмнөговь'.padEnd(MAX_TITLE_LENGTH, '서');
    await storeDocument(staff, project.id, createPdf(), title.normalize('NFD'));
    expect(await listDocuments()).toMatchObject([{ title }]);
  });

  test('a file of exactly 20 MiB is accepted', async () => {
    const file = createPdf(MAX_FILE_BYTES);
    const { remoteId } = await storeDocument(staff, project.id, file);
    expect((await staff.get(`/media/${remoteId}`)).bytes.equals(file)).toBe(true);
  });

  test.each([
    ['an empty file', 'media_type_unsupported', () => Buffer.alloc(0)],
    ['a text file named .pdf', 'media_type_unsupported', () => Buffer.from('Tour voucher')],
    ['a 21 MiB PDF', 'payload_too_large', () => createPdf(21 * 1024 * 1024)],
  ])('regression 29: %s is rejected as %s', async (_, code, createFile) => {
    expectError(await uploadDocument(staff, project.id, createFile()), code);
    expect(await listDocuments()).toEqual([]);
  });

  test.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(MAX_TITLE_LENGTH + 1)],
    ['a NUL', '\u0000'],
  ])('a title that is %s is a 400', async (_, title) => {
    expectError(
      await uploadDocument(staff, project.id, createPdf(), { title }),
      'validation_failed',
      { field: 'title' },
    );
  });

  test('only staff attach documents, and only to their own projects', async () => {
    const { guide } = context;
    const guideProject = await storeProject(guide);

    expectError(await uploadDocument(guide, guideProject.id, createPdf()), 'role_forbidden');
    expectError(await uploadDocument(staff, guideProject.id, createPdf()), 'record_forbidden');
    expectError(await uploadDocument(staff, randomUUID(), createPdf()), 'record_not_found');
    expect((await getContent(guide, guideProject.id)).documents).toEqual([]);
  });

  test('a photo and a document cannot share an id', async () => {
    const { pin, photo, document } = await storeTour(staff);
    const jpeg = await createJpeg();

    expectError(
      await uploadDocument(staff, project.id, jpeg, { id: photo.id }),
      'validation_failed',
    );
    expectError(
      await staff.uploadFile('/media', { ...buildPhotoFields(pin.id), id: document.id }, jpeg),
      'validation_failed',
    );
  });
}
