import { DatabaseError, type Pool, type PoolClient, type QueryResult } from 'pg';
import { ServiceUnavailableError } from '../common/service-unavailable.error';

/** A statement with a name is parsed and planned once per connection. */
export type Statement = string | { name: string; text: string };

// SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient resources,
// operator intervention (shutdown, timeout), system error; and a read-only standby.
const TRANSIENT_SQL_STATE = /^(08|40|53|57|58|25006)/;

/** pg reports socket failures and timeouts as plain errors. */
function isTransientError(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) return !(error instanceof TypeError);
  return error.severity === 'FATAL' || TRANSIENT_SQL_STATE.test(error.code ?? '');
}

/**
 * Runs statements on the pool or inside one transaction. `date` and `timestamptz` values are
 * returned as ISO 8601 strings and `bigint` values as numbers.
 */
export class SqlExecutor<Client extends Pool | PoolClient = Pool | PoolClient> {
  constructor(protected readonly client: Client) {}

  async queryRows<Row>(statement: Statement, values: unknown[] = []): Promise<Row[]> {
    return (await this.runStatement(statement, values)).rows as Row[];
  }

  /** Returns the first row, or null. */
  async queryRow<Row>(statement: Statement, values: unknown[] = []): Promise<Row | null> {
    return (await this.queryRows<Row>(statement, values))[0] ?? null;
  }

  /** Returns the number of affected rows. */
  async execute(statement: Statement, values: unknown[] = []): Promise<number> {
    return (await this.runStatement(statement, values)).rowCount ?? 0;
  }

  private async runStatement(statement: Statement, values: unknown[]): Promise<QueryResult> {
    const query = typeof statement === 'string' ? { text: statement } : statement;
    try {
      return await this.client.query({ ...query, values });
    } catch (error) {
      throw isTransientError(error) ? new ServiceUnavailableError('database', error) : error;
    }
  }
}

export type Transaction = SqlExecutor<PoolClient>;
