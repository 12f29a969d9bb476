import { Mutex } from 'async-mutex';
import type { Database, Transaction } from '../database/Database';
import {
  dequeueFileDeletions,
  enqueueFileDeletions,
  listFileDeletions,
} from '../database/fileDeletionRepository';
import type { FileSystem } from '../device';

/** One user's media directory. Parameters named `path` are relative to it. */
export class MediaStore {
  private readonly mediaDirectory: string;
  /** Excludes `deleteQueuedFiles` while `storeFiles` has queued files that it may still keep. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly database: Database,
    private readonly fileSystem: FileSystem,
    userId: string,
  ) {
    this.mediaDirectory = `${fileSystem.storageDirectory}/media/${userId}`;
  }

  getAbsolutePath(path: string): string {
    return `${this.mediaDirectory}/${path}`;
  }

  getFileUri(path: string): Promise<string> {
    return this.fileSystem.getFileUri(this.getAbsolutePath(path));
  }

  /**
   * Moves files into the directory, then runs `writeRow`, which resolves to whether a row refers to
   * them. The files are queued for deletion until that row commits, so process death at any step
   * leaves neither a row without its file nor a file without its row.
   */
  storeFiles(
    sourcePathsByPath: Record<string, string>,
    writeRow: (transaction: Transaction) => Promise<boolean>,
  ): Promise<void> {
    const paths = Object.keys(sourcePathsByPath);
    return this.mutex.runExclusive(async () => {
      await this.database.runTransaction(transaction => enqueueFileDeletions(transaction, paths));
      for (const [path, sourcePath] of Object.entries(sourcePathsByPath)) {
        await this.replaceFile(path, sourcePath);
      }
      await this.database.runTransaction(async transaction => {
        if (await writeRow(transaction)) await dequeueFileDeletions(transaction, paths);
      });
    });
  }

  async replaceFile(path: string, sourcePath: string): Promise<void> {
    await this.fileSystem.createDirectory(this.mediaDirectory);
    await this.fileSystem.deletePath(this.getAbsolutePath(path));
    await this.fileSystem.moveFile(sourcePath, this.getAbsolutePath(path));
  }

  deleteQueuedFiles(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const paths = await listFileDeletions(this.database);
      if (paths.length === 0) return;
      for (const path of paths) await this.fileSystem.deletePath(this.getAbsolutePath(path));
      await dequeueFileDeletions(this.database, paths);
    });
  }
}
