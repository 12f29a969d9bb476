import type { CategoryId, Position } from '@ovoo/core';
import type { SqlExecutor } from './Database';

/** The pin editor's unsaved values. Its added photos are rows of `draft_photos`. */
export interface PinDraft {
  pinId: string;
  projectId: string;
  isNew: boolean;
  localDate: string;
  categoryId: CategoryId | null;
  position: Position | null;
  memo: string;
  /** Saved photos and draft photos that saving the draft deletes. */
  removedPhotoIds: string[];
}

export async function upsertPinDraft(sql: SqlExecutor, draft: PinDraft): Promise<void> {
  await sql.execute(
    `INSERT INTO pin_drafts (pin_id, project_id, content) VALUES (?, ?, ?)
     ON CONFLICT (pin_id) DO UPDATE SET content = excluded.content`,
    [draft.pinId, draft.projectId, JSON.stringify(draft)],
  );
}

/** Newest first. */
export async function listPinDrafts(sql: SqlExecutor): Promise<PinDraft[]> {
  const rows = await sql.execute<{ content: string }>(
    'SELECT content FROM pin_drafts ORDER BY rowid DESC',
  );
  return rows.map(row => JSON.parse(row.content) as PinDraft);
}

export async function deletePinDraft(sql: SqlExecutor, pinId: string): Promise<void> {
  await sql.execute('DELETE FROM pin_drafts WHERE pin_id = ?', [pinId]);
}
