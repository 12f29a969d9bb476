// Paths derive from ids and are relative to the user's media directory, whose location can change.
import { DOCUMENT_MIME_TYPES, type DocumentMimeType, FILE_EXTENSIONS } from '@ovoo/core';

export function getPhotoPath(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailPath(photoId: string): string {
  return `${photoId}.thumbnail.jpg`;
}

/** The file as picked, in any image format. */
export function getOriginalPath(photoId: string): string {
  return `${photoId}.original`;
}

export function listPhotoPaths(photoId: string): string[] {
  return [getPhotoPath(photoId), getThumbnailPath(photoId), getOriginalPath(photoId)];
}

export function getDocumentPath(documentId: string, mimeType: DocumentMimeType): string {
  return `${documentId}.${FILE_EXTENSIONS[mimeType]}`;
}

/** A tombstone has no MIME type, so this lists the path for each. */
export function listDocumentPaths(documentId: string): string[] {
  return DOCUMENT_MIME_TYPES.map(mimeType => getDocumentPath(documentId, mimeType));
}
