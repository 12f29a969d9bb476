import { open, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/** Flushes a file's contents or a directory's entries to the storage device. */
export async function flushPath(absolutePath: string): Promise<void> {
  const handle = await open(absolutePath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function ignoreMissingPath(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

/** Returns the names of the files in `directory` that were last modified before `timeMs`. */
export async function listFilesOlderThan(directory: string, timeMs: number): Promise<string[]> {
  const fileNames: string[] = [];
  for (const fileName of await readdir(directory)) {
    const status = await stat(path.join(directory, fileName)).catch(ignoreMissingPath);
    if (status?.isFile() && status.mtimeMs < timeMs) fileNames.push(fileName);
  }
  return fileNames;
}
