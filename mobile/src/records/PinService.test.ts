import { createPhoneWithProject, HOUR_MS } from '../../test/syncScenarios';
import { isStorageFullError } from '../database/storageErrors';

it('regression 15: a pin and its SyncOp roll back together when storage is full', async () => {
  const { phone, device, server, projectId } = await createPhoneWithProject();
  const draft = await phone.createPinDraft(projectId, { memo: 'lunch stop' });
  device.sqlite.failNextStatement(/INSERT INTO sync_ops/);
  expect(await phone.savePin(draft).catch(isStorageFullError)).toBe(true);
  expect(await phone.user.pins.findPin(draft.pinId)).toBeNull();

  await phone.savePin(draft);
  await phone.user.sync.syncNow();
  expect(server.listPins(projectId)).toMatchObject([{ memo: 'lunch stop' }]);
});

it('regression 27: editing a memo the next day, elsewhere, keeps position and localDate', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  const pin = await phone.createPin(projectId);
  await device.advanceTime(24 * HOUR_MS);
  await phone.user.recorder.start(projectId);
  await device.emitFixes([{ lat: 43.67 }, { lat: 43.671 }]);
  expect(await phone.editPin(pin.id, { memo: 'edited' })).toMatchObject({
    memo: 'edited',
    lat: 43.57,
    lng: 104.42,
    localDate: '2026-09-01',
  });
});

it.each([
  [
    'today while recording',
    '2026-09-20',
    { isRecording: true, selectedDate: '2026-09-02' },
    '2026-09-20',
  ],
  ['the selected day', '2026-09-20', { selectedDate: '2026-09-02' }, '2026-09-02'],
  ['the last tour date after the tour', '2026-09-20', {}, '2026-09-03'],
  ['the first tour date before the tour', '2026-08-20', {}, '2026-09-01'],
  ['the local date during the tour', '2026-09-02', {}, '2026-09-02'],
])('dates a new pin with %s', async (_description, today, options, expectedDate) => {
  const { phone, projectId } = await createPhoneWithProject({
    timeMs: Date.parse(`${today}T00:30+08:00`),
  });
  const draft = await phone.user.pinDrafts.createDraft({
    projectId,
    position: null,
    isRecording: false,
    selectedDate: null,
    ...options,
  });
  expect(draft.localDate).toBe(expectedDate);
});

it('syncs a pasted memo that contains NUL and a lone surrogate', async () => {
  const { phone, server, projectId } = await createPhoneWithProject();
  await phone.createPin(projectId, { memo: 'ус\u0000 🐫\ud83d' });
  await phone.user.sync.syncNow();
  expect(server.listPins(projectId)).toMatchObject([{ memo: 'ус 🐫' }]);
});

it('filters, searches and pages the pins of all projects, newest first', async () => {
  const { phone, device, projectId } = await createPhoneWithProject();
  const otherProject = await phone.createProject();
  for (const [id, categoryId, memo] of [
    [projectId, 'meal', 'ӨДРИЙН\nХоол'],
    [projectId, 'sight', '점심 100%'],
    [otherProject.id, 'meal', 'Үдийн цай'],
  ]) {
    await phone.createPin(id, { categoryId, memo });
    await device.advanceTime(1);
  }
  const listMemos = async query =>
    (await phone.user.pins.listPins({ limit: 10, ...query })).map(pin => pin.memo);

  expect(await listMemos({ categoryId: 'meal' })).toEqual(['Үдийн цай', 'ӨДРИЙН\nХоол']);
  expect(await listMemos({ categoryId: 'meal', projectId })).toEqual(['ӨДРИЙН\nХоол']);
  expect(await listMemos({ searchText: ' өдрийн хоол' })).toEqual(['ӨДРИЙН\nХоол']);
  expect(await listMemos({ searchText: '점심'.normalize('NFD') })).toEqual(['점심 100%']);
  expect(await listMemos({ searchText: '%' })).toEqual(['점심 100%']);
  expect(await listMemos({ limit: 1, offset: 1 })).toEqual(['점심 100%']);
});
