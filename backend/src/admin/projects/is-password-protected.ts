import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

const WORKER_PATH = path.join(__dirname, '../../../workers/check-pdf-password.mjs');
const PARSE_TIMEOUT_MS = 20_000;

/**
 * Returns whether the file is a PDF that needs a password to open; false after `timeoutMs`. It is
 * parsed in a worker thread, because a corrupt 20 MiB file would block the event loop for a minute.
 */
export async function isPasswordProtected(
  filePath: string,
  timeoutMs = PARSE_TIMEOUT_MS,
): Promise<boolean> {
  const bytes = await readFile(filePath);
  // The trailer, which holds this key, is neither compressed nor encrypted.
  if (!bytes.includes('/Encrypt')) return false;
  const worker = new Worker(WORKER_PATH, { workerData: bytes, execArgv: [] });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const [requiresPassword] = (await once(worker, 'message', { signal })) as [boolean];
    return requiresPassword;
  } catch (error) {
    if (signal.aborted) return false;
    throw error;
  } finally {
    await worker.terminate();
  }
}
