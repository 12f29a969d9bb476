import type { SqlExecutor, Transaction } from './Database';
import { VersionTable } from './versionTable';

/** A version table whose records each have a file. */
export class MediaTable<
  Version extends { id: string; deleted: boolean },
> extends VersionTable<Version> {
  async hasFile(sql: SqlExecutor, id: string): Promise<boolean> {
    const rows = await sql.execute(
      `SELECT 1 FROM ${this.name} WHERE id = ? AND deleted = 0 AND has_file`,
      [id],
    );
    return rows.length > 0;
  }

  /** Returns false if the record is deleted. */
  async markFileStored(transaction: Transaction, id: string): Promise<boolean> {
    await transaction.execute(`UPDATE ${this.name} SET has_file = 1 WHERE id = ?`, [id]);
    transaction.markChanged(this.name);
    return this.hasFile(transaction, id);
  }
}
