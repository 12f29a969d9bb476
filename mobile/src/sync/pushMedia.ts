import type { StoredDocumentVersion } from '../database/documentRepository';
import type { StoredPhoto, StoredPhotoVersion } from '../database/photoRepository';
import { findSyncOp } from '../database/syncOpRepository';
import { encodeImage } from '../media/imageEncoding';
import { getDocumentPath, getOriginalPath, getPhotoPath } from '../records/mediaPaths';
import { RecordError } from '../records/RecordError';
import { DOCUMENT_ENTITY, PHOTO_ENTITY, type SyncedEntity } from '../records/syncedEntities';
import { transferFile } from './fileTransfer';
import { handlePushFailure } from './handlePushFailure';
import { acknowledgeSyncOp } from './mergeVersions';
import { runStage } from './runStage';
import { listDueSyncOps, sendRequest, type SyncCycle } from './syncCycle';

async function requireFile(
  { device, mediaStore }: SyncCycle,
  path: string,
): Promise<{ filePath: string; byteCount: number }> {
  const filePath = mediaStore.getAbsolutePath(path);
  const byteCount = await device.fileSystem.getFileSize(filePath);
  if (!byteCount) throw new RecordError('file_missing', `File ${path} is missing or empty`);
  return { filePath, byteCount };
}

/** Compresses the original again if a power loss truncated the compressed file before its flush. */
async function repairPhotoFile(
  { device, mediaStore }: SyncCycle,
  photo: StoredPhoto,
): Promise<void> {
  const { fileSystem, imageResizer } = device;
  const photoPath = getPhotoPath(photo.id);
  const originalPath = mediaStore.getAbsolutePath(getOriginalPath(photo.id));
  const isIntact =
    (await fileSystem.getFileSize(mediaStore.getAbsolutePath(photoPath))) === photo.bytes;
  if (isIntact || !(await fileSystem.getFileSize(originalPath))) return;
  await mediaStore.replaceFile(
    photoPath,
    (await encodeImage(imageResizer, originalPath, 'photo')).path,
  );
}

async function sendPhoto(cycle: SyncCycle, photo: StoredPhotoVersion): Promise<void> {
  const { id, pinId } = photo;
  if (photo.deleted)
    return sendRequest(cycle, (api, signal) => api.deleteMedia(id, { pinId }, signal));
  await repairPhotoFile(cycle, photo);
  await transferFile(cycle, id, await requireFile(cycle, getPhotoPath(id)), (api, file, signal) =>
    api.uploadPhoto(photo, file, signal),
  );
}

async function sendDocument(cycle: SyncCycle, document: StoredDocumentVersion): Promise<void> {
  const { id, projectId } = document;
  if (document.deleted)
    return sendRequest(cycle, (api, signal) => api.deleteMedia(id, { projectId }, signal));
  const documentFile = await requireFile(cycle, getDocumentPath(id, document.mimeType));
  await transferFile(cycle, id, documentFile, (api, file, signal) =>
    api.uploadDocument(document, file, signal),
  );
}

async function pushMedia<Version extends StoredPhotoVersion | StoredDocumentVersion>(
  cycle: SyncCycle,
  stage: 'photos' | 'documents',
  entity: SyncedEntity<Version>,
  sendVersion: (cycle: SyncCycle, version: Version) => Promise<void>,
): Promise<void> {
  await runStage(cycle, {
    stage,
    items: await listDueSyncOps(cycle, entity.name),
    // A photo backlog can take hours, during which new points and pins must not wait.
    isPreemptible: true,
    async processItem(syncOp) {
      if (!(await findSyncOp(cycle.database, syncOp.id))) return;
      try {
        await sendVersion(cycle, syncOp.payload as Version);
      } catch (error) {
        return handlePushFailure(cycle, [syncOp], error);
      }
      await cycle.database.runTransaction(transaction =>
        acknowledgeSyncOp(transaction, entity, syncOp),
      );
    },
  });
}

export function pushPhotos(cycle: SyncCycle): Promise<void> {
  return pushMedia(cycle, 'photos', PHOTO_ENTITY, sendPhoto);
}

export function pushDocuments(cycle: SyncCycle): Promise<void> {
  return pushMedia(cycle, 'documents', DOCUMENT_ENTITY, sendDocument);
}
