import { basename } from 'node:path';
import type { ShareSheet } from '../../mobile/src/device';
import type { FakeFileSystem } from './FakeFileSystem';
import type { Synchronous } from './FakeProcess';

export interface SharedFile {
  path: string;
  fileName: string;
  mimeType: string;
  /** The contents at the time of sharing. */
  bytes: Buffer;
}

export class FakeShareSheet implements Synchronous<ShareSheet> {
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  shareFile(path: string, mimeType: string): void {
    if (!path.startsWith(this.fileSystem.cacheDirectory)) {
      throw new Error(`Android shares only from the cache directory; path is ${path}`);
    }
    const bytes = Buffer.from(this.fileSystem.readBytes(path));
    this.sharedFiles.push({ path, fileName: basename(path), mimeType, bytes });
  }
}
