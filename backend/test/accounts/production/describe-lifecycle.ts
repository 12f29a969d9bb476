import { once } from 'node:events';
import { request as createRequest } from 'node:https';
import { buildProject } from '../../record-factories';
import { createTestDatabase, runSql } from '../../test-database';
import { waitUntil } from '../../wait-until';
import { OAuthClient } from '../oauth-client';
import { openConsole, PageClient, t } from '../page-client';
import { startDatabaseProxy } from './start-database-proxy';
import type { ProductionContext } from './use-production';

export function describeLifecycle(production: ProductionContext): void {
  test.each([
    { JWT_SECRET: '', SESSION_SECRET: 'change-me', PUBLIC_URL: 'http://127.0.0.1' },
    { TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUST_PROXY: '' },
  ])('refuses to start with %j and names each variable', async overrides => {
    const { message } = await production.startServer(overrides).catch(error => error);
    expect(message).toContain('Exit code 1');
    for (const name of Object.keys(overrides)) expect(message).toContain(name);
  });

  test('starts on an empty database with no account', async () => {
    const database = await createTestDatabase();
    try {
      await (await production.startServer({ DATABASE_URL: database.url })).stop();
      expect(
        await runSql(database.url, 'SELECT id FROM users UNION SELECT id FROM administrators'),
      ).toEqual([]);
    } finally {
      await database.drop();
    }
  });

  test('on SIGTERM refuses new connections, completes a running request and exits with 0', async () => {
    const { client } = production.backend;
    const server = await production.startServer();
    const project = buildProject();
    const request = createRequest(`${server.url}/sync/projects`, {
      method: 'POST',
      ca: server.certificate,
      headers: {
        Authorization: `Bearer ${client.account.accessToken}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exitCode = server.stop();
    await waitUntil(() =>
      new PageClient(server).openPage('/health').then(
        () => false,
        error => error.code === 'ECONNREFUSED',
      ),
    );
    const [response] = await once(request.end(JSON.stringify({ projects: [project] })), 'response');

    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
    expect((await client.get('/projects')).body.projects).toMatchObject([project]);
  });

  test('answers 503 while PostgreSQL is down, and then recovers with every session intact', async () => {
    const { backend } = production;
    const proxy = await startDatabaseProxy(backend.configuration.databaseUrl);
    try {
      const server = await production.startServer({ DATABASE_URL: proxy.url });
      const office = await openConsole(backend, 'administrator', server);
      const phone = new OAuthClient(server);
      const account = await backend.createAccount();
      const getStatuses = async () => {
        const responses = await Promise.all([
          phone.openPage('/health'),
          phone.getUser(account.accessToken),
          phone.refreshTokens(account.refreshToken),
          office.openPage('/admin/accounts'),
          phone.submitCredentials(account),
        ]);
        return responses.map(response => response.status);
      };

      proxy.stop();
      expect(await getStatuses()).toEqual([503, 503, 503, 503, 503]);
      expect((await phone.refreshTokens(account.refreshToken)).body.error).toBe(
        'temporarily_unavailable',
      );
      expect(await office.readPageText('/admin/accounts')).toContain(t('errors.unavailable'));

      await proxy.restart();
      expect(await getStatuses()).toEqual([200, 200, 200, 200, 303]);
    } finally {
      proxy.stop();
    }
  });
}
