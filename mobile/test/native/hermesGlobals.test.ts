import { range } from 'es-toolkit';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import type * as appModule from '../../src/app/createAppServices';
import { createPdf } from '../syncScenarios';
import { createJpeg } from '../testFiles';
import { TestPhone } from '../TestPhone';
import { createTestDevice, startTestServer } from '../testResources';
import { loadWithHermesGlobals } from './loadWithHermesGlobals';

const MEMO = 'Өдрийн хоол 점심';

let hermesModule: typeof appModule & { probedTypes: string[] };

class HermesPhone extends TestPhone {
  private hermesApp!: appModule.LaunchedApp;

  override get app() {
    return this.hermesApp;
  }

  override async restart() {
    this.hermesApp = await hermesModule.createAppServices(createFakeDeviceServices(this.device));
  }
}

async function startPhones(phoneCount: number) {
  const server = await startTestServer();
  const account = server.accounts.createAccount({ role: 'staff' });
  const phones = range(phoneCount).map(
    () => new HermesPhone(createTestDevice({ apiUrl: server.url })),
  );
  for (const phone of phones) {
    await phone.restart();
    await phone.signIn(account);
  }
  return { server, phones };
}

async function recordTour(phone: HermesPhone) {
  const { id: projectId } = await phone.createProject({ name: '고비 Говь' });
  await phone.user.recorder.start(projectId);
  await phone.device.emitFixes(
    range(11).map(index => ({ lat: 43.57 + index / 1000, lng: 104.42 })),
  );
  await phone.createPin(projectId, { memo: MEMO }, [await createJpeg()]);
  await phone.user.recorder.stop(projectId);
  return projectId;
}

beforeAll(async () => {
  hermesModule = await loadWithHermesGlobals(`
    export * from './src/app/createAppServices';
    export const probedTypes = [typeof Buffer, typeof TextDecoder, typeof structuredClone,
      typeof [].toSorted, typeof Intl.PluralRules, typeof AbortSignal.any, typeof crypto.randomUUID];`);
});

test('the context lacks the globals that Hermes lacks', () => {
  expect([...new Set(hermesModule.probedTypes)]).toEqual(['undefined']);
});

test('a tour is recorded, synced and restored to a second phone', async () => {
  const { server, phones } = await startPhones(2);
  const projectId = await recordTour(phones[0]);
  for (const { user } of phones) {
    await user.sync.syncNow();
    await user.sync.openProject(projectId);
    await user.sync.syncNow();
  }
  expect(server.listPoints(projectId)).toHaveLength(11);
  expect(server.listPhotos(projectId)).toHaveLength(1);
  await phones[1].user.exports.shareExport({ projectId, localDate: null, format: 'gpx' });
  const gpx = phones[1].device.shareSheet.sharedFiles[0].bytes.toString();
  expect(gpx.match(/<trkpt/g)).toHaveLength(11);
  expect(gpx).toContain(MEMO);
  expect(phones.flatMap(({ device }) => device.crashReporter.errors)).toEqual([]);
});

test('CSV exports hold Korean and Mongolian text and the route length', async () => {
  const {
    phones: [phone],
  } = await startPhones(1);
  const projectId = await recordTour(phone);
  for (const format of ['pins_csv', 'days_csv'] as const) {
    await phone.user.exports.shareExport({ projectId, localDate: null, format });
  }
  expect(phone.device.shareSheet.sharedFiles.map(({ bytes }) => bytes.toString())).toEqual([
    expect.stringContaining(MEMO),
    expect.stringContaining('1.1'),
  ]);
});

test('an image is saved as a PDF, and an unreadable PDF is parsed for its cause', async () => {
  const {
    phones: [phone],
  } = await startPhones(1);
  const { device, user } = phone;
  const { id: projectId } = await phone.createProject();
  device.documentPicker.enqueueSelection(await createJpeg(), '여행 확정서.jpg');
  const documentId = await user.documents.attachDocument(projectId);
  await user.documents.shareDocument(String(documentId), 'pdf');
  const [{ fileName, bytes }] = device.shareSheet.sharedFiles;
  expect([fileName, bytes.toString('latin1', 0, 5)]).toEqual(['여행 확정서.pdf', '%PDF-']);

  jest.spyOn(device.renderer, 'renderFirstPage').mockRejectedValue(new Error('Rendering failed'));
  device.documentPicker.enqueueSelection(await createPdf({ userPassword: 'secret' }), 'locked.pdf');
  await expect(user.documents.attachDocument(projectId)).rejects.toMatchObject({
    code: 'pdf_password_protected',
  });
});
