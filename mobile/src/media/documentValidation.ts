import {
  detectMimeType,
  type DocumentMimeType,
  MAX_FILE_BYTES,
  SIGNATURE_BYTE_COUNT,
} from '@ovoo/core';
import { RecordError } from '../records/RecordError';
import { encodeImage } from './imageEncoding';
import { type ConversionDevice, convertPdfToImage } from './pdfConversion';

export interface DocumentFileInfo {
  mimeType: DocumentMimeType;
  bytes: number;
}

/** Checks size and signature, and that the file renders. Rejects with a `RecordError` otherwise. */
export async function validateDocumentFile(
  device: ConversionDevice,
  path: string,
): Promise<DocumentFileInfo> {
  const { fileSystem, imageResizer } = device;
  const bytes = await fileSystem.getFileSize(path);
  if (!bytes) throw new RecordError('file_empty', 'The picked file has 0 bytes');
  if (bytes > MAX_FILE_BYTES) {
    throw new RecordError(
      'file_too_large',
      `The picked file has ${bytes} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
  const mimeType = detectMimeType(await fileSystem.readBytes(path, SIGNATURE_BYTE_COUNT));
  if (!mimeType)
    throw new RecordError('file_type_unsupported', 'The file signature is not PDF, JPEG or PNG');

  const renderedPath =
    mimeType === 'application/pdf'
      ? await convertPdfToImage(device, path)
      : (await encodeImage(imageResizer, path, 'thumbnail')).path;
  await fileSystem.deletePath(renderedPath);
  return { mimeType, bytes };
}
