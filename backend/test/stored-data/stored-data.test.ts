import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { countBy, mapValues } from 'es-toolkit';
import { SessionsService } from '../../src/auth/sessions.service';
import { migrateDatabase } from '../../src/database/migrate-database';
import { FileCleanupService } from '../../src/media/file-cleanup.service';
import { openConsole } from '../accounts/page-client';
import { ApiClient } from '../api-client';
import { listMediaFiles, listReferencedFiles, readAllTables } from '../inspect-storage';
import { startTestBackend } from '../start-test-backend';
import { createTestDatabase, runSql } from '../test-database';
import EXPECTED_RESPONSES from './fixture-0004/responses.json';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixture-0004');
let dump, backend, migratedTables;

beforeAll(async () => {
  dump = await readFile(path.join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8');
  backend = await startTestBackend({
    async prepareStorage({ databaseUrl, mediaDirectory }) {
      await runSql(databaseUrl, dump);
      await cp(path.join(FIXTURE_DIRECTORY, 'media'), mediaDirectory, { recursive: true });
    },
  });
  migratedTables = await readAllTables(backend.database);
});
afterAll(() => backend.dispose());

test('the fixture migrates to the latest schema and keeps every row', async () => {
  const { schema_migrations, pending_file_deletions, ...expectedCounts } = countBy(
    [...dump.matchAll(/^INSERT INTO public\.(\w+)/gm)],
    match => match[1],
  );
  const migrationFiles = await readdir(path.join(__dirname, '../../migrations'));

  expect(expectedCounts.track_points).toBe(5);
  expect(mapValues(migratedTables, rows => rows.length)).toMatchObject({
    ...expectedCounts,
    schema_migrations: migrationFiles.length,
  });
});

test('the stored namespace of user ids survives the migration and a new JWT_SECRET', async () => {
  expect(await backend.database.queryRows('SELECT namespace FROM user_id_namespace')).toEqual([
    { namespace: '6f1c0c52-8a3e-4d47-9b1a-2f5d7e9c4a10' },
  ]);
});

test('each user reads the same records and files as before the migration', async () => {
  let fileCount = 0;
  for (const [id, responses] of Object.entries(EXPECTED_RESPONSES)) {
    const tokens = await backend.application.get(SessionsService).issueTokens(id);
    const client = new ApiClient(backend.url, { id, accessToken: tokens.access_token });
    for (const [requestPath, expected] of Object.entries(responses)) {
      expect((await client.get(requestPath)).body).toMatchObject(expected);

      for (const media of expected.photos ?? expected.documents ?? []) {
        if (media.deleted) continue;
        expect((await client.get(`/media/${media.id}`)).bytes).toHaveLength(media.bytes);
        fileCount++;
      }
    }
  }
  expect(fileCount).toBe(2);
});

test('the console shows the stored accounts, projects, requests and audit entries', async () => {
  const office = await openConsole(backend);

  expect(await office.readPageText('/admin/accounts')).toContain('Тэмүүлэн');
  expect(await office.readPageText('/admin/projects')).toContain('Хөвсгөл');
  expect(await office.readPageText('/admin/deletion-requests')).toContain('김지우');
  expect(await office.readPageText('/admin/audit-log')).toContain('Бат-Эрдэнэ');
});

test('a file deletion that was pending in the fixture is completed', async () => {
  await backend.application.get(FileCleanupService).deletePendingFiles();

  expect(await listMediaFiles(path.join(FIXTURE_DIRECTORY, 'media'))).toHaveLength(3);
  expect(await listMediaFiles(backend.configuration.mediaDirectory)).toEqual(
    await listReferencedFiles(backend.database),
  );
});

test('a failed migration also rolls back the earlier migrations of its run', async () => {
  const { url, drop } = await createTestDatabase();
  try {
    await runSql(url, 'CREATE TABLE pins ()');

    await expect(migrateDatabase(url)).rejects.toMatchObject({ code: '42P07' });

    expect(await runSql(url, "SELECT to_regclass('users') AS users")).toEqual([{ users: null }]);
  } finally {
    await drop();
  }
});

test('a database that cannot store Mongolian text is rejected', async () => {
  const { url, drop } = await createTestDatabase('EUC_KR');
  await expect(migrateDatabase(url).finally(drop)).rejects.toThrow('must be UTF8, not EUC_KR');
});
