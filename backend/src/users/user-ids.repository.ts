import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import type { Transaction } from '../database/sql-executor';

@Injectable()
export class UserIdsRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Returns the stored namespace, which is `initialNamespace` only if the database had none. */
  async initializeNamespace(initialNamespace: string): Promise<string> {
    const row = await this.database.queryRow<{ namespace: string }>(
      `WITH inserted AS (INSERT INTO user_id_namespace VALUES ($1) ON CONFLICT DO NOTHING)
       SELECT namespace FROM user_id_namespace`,
      [initialNamespace],
    );
    return row?.namespace ?? initialNamespace;
  }

  async isErased(id: string): Promise<boolean> {
    return (await this.database.execute('SELECT FROM erased_users WHERE id = $1', [id])) > 0;
  }

  async markErased(transaction: Transaction, id: string): Promise<void> {
    await transaction.execute('INSERT INTO erased_users (id) VALUES ($1)', [id]);
  }
}
