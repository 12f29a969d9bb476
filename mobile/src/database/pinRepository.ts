import type { CategoryId, Pin, PinVersion } from '@ovoo/core';
import type { SqlExecutor, Transaction } from './Database';
import { buildFilter, type PageRequest } from './filters';
import { buildSyncStateColumns, type RecordSyncState } from './recordSyncState';
import { VersionTable } from './versionTable';

export const pinTable = new VersionTable<PinVersion>(
  'pins',
  ['projectId'],
  ['categoryId', 'lat', 'lng', 'memo', 'localDate', 'createdAt', 'updatedAt'],
);

export interface PinQuery extends PageRequest {
  pinId?: string;
  projectId?: string | null;
  categoryId?: CategoryId | null;
  localDate?: string | null;
  /** Matches a substring of the memo in any letter case and Unicode normalization form. */
  searchText?: string;
}

export interface PinRow extends Omit<Pin, 'deleted'>, RecordSyncState {
  projectName: string;
}

export type PinMarker = Pick<Pin, 'id' | 'categoryId' | 'lat' | 'lng' | 'localDate'>;

// SQLite's own case folding covers only ASCII.
function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export async function upsertPin(transaction: Transaction, pin: PinVersion): Promise<void> {
  await pinTable.upsertVersion(transaction, pin);
  await transaction.execute('UPDATE pins SET search_text = ? WHERE id = ?', [
    pin.deleted ? null : normalizeSearchText(pin.memo),
    pin.id,
  ]);
}

export function listPinVersions(sql: SqlExecutor, projectId: string): Promise<PinVersion[]> {
  return pinTable.listVersions(sql, 'project_id = ?', [projectId]);
}

/** Newest first. The sync state covers the pin and its photos. */
export function listPinRows(sql: SqlExecutor, query: PinQuery): Promise<PinRow[]> {
  const { condition, parameters } = buildFilter({
    'id = ?': query.pinId,
    'project_id = ?': query.projectId,
    // The unary plus keeps the planner on the project's index, which is more selective.
    [query.projectId ? '+category_id = ?' : 'category_id = ?']: query.categoryId,
    'local_date = ?': query.localDate,
    'instr(search_text, ?) > 0': normalizeSearchText(query.searchText ?? ''),
  });
  return sql.execute(
    `SELECT ${pinTable.selectList},
       (SELECT name FROM projects WHERE id = pins.project_id) AS projectName,
       ${buildSyncStateColumns('sync_ops.pin_id = pins.id')}
     FROM pins WHERE deleted = 0 AND ${condition}
     ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?`,
    [...parameters, query.limit, query.offset ?? 0],
  );
}

/** Oldest first. */
export function listPinMarkers(sql: SqlExecutor, projectId: string): Promise<PinMarker[]> {
  return sql.execute(
    `SELECT id, category_id AS categoryId, lat, lng, local_date AS localDate
     FROM pins WHERE project_id = ? AND deleted = 0 ORDER BY created_at, id`,
    [projectId],
  );
}

/** Returns the pins that are not deleted, in order of local date and creation. */
export async function listProjectPins(sql: SqlExecutor, projectId: string): Promise<Pin[]> {
  const condition = 'project_id = ? AND deleted = 0 ORDER BY local_date, created_at, id';
  return (await pinTable.listVersions(sql, condition, [projectId])) as Pin[];
}
