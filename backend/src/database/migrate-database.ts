import path from 'node:path';
import { Client } from 'pg';
import { ConfigurationError } from '../config/parse-configuration';
import { CONNECTION_TIMEOUT_MS } from './create-pool';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');

async function connectClient(databaseUrl: string): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // A lost connection also rejects the running query.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError([
      `DATABASE_URL: cannot connect to PostgreSQL (${message || code})`,
    ]);
  }
}

async function checkEncoding(client: Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  const encoding = rows[0]?.server_encoding;
  // Only these two encodings store both Korean and Mongolian text.
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII') {
    throw new ConfigurationError([`DATABASE_URL: the encoding must be UTF8, not ${encoding}`]);
  }
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const { runner } = await import('node-pg-migrate');
  const client = await connectClient(databaseUrl);
  try {
    await checkEncoding(client);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map(migration => migration.name);
  } finally {
    await client.end();
  }
}
