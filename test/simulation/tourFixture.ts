import { range } from 'es-toolkit';
import type { TestAccount } from '../../backend/test/start-test-backend';
import { createJpeg, createPng } from '../../mobile/test/testFiles';
import { TestPhone } from '../../mobile/test/TestPhone';
import { createTestDevice } from '../../mobile/test/testResources';
import type { SimulatedServer } from './SimulatedServer';

export async function signInNewPhone(server: SimulatedServer, account: TestAccount) {
  const phone = new TestPhone(createTestDevice({ apiUrl: server.backend.url }));
  await phone.restart();
  await phone.signIn(account);
  return phone;
}

/** Brings the app to the foreground on each phone in turn, which starts a sync cycle. */
export async function reopenApps(...phones: TestPhone[]) {
  for (const { device } of phones) {
    device.setForeground(false);
    device.setForeground(true);
    await device.waitUntilIdle();
  }
}

/** Emits the fixes `[startIndex, endIndex)` of one drive due north. */
export async function emitDrive({ device }: TestPhone, startIndex: number, endIndex: number) {
  for (const index of range(startIndex, endIndex)) {
    const timeMs = Date.parse('2026-09-01T02:00:00Z') + index * 1000;
    device.location.emitFix({ lat: 43.57 + index * 0.0002, timeMs });
  }
  await device.waitUntilIdle();
}

/** Leaves the project recording, with a route, a pin with two photos and a document, all synced. */
export async function recordTour(phone: TestPhone, pointCount = 10) {
  const project = await phone.createProject();
  await phone.user.recorder.start(project.id);
  await emitDrive(phone, 0, pointCount);
  const photos = [await createJpeg({ width: 40 }), await createJpeg({ width: 50 })];
  const pin = await phone.createPin(project.id, { memo: 'Ёлын ам' }, photos);
  phone.device.documentPicker.enqueueSelection(await createPng(), '확정서.png');
  const documentId = (await phone.user.documents.attachDocument(project.id))!;
  await reopenApps(phone);
  return { project, pin, documentId };
}
