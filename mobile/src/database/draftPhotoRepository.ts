import type { SqlExecutor, Transaction } from './Database';
import type { StoredPhoto } from './photoRepository';

export type DraftPhoto = Omit<StoredPhoto, 'deleted'>;

export async function insertDraftPhoto(transaction: Transaction, photo: DraftPhoto): Promise<void> {
  await transaction.execute(
    'INSERT INTO draft_photos (id, pin_id, width, height, bytes, taken_at) VALUES (?, ?, ?, ?, ?, ?)',
    [photo.id, photo.pinId, photo.width, photo.height, photo.bytes, photo.takenAt],
  );
  transaction.markChanged('photos');
}

export function listDraftPhotos(sql: SqlExecutor, pinId: string): Promise<DraftPhoto[]> {
  return sql.execute(
    `SELECT id, pin_id AS pinId, width, height, bytes, taken_at AS takenAt
     FROM draft_photos WHERE pin_id = ? ORDER BY rowid`,
    [pinId],
  );
}

/** Returns the deleted rows. Their files remain. */
export async function deleteDraftPhotos(
  transaction: Transaction,
  pinId: string,
): Promise<DraftPhoto[]> {
  const photos = await listDraftPhotos(transaction, pinId);
  if (photos.length > 0) {
    await transaction.execute('DELETE FROM draft_photos WHERE pin_id = ?', [pinId]);
    transaction.markChanged('photos');
  }
  return photos;
}
