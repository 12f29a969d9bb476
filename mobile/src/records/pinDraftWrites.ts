import {
  getNextUpdatedAt,
  type Pin,
  pinFieldsSchema,
  removeUnstorableCharacters,
} from '@ovoo/core';
import { isEqual } from 'es-toolkit';
import type { SqlExecutor, Transaction } from '../database/Database';
import { deleteDraftPhotos } from '../database/draftPhotoRepository';
import { enqueueFileDeletions } from '../database/fileDeletionRepository';
import { listPhotoRows, photoTable } from '../database/photoRepository';
import { deletePinDraft, type PinDraft } from '../database/pinDraftRepository';
import { pinTable } from '../database/pinRepository';
import { listPhotoPaths } from './mediaPaths';
import { requireProject } from './projectWrites';
import { RecordError } from './RecordError';
import { PHOTO_ENTITY, PIN_ENTITY, writeLocalVersion } from './syncedEntities';

/** Resolves to null for a new pin. Rejects with `record_deleted` if the pin or project is deleted. */
export async function findEditedPin(sql: SqlExecutor, draft: PinDraft): Promise<Pin | null> {
  await requireProject(sql, draft.projectId);
  const pin = await pinTable.findVersion(sql, draft.pinId);
  if (pin?.deleted) throw new RecordError('record_deleted', `Pin ${draft.pinId} is deleted`);
  return pin;
}

async function commitDraftPhotos(
  transaction: Transaction,
  { pinId, removedPhotoIds }: PinDraft,
  nowMs: number,
): Promise<void> {
  const updatedAt = new Date(nowMs).toISOString();
  for (const { id } of await listPhotoRows(transaction, [pinId])) {
    if (removedPhotoIds.includes(id)) {
      await writeLocalVersion(
        transaction,
        PHOTO_ENTITY,
        { id, pinId, deleted: true, updatedAt },
        nowMs,
      );
    }
  }
  for (const photo of await deleteDraftPhotos(transaction, pinId)) {
    if (removedPhotoIds.includes(photo.id)) {
      await enqueueFileDeletions(transaction, listPhotoPaths(photo.id));
    } else {
      await writeLocalVersion(transaction, PHOTO_ENTITY, { ...photo, deleted: false }, nowMs);
      await photoTable.markFileStored(transaction, photo.id);
    }
  }
}

/** Stores the pin, its photo changes and their SyncOps, and deletes the draft. */
export async function commitPinDraft(
  transaction: Transaction,
  draft: PinDraft,
  nowMs: number,
): Promise<Pin> {
  const fields = pinFieldsSchema.parse({
    ...draft.position,
    categoryId: draft.categoryId,
    memo: removeUnstorableCharacters(draft.memo),
  });
  const storedPin = await findEditedPin(transaction, draft);
  const now = new Date(nowMs).toISOString();
  let pin: Pin = storedPin
    ? { ...storedPin, ...fields }
    : {
        ...fields,
        id: draft.pinId,
        projectId: draft.projectId,
        localDate: draft.localDate,
        createdAt: now,
        updatedAt: now,
        deleted: false,
      };

  // A save that changes only photos keeps `updatedAt`, so it cannot overwrite another phone's edit.
  if (!isEqual(pin, storedPin)) {
    if (storedPin) pin = { ...pin, updatedAt: getNextUpdatedAt(storedPin.updatedAt, nowMs) };
    await writeLocalVersion(transaction, PIN_ENTITY, pin, nowMs);
  }
  await commitDraftPhotos(transaction, draft, nowMs);
  await deletePinDraft(transaction, draft.pinId);
  return pin;
}
