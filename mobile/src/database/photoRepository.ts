import type { Photo, PhotoVersion } from '@ovoo/core';
import type { SqlExecutor } from './Database';
import { MediaTable } from './mediaTable';
import { buildSyncStateColumns, type RecordSyncState } from './recordSyncState';

/** `remoteId` always equals `id`, so it is not stored. */
export type StoredPhoto = Omit<Photo, 'remoteId'>;
export type StoredPhotoVersion = StoredPhoto | Extract<PhotoVersion, { deleted: true }>;

export const photoTable = new MediaTable<StoredPhotoVersion>(
  'photos',
  ['pinId'],
  ['width', 'height', 'bytes', 'takenAt'],
);

export interface PhotoRow extends Omit<StoredPhoto, 'deleted'>, RecordSyncState {
  hasFile: 0 | 1;
}

const IS_IN_LIVE_PIN = 'pin_id IN (SELECT id FROM pins WHERE project_id = ? AND deleted = 0)';

/** Omits the photos of deleted pins, whose deletion follows from the pin's tombstone. */
export function listPhotoVersions(
  sql: SqlExecutor,
  projectId: string,
): Promise<StoredPhotoVersion[]> {
  return photoTable.listVersions(sql, IS_IN_LIVE_PIN, [projectId]);
}

/** Returns the photos that are not deleted, in the order they were added: ids are UUIDv7. */
export function listPhotoRows(sql: SqlExecutor, pinIds: readonly string[]): Promise<PhotoRow[]> {
  return sql.execute(
    `SELECT ${photoTable.selectList}, has_file AS hasFile,
       ${buildSyncStateColumns('sync_ops.entity_id = photos.id')}
     FROM photos WHERE pin_id IN (SELECT value FROM json_each(?)) AND deleted = 0
     ORDER BY pin_id, id`,
    [JSON.stringify(pinIds)],
  );
}

/** Returns the photos of opened projects whose file is on the server only. */
export function listDownloadablePhotos(sql: SqlExecutor): Promise<Pick<Photo, 'id' | 'bytes'>[]> {
  return sql.execute(
    `SELECT photos.id, photos.bytes FROM photos
     JOIN pins ON pins.id = photos.pin_id JOIN projects ON projects.id = pins.project_id
     WHERE photos.deleted = 0 AND photos.has_file = 0 AND photos.is_uploaded AND projects.is_opened
     ORDER BY photos.taken_at DESC`,
  );
}
