import { filetypemime } from 'magic-bytes.js';
import { MAX_TITLE_LENGTH } from './limits';
import { removeUnstorableCharacters, truncateCodePoints } from './text';

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type DocumentMimeType = (typeof DOCUMENT_MIME_TYPES)[number];

export const FILE_EXTENSIONS: Record<DocumentMimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** The number of leading bytes that `detectMimeType` needs. */
export const SIGNATURE_BYTE_COUNT = 32;

/** Returns null when the signature is not that of a PDF, JPEG or PNG file. */
export function detectMimeType(leadingBytes: Uint8Array): DocumentMimeType | null {
  const detectedTypes = filetypemime(leadingBytes);
  return DOCUMENT_MIME_TYPES.find(mimeType => detectedTypes.includes(mimeType)) ?? null;
}

/** Returns the composed file name without its extension; empty when nothing else remains. */
export function deriveDocumentTitle(fileName: string): string {
  const baseName = removeUnstorableCharacters(fileName)
    .normalize('NFC')
    .replace(/\.(pdf|jpe?g|png)$/i, '');
  return truncateCodePoints(baseName.trim(), MAX_TITLE_LENGTH);
}
