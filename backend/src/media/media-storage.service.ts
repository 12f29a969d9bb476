import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Configuration } from '../config/configuration';
import { ConfigurationError } from '../config/parse-configuration';
import { flushPath, ignoreMissingPath } from './file-system';

/** A complete, flushed file in `incoming/`. */
export interface Upload {
  path: string;
  /** The client's file name, which never becomes part of a path. */
  originalname: string;
  size: number;
  /** Set by `storeUpload`. */
  storedPath?: string;
}

/**
 * The layout of MEDIA_DIRECTORY:
 * - `incoming/` holds uploads in progress.
 * - `projects/<projectId>/` holds stored files, under random names that are never reused.
 * - `uncommitted/` holds an empty marker for each stored file whose row may not have committed.
 *   Only marked files are candidates for orphan removal, so a backend that is started on the wrong
 *   database cannot delete stored media.
 */
@Injectable()
export class MediaStorageService implements OnModuleInit {
  readonly rootDirectory: string;
  readonly incomingDirectory: string;
  readonly markerDirectory: string;

  constructor(configuration: Configuration) {
    this.rootDirectory = configuration.mediaDirectory;
    this.incomingDirectory = this.resolvePath('incoming');
    this.markerDirectory = this.resolvePath('uncommitted');
  }

  async onModuleInit(): Promise<void> {
    try {
      for (const directory of [
        this.incomingDirectory,
        this.markerDirectory,
        this.resolvePath('projects'),
      ]) {
        await mkdir(directory, { recursive: true, mode: 0o750 });
      }
      await flushPath(this.rootDirectory);
      await this.checkWritable();
    } catch (error) {
      throw new ConfigurationError([
        `MEDIA_DIRECTORY: must be a writable directory (${(error as Error).message})`,
      ]);
    }
  }

  /** Returns the file's relative path once the rename is durable. The caller then commits its row. */
  async storeUpload(upload: Upload, projectId: string): Promise<string> {
    const filePath = `projects/${projectId}/${path.basename(upload.path)}`;
    const projectDirectory = path.dirname(this.resolvePath(filePath));
    upload.storedPath = filePath;
    await writeFile(this.getMarkerPath(filePath), '');
    await mkdir(projectDirectory, { recursive: true });
    await rename(upload.path, this.resolvePath(filePath));
    await Promise.all([projectDirectory, path.dirname(projectDirectory)].map(flushPath));
    return filePath;
  }

  /** Removes a stored file or a project's directory durably. A missing path is not an error. */
  async removePath(filePath: string): Promise<void> {
    const absolutePath = this.resolvePath(filePath);
    await rm(absolutePath, { recursive: true, force: true });
    await flushPath(path.dirname(absolutePath)).catch(ignoreMissingPath);
  }

  async removeMarker(filePath: string): Promise<void> {
    await rm(this.getMarkerPath(filePath), { force: true });
  }

  async checkWritable(): Promise<void> {
    const probePath = path.join(this.incomingDirectory, randomUUID());
    try {
      await writeFile(probePath, 'probe');
    } finally {
      await rm(probePath, { force: true });
    }
  }

  private resolvePath(filePath: string): string {
    return path.join(this.rootDirectory, filePath);
  }

  private getMarkerPath(filePath: string): string {
    return path.join(this.markerDirectory, encodeURIComponent(filePath));
  }
}
