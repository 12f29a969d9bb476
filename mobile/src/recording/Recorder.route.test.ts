import { formatKilometers } from '@ovoo/core';
import { range } from 'es-toolkit';
import { createRecordingPhone } from '../../test/recording/createRecordingPhone';
import {
  createFix,
  createMotion,
  createWalk,
  getSeconds,
  HOUR_MS,
} from '../../test/recording/testFixes';
import type { LocationFix } from '../device';
import { loadRouteGeometry } from '../track/routeGeometry';

let phone: Awaited<ReturnType<typeof createRecordingPhone>>;

beforeEach(async () => {
  phone = await createRecordingPhone();
});

/** Delivers fixes that carry their own times, without moving the device clock. */
async function deliverFixes(fixes: LocationFix[]) {
  fixes.forEach(fix => phone.device.location.emitFix(fix));
  await phone.device.waitUntilIdle();
}

async function listLatitudes() {
  return (await phone.listPoints()).map(point => point.lat);
}

async function getKilometers() {
  const { total } = await phone.loadRoute();
  return { length: formatKilometers(total!.lengthM), gap: formatKilometers(total!.gapLengthM) };
}

async function listDashedLatitudes() {
  const { stable, tail } = await loadRouteGeometry(phone.user.database, {
    projectId: phone.projectId,
    localDate: null,
  });
  return [...stable.features, ...tail.features]
    .filter(feature => feature.properties.isGap)
    .flatMap(feature => feature.geometry.coordinates.map(line => line.map(([, lat]) => lat)));
}

it('regression 1: an hour of stationary drift adds no length, and a walk after it counts', async () => {
  await phone.device.emitFixes(range(121).map(index => ({ lat: index % 2 ? 43.57005 : 43.57 })));
  expect((await phone.loadRoute()).total).toMatchObject({
    pointCount: 121,
    lengthM: 0,
    movingTimeMs: 0,
  });

  await phone.device.emitFixes(createWalk(10, 20), 15_000);
  expect((await getKilometers()).length).toBe('0.2');
});

it('regression 2: the distance covered during a pause is counted and drawn as a dashed gap', async () => {
  await phone.device.emitFixes([{ lat: 43.57 }, { lat: 43.571 }]);
  await phone.pauseRecording();
  await phone.device.advanceTime(HOUR_MS);
  await phone.startRecording();
  await phone.device.emitFixes([{ lat: 43.67 }, { lat: 43.671 }]);

  expect(await getKilometers()).toEqual({ length: '11.2', gap: '11.0' });
  expect(await listDashedLatitudes()).toEqual([[43.571, 43.67]]);
});

it('regression 3: a fix at (0, 0) is dropped', async () => {
  await phone.device.emitFixes([{ lat: 0, lng: 0 }, { lat: 43.57 }, { lat: 43.571 }]);
  expect(await listLatitudes()).toEqual([43.57, 43.571]);
  expect((await getKilometers()).length).toBe('0.1');
});

it('regression 4: a distant first fix is dropped and does not block the walk', async () => {
  const walk = createWalk(11);
  await phone.device.emitFixes([{ lat: 47.918, lng: 106.917 }, ...walk], 15_000);
  expect(await listLatitudes()).toEqual(walk.map(fix => fix.lat));
});

it('regression 5: of accuracies -1, 0, NaN, 50 and 50.1, only 50 is kept', async () => {
  const accuracies = [5, 5, -1, 0, NaN, 50, 50.1, 5];
  await phone.device.emitFixes(
    createWalk(8).map((fix, index) => ({ ...fix, accuracyM: accuracies[index] })),
    15_000,
  );
  expect((await phone.listPoints()).map(point => point.accuracyM)).toEqual([5, 5, 50, 5]);
});

it('regression 6: late and repeated fixes are dropped', async () => {
  await deliverFixes([0, 30, 26, 30, 60].map((second, index) => createFix(second, index * 20)));
  const times = (await phone.listPoints()).map(point => ({ timeMs: Date.parse(point.recordedAt) }));
  expect(getSeconds(times)).toEqual([0, 30, 60]);
});

it('regression 6: a drive whose fix times jump back an hour stays whole and in order', async () => {
  const drive = [
    ...createMotion({ count: 100 }),
    ...createMotion({ count: 101, startSecond: 100 - 3600, startM: 1500 }),
  ];
  await deliverFixes(drive);
  expect(await listLatitudes()).toEqual(drive.map(fix => fix.lat));
  expect((await getKilometers()).length).toBe('3.0');
});

it('regression 7: fixes 1,024 weeks behind get the current date', async () => {
  const rolloverTimeMs = Date.parse('2007-01-16T02:00:00Z');
  await deliverFixes([
    createFix(0, 0, { timeMs: rolloverTimeMs }),
    createFix(0, 20, { timeMs: rolloverTimeMs + 30_000 }),
  ]);
  expect((await phone.loadRoute()).days).toMatchObject([
    { localDate: '2026-09-01', pointCount: 2 },
  ]);
});

it('regression 8: points and pins keep their local dates in another time zone', async () => {
  const pinIds = [];
  for (const time of ['2026-09-01T15:30:00Z', '2026-09-01T16:30:00Z']) {
    phone.device.clock.setTime(Date.parse(time));
    await phone.device.emitFixes(createWalk(2), 10_000);
    pinIds.push((await phone.createPin(phone.projectId)).id);
  }
  phone.device.clock.timeZone = 'Asia/Seoul';
  await phone.restart();

  const expectedDates = [{ localDate: '2026-09-01' }, { localDate: '2026-09-02' }];
  expect((await phone.loadRoute()).days).toMatchObject(expectedDates);
  expect(
    await Promise.all(pinIds.map(pinId => phone.user.pinDrafts.openDraft(pinId))),
  ).toMatchObject(expectedDates);
});

it('regression 9: ten agreeing fixes 4,000 km away are dropped and the drive continues', async () => {
  const driveBefore = createMotion({ count: 50 });
  const distantFixes = range(10).map(index =>
    createFix(50 + index * 46, -4_000_000 + index * 15, { accuracyM: 25 }),
  );
  const driveAfter = createMotion({ count: 50, startSecond: 470, startM: 470 * 15 });
  await deliverFixes([...driveBefore, ...distantFixes, ...driveAfter]);
  await phone.stopRecording();
  expect(await listLatitudes()).toEqual([...driveBefore, ...driveAfter].map(fix => fix.lat));
});

it('regression 10: a flight is dashed and not counted, and the drive after it is whole', async () => {
  const airport = [createFix(-30, -11), createFix(0, 0)];
  const flight = createMotion({
    count: 357,
    speedMps: 140,
    intervalSeconds: 10,
    startSecond: 10,
    startM: 1400,
  });
  const drive = createMotion({
    count: 541,
    speedMps: 20,
    intervalSeconds: 10,
    startSecond: 3572,
    startM: 500_080,
  });
  await deliverFixes([...airport, ...flight, ...drive]);

  expect(await listLatitudes()).toEqual([...airport, ...drive].map(fix => fix.lat));
  expect(await getKilometers()).toEqual({ length: '108.0', gap: '0.0' });
  expect(await listDashedLatitudes()).toEqual([[43.57, drive[0].lat]]);
});
