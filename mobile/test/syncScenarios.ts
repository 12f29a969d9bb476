import { PDFDocument } from '@cantoo/pdf-lib';
import { listTrackPoints } from '../src/database/trackPointRepository';
import { createPointFactory } from '../src/recording/pointFactory';
import { writeLocalPoints } from '../src/records/pointWrites';
import { createSignedInPhone, type TestPhoneOptions } from './createTestPhone';
import type { TestPhone } from './TestPhone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns a phone with one synced project and an empty request log. */
export async function createPhoneWithProject(options: TestPhoneOptions = {}) {
  const phone = await createSignedInPhone(options);
  const { id: projectId } = await phone.createProject();
  await phone.user.sync.syncNow();
  await phone.device.waitUntilIdle();
  phone.device.network.requests.length = 0;
  const { device, server } = phone;
  return { phone, device, server, network: device.network, projectId };
}

/** Stores and queues one point a second, as a recording from `startTimeMs` would. */
export async function storePoints(
  phone: TestPhone,
  projectId: string,
  pointCount: number,
  startTimeMs = phone.device.clock.getTimeMs(),
) {
  const createPoint = createPointFactory({ projectId, clock: { getUtcOffsetMinutes: () => 480 } });
  const points = Array.from({ length: pointCount }, (_, index) =>
    createPoint({
      lat: 43 + index / 5_000,
      lng: 104.42,
      accuracyM: 5,
      altitudeM: null,
      speedMps: null,
      timeMs: startTimeMs + index * 1_000,
    }),
  );
  await phone.user.database.runTransaction(async transaction => {
    await writeLocalPoints(transaction, projectId, points, startTimeMs);
  });
  return points;
}

export function listLocalPoints(phone: TestPhone, projectId: string) {
  return listTrackPoints(phone.user.database, projectId, { limit: 1_000_000 });
}

export async function createPdf({ userPassword }: { userPassword?: string } = {}) {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  if (userPassword) pdf.encrypt({ userPassword, ownerPassword: userPassword });
  return Buffer.from(await pdf.save());
}

export async function attachDocument(
  phone: TestPhone,
  projectId: string,
  bytes: Uint8Array,
  fileName: string | null = 'Voucher.pdf',
) {
  phone.device.documentPicker.enqueueSelection(bytes, fileName);
  return phone.user.documents.attachDocument(projectId);
}
