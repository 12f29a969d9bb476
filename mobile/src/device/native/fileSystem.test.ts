import * as fs from '@dr.pogodin/react-native-fs';
import { fileSystem } from './fileSystem';

const directory = `${fileSystem.storageDirectory}/media`;
const path = `${directory}/여행 #1 100%.bin`;

beforeEach(() => fileSystem.createDirectory(directory));
afterEach(() => fileSystem.deletePath(directory));

test('writes and reads every byte value, whole or as a prefix', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => 255 - index);
  await fileSystem.writeBytes(path, bytes);
  expect(await fileSystem.readBytes(path)).toEqual(bytes);
  expect(await fileSystem.readBytes(path, 4)).toEqual(bytes.slice(0, 4));
  expect(await fileSystem.readBytes(path, 1000)).toEqual(bytes);
});

test('reads the prefix of an empty file, which Android rejects', async () => {
  await fileSystem.writeBytes(path, new Uint8Array());
  expect(await fileSystem.readBytes(path, 16)).toHaveLength(0);
});

test('appends UTF-8 text and reports the size in bytes, or null for a missing file', async () => {
  expect(await fileSystem.getFileSize(path)).toBeNull();
  await fileSystem.appendText(path, 'Ө');
  await fileSystem.appendText(path, '점');
  expect(await fileSystem.getFileSize(path)).toBe(5);
});

test('a deletion fails only if the path still exists', async () => {
  await fileSystem.deletePath(path);
  await fileSystem.appendText(path, 'text');
  jest.mocked(fs.unlink).mockRejectedValueOnce(new Error('EACCES'));
  await expect(fileSystem.deletePath(path)).rejects.toThrow('EACCES');
});

test('a moved file stays readable while an iPhone is locked', async () => {
  const sourcePath = `${fileSystem.cacheDirectory}/picked`;
  await fileSystem.appendText(sourcePath, 'text');
  await fileSystem.moveFile(sourcePath, path);
  expect(await fileSystem.getFileSize(path)).toBe(4);
  expect(fs.moveFile).toHaveBeenCalledWith(sourcePath, path, {
    NSFileProtectionKey: 'NSFileProtectionCompleteUntilFirstUserAuthentication',
  });
});

test('a file URI keeps reserved and non-ASCII characters in its path', async () => {
  const { protocol, pathname } = new URL(await fileSystem.getFileUri(path));
  expect([protocol, decodeURIComponent(pathname)]).toEqual(['file:', path]);
});
