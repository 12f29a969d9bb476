import { createSignedInPhone } from '../../test/createTestPhone';
import {
  createRecordingPhone,
  LOCATION_OFF,
  LOCATION_ON,
} from '../../test/recording/createRecordingPhone';
import { createFix, createWalk } from '../../test/recording/testFixes';
import { ko, mn } from '../i18n/resources/recording';

async function createTwoPhones() {
  const phone = await createRecordingPhone();
  await phone.device.emitFixes(createWalk(3));
  await phone.setConnected(true);
  const { server, account } = phone;
  const otherPhone = await createSignedInPhone({ server, account });
  const syncPhones = async () => {
    await otherPhone.user.sync.syncNow();
    await phone.user.sync.syncNow();
    await phone.device.advanceTime(10_000);
  };
  return { phone, otherPhone, syncPhones };
}

it('updates the notification after a rename and a language change', async () => {
  const phone = await createRecordingPhone();
  const { foregroundService } = phone.device;
  expect(foregroundService.notification).toMatchObject({
    title: 'Gobi Day Tour',
    pauseActionLabel: ko.pauseAction,
  });

  await phone.user.projects.updateProject(phone.projectId, { ...phone.project, name: 'Говь 고비' });
  await phone.device.waitUntilIdle();
  await phone.app.setLocale('mn');
  await phone.device.waitUntilIdle();
  expect(foregroundService.notification).toEqual({
    title: 'Говь 고비',
    body: mn.status.recording,
    channelName: mn.serviceChannel,
    pauseActionLabel: mn.pauseAction,
  });
});

it('starts no watcher for a pulled `recording` status, and can resume that project', async () => {
  const { phone, otherPhone } = await createTwoPhones();
  await otherPhone.restart();
  expect((await otherPhone.user.projects.findProject(phone.projectId))?.status).toBe('recording');
  expect(otherPhone.device.location.watcherCount).toBe(0);

  expect(await otherPhone.user.recorder.start(phone.projectId)).toEqual({ status: 'started' });
  expect(otherPhone.device.location.watcherCount).toBe(1);
});

it('keeps recording after pulling `paused`, and writes `recording` again', async () => {
  const { phone, otherPhone, syncPhones } = await createTwoPhones();
  await otherPhone.user.recorder.pause(phone.projectId);
  await syncPhones();
  expect(phone.getLocationUse()).toEqual(LOCATION_ON);
  expect(phone.server.listProjects(phone.account.id)).toMatchObject([{ status: 'recording' }]);
});

it('keeps every fix while it downloads points that interleave with its own', async () => {
  const { phone, otherPhone, syncPhones } = await createTwoPhones();
  await otherPhone.user.recorder.start(phone.projectId);
  await otherPhone.device.emitFixes(createWalk(100), 1100);
  await otherPhone.user.sync.syncNow();

  const download = phone.device.network.holdRequest(
    `GET /projects/${phone.projectId}/points`,
    'response',
  );
  const syncRequest = phone.user.sync.syncNow();
  await download.waitUntilHeld();
  download.release();
  await phone.device.emitFixes(createWalk(40, 60), 1000);
  await syncRequest;
  await syncPhones();
  expect((await phone.loadRoute()).total?.pointCount).toBe(143);
  expect(phone.server.listPoints(phone.projectId)).toMatchObject(await phone.listPoints());
});

it('stops and notifies after pulling `ended`, and keeps its points', async () => {
  const { phone, otherPhone, syncPhones } = await createTwoPhones();
  await otherPhone.user.recorder.stop(phone.projectId);
  await phone.device.emitFixes(createWalk(2, 60), 1000);
  await syncPhones();
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
  expect(await phone.getStatus()).toBe('ended');
  expect(phone.listAlerts()).toMatchObject([
    { title: 'Gobi Day Tour', body: ko.interrupted.ended },
  ]);
  expect(phone.server.listPoints(phone.projectId)).toHaveLength(5);
});

it('stops and notifies after pulling a deletion', async () => {
  const { phone, otherPhone, syncPhones } = await createTwoPhones();
  await otherPhone.user.projects.deleteProject(phone.projectId);
  await syncPhones();
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
  expect(phone.listAlerts()).toMatchObject([
    { title: 'Gobi Day Tour', body: ko.interrupted.deleted },
  ]);
});

it('stores no point that arrives while its project is being deleted', async () => {
  const phone = await createRecordingPhone();
  await phone.device.emitFixes(createWalk(2));
  const deletion = phone.user.projects.deleteProject(phone.projectId);
  phone.device.location.emitFix(createFix(90, 60));
  await deletion;
  await phone.device.waitUntilIdle();
  expect(await phone.listPoints()).toEqual([]);
  expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
  expect(phone.device.crashReporter.errors).toEqual([]);
});
