import {
  mediaDeletionResultSchema,
  photoUploadResultSchema,
  type MediaParent,
  type PhotoUpload,
} from '@ovoo/core';
import type { ApiTransport, TransferFile } from './ApiTransport';

export interface MediaApi {
  /** Resolves to the `remoteId`. */
  uploadPhoto(photo: PhotoUpload, file: TransferFile, signal?: AbortSignal): Promise<string>;
  /** The caller verifies the file's size: a captive portal also answers with 200. */
  downloadMedia(remoteId: string, file: TransferFile, signal?: AbortSignal): Promise<void>;
  deleteMedia(remoteId: string, parent: MediaParent, signal?: AbortSignal): Promise<void>;
}

export function createMediaApi(transport: ApiTransport): MediaApi {
  return {
    async uploadPhoto({ id, pinId, takenAt }, file, signal) {
      const response = await transport.uploadFile(
        { path: '/media', fields: { id, pinId, takenAt }, mimeType: 'image/jpeg' },
        file,
        photoUploadResultSchema,
        signal,
      );
      return response.remoteId;
    },
    downloadMedia: (remoteId, file, signal) =>
      transport.downloadFile(`/media/${remoteId}`, file, signal),
    async deleteMedia(remoteId, parent, signal) {
      await transport.requestJson(
        { method: 'DELETE', path: `/media/${remoteId}`, query: parent, signal },
        mediaDeletionResultSchema,
      );
    },
  };
}
