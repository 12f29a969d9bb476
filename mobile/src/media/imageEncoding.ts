import { MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITY } from '@ovoo/core';
import { isStorageFullError } from '../database/storageErrors';
import type { ImageResizer, ResizedImage, ResizeOptions } from '../device';
import { RecordError } from '../records/RecordError';

const RESIZE_OPTIONS = {
  photo: { maxEdgePx: MAX_PHOTO_EDGE_PX, quality: PHOTO_JPEG_QUALITY },
  thumbnail: { maxEdgePx: 320, quality: 0.7 },
  // The long edge of an A4 page at 300 dpi.
  page: { maxEdgePx: 3_508, quality: 0.92 },
} satisfies Record<string, ResizeOptions>;

/** Rejects with `image_unreadable` if the file at `sourcePath` cannot be decoded. */
export async function encodeImage(
  imageResizer: ImageResizer,
  sourcePath: string,
  preset: keyof typeof RESIZE_OPTIONS,
): Promise<ResizedImage> {
  try {
    return await imageResizer.resizeImage(sourcePath, RESIZE_OPTIONS[preset]);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    throw new RecordError('image_unreadable', `Image decoding failed: ${String(error)}`);
  }
}
