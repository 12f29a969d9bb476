import { users } from '../../dev/accounts.json';
import { deleteStorage, generateDatabaseUrl, startDevCommand } from '../support/devCommand';
import { expect, test } from '../support/fixtures';
import { PhoneApp } from '../support/PhoneApp';
import { queryDatabase } from '../../dev/startup/databases';
import { resolvePort } from '../../dev/startup/resolvePorts';

const [firstGuide] = users as [(typeof users)[number]];

async function createUnreachableDatabaseUrl() {
  return `postgres://ovoo:secret@127.0.0.1:${await resolvePort(0, 'PORT')}/ovoo_dev`;
}

test('npm run dev names DATABASE_URL, without its password, when PostgreSQL is unreachable', async () => {
  const command = startDevCommand(['dev'], { DATABASE_URL: await createUnreachableDatabaseUrl() });

  await expect(command).rejects.toThrow(/^Exit code 1:.*ECONNREFUSED.*DATABASE_URL/s);
  await expect(command).rejects.not.toThrow(/secret|\n +at /);
});

test('npm run dev names the variable of a port that is in use', async ({ server }) => {
  const command = startDevCommand(['dev'], {
    PREVIEW_PORT: new URL(server.previewUrl).port,
    DATABASE_URL: server.databaseUrl,
  });

  await expect(command).rejects.toThrow(/EADDRINUSE.*PREVIEW_PORT/);
});

test('npm run dev creates and seeds a missing database, and never seeds it again', async () => {
  const DATABASE_URL = generateDatabaseUrl();
  const listAccounts = () =>
    queryDatabase(
      DATABASE_URL,
      `SELECT email, role, approved, EXISTS (SELECT FROM projects WHERE owner_id = users.id) AS "hasProjects"
       FROM users ORDER BY created_at`,
    );
  try {
    const firstRun = await startDevCommand(['dev'], { DATABASE_URL });
    await firstRun.stop();
    const seededAccounts = await listAccounts();
    expect(firstRun.getOutput()).toContain(firstGuide.password);
    expect(seededAccounts).toEqual(
      users.map(({ email, role, approved }) => ({
        email,
        role,
        approved,
        hasProjects: email === firstGuide.email,
      })),
    );

    await queryDatabase(DATABASE_URL, 'DELETE FROM users WHERE email = $1', [firstGuide.email]);
    await (await startDevCommand(['dev'], { DATABASE_URL })).stop();

    expect(await listAccounts()).toEqual(seededAccounts.slice(1));
  } finally {
    await deleteStorage(DATABASE_URL);
  }
});

test('npm run dev:fake-server serves the seeded app without PostgreSQL and obeys the panel', async ({
  page,
}) => {
  test.slow();
  // The development server compiles every module on the first request.
  page.setDefaultTimeout(0);
  const command = await startDevCommand(['dev:fake-server'], {
    DATABASE_URL: await createUnreachableDatabaseUrl(),
  });
  try {
    const app = await PhoneApp.launch(page, command.previewUrl);
    await app.signIn(firstGuide);
    await expect(app.getRow(app.t('common.status.ended'))).toBeVisible();

    await app.panel.setSwitch('Reject uploads', true);
    await app.createProject('Rejected tour');

    await expect(app.getButton(app.t('common.syncState.showError'))).toBeVisible();
  } finally {
    await page.close();
    await command.stop();
  }
});
