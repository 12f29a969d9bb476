import BetterSqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TestPhone } from '../../../test/TestPhone';
import { createJpeg, createPng } from '../../../test/testFiles';
import { createTestDevice, startTestServer } from '../../../test/testResources';
import { loadRouteSummary } from '../../track/routeSummary';

const USER_ID = '00000000-0000-4000-8000-000000000001';

function loadFixture(device, fixtureName, fileName) {
  const database = new BetterSqlite(path.join(device.sqlite.databaseDirectory, fileName));
  return database.exec(
    readFileSync(path.join(__dirname, '../../../test/fixtures', fixtureName), 'utf8'),
  );
}

/** File names are literal, because they are part of the stored format. */
async function installVersion2Storage(device) {
  loadFixture(device, 'device-v1.sql', 'device.sqlite').close();
  const database = loadFixture(device, 'user-v2.sql', `user-${USER_ID}.sqlite`);
  const fileNames = database
    .prepare("SELECT id || '.jpg' FROM photos UNION SELECT id || '.png' FROM documents")
    .pluck()
    .all();
  database.close();
  const mediaDirectory = `${device.fileSystem.storageDirectory}/media/${USER_ID}`;
  device.fileSystem.createDirectory(mediaDirectory);
  for (const fileName of fileNames) {
    device.fileSystem.writeBytes(
      `${mediaDirectory}/${fileName}`,
      await (fileName.endsWith('.png') ? createPng() : createJpeg()),
    );
  }
}

it('opens user_version 2, reads every record and uploads all of them', async () => {
  const server = await startTestServer();
  const phone = new TestPhone(createTestDevice({ apiUrl: server.url }));
  await installVersion2Storage(phone.device);
  phone.device.permissions.setGranted('foregroundLocation', true);
  phone.device.permissions.setGranted('backgroundLocation', true);
  await phone.setConnected(false);

  await phone.restart();

  const { database, deletionRequests, documents, photos, pinDrafts, pins, projects } = phone.user;
  expect(phone.app.i18n.language).toBe('mn');
  expect(phone.app.session.getState()).toMatchObject({ user: { displayName: '김지우' } });
  expect(phone.device.location.watcherCount).toBe(1);
  const [project] = await projects.listProjects({ limit: 10 });
  expect(project).toMatchObject({
    name: 'Говь 고비',
    note: 'Тэмдэглэл',
    endDate: '2026-09-03',
    status: 'recording',
  });
  expect((await loadRouteSummary(database, project.id)).total).toMatchObject({
    pointCount: 3,
    lengthM: expect.closeTo(222.4, 1),
  });
  expect(await pins.listPins({ limit: 10 })).toMatchObject([
    { memo: 'Гүүр эвдэрсэн', categoryId: 'hazard', syncState: 'pending', thumbnails: [{}] },
    { memo: 'Өдрийн хоол 점심', lat: 43.57, syncState: 'synced', thumbnails: [{}] },
  ]);
  const draft = await pinDrafts.findLatestDraft();
  expect(draft).toMatchObject({ memo: 'Ноорог', position: { lat: 43.57, lng: 104.42 } });
  expect(await photos.listPhotos(draft.pinId)).toMatchObject([{ uploadState: 'draft' }]);
  expect(await documents.listDocuments(project.id)).toMatchObject([
    { title: '확정서', mimeType: 'image/png' },
  ]);
  expect(await deletionRequests.listDeletionRequests()).toMatchObject([{ syncState: 'pending' }]);

  await phone.signOut();
  await phone.setConnected(true);
  await phone.signIn(server.accounts.createAccount({ id: USER_ID, role: 'staff' }));
  await phone.device.advanceTime(10 * 60_000);

  expect(phone.user.sync.getStatus()).toMatchObject({ pendingCount: 0, problem: null });
  expect(server.listProjects(USER_ID)).toHaveLength(2);
  expect(server.listPoints(project.id).map(point => point.lat)).toEqual([43.57, 43.571, 43.572]);
  expect(server.listPins(project.id)).toHaveLength(3);
  expect(server.listPhotos(project.id)).toHaveLength(2);
  expect(server.listDocuments(project.id)).toHaveLength(1);
});
