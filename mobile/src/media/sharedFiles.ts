import { truncateCodePoints } from '@ovoo/core';
import { v4 as generateUuid } from 'uuid';
import type { FileSystem } from '../device';

// eslint-disable-next-line no-control-regex -- Control characters are invalid in Windows file names.
const RESERVED_CHARACTERS = /[\u0000-\u001f\\/:*?"<>|]/g;
// 60 code points of 4 bytes, and the extension, fit the 255-byte limit of a file name.
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Ovoo';

function getTemporaryDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

/** Returns an unused path in the cache directory. */
export async function createTemporaryPath(fileSystem: FileSystem): Promise<string> {
  await fileSystem.createDirectory(getTemporaryDirectory(fileSystem));
  return `${getTemporaryDirectory(fileSystem)}/${generateUuid()}`;
}

/** Returns an unused path in the cache directory whose file name is `title` and `extension`. */
export async function createSharedFilePath(
  fileSystem: FileSystem,
  title: string,
  extension: string,
): Promise<string> {
  const safeTitle = title
    .normalize('NFC')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateCodePoints(safeTitle, MAX_BASE_NAME_LENGTH).trim() || DEFAULT_BASE_NAME;
  const directory = await createTemporaryPath(fileSystem);
  await fileSystem.createDirectory(directory);
  return `${directory}/${baseName}.${extension}`;
}

/** A receiving app can read a file after the share sheet closes, so this runs only at launch and sign-in. */
export function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getTemporaryDirectory(fileSystem));
}
