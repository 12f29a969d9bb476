import { POINT_PAGE_SIZE } from '@ovoo/core';
import { mapValues } from 'es-toolkit';
import { readPhoneSnapshot, readServerSnapshot } from './readSnapshots';
import { setUpSimulatedServer } from './SimulatedServer';
import { emitDrive, recordTour, reopenApps, signInNewPhone } from './tourFixture';

const MINUTE_MS = 60_000;
const { resetServer } = setUpSimulatedServer();

async function createSyncedTour(pointCount?: number) {
  const server = await resetServer();
  const account = await server.createAccount({ role: 'staff' });
  const backupBeforeSignIn = await server.createBackup();
  const phone = await signInNewPhone(server, account);
  const readServer = () => readServerSnapshot(server, account);
  const addPhone = () => signInNewPhone(server, account);
  const tour = await recordTour(phone, pointCount);
  return { ...tour, server, phone, backupBeforeSignIn, readServer, addPhone };
}

describe('a new or second phone', () => {
  it('restores the lists and documents at sign-in, and the route and photos on opening', async () => {
    const { phone, project, addPhone } = await createSyncedTour();
    const expectedSnapshot = await readPhoneSnapshot(phone);

    const newPhone = await addPhone();
    const { records } = await readPhoneSnapshot(newPhone);
    expect(records).toEqual({ ...expectedSnapshot.records, points: [] });
    expect((await newPhone.user.documents.listDocuments(project.id))[0].file).not.toBeNull();

    await newPhone.user.sync.openProject(project.id);
    expect(await readPhoneSnapshot(newPhone)).toEqual(expectedSnapshot);
    expect(newPhone.device.location.watcherCount).toBe(0);
    expect(newPhone.device.network.listRequests(/POST \/(sync|media|projects)/)).toEqual([]);
  });

  it('reports the progress of a route download and resumes it after a kill', async () => {
    const totalCount = POINT_PAGE_SIZE + 100;
    const { phone, project, addPhone } = await createSyncedTour(totalCount);
    const newPhone = await addPhone();
    const { network } = newPhone.device;
    const route = `GET /projects/${project.id}/points`;
    network.holdRequest(route).release();
    const secondPage = network.holdRequest(route);

    void newPhone.user.sync.openProject(project.id);
    await secondPage.waitUntilHeld();
    const { progress } = newPhone.user.sync.getStatus();
    await newPhone.restart();

    expect(progress).toMatchObject({ completedCount: POINT_PAGE_SIZE, totalCount });
    const [, interruptedUrl, ...laterUrls] = network.listRequests(route).map(({ url }) => url);
    expect(laterUrls).toEqual([interruptedUrl]);
    expect(await readPhoneSnapshot(newPhone)).toEqual(await readPhoneSnapshot(phone));
  });

  it.each([
    ['2020-01-01', 'first', 'Хоол'],
    ['2020-01-01', 'second', 'Хоол'],
    ['2035-01-01', 'first', '점심'],
    ['2035-01-01', 'second', '점심'],
  ])('converges with its clock at %s when it syncs %s', async (date, syncOrder, expectedMemo) => {
    const { phone, pin, addPhone, readServer } = await createSyncedTour();
    const secondPhone = await addPhone();
    secondPhone.device.clock.setTime(Date.parse(date));
    const phones = syncOrder === 'first' ? [secondPhone, phone] : [phone, secondPhone];
    async function syncAndReadMemos() {
      await reopenApps(...phones, ...phones);
      const snapshots = await Promise.all([readServer(), ...phones.map(readPhoneSnapshot)]);
      return new Set(snapshots.map(({ records }) => records.pins[0].memo));
    }

    await phone.editPin(pin.id, { memo: 'Өдрийн' });
    await phone.editPin(pin.id, { memo: 'Хоол' });
    await secondPhone.editPin(pin.id, { memo: '점심' });
    expect(await syncAndReadMemos()).toEqual(new Set([expectedMemo]));

    // An edit of the merged version wins on either phone, whatever its clock shows.
    for (const [index, editingPhone] of phones.entries()) {
      await editingPhone.editPin(pin.id, { memo: `Edit ${index}` });
      expect(await syncAndReadMemos()).toEqual(new Set([`Edit ${index}`]));
    }
  });

  it('keeps recording when the other phone renames the project from its older draft', async () => {
    const { phone, project: firstProject, addPhone } = await createSyncedTour();
    await phone.user.recorder.stop(firstProject.id);
    const project = await phone.createProject();
    await reopenApps(phone);
    const secondPhone = await addPhone();
    await phone.user.recorder.start(project.id);
    await secondPhone.device.advanceTime(MINUTE_MS);

    await secondPhone.user.projects.updateProject(project.id, { ...project, name: 'Хонгорын элс' });
    await reopenApps(secondPhone, phone, phone, secondPhone);

    expect([phone, secondPhone].map(({ device }) => device.location.watcherCount)).toEqual([1, 0]);
    for (const { user } of [phone, secondPhone]) {
      const storedProject = await user.projects.findProject(project.id);
      expect(storedProject).toMatchObject({ name: 'Хонгорын элс', status: 'recording' });
    }
  });
});

describe('a server restored from an older backup', () => {
  it('receives everything again from a phone whose sign-in is newer than the backup', async () => {
    const { server, phone, backupBeforeSignIn, readServer } = await createSyncedTour(1_200);
    const expectedSnapshot = await readServer();

    await server.restoreBackup(backupBeforeSignIn);
    expect((await readServer()).records.projects).toEqual([]);
    await reopenApps(phone);
    await phone.device.advanceTime(10 * MINUTE_MS);

    expect(await readServer()).toEqual(expectedSnapshot);
    expect(await readPhoneSnapshot(phone)).toEqual(expectedSnapshot);
    expect(phone.device.location.watcherCount).toBe(1);
  });

  it('receives the later deletions again, and no phone resurrects a record', async () => {
    const { server, phone, project, pin, documentId, addPhone, readServer } =
      await createSyncedTour();
    const deletedProject = await phone.createProject();
    const deletedPin = await phone.createPin(project.id);
    await reopenApps(phone);
    const outdatedPhone = await addPhone();
    const backup = await server.createBackup();
    const [deletedPhoto] = await phone.user.photos.listPhotos(pin.id);
    await phone.user.projects.deleteProject(deletedProject.id);
    await phone.user.pins.deletePin(deletedPin.id);
    await phone.editPin(pin.id, { memo: 'Баянзаг', removedPhotoIds: [deletedPhoto.id] });
    await phone.user.documents.removeDocument(documentId);
    await reopenApps(phone);
    const expectedSnapshot = await readServer();

    await server.restoreBackup(backup);
    await reopenApps(outdatedPhone, phone);
    await phone.device.advanceTime(MINUTE_MS);
    await outdatedPhone.user.sync.openProject(project.id);

    const counts = mapValues(expectedSnapshot.records, records => records.length);
    expect(counts).toMatchObject({ projects: 1, pins: 1, photos: 1, documents: 0 });
    expect(await readServer()).toEqual(expectedSnapshot);
    expect(await readPhoneSnapshot(phone)).toEqual(expectedSnapshot);
    expect(await readPhoneSnapshot(outdatedPhone)).toEqual(expectedSnapshot);
    expect(server.countStoredFiles()).toBe(1);
  });

  it('receives an edit again that was uploaded just before the restore and never pulled', async () => {
    const { server, phone, pin, readServer } = await createSyncedTour();
    await reopenApps(phone);
    const backup = await server.createBackup();
    phone.device.network.injectFault('lost_request', { route: 'GET /projects' });
    await phone.editPin(pin.id, { memo: 'Баянзаг' });
    await reopenApps(phone);

    await server.restoreBackup(backup);
    phone.device.network.clearFaults();
    await phone.device.advanceTime(MINUTE_MS);

    expect((await readServer()).records.pins).toMatchObject([{ memo: 'Баянзаг' }]);
  });

  it("receives lost points although another phone's points have restored the count", async () => {
    const { server, phone, project, addPhone, readServer } = await createSyncedTour(10);
    const backup = await server.createBackup();
    await emitDrive(phone, 10, 15);
    await reopenApps(phone);
    await server.restoreBackup(backup);
    const secondPhone = await addPhone();
    await secondPhone.user.recorder.start(project.id);
    await emitDrive(secondPhone, 15, 20);

    await reopenApps(secondPhone, phone);

    expect((await readServer()).records.points).toHaveLength(20);
  });
});
