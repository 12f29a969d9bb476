import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Pool } from 'pg';
import { ServiceUnavailableError } from '../common/service-unavailable.error';
import { Configuration } from '../config/configuration';
import { createPool, type PoolConfiguration } from './create-pool';
import { SqlExecutor, type Transaction } from './sql-executor';

@Injectable()
export class DatabaseService extends SqlExecutor<Pool> implements OnApplicationShutdown {
  constructor(@Inject(Configuration) configuration: PoolConfiguration) {
    super(createPool(configuration));
  }

  /** `work` must use only `transaction`: waiting for a second connection can exhaust the pool. */
  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const connection = await this.client.connect().catch((error: unknown) => {
      throw new ServiceUnavailableError('database', error);
    });
    const transaction = new SqlExecutor(connection);
    let isConnectionBroken = false;
    try {
      await transaction.execute('BEGIN');
      const result = await work(transaction);
      await transaction.execute('COMMIT');
      return result;
    } catch (error) {
      await transaction.execute('ROLLBACK').catch(() => (isConnectionBroken = true));
      throw error;
    } finally {
      connection.release(isConnectionBroken);
    }
  }

  async checkConnection(): Promise<void> {
    await this.execute('SELECT');
  }

  async onApplicationShutdown(): Promise<void> {
    await this.client.end();
  }
}
