import path from 'node:path';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';
import { REPOSITORY_DIRECTORY, StartupError } from './devSettings';

const MISSING_DATABASE_CODE = '3D000';
const MAINTENANCE_DATABASE_NAME = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return new Client(databaseUrl).database ?? '';
}

/** Each database has its own directory, so several instances can run at once. */
export function getMediaDirectory(databaseUrl: string): string {
  return path.join(REPOSITORY_DIRECTORY, '.data/media', getDatabaseName(databaseUrl));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new StartupError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE, ' +
        'with reserved characters in PASSWORD percent-encoded.',
    );
  }
  try {
    await queryDatabase(databaseUrl, 'SELECT 1').catch(async (error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === MISSING_DATABASE_CODE)) throw error;
      await queryDatabase(
        replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
        `CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))}
         ENCODING 'UTF8' TEMPLATE template0`,
      );
    });
  } catch (error) {
    const { host, port, user } = new Client(databaseUrl);
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL at ${host}:${port} as user ${user}: ${message || code}\n` +
        'Start PostgreSQL, or set DATABASE_URL to your server in the environment or in .env.',
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
