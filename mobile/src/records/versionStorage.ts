// Stores local edits and pulled versions alike. Storing a tombstone removes the record's content,
// children, files and queued uploads in the same transaction.
import type { PinVersion, ProjectVersion } from '@ovoo/core';
import type { Transaction } from '../database/Database';
import {
  documentTable,
  listDocumentRows,
  type StoredDocumentVersion,
} from '../database/documentRepository';
import { deleteDraftPhotos } from '../database/draftPhotoRepository';
import { enqueueFileDeletions } from '../database/fileDeletionRepository';
import { listPhotoRows, photoTable, type StoredPhotoVersion } from '../database/photoRepository';
import { deletePinDraft, listPinDrafts } from '../database/pinDraftRepository';
import { listPinMarkers, upsertPin } from '../database/pinRepository';
import { projectTable } from '../database/projectRepository';
import { deleteSyncOps } from '../database/syncOpRepository';
import { deleteTrack } from '../track/trackStorage';
import { listDocumentPaths, listPhotoPaths } from './mediaPaths';

export async function discardPinDraft(transaction: Transaction, pinId: string): Promise<void> {
  const draftPhotos = await deleteDraftPhotos(transaction, pinId);
  await enqueueFileDeletions(
    transaction,
    draftPhotos.flatMap(photo => listPhotoPaths(photo.id)),
  );
  await deletePinDraft(transaction, pinId);
}

export async function storePhotoVersion(
  transaction: Transaction,
  photo: StoredPhotoVersion,
): Promise<void> {
  await photoTable.upsertVersion(transaction, photo);
  if (!photo.deleted) return;
  await deleteSyncOps(transaction, 'entity_id', photo.id);
  await enqueueFileDeletions(transaction, listPhotoPaths(photo.id));
}

export async function storeDocumentVersion(
  transaction: Transaction,
  document: StoredDocumentVersion,
): Promise<void> {
  await documentTable.upsertVersion(transaction, document);
  if (!document.deleted) return;
  await deleteSyncOps(transaction, 'entity_id', document.id);
  await enqueueFileDeletions(transaction, listDocumentPaths(document.id));
}

export async function storePinVersion(transaction: Transaction, pin: PinVersion): Promise<void> {
  await upsertPin(transaction, pin);
  if (!pin.deleted) return;
  const { id: pinId, updatedAt } = pin;
  await deleteSyncOps(transaction, 'pin_id', pinId);
  await discardPinDraft(transaction, pinId);
  for (const { id } of await listPhotoRows(transaction, [pinId])) {
    await storePhotoVersion(transaction, { id, pinId, deleted: true, updatedAt });
  }
}

export async function storeProjectVersion(
  transaction: Transaction,
  project: ProjectVersion,
): Promise<void> {
  await projectTable.upsertVersion(transaction, project);
  if (!project.deleted) return;
  const { id: projectId, updatedAt } = project;
  await deleteSyncOps(transaction, 'project_id', projectId);
  await deleteTrack(transaction, projectId);
  for (const draft of await listPinDrafts(transaction)) {
    if (draft.projectId === projectId) await discardPinDraft(transaction, draft.pinId);
  }
  for (const { id } of await listPinMarkers(transaction, projectId)) {
    await storePinVersion(transaction, { id, projectId, deleted: true, updatedAt });
  }
  for (const { id } of await listDocumentRows(transaction, { projectId })) {
    await storeDocumentVersion(transaction, { id, projectId, deleted: true, updatedAt });
  }
}
