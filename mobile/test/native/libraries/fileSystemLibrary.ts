// react-native-fs over a temporary directory, with the failures of its Android implementation.
import { existsSync, mkdirSync, mkdtempSync, promises as fs, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

const containerDirectory = mkdtempSync(`${tmpdir()}/ovoo-container-`);
afterAll(() => rmSync(containerDirectory, { recursive: true }));

export const DocumentDirectoryPath = `${containerDirectory}/Documents`;
export const CachesDirectoryPath = `${containerDirectory}/Caches`;
[DocumentDirectoryPath, CachesDirectoryPath].forEach(path => mkdirSync(path));

export const { appendFile, readdir, readFile, stat, writeFile } = fs;
export const mkdir = jest.fn((path: string) => fs.mkdir(path, { recursive: true }));
export const moveFile = jest.fn((from: string, into: string) => fs.rename(from, into));
export const copyFile = (from: string, into: string) => fs.copyFile(from, into);
export const exists = async (path: string) => existsSync(path);
export const unlink = jest.fn((path: string) => fs.rm(path, { recursive: true }));
export const getFSInfo = async () => ({ freeSpace: 8e9, freeSpaceEx: 1 });
export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

export async function read(path: string, length: number, position: number, encoding: 'base64') {
  const bytes = await fs.readFile(path);
  if (bytes.length === 0) throw new Error('Base64.encodeToString received the length -1');
  return bytes.subarray(position, position + length).toString(encoding);
}
