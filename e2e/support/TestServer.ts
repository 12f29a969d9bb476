import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import { hashPassword } from '../../backend/src/security/passwords';
import { type Login, submitSignInForm } from '../../dev/fakes/submitSignInForm';
import { RecordUploader } from '../../dev/seed/RecordUploader';
import type { SeedUser } from '../../dev/seed/seedUsers';
import {
  createDatabaseIfMissing,
  getMediaDirectory,
  queryDatabase,
} from '../../dev/startup/databases';
import { createOAuthApi } from '../../mobile/src/api/oauthApi';
import { deleteStorage, generateDatabaseUrl, startDevCommand } from './devCommand';

export type TestUser = SeedUser & { id: string };

function generateLogin(): Login & { id: string } {
  const id = randomUUID();
  return { id, email: `${id}@example.com`, password: randomUUID() };
}

/** A client of a running `npm run dev`. */
export class TestServer {
  readonly mediaDirectory: string;

  constructor(
    readonly previewUrl: string,
    readonly apiUrl: string,
    readonly databaseUrl: string,
  ) {
    this.mediaDirectory = getMediaDirectory(databaseUrl);
  }

  queryRows<Row extends QueryResultRow>(statement: string, values?: unknown[]): Promise<Row[]> {
    return queryDatabase<Row>(this.databaseUrl, statement, values);
  }

  /** Defaults to an approved guide. */
  async createUser(fields: Partial<SeedUser> = {}): Promise<TestUser> {
    const defaults = { displayName: 'Болд', role: 'guide', approved: true } as const;
    const user = { ...generateLogin(), ...defaults, ...fields };
    const { id, email, password, displayName, role, approved } = user;
    await this.queryRows(
      `INSERT INTO users (id, email, password_hash, display_name, role, approved)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [id, email, await hashPassword(password), displayName, role, approved],
    );
    return user;
  }

  async createAdministrator(role = 'administrator'): Promise<Login> {
    const { email, password } = generateLogin();
    await this.queryRows(
      'INSERT INTO administrators (email, password_hash, role) VALUES ($1, $2, $3)',
      [email, await hashPassword(password), role],
    );
    return { email, password };
  }

  /** Signs in as another phone of the same user would. */
  async createUploader(login: Login): Promise<RecordUploader> {
    const { apiUrl } = this;
    const oauthApi = createOAuthApi({
      configuration: { apiUrl, oauthRedirectUri: OAUTH_REDIRECT_URI, appVersion: '' },
      httpAdapter: axios.getAdapter('fetch'),
    });
    const grant = await submitSignInForm(oauthApi.createAuthorizationRequest('ko'), login);
    if (!grant) throw new Error(`The sign-in page rejected the login ${login.email}`);
    return new RecordUploader(apiUrl, (await oauthApi.exchangeCode(grant)).accessToken);
  }
}

/** Runs `npm run dev -- --static` on a new database, which `stopServer` drops. */
export async function startTestServer(): Promise<{
  server: TestServer;
  stopServer: () => Promise<void>;
}> {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  try {
    const command = await startDevCommand(['dev', '--', '--static'], { DATABASE_URL: databaseUrl });
    return {
      server: new TestServer(command.previewUrl, command.apiUrl, databaseUrl),
      stopServer: () => command.stop().then(() => deleteStorage(databaseUrl)),
    };
  } catch (error) {
    await deleteStorage(databaseUrl);
    throw error;
  }
}
