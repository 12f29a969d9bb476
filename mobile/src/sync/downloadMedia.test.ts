import { createSignedInPhone } from '../../test/createTestPhone';
import {
  attachDocument,
  createPdf,
  createPhoneWithProject,
  MINUTE_MS,
} from '../../test/syncScenarios';
import { createJpeg } from '../../test/testFiles';

const DOWNLOAD_ROUTE = /^GET \/media\//;

async function createScenarioWithRemoteDocument() {
  const { phone: uploader, projectId } = await createPhoneWithProject({ role: 'staff' });
  const phone = await createSignedInPhone(uploader);
  const pdf = await createPdf();
  const documentId = await attachDocument(uploader, projectId, pdf);
  await uploader.user.sync.syncNow();
  const readDocument = async () => {
    const { file } = await phone.user.documents.findDocument(documentId);
    return file && Buffer.from(phone.device.fileSystem.readBytes(file.path));
  };
  return { uploader, phone, projectId, pdf, readDocument };
}

it("downloads an ended project's documents only when it is opened", async () => {
  const { uploader, phone, projectId, pdf, readDocument } =
    await createScenarioWithRemoteDocument();
  await uploader.user.recorder.start(projectId);
  await uploader.user.recorder.stop(projectId);
  await uploader.user.sync.syncNow();

  await phone.user.sync.syncNow();
  expect(await readDocument()).toBeNull();
  await phone.user.sync.openProject(projectId);
  expect(await readDocument()).toEqual(pdf);
});

it('does not store a captive portal page as the document, and retries without a tap', async () => {
  const { phone, pdf, readDocument } = await createScenarioWithRemoteDocument();
  phone.device.network.injectFault('captive_portal', { route: DOWNLOAD_ROUTE, count: 1 });
  await phone.user.sync.syncNow();
  expect(await readDocument()).toBeNull();
  await phone.device.advanceTime(5_000);
  expect(await readDocument()).toEqual(pdf);
});

it('uploads photos while a document download keeps timing out', async () => {
  const { phone, projectId } = await createScenarioWithRemoteDocument();
  phone.device.network.injectFault('timeout', { route: DOWNLOAD_ROUTE });
  await phone.createPin(projectId, {}, [await createJpeg()]);
  await phone.device.advanceTime(MINUTE_MS);
  expect(phone.server.listPhotos(projectId)).toHaveLength(1);
});

it('uploads photos while a document does not fit into storage', async () => {
  const { phone, projectId } = await createScenarioWithRemoteDocument();
  await phone.createPin(projectId, {}, [await createJpeg()]);
  jest.spyOn(phone.device.fileSystem, 'moveFile').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await phone.device.advanceTime(MINUTE_MS);
  expect(phone.server.listPhotos(projectId)).toHaveLength(1);
});

it('downloads a document as soon as its project is opened, even after hours of failures', async () => {
  const { phone, projectId, pdf, readDocument } = await createScenarioWithRemoteDocument();
  phone.device.network.injectFault('lost_request', { route: DOWNLOAD_ROUTE });
  await phone.user.sync.syncNow();
  await phone.device.advanceTime(180 * MINUTE_MS);
  phone.device.network.clearFaults();

  await phone.user.sync.openProject(projectId);
  expect(await readDocument()).toEqual(pdf);
});
