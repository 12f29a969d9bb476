import { Injectable } from '@nestjs/common';
import type { SqlExecutor } from '../database/sql-executor';

@Injectable()
export class MediaFilesRepository {
  async listPendingDeletions(sql: SqlExecutor): Promise<string[]> {
    const rows = await sql.queryRows<{ filePath: string }>(
      'SELECT file_path AS "filePath" FROM pending_file_deletions',
    );
    return rows.map(row => row.filePath);
  }

  async completeDeletions(sql: SqlExecutor, filePaths: string[]): Promise<void> {
    await sql.execute('DELETE FROM pending_file_deletions WHERE file_path = ANY ($1)', [filePaths]);
  }

  async isReferenced(sql: SqlExecutor, filePath: string): Promise<boolean> {
    return (await sql.execute('SELECT FROM media WHERE file_path = $1', [filePath])) > 0;
  }
}
