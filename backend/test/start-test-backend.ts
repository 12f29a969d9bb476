import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { OAUTH_REDIRECT_URI, type User } from '@ovoo/core';
import type { DestinationStream } from 'pino';
import { SessionsService } from '../src/auth/sessions.service';
import type { Configuration } from '../src/config/configuration';
import { createApplication } from '../src/create-application';
import { DatabaseService } from '../src/database/database.service';
import { hashPassword } from '../src/security/passwords';
import { UsersRepository } from '../src/users/users.repository';
import { createTestDatabase, type TestDatabase } from './test-database';

export type AccountOptions = Partial<Omit<User, 'id'>>;

export interface TestAccount extends User {
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
}

export interface TestBackendOptions {
  configuration?: Partial<Configuration>;
  logDestination?: DestinationStream;
  /** Runs on the empty database and media directory, before the migrations. */
  prepareStorage?(configuration: Configuration): Promise<void>;
  configureApplication?(application: NestExpressApplication): void;
}

export interface TestBackend {
  url: string;
  application: NestExpressApplication;
  configuration: Configuration;
  database: DatabaseService;
  testDatabase: TestDatabase;
  /** Creates a signed-in account; by default an approved guide. */
  createAccount(options?: AccountOptions): Promise<TestAccount>;
  dispose(): Promise<void>;
}

// Argon2 is slow by design, so the accounts of one process share a password.
const password = randomBytes(12).toString('hex');
let passwordHash: Promise<string> | undefined;

async function createAccount(
  application: NestExpressApplication,
  options: AccountOptions = {},
): Promise<TestAccount> {
  const { displayName = 'Бат', role = 'guide', locale = 'ko', approved = true } = options;
  const id = randomUUID();
  const user = { id, email: `${id}@example.test`, displayName, role, locale, approved };
  passwordHash ??= hashPassword(password);
  await application.get(UsersRepository).insertUser({ ...user, passwordHash: await passwordHash });
  const tokens = await application.get(SessionsService).issueTokens(id);
  return {
    ...user,
    password,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  };
}

/** Starts the real backend in this process, with its own database, media directory and port. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'ovoo-media-'));
  // The port is bound first, because the configuration contains it.
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { address: host, port } = listener.address() as AddressInfo;
  const url = `http://${host}:${port}`;
  const configuration: Configuration = {
    databaseUrl: testDatabase.url,
    databasePoolSize: 10,
    host,
    port,
    publicUrl: url,
    mediaDirectory,
    jwtSecret: randomBytes(32).toString('hex'),
    sessionSecret: randomBytes(32).toString('hex'),
    oauthRedirectUris: [OAUTH_REDIRECT_URI],
    tls: null,
    trustedProxies: [],
    consoleTimeZone: 'Asia/Ulaanbaatar',
    logLevel: 'silent',
    ...options.configuration,
  };

  async function removeStorage(): Promise<void> {
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  try {
    await options.prepareStorage?.(configuration);
    const application = await createApplication(configuration, options.logDestination);
    options.configureApplication?.(application);
    await application.init();
    await once(application.getHttpServer().listen(listener), 'listening');
    return {
      url,
      application,
      configuration,
      database: application.get(DatabaseService),
      testDatabase,
      createAccount: accountOptions => createAccount(application, accountOptions),
      async dispose() {
        application.getHttpServer().close().closeAllConnections();
        await application.close();
        await removeStorage();
      },
    };
  } catch (error) {
    listener.close();
    await removeStorage();
    throw error;
  }
}
