import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { waitUntil } from './wait-until';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/ovoo_dev';

export interface TestDatabase {
  name: string;
  url: string;
  /** Terminates the connections to this database only, and returns their number. */
  terminateConnections(): Promise<number>;
  setConnectionsAllowed(isAllowed: boolean): Promise<void>;
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `text` on a connection of its own. Without `values`, it may hold several statements. */
export async function runSql<Row>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}; set DATABASE_URL`,
      { cause: error },
    );
  });
  try {
    return (await client.query(text, values)).rows as Row[];
  } finally {
    await client.end();
  }
}

/** Creates an empty, randomly named database on the server of DATABASE_URL. */
export async function createTestDatabase(encoding = 'UTF8'): Promise<TestDatabase> {
  const name = `ovoo_test_${randomBytes(8).toString('hex')}`;
  const maintenanceUrl = getDatabaseUrl('postgres');
  const options = `ENCODING '${encoding}' ${encoding === 'UTF8' ? '' : "LOCALE 'C'"}`;
  await runSql(maintenanceUrl, `CREATE DATABASE ${name} TEMPLATE template0 ${options}`);
  return {
    name,
    url: getDatabaseUrl(name),
    async terminateConnections() {
      const connections = await runSql<{ pid: number }>(
        maintenanceUrl,
        `SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND backend_type = 'client backend'`,
        [name],
      );
      const processIds = connections.map(({ pid }) => pid);
      const text = 'SELECT FROM pg_stat_activity WHERE pid = ANY ($1)';
      await waitUntil(async () => (await runSql(maintenanceUrl, text, [processIds])).length === 0);
      return processIds.length;
    },
    async setConnectionsAllowed(isAllowed) {
      await runSql(maintenanceUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
    },
    async drop() {
      await runSql(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
