import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createTestDevice } from '../../test/testResources';
import { openDatabase } from './openDatabase';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];
const ADD_COLUMN = ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1'];

function createDatabaseOpener() {
  const device = createTestDevice();
  return migrations =>
    openDatabase(createFakeDeviceServices(device).sqlite, 'test.sqlite', migrations);
}

it('applies only the migrations that the file lacks', async () => {
  const openWithMigrations = createDatabaseOpener();
  await openWithMigrations([CREATE_NOTES]);
  const database = await openWithMigrations([CREATE_NOTES, ADD_COLUMN]);
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'first', rank: 1 }]);
});

it('leaves the database as it was when the last of several migrations fails', async () => {
  const openWithMigrations = createDatabaseOpener();
  await openWithMigrations([CREATE_NOTES]);
  const failingMigration = ['DELETE FROM notes', 'DROP TABLE missing'];
  await expect(openWithMigrations([CREATE_NOTES, ADD_COLUMN, failingMigration])).rejects.toThrow(
    'no such table',
  );
  const database = await openWithMigrations([CREATE_NOTES]);
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

it('does not open a database that a later release has migrated', async () => {
  const openWithMigrations = createDatabaseOpener();
  await openWithMigrations([CREATE_NOTES, ADD_COLUMN]);
  await expect(openWithMigrations([CREATE_NOTES])).rejects.toThrow('user_version 2');
});

it("keeps a statement out of another caller's transaction, and announces no rolled-back change", async () => {
  const database = await createDatabaseOpener()([CREATE_NOTES]);
  const changes = [];
  database.events.on('change', topics => changes.push(topics));

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.execute('DELETE FROM notes');
      transaction.markChanged('pins');
      throw new Error('Injected failure');
    }),
    database.execute("INSERT INTO notes VALUES ('second')"),
  ]);

  expect(await database.execute('SELECT text FROM notes')).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
  expect(changes).toEqual([]);
});
