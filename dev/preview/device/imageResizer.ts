import type { ImageResizer } from '../../../mobile/src/device';
import type { BrowserFileSystem } from './BrowserFileSystem';

export function createImageResizer(fileSystem: BrowserFileSystem): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdgePx, quality }) {
      // Decoding applies the EXIF orientation.
      const bitmap = await createImageBitmap(await fileSystem.readBlob(sourcePath));
      const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) throw new Error(`Cannot allocate a ${width}x${height} canvas`);
      // JPEG has no alpha channel; without a fill, transparent pixels become black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { path: fileSystem.createTemporaryFile(blob), width, height };
    },
  };
}
