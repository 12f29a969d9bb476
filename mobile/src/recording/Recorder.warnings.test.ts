import {
  createPhoneWithProject,
  createRecordingPhone,
  LOCATION_OFF,
  LOCATION_ON,
} from '../../test/recording/createRecordingPhone';
import { createWalk, HOUR_MS, MINUTE_MS } from '../../test/recording/testFixes';
import { ko } from '../i18n/resources/recording';

const GIB = 1024 ** 3;

describe('stall warning', () => {
  it.each([
    ['no_signal', { lat: NaN }],
    ['poor_accuracy', { accuracyM: 65 }],
  ] as const)(
    'regression 12: 5 minutes without a point warn of %s with the last fix time',
    async (cause, unusableFix) => {
      const phone = await createRecordingPhone();
      await phone.device.emitFixes(createWalk(3));
      const lastFixTimeMs = phone.device.clock.getTimeMs();
      phone.device.setForeground(false);
      await phone.device.emitFixes(Array(9).fill(unusableFix));
      await phone.device.advanceTime(29_999);
      expect(phone.getRecorderState().stall).toBeNull();

      await phone.device.advanceTime(1);
      expect(phone.getRecorderState().stall).toEqual({ cause, lastFixTimeMs });
      expect(phone.getNotificationBody()).toBe(`${ko.status[cause]} (마지막 기록 10:01)`);

      await phone.device.emitFixes(createWalk(2, 100), 1000);
      expect(phone.getRecorderState().stall).toBeNull();
      expect(phone.getNotificationBody()).toBe(ko.status.recording);
    },
  );

  it('warns if no fix has arrived since Start, until Pause', async () => {
    const phone = await createRecordingPhone();
    await phone.device.advanceTime(5 * MINUTE_MS);
    expect(phone.getRecorderState().stall).toEqual({ cause: 'no_signal', lastFixTimeMs: null });
    await phone.pauseRecording();
    expect(phone.getRecorderState().stall).toBeNull();
  });

  it('does not warn while standing still or after the clock is set forward', async () => {
    const phone = await createRecordingPhone();
    await phone.device.emitFixes(Array(20).fill({}));
    phone.device.clock.setTime(phone.device.clock.getTimeMs() + HOUR_MS);
    await phone.device.advanceTime(2 * MINUTE_MS);
    expect(phone.getRecorderState().stall).toBeNull();
  });
});

describe('storage', () => {
  it('warns before the storage is full and keeps recording', async () => {
    const phone = await createRecordingPhone();
    phone.device.disk.freeSpaceBytes = 0.1 * GIB;
    await phone.device.emitFixes(createWalk(3));
    expect(phone.getRecorderState().storageLevel).toBe('low');
    expect(phone.getNotificationBody()).toBe(ko.status.storage_low);
    expect(await phone.listPoints()).toHaveLength(3);
  });

  it('holds points in memory while it is full, then stores and uploads all of them', async () => {
    const phone = await createRecordingPhone();
    const walk = createWalk(620);
    await phone.device.emitFixes(walk.slice(0, 5), 1000);
    phone.device.disk.freeSpaceBytes = 0;
    await phone.device.emitFixes(walk.slice(5, 6), 1000);
    expect(phone.getNotificationBody()).toBe(ko.status.storage_full);
    await phone.device.emitFixes(walk.slice(6), 1000);
    expect(phone.getRecorderState()).toMatchObject({
      storageLevel: 'full',
      stall: { cause: 'storage_full' },
    });
    expect(await phone.listPoints()).toHaveLength(5);

    phone.device.disk.freeSpaceBytes = GIB;
    await phone.device.advanceTime(15_000);
    await phone.setConnected(true);
    expect((await phone.listPoints()).map(point => point.lat)).toEqual(walk.map(fix => fix.lat));
    expect(phone.server.listPoints(phone.projectId)).toHaveLength(walk.length);
    expect(phone.getRecorderState()).toMatchObject({ storageLevel: 'sufficient', stall: null });
    expect(phone.device.crashReporter.errors).toEqual([]);
  });

  it('rejects Start while it is full and starts no watcher', async () => {
    const phone = await createPhoneWithProject();
    phone.device.disk.freeSpaceBytes = 0;
    await expect(phone.startRecording()).rejects.toThrow('disk is full');
    expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
    expect(await phone.getStatus()).toBe('draft');
  });

  it.each(['pauseRecording', 'stopRecording'] as const)(
    'turns location off when %s cannot be stored, and stores `paused` later',
    async command => {
      const phone = await createRecordingPhone();
      phone.device.disk.freeSpaceBytes = 0;
      await phone.device.emitFixes(createWalk(3));
      await expect(phone[command]()).rejects.toThrow('disk is full');
      await phone.user.recorder.reconcile();
      expect(phone.getLocationUse()).toEqual(LOCATION_OFF);

      phone.device.disk.freeSpaceBytes = GIB;
      await phone.device.advanceTime(MINUTE_MS);
      expect(await phone.getStatus()).toBe('paused');
      expect(await phone.listPoints()).toHaveLength(3);
      expect(phone.getLocationUse()).toEqual(LOCATION_OFF);
    },
  );

  it('does not apply a failed Pause after a later Resume', async () => {
    const phone = await createRecordingPhone();
    phone.device.disk.freeSpaceBytes = 0;
    await expect(phone.pauseRecording()).rejects.toThrow('disk is full');
    phone.device.disk.freeSpaceBytes = GIB;
    await phone.startRecording();
    await phone.device.advanceTime(MINUTE_MS);
    expect(await phone.getStatus()).toBe('recording');
    expect(phone.getLocationUse()).toEqual(LOCATION_ON);
  });

  it('retries a write after an I/O error and reports the error', async () => {
    const phone = await createRecordingPhone();
    phone.device.sqlite.failNextStatement(/INTO track_days/, 'disk I/O error');
    await phone.device.emitFixes(createWalk(4), 1000);
    expect((await phone.loadRoute()).total?.pointCount).toBe(4);
    expect(phone.device.crashReporter.errors).toHaveLength(1);
  });
});
