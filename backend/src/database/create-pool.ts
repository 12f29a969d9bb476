import { Logger } from '@nestjs/common';
import { Pool, TypeOverrides, types } from 'pg';
import type { Configuration } from '../config/configuration';

export type PoolConfiguration = Pick<Configuration, 'databaseUrl' | 'databasePoolSize'>;

export const CONNECTION_TIMEOUT_MS = 15_000;
const STATEMENT_TIMEOUT_MS = 120_000;

// A response acknowledges durability, whatever the server's default for synchronous_commit is.
const SESSION_SETTINGS = `
  SET synchronous_commit = on;
  SET default_transaction_isolation = 'read committed';
  SET TimeZone = 'UTC';
  SET DateStyle = 'ISO';
  SET extra_float_digits = 1;
  SET jit = off;
  SET statement_timeout = ${STATEMENT_TIMEOUT_MS};
  SET idle_in_transaction_session_timeout = ${STATEMENT_TIMEOUT_MS}`;

/** Converts `2026-09-01 02:00:00.5+00` to `2026-09-01T02:00:00.500Z`. */
function parseTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

export function createPool(configuration: PoolConfiguration): Pool {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, String);
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: configuration.databaseUrl,
    max: configuration.databasePoolSize,
    application_name: 'ovoo',
    types: typeParsers,
    keepAlive: true,
    idleTimeoutMillis: 30_000,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // statement_timeout cannot end a query whose connection was lost without a reset.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it; @types/pg declares void.
    onConnect: async client => {
      // A checked-out client reports its failure through the next query. Without a listener, the
      // same error would also end the process.
      client.on('error', () => undefined);
      await client.query(SESSION_SETTINGS);
    },
  });
  const logger = new Logger('Database');
  pool.on('error', error => logger.warn({ err: error }, 'Idle connection lost'));
  return pool;
}
