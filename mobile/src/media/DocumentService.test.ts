import { PDFDocument } from '@cantoo/pdf-lib';
import { detectMimeType } from '@ovoo/core';
import sharp from 'sharp';
import { attachDocument, createPdf, createPhoneWithProject } from '../../test/syncScenarios';
import { createJpeg, createPng } from '../../test/testFiles';

async function shareAttachedFile(bytes, fileName, format) {
  const scenario = await createPhoneWithProject({ role: 'staff' });
  const { phone, device, projectId } = scenario;
  await phone.setConnected(false);
  await phone.user.documents.shareDocument(
    await attachDocument(phone, projectId, bytes, fileName),
    format,
  );
  return { ...scenario, sharedFile: device.shareSheet.sharedFiles[0] };
}

it.each(['NFC', 'NFD'])(
  'regression 28: a %s file name gives the composed title everywhere',
  async form => {
    const title = '여행 확정서 Өмнөговь';
    const { phone, server, projectId, sharedFile } = await shareAttachedFile(
      await createPdf(),
      `${title}.PDF`.normalize(form),
      'pdf',
    );
    await phone.setConnected(true);
    expect(await phone.user.documents.listDocuments(projectId)).toMatchObject([{ title }]);
    expect(server.listDocuments(projectId)).toMatchObject([{ title }]);
    expect(sharedFile.fileName).toBe(`${title}.pdf`);
  },
);

it.each([
  ['../9/1: "Gobi"?.pdf', '9 1 Gobi.pdf'],
  [`${'확'.repeat(250)}.pdf`, `${'확'.repeat(60)}.pdf`],
  [null, '2026-09-01.pdf'],
])('shares a valid file name for input %#', async (fileName, expectedName) => {
  const { sharedFile } = await shareAttachedFile(await createPdf(), fileName, 'pdf');
  expect(sharedFile.fileName).toBe(expectedName);
});

it.each([
  ['file_empty', () => new Uint8Array()],
  ['file_too_large', async () => Buffer.concat([await createPdf()], 21 * 1024 * 1024)],
  ['file_type_unsupported', () => Buffer.from('plain text')],
  ['pdf_password_protected', () => createPdf({ userPassword: 'secret' })],
  ['pdf_unreadable', () => Buffer.from('%PDF-1.7\ntruncated')],
  ['image_unreadable', async () => (await createPng()).subarray(0, 20)],
])('regression 29: attaching fails with %s and queues nothing', async (code, createBytes) => {
  const { phone, device, projectId } = await createPhoneWithProject({ role: 'staff' });
  await expect(attachDocument(phone, projectId, await createBytes())).rejects.toMatchObject({
    code,
  });
  await device.waitUntilIdle();
  expect(phone.user.sync.getStatus().pendingCount).toBe(0);
  expect(device.fileSystem.listStoredFiles()).toEqual([]);
});

it('does not let a guide attach a document', async () => {
  const { phone, projectId } = await createPhoneWithProject();
  await expect(attachDocument(phone, projectId, await createPdf())).rejects.toMatchObject({
    code: 'role_forbidden',
  });
});

it('saves a rotated JPEG as a PDF with one upright page', async () => {
  const jpeg = await sharp(await createJpeg({ width: 400, height: 300 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { sharedFile } = await shareAttachedFile(jpeg, 'scan.jpeg', 'pdf');
  expect(sharedFile).toMatchObject({ fileName: 'scan.pdf', mimeType: 'application/pdf' });
  const pages = (await PDFDocument.load(new Uint8Array(sharedFile.bytes))).getPages();
  expect(pages.map(page => page.getWidth() / page.getHeight())).toEqual([expect.closeTo(3 / 4)]);
});

it('saves a PDF as a PNG', async () => {
  const { sharedFile } = await shareAttachedFile(await createPdf(), 'Voucher.pdf', 'image');
  expect([sharedFile.fileName, detectMimeType(sharedFile.bytes)]).toEqual([
    'Voucher.png',
    'image/png',
  ]);
});

it('removes a document and its file on both sides', async () => {
  const { phone, device, server, projectId } = await createPhoneWithProject({ role: 'staff' });
  const documentId = await attachDocument(phone, projectId, await createPdf());
  await phone.user.sync.syncNow();
  await phone.user.documents.removeDocument(documentId);
  await device.advanceTime(2_000);
  expect(server.listDocuments(projectId)).toMatchObject([{ id: documentId, deleted: true }]);
  expect(device.fileSystem.listStoredFiles()).toEqual([]);
});
