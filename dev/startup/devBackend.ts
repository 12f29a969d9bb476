import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AdministratorsService } from '../../backend/src/admin/administrators/administrators.service';
import { SessionsService } from '../../backend/src/auth/sessions.service';
import { createApplication } from '../../backend/src/create-application';
import { UsersService } from '../../backend/src/users/users.service';
import type { SeedTarget } from '../seed/seedUsers';
import { getMediaDirectory, queryDatabase } from './databases';
import { type DevSettings, LOOPBACK_HOST } from './devSettings';
import { getPreviewClient } from './previewServer';

export interface DevBackend extends SeedTarget {
  hasAccounts(): Promise<boolean>;
  createAdministrator: AdministratorsService['saveAdministrator'];
}

async function createDevApplication(
  { databaseUrl, port, previewPort }: DevSettings,
  publicUrl: string,
): Promise<NestExpressApplication> {
  // A recreated database has a new oid and so new secrets. Its sessions and user ids then differ,
  // and the preview's phone does not upload the previous seed into it.
  const [database] = await queryDatabase<{ oid: number }>(
    databaseUrl,
    'SELECT oid FROM pg_database WHERE datname = current_database()',
  );
  const { corsOrigins, redirectUris } = getPreviewClient(previewPort);
  const application = await createApplication({
    databaseUrl,
    databasePoolSize: 5,
    host: LOOPBACK_HOST,
    port,
    publicUrl,
    mediaDirectory: getMediaDirectory(databaseUrl),
    jwtSecret: `ovoo-development-jwt-secret-${database?.oid}`,
    sessionSecret: `ovoo-development-session-secret-${database?.oid}`,
    oauthRedirectUris: [OAUTH_REDIRECT_URI, ...redirectUris],
    tls: null,
    trustedProxies: [],
    consoleTimeZone: 'Asia/Ulaanbaatar',
    logLevel: 'warn',
  });
  application.enableCors({ origin: corsOrigins, exposedHeaders: 'Retry-After', maxAge: 600 });
  return application;
}

/** Starts the real backend on an existing database. Both ports must be nonzero. */
export async function startDevBackend(settings: DevSettings): Promise<DevBackend> {
  const { databaseUrl, port } = settings;
  const url = `http://localhost:${port}`;
  const application = await createDevApplication(settings, url);
  await application.listen(port, LOOPBACK_HOST);

  return {
    url,
    async hasAccounts() {
      const statement = 'SELECT 1 FROM users UNION SELECT 1 FROM administrators';
      return (await queryDatabase(databaseUrl, statement)).length > 0;
    },
    async createUser(user) {
      const { id } = await application.get(UsersService).createUser(user);
      const tokens = await application.get(SessionsService).issueTokens(id);
      return { id, accessToken: tokens.access_token };
    },
    async changeRole({ email }, role) {
      await queryDatabase(databaseUrl, 'UPDATE users SET role = $2 WHERE email = $1', [
        email,
        role,
      ]);
    },
    createAdministrator: fields => application.get(AdministratorsService).saveAdministrator(fields),
  };
}
