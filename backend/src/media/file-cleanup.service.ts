import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Injectable } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import { PeriodicTask } from '../common/periodic-task';
import { DatabaseService } from '../database/database.service';
import { listFilesOlderThan } from './file-system';
import { MediaFilesRepository } from './media-files.repository';
import { MediaStorageService, type Upload } from './media-storage.service';

// Longer than the socket and transaction timeouts, so no request still uses a file of this age.
const ORPHAN_AGE_MS = 15 * 60_000;
const REMOVAL_CONCURRENCY = 32;
const MARKER_NAME_PATTERN = /^projects%2F[\w-]+%2F\w+$/;

@Injectable()
export class FileCleanupService extends PeriodicTask {
  private lastPass = Promise.resolve();
  private isPassScheduled = false;

  constructor(
    private readonly database: DatabaseService,
    private readonly storage: MediaStorageService,
    private readonly files: MediaFilesRepository,
  ) {
    super();
  }

  async runTask(): Promise<void> {
    await this.deletePendingFiles();
    await this.removeOrphanedFiles(Date.now() - ORPHAN_AGE_MS);
  }

  /**
   * Never rejects: the deletion has committed, and the periodic task retries what stays queued.
   * Concurrent callers share the next pass over the queue, so each file is removed once.
   */
  deletePendingFiles(): Promise<void> {
    if (!this.isPassScheduled) {
      this.isPassScheduled = true;
      this.lastPass = this.lastPass.then(() => {
        this.isPassScheduled = false;
        return this.logFailure(() => this.processQueue());
      });
    }
    return this.lastPass;
  }

  /**
   * Ends an upload, whatever its outcome, and never rejects. A stored file without a row keeps its
   * marker: after a lost connection, its transaction may still commit.
   */
  async releaseUpload(upload: Upload): Promise<void> {
    await this.logFailure(async () => {
      if (upload.storedPath && (await this.files.isReferenced(this.database, upload.storedPath))) {
        await this.storage.removeMarker(upload.storedPath);
      } else {
        await rm(upload.path, { force: true });
      }
    });
  }

  /** Removes what uploads that ended before `timeMs` left behind. */
  async removeOrphanedFiles(timeMs: number): Promise<void> {
    const { incomingDirectory, markerDirectory } = this.storage;
    for (const fileName of await listFilesOlderThan(incomingDirectory, timeMs)) {
      await rm(path.join(incomingDirectory, fileName), { force: true });
    }
    for (const markerName of await listFilesOlderThan(markerDirectory, timeMs)) {
      if (!MARKER_NAME_PATTERN.test(markerName)) continue;
      const filePath = decodeURIComponent(markerName);
      if (!(await this.files.isReferenced(this.database, filePath))) {
        await this.storage.removePath(filePath);
      }
      await this.storage.removeMarker(filePath);
    }
  }

  private async processQueue(): Promise<void> {
    const filePaths = await this.files.listPendingDeletions(this.database);
    for (const batch of chunk(filePaths, REMOVAL_CONCURRENCY)) {
      const removedPaths: string[] = [];
      const removePath = async (filePath: string): Promise<void> => {
        await this.storage.removePath(filePath);
        removedPaths.push(filePath);
      };
      await Promise.all(batch.map(filePath => this.logFailure(() => removePath(filePath))));
      await this.files.completeDeletions(this.database, removedPaths);
    }
  }

  private async logFailure(removeFiles: () => Promise<void>): Promise<void> {
    await removeFiles().catch((error: unknown) => {
      this.logger.warn({ err: error }, 'File removal failed and will be retried');
    });
  }
}
