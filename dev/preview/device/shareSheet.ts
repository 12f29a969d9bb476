import type { ShareSheet } from '../../../mobile/src/device';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** Shares a file by downloading it. */
export function createShareSheet(fileSystem: BrowserFileSystem): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const blob = new Blob([await fileSystem.readBlob(path)], { type: mimeType });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
