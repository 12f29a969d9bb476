import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ApiError, detectMimeType, SIGNATURE_BYTE_COUNT, type DocumentMimeType } from '@ovoo/core';
import sharp from 'sharp';
import type { Upload } from './media-storage.service';

// libvips would keep the descriptors of recently read files open, deleted files included.
sharp.cache(false);

export interface TypedUpload {
  upload: Upload;
  mimeType: DocumentMimeType;
}

/** Takes the type from the leading signature; the declared type and the file name are ignored. */
export async function checkUploadType(
  upload: Upload | undefined,
  acceptedTypes: readonly DocumentMimeType[],
): Promise<TypedUpload> {
  if (!upload) {
    throw new ApiError('validation_failed', 'file: A multipart part with a file name is required');
  }
  if (upload.size === 0) throw new ApiError('media_type_unsupported', 'file: Must not be empty');
  const signature = await buffer(createReadStream(upload.path, { end: SIGNATURE_BYTE_COUNT - 1 }));
  const mimeType = detectMimeType(new Uint8Array(signature));
  if (!mimeType || !acceptedTypes.includes(mimeType)) {
    throw new ApiError(
      'media_type_unsupported',
      `file: The signature must be that of ${acceptedTypes.join(' or ')}`,
    );
  }
  return { upload, mimeType };
}

/** Returns the size as displayed, after EXIF orientation. Reads the header and decodes no pixel. */
export async function readPhotoSize(upload: Upload): Promise<{ width: number; height: number }> {
  try {
    const metadata = await sharp(upload.path, {
      failOn: 'none',
      limitInputPixels: false,
    }).metadata();
    return metadata.autoOrient;
  } catch {
    throw new ApiError('media_type_unsupported', 'file: The JPEG header is corrupt');
  }
}
