import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileSystem } from '../../mobile/src/device';
import type { FakeDisk } from './FakeDisk';
import type { Synchronous } from './FakeProcess';

/** Real files in the device's temporary directory. */
export class FakeFileSystem implements Synchronous<FileSystem> {
  storageDirectory: string;
  readonly cacheDirectory: string;

  constructor(private readonly disk: FakeDisk) {
    this.storageDirectory = disk.createDirectory('storage');
    this.cacheDirectory = disk.createDirectory('cache');
  }

  createDirectory(path: string): void {
    fs.mkdirSync(path, { recursive: true });
  }

  moveFile(sourcePath: string, destinationPath: string): void {
    if (fs.existsSync(destinationPath)) throw new Error(`EEXIST: ${destinationPath} exists`);
    this.disk.countWrite();
    fs.renameSync(sourcePath, destinationPath);
  }

  copyFile(sourcePath: string, destinationPath: string): void {
    this.allocateSpace();
    fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
  }

  deletePath(path: string): void {
    if (!fs.existsSync(path)) return;
    this.disk.countWrite();
    fs.rmSync(path, { recursive: true });
  }

  getFileSize(path: string): number | null {
    return fs.statSync(path, { throwIfNoEntry: false })?.size ?? null;
  }

  readBytes(path: string, maxByteCount?: number): Uint8Array {
    return new Uint8Array(fs.readFileSync(path).subarray(0, maxByteCount));
  }

  writeBytes(path: string, bytes: Uint8Array): void {
    this.allocateSpace();
    fs.writeFileSync(path, bytes);
  }

  appendText(path: string, text: string): void {
    this.allocateSpace();
    fs.appendFileSync(path, text);
  }

  getFreeSpaceBytes(): number {
    return this.disk.freeSpaceBytes;
  }

  getFileUri(path: string): string {
    return pathToFileURL(path).href;
  }

  /** Returns the path of a new file, as a picker or a renderer would create it. */
  createCacheFile(bytes: Uint8Array, extension: string): string {
    const path = join(this.cacheDirectory, `${randomUUID()}.${extension}`);
    this.writeBytes(path, bytes);
    return path;
  }

  clearCache(): void {
    fs.rmSync(this.cacheDirectory, { recursive: true });
    this.createDirectory(this.cacheDirectory);
  }

  /** Changes the storage path, as an iOS app update does. The app must not be running. */
  relocateStorage(): void {
    const previousDirectory = this.storageDirectory;
    this.storageDirectory = `${previousDirectory}-updated`;
    fs.renameSync(previousDirectory, this.storageDirectory);
  }

  /** Returns the absolute path of every file in app storage. */
  listStoredFiles(): string[] {
    return fs
      .readdirSync(this.storageDirectory, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => join(entry.parentPath, entry.name));
  }

  private allocateSpace(): void {
    if (this.disk.freeSpaceBytes === 0) throw new Error('ENOSPC (No space left on device)');
    this.disk.countWrite();
  }
}
