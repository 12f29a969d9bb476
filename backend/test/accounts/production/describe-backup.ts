import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DatabaseService } from '../../../src/database/database.service';
import { listMediaFiles, readAllTables } from '../../inspect-storage';
import { createTestDatabase } from '../../test-database';
import { OAuthClient } from '../oauth-client';
import { createAdministrator } from '../page-client';
import { REPOSITORY_DIRECTORY, runCommand } from './production-process';
import { storeRouteFixture } from './route-table';
import type { ProductionContext } from './use-production';
import { RouteLengthsService } from '../../../src/points/route-lengths.service';
import type { Environment } from '../../../src/config/parse-configuration';

/** Runs the first shell block under `heading` in docs/deployment.md. */
async function runDocumentedCommands(heading: string, environment: Environment): Promise<void> {
  const manual = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const [, script] = /```sh\n([^]*?)```/.exec(manual.split(`\n## ${heading}\n`)[1]);
  await runCommand(['sh', '-euc', script], environment);
}

async function readMediaFiles(mediaDirectory: string): Promise<string[][]> {
  const filePaths = await listMediaFiles(mediaDirectory);
  return Promise.all(
    filePaths.map(async filePath => [
      filePath,
      await readFile(path.join(mediaDirectory, filePath), 'base64'),
    ]),
  );
}

export function describeBackup(production: ProductionContext): void {
  test('the documented commands restore every row and file, and phones stay signed in', async () => {
    const { backend, environment, temporaryDirectory } = production;
    const { account, document } = await storeRouteFixture(backend);
    const administrator = await createAdministrator(backend);
    // The periodic task would otherwise update cached lengths between the two snapshots.
    await backend.application.get(RouteLengthsService).runTask(new AbortController().signal);
    const expectedTables = await readAllTables(backend.database);
    const BACKUP_DIRECTORY = path.join(temporaryDirectory, 'nightly backup');
    await runDocumentedCommands('Backup', { ...environment, BACKUP_DIRECTORY });
    const laterSession = await new OAuthClient(production.server).signIn(account);

    const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase();
    const restoredDatabase = new DatabaseService({ ...backend.configuration, databaseUrl });
    const storage = {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: path.join(temporaryDirectory, 'media'),
    };
    try {
      await runDocumentedCommands('Restore', { ...storage, BACKUP_DIRECTORY });
      expect(await readAllTables(restoredDatabase)).toEqual({
        ...expectedTables,
        console_sessions: [],
        authorization_codes: [],
        password_links: [],
      });
      expect(await readMediaFiles(storage.MEDIA_DIRECTORY)).toEqual(
        await readMediaFiles(environment.MEDIA_DIRECTORY),
      );

      const client = new OAuthClient(await production.startServer(storage));
      const { access_token } = (await client.refreshTokens(laterSession.refresh_token)).body;
      const download = await client.agent
        .get(`/media/${document.id}`)
        .auth(access_token, { type: 'bearer' });
      expect(download.body).toHaveLength(document.bytes);
      expect((await client.getUser(account.accessToken)).status).toBe(200);
      expect((await client.signInToConsole(administrator)).status).toBe(303);
    } finally {
      await restoredDatabase.onApplicationShutdown();
      await dropDatabase();
    }
  });
}
