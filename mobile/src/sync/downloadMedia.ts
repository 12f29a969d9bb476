import { sortBy } from 'es-toolkit';
import { NetworkError } from '../api';
import { documentTable, listDownloadableDocuments } from '../database/documentRepository';
import { listDownloadablePhotos, photoTable } from '../database/photoRepository';
import { encodeImage } from '../media/imageEncoding';
import { createTemporaryPath } from '../media/sharedFiles';
import { getDocumentPath, getPhotoPath, getThumbnailPath } from '../records/mediaPaths';
import { isCycleEndingFailure } from './failureClassification';
import { transferFile } from './fileTransfer';
import { runStage } from './runStage';
import type { SyncCycle } from './syncCycle';

interface RemoteFile {
  id: string;
  bytes: number;
}

/** Moves a verified file into the media directory and marks its record as downloaded. */
type StoreDownload<File> = (file: File, downloadedPath: string) => Promise<void>;

async function downloadFile<File extends RemoteFile>(
  cycle: SyncCycle,
  remoteFile: File,
  storeDownload: StoreDownload<File>,
): Promise<void> {
  const { fileSystem } = cycle.device;
  const { id, bytes } = remoteFile;
  const filePath = await createTemporaryPath(fileSystem);
  try {
    await transferFile(cycle, id, { filePath, byteCount: bytes }, (api, file, signal) =>
      api.downloadMedia(id, file, signal),
    );
    const downloadedBytes = await fileSystem.getFileSize(filePath);
    if (downloadedBytes !== bytes)
      throw new NetworkError(`Download of ${id} has ${downloadedBytes} bytes; expected ${bytes}`);
    await storeDownload(remoteFile, filePath);
  } catch (error) {
    // Also for a local error: on full storage, the uploads that free space must still run.
    cycle.downloadBackoff.recordFailure(id);
    if (isCycleEndingFailure(error)) throw error;
  } finally {
    await fileSystem.deletePath(filePath);
  }
}

function downloadFiles<File extends RemoteFile>(
  cycle: SyncCycle,
  stage: 'documentDownload' | 'photoDownload',
  files: File[],
  storeDownload: StoreDownload<File>,
): Promise<void> {
  const { downloadBackoff } = cycle;
  const dueFiles = files.filter(file => downloadBackoff.getRemainingDelayMs(file.id) === 0);
  return runStage(cycle, {
    stage,
    items: sortBy(dueFiles, [file => downloadBackoff.getFailureCount(file.id)]),
    isPreemptible: true,
    processItem: file => downloadFile(cycle, file, storeDownload),
  });
}

export async function downloadDocuments(
  cycle: SyncCycle,
  { includeRetries }: { includeRetries: boolean },
): Promise<void> {
  const documents = (await listDownloadableDocuments(cycle.database)).filter(
    ({ id }) => includeRetries || cycle.downloadBackoff.getFailureCount(id) === 0,
  );
  await downloadFiles(cycle, 'documentDownload', documents, ({ id, mimeType }, downloadedPath) =>
    cycle.mediaStore.storeFiles({ [getDocumentPath(id, mimeType)]: downloadedPath }, transaction =>
      documentTable.markFileStored(transaction, id),
    ),
  );
}

export async function downloadPhotos(cycle: SyncCycle): Promise<void> {
  const photos = await listDownloadablePhotos(cycle.database);
  await downloadFiles(cycle, 'photoDownload', photos, async ({ id }, downloadedPath) => {
    const thumbnail = await encodeImage(cycle.device.imageResizer, downloadedPath, 'thumbnail');
    await cycle.mediaStore.storeFiles(
      { [getPhotoPath(id)]: downloadedPath, [getThumbnailPath(id)]: thumbnail.path },
      transaction => photoTable.markFileStored(transaction, id),
    );
  });
}
