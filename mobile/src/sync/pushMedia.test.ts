import { createSignedInPhone } from '../../test/createTestPhone';
import {
  attachDocument,
  createPdf,
  createPhoneWithProject,
  listLocalPoints,
  MINUTE_MS,
  storePoints,
} from '../../test/syncScenarios';
import { createJpeg } from '../../test/testFiles';

async function createScenarioWithPhoto(options) {
  const scenario = await createPhoneWithProject(options);
  const pin = await scenario.phone.createPin(scenario.projectId, { memo: 'lunch stop' }, [
    await createJpeg(),
  ]);
  const [photo] = await scenario.phone.user.photos.listPhotos(pin.id);
  return { ...scenario, pin, photo };
}

it('regression 21: a lost upload response leaves one photo, and the original stays until then', async () => {
  const { phone, device, network, server, projectId, pin, photo } = await createScenarioWithPhoto();
  network.injectFault('lost_response', { route: 'POST /media', count: 1 });
  await phone.user.sync.syncNow();
  expect(await phone.user.photos.listPhotos(pin.id)).toMatchObject([{ uploadState: 'pending' }]);
  expect(device.fileSystem.listStoredFiles()).toContainEqual(expect.stringContaining('.original'));

  await device.advanceTime(MINUTE_MS);
  expect(server.listPhotos(projectId)).toMatchObject([{ remoteId: photo.id }]);
  expect(await phone.user.photos.listPhotos(pin.id)).toMatchObject([{ uploadState: 'done' }]);
  expect(device.fileSystem.listStoredFiles()).toEqual([
    expect.stringMatching(/\.jpg$/),
    expect.stringMatching(/\.jpg$/),
  ]);
});

it.each(['request', 'response'])(
  'regression 30: a photo deleted during its upload %s stays deleted',
  async phase => {
    const { phone, device, network, server, projectId, pin, photo } =
      await createScenarioWithPhoto();
    const upload = network.holdRequest('POST /media', phase);
    await device.advanceTime(2_000);
    await phone.editPin(pin.id, { removedPhotoIds: [photo.id] });
    upload.release();
    await device.advanceTime(MINUTE_MS);

    expect(server.listPhotos(projectId)).toMatchObject([{ id: photo.id, deleted: true }]);
    expect(await phone.user.photos.listPhotos(pin.id)).toEqual([]);
    expect(device.fileSystem.listStoredFiles()).toEqual([]);
    expect(phone.user.sync.getStatus().pendingCount).toBe(0);
  },
);

it('compresses the original again when the compressed file is truncated', async () => {
  const { phone, device, server, projectId, photo } = await createScenarioWithPhoto();
  device.fileSystem.writeBytes(new URL(photo.uri).pathname, new Uint8Array());
  await phone.user.sync.syncNow();
  expect(server.listPhotos(projectId)).toMatchObject([{ bytes: photo.bytes }]);
});

it('removes the points, pins and media of a deleted project on both sides, and stops its recording', async () => {
  const { phone, device, server, projectId } = await createScenarioWithPhoto({ role: 'staff' });
  await attachDocument(phone, projectId, await createPdf());
  await storePoints(phone, projectId, 3);
  await phone.user.recorder.start(projectId);
  await phone.user.sync.syncNow();

  await phone.user.projects.deleteProject(projectId);
  await device.advanceTime(2_000);

  const remoteRecords = [
    server.listPins(projectId),
    server.listPhotos(projectId),
    server.listDocuments(projectId),
  ];
  expect(remoteRecords).toMatchObject(Array(3).fill([{ deleted: true }]));
  expect(server.listPoints(projectId)).toEqual([]);
  expect(await listLocalPoints(phone, projectId)).toEqual([]);
  expect(device.fileSystem.listStoredFiles()).toEqual([]);
  expect(device.location.watcherCount).toBe(0);
});

it('drops the queued uploads of a deleted project', async () => {
  const { phone, network, projectId } = await createScenarioWithPhoto();
  await storePoints(phone, projectId, 3);
  await phone.user.projects.deleteProject(projectId);
  await phone.user.sync.syncNow();
  expect(network.listRequests(/^POST/).map(request => request.route)).toEqual([
    'POST /sync/projects',
  ]);
});

it('purges an offline phone and uploads none of its files after a deletion request is completed', async () => {
  const { phone, device, network, server, projectId } = await createScenarioWithPhoto();
  await phone.setConnected(false);
  const secondPhone = await createSignedInPhone(phone);
  await secondPhone.user.deletionRequests.requestDeletion([projectId]);
  await secondPhone.user.sync.syncNow();
  server.completeDeletionRequests(phone.account.id);

  await phone.setConnected(true);

  expect(network.listRequests('POST /media')).toEqual([]);
  expect(device.fileSystem.listStoredFiles()).toEqual([]);
  expect(await phone.user.database.execute('SELECT memo, search_text, lat FROM pins')).toEqual([
    { memo: null, search_text: null, lat: null },
  ]);
  expect(await phone.user.deletionRequests.listDeletionRequests()).toMatchObject([
    { status: 'done' },
  ]);
});
