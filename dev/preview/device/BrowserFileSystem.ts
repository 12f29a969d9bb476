import * as persistentStore from 'idb-keyval';
import type { FileSystem } from '../../../mobile/src/device';

/**
 * Files are blobs keyed by path, and directories are implied by those paths. Storage is in
 * IndexedDB. The cache is in memory, so every restart empties it, as a phone is allowed to.
 */
export class BrowserFileSystem implements FileSystem {
  readonly storageDirectory = '/storage';
  readonly cacheDirectory = '/cache';
  private readonly cachedBlobs = new Map<string, Blob>();
  private readonly objectUrls = new Map<string, string>();

  createDirectory(): Promise<void> {
    return Promise.resolve();
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.copyFile(sourcePath, destinationPath);
    await this.deletePath(sourcePath);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlob(destinationPath, await this.readBlob(sourcePath));
  }

  async deletePath(path: string): Promise<void> {
    const filePaths = [path, ...(await this.listDescendants(path))];
    for (const filePath of filePaths) {
      this.cachedBlobs.delete(filePath);
      this.revokeObjectUrl(filePath);
    }
    if (!this.isCachePath(path)) await persistentStore.delMany(filePaths);
  }

  async getFileSize(path: string): Promise<number | null> {
    return (await this.findBlob(path))?.size ?? null;
  }

  async readBytes(path: string, maxByteCount?: number): Promise<Uint8Array> {
    const blob = await this.readBlob(path);
    return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(path, new Blob([bytes.slice()]));
  }

  async appendText(path: string, text: string): Promise<void> {
    await this.writeBlob(path, new Blob([(await this.findBlob(path)) ?? '', text]));
  }

  async getFreeSpaceBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async getFileUri(path: string): Promise<string> {
    const objectUrl = this.objectUrls.get(path) ?? URL.createObjectURL(await this.readBlob(path));
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  async readBlob(path: string): Promise<Blob> {
    const blob = await this.findBlob(path);
    if (!blob) throw new Error(`ENOENT: no such file: ${path}`);
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    this.revokeObjectUrl(path);
    if (this.isCachePath(path)) this.cachedBlobs.set(path, blob);
    else await persistentStore.set(path, blob);
  }

  /** Returns the path of a new file in the cache directory. */
  createTemporaryFile(blob: Blob): string {
    const path = `${this.cacheDirectory}/${crypto.randomUUID()}`;
    this.cachedBlobs.set(path, blob);
    return path;
  }

  private isCachePath(path: string): boolean {
    return path.startsWith(this.cacheDirectory);
  }

  private async findBlob(path: string): Promise<Blob | undefined> {
    return this.isCachePath(path) ? this.cachedBlobs.get(path) : persistentStore.get<Blob>(path);
  }

  private async listDescendants(path: string): Promise<string[]> {
    const filePaths = this.isCachePath(path)
      ? [...this.cachedBlobs.keys()]
      : await persistentStore.keys<string>();
    return filePaths.filter(filePath => filePath.startsWith(`${path}/`));
  }

  private revokeObjectUrl(path: string): void {
    const objectUrl = this.objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    this.objectUrls.delete(path);
  }
}
