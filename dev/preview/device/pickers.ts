import type { DocumentPicker, ImagePicker } from '../../../mobile/src/device';
import type { SettingsState } from '../simulator/settings';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** Resolves to an empty array on cancellation. */
function selectFiles(attributes: { accept: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), attributes, {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

export function createImagePicker(
  fileSystem: BrowserFileSystem,
  settings: SettingsState,
): ImagePicker {
  return {
    async pickImages(source, selectionLimit) {
      const isCamera = source === 'camera';
      if (!settings.getState()[isCamera ? 'isCameraAllowed' : 'isGalleryAllowed']) {
        return { status: 'permission_denied' };
      }
      const multiple = !isCamera && selectionLimit > 1;
      const files = await selectFiles({ accept: 'image/*', multiple });
      if (files.length === 0) return { status: 'cancelled' };
      const images = files.map(file => ({
        path: fileSystem.createTemporaryFile(file),
        takenAtMs: isCamera ? null : file.lastModified,
      }));
      return { status: 'picked', images };
    },
  };
}

export function createDocumentPicker(fileSystem: BrowserFileSystem): DocumentPicker {
  return {
    async pickDocument(mimeTypes) {
      const [file] = await selectFiles({ accept: mimeTypes.join(',') });
      return file ? { path: fileSystem.createTemporaryFile(file), fileName: file.name } : null;
    },
  };
}
