import { pick, snakeCase } from 'es-toolkit';
import type { SqlRow, SqlValue } from '../device';
import type { SqlExecutor, Transaction } from './Database';

type VersionTableName = 'projects' | 'pins' | 'photos' | 'documents';

/** Maps between a table's rows and the live versions and tombstones of one synced entity. */
export class VersionTable<Version extends { id: string; deleted: boolean }> {
  /** A SELECT list that names each column after its field. */
  readonly selectList: string;
  private readonly fields: string[];
  private readonly liveFields: string[];
  private readonly tombstoneFields: string[];
  private readonly upsertStatement: string;

  constructor(
    protected readonly name: VersionTableName,
    parentFields: string[],
    contentFields: string[],
  ) {
    this.liveFields = ['id', ...parentFields, ...contentFields];
    this.tombstoneFields = ['id', ...parentFields, 'updatedAt'];
    this.fields = [...new Set([...this.liveFields, ...this.tombstoneFields, 'deleted'])];
    const columns = this.fields.map(snakeCase);
    this.selectList = this.fields
      .map(field => `${name}.${snakeCase(field)} AS ${field}`)
      .join(', ');
    const mutableColumns = columns.slice(1 + parentFields.length);
    this.upsertStatement = `
      INSERT INTO ${name} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
      ON CONFLICT (id) DO UPDATE SET ${mutableColumns.map(column => `${column} = excluded.${column}`).join(', ')}`;
  }

  /** `condition` is SQL text; values go in `parameters`. */
  async listVersions(
    sql: SqlExecutor,
    condition: string,
    parameters: SqlValue[] = [],
  ): Promise<Version[]> {
    const rows = await sql.execute(
      `SELECT ${this.selectList} FROM ${this.name} WHERE ${condition}`,
      parameters,
    );
    return rows.map(row => this.pickStoredFields(row));
  }

  /** Returns only the fields that the table stores, so that versions compare by content. */
  pickStoredFields(record: Record<string, unknown>): Version {
    const deleted = Boolean(record.deleted);
    return {
      ...pick(record, deleted ? this.tombstoneFields : this.liveFields),
      deleted,
    } as Version;
  }

  async findVersion(sql: SqlExecutor, id: string): Promise<Version | null> {
    const [version] = await this.listVersions(sql, 'id = ?', [id]);
    return version ?? null;
  }

  /** Storing a tombstone sets every content column to NULL. */
  async upsertVersion(transaction: Transaction, version: Version): Promise<void> {
    const row: SqlRow = { ...version, deleted: Number(version.deleted) };
    await transaction.execute(
      this.upsertStatement,
      this.fields.map(field => row[field] ?? null),
    );
    transaction.markChanged(this.name);
  }

  async setUploaded(sql: SqlExecutor, ids: readonly string[], isUploaded: boolean): Promise<void> {
    if (ids.length === 0) return;
    await sql.execute(
      `UPDATE ${this.name} SET is_uploaded = NOT is_uploaded
       WHERE id IN (SELECT value FROM json_each(?)) AND is_uploaded <> ?`,
      [JSON.stringify(ids), Number(isUploaded)],
    );
  }
}
