import { sumBy } from 'es-toolkit';
import { checkAcknowledgements } from './checkAcknowledgements';
import { checkInvariants } from './checkInvariants';
import { normalizeRecords, readPhoneSnapshot, readServerSnapshot } from './readSnapshots';
import type { SimulatedUser } from './Replica';
import type { SimulatedPhone } from './SimulatedPhone';
import type { Simulation } from './Simulation';

const RETRY_INTERVAL_MS = 10 * 60_000;
const MAX_RETRY_DELAY_MS = 24 * 3_600_000;

async function endFaults(simulation: Simulation) {
  for (const { device } of simulation.phones) {
    device.network.clearFaults();
    device.disk.cancelInterruption();
  }
  await simulation.releaseRequests();
  for (const phone of simulation.phones) {
    await phone.setConnected(true);
    // Timers are frozen in the background unless the phone is recording.
    if (!phone.device.foregroundService.isRunning) await phone.openApp();
  }
}

/** Only time passes, so the app's own timers must finish every upload and download. */
async function waitForRetries(simulation: Simulation) {
  let busyStatuses: unknown[] = [];
  for (let elapsedMs = 0; elapsedMs <= MAX_RETRY_DELAY_MS; elapsedMs += RETRY_INTERVAL_MS) {
    await simulation.advanceTime(RETRY_INTERVAL_MS);
    busyStatuses = simulation.phones
      .filter(phone => phone.getSignedInReplica())
      .map(phone => ({
        ...phone.user.sync.getStatus(),
        // After a restore, a file can be missing until the other phone's next cycle.
        missingFileCount: simulation.restoreCount ? 0 : phone.expectedReplica!.countMissingFiles(),
      }))
      .filter(
        status => status.pendingCount + status.missingFileCount > 0 || status.problem !== null,
      );
    if (busyStatuses.length === 0) break;
  }
  expect(busyStatuses).toEqual([]);
  await checkAcknowledgements(simulation);
}

/** A phone pulls when the app is opened, and downloads a route and photos when their project is. */
async function viewProjects(phone: SimulatedPhone, user: SimulatedUser) {
  await phone.reopenApp();
  await phone.attemptSignIn(user);
  const { projects, sync } = phone.user;
  const projectNames = await projects.listProjectNames();
  await phone.runAction(() => Promise.all(projectNames.map(({ id }) => sync.openProject(id))));
}

async function discardDrafts({ user: { pinDrafts }, device }: SimulatedPhone) {
  for (let draft; (draft = await pinDrafts.findLatestDraft());) {
    await pinDrafts.discardDraft(draft.pinId);
  }
  await device.waitUntilIdle();
}

async function checkUserConvergence(simulation: Simulation, user: SimulatedUser) {
  const [firstPhone, secondPhone] = simulation.phones;
  // The first phone pulls again for what the second uploads, and its recorder may answer that.
  for (const phone of [firstPhone, secondPhone, firstPhone]) await viewProjects(phone, user);
  await waitForRetries(simulation);
  for (const phone of [secondPhone, firstPhone]) await viewProjects(phone, user);

  const expectedRecords = normalizeRecords(user.model.listExpectedRecords());
  const serverSnapshot = await readServerSnapshot(simulation.server, user.account);
  expect({ server: serverSnapshot.records }).toEqual({ server: expectedRecords });
  for (const phone of simulation.phones) {
    expect({ phone: await readPhoneSnapshot(phone) }).toEqual({ phone: serverSnapshot });
    expect(phone.user.sync.getStatus()).toMatchObject({ pendingCount: 0, problem: null });
    checkInvariants(phone);

    await discardDrafts(phone);
    const files = phone.device.fileSystem
      .listStoredFiles()
      .filter(path => path.includes(user.account.id));
    // An uploaded photo keeps its compressed copy and its thumbnail.
    expect(files).toHaveLength(
      2 * expectedRecords.photos.length + expectedRecords.documents.length,
    );
  }
}

/** Ends all faults, then compares both phones and the server with the model. It never taps "Sync now". */
export async function checkConvergence(simulation: Simulation) {
  await endFaults(simulation);
  await waitForRetries(simulation);
  for (const user of simulation.users) {
    const hasSignedIn = simulation.phones.some(phone => phone.replicas.has(user.account.id));
    if (hasSignedIn) await checkUserConvergence(simulation, user);
  }
  const recordLists = simulation.users.map(user => user.model.listExpectedRecords());
  const expectedFileCount = sumBy(
    recordLists,
    ({ photos, documents }) => photos.length + documents.length,
  );
  expect(simulation.server.countStoredFiles()).toBe(expectedFileCount);
}
