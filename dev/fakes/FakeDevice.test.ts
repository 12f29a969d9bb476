import { createTestDevice } from '../../mobile/test/testResources';
import { createFakeDeviceServices } from './createFakeDeviceServices';

it('freezes timers in the background unless the foreground service runs', async () => {
  const device = createTestDevice();
  const { timers } = createFakeDeviceServices(device);
  const firingTimesMs: number[] = [];
  const recordFiring = () => firingTimesMs.push(device.clock.getMonotonicTimeMs());
  timers.scheduleTimeout(recordFiring, 1_000);
  timers.scheduleTimeout(recordFiring, 7_000);
  device.setForeground(false);

  await device.advanceTime(5_000);
  device.foregroundService.isRunning = true;
  await device.advanceTime(5_000);

  expect(firingTimesMs).toEqual([5_000, 7_000]);
});

it('keeps only committed writes after a kill and runs no code of the killed process', async () => {
  const device = createTestDevice();
  const { sqlite, timers, location } = createFakeDeviceServices(device);
  const callback = jest.fn();
  const connection = await sqlite.openDatabase('test.sqlite');
  timers.scheduleTimeout(callback, 1);
  device.permissions.setGranted('foregroundLocation', true);
  location.watchPosition({ onFix: callback, onError: callback });

  device.killAfterWrites(1);
  await connection.execute('CREATE TABLE numbers AS SELECT 1 AS value', []);
  await connection.execute('BEGIN IMMEDIATE', []);
  await connection.execute('INSERT INTO numbers VALUES (?)', [2]);
  connection.execute('COMMIT', []).then(callback, callback);
  await device.emitFixes([{}]);

  expect(callback).not.toHaveBeenCalled();
  const nextConnection = await createFakeDeviceServices(device).sqlite.openDatabase('test.sqlite');
  expect(await nextConnection.execute('SELECT value FROM numbers', [])).toEqual([{ value: 1 }]);
});
