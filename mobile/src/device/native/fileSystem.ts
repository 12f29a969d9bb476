import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystem } from '../files';
import { convertPathToUri } from './fileUri';

/** A moved file keeps its iOS protection class, and sync reads files while the phone is locked. */
const FILE_OPTIONS = {
  NSFileProtectionKey: 'NSFileProtectionCompleteUntilFirstUserAuthentication',
};

async function readBytes(path: string, maxByteCount?: number): Promise<Uint8Array> {
  // On Android, `read` rejects for an empty file.
  const isPartialRead = maxByteCount !== undefined && (await fs.stat(path)).size > maxByteCount;
  return toByteArray(
    await (isPartialRead ? fs.read(path, maxByteCount, 0, 'base64') : fs.readFile(path, 'base64')),
  );
}

export const fileSystem: FileSystem = {
  storageDirectory: `${fs.DocumentDirectoryPath}/records`,
  cacheDirectory: fs.CachesDirectoryPath,
  createDirectory: path => fs.mkdir(path, { ...FILE_OPTIONS, NSURLIsExcludedFromBackupKey: true }),
  moveFile: (sourcePath, destinationPath) => fs.moveFile(sourcePath, destinationPath, FILE_OPTIONS),
  copyFile: (sourcePath, destinationPath) => fs.copyFile(sourcePath, destinationPath, FILE_OPTIONS),
  async deletePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      if (await fs.exists(path)) throw error;
    }
  },
  getFileSize: async path => ((await fs.exists(path)) ? (await fs.stat(path)).size : null),
  readBytes,
  writeBytes: (path, bytes) => fs.writeFile(path, fromByteArray(bytes), 'base64'),
  appendText: (path, text) => fs.appendFile(path, text, 'utf8'),
  getFreeSpaceBytes: async () => (await fs.getFSInfo()).freeSpace,
  getFileUri: path => Promise.resolve(convertPathToUri(path)),
};
