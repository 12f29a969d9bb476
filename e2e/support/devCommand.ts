import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { dropDatabase, getMediaDirectory, replaceDatabaseName } from '../../dev/startup/databases';
import {
  getViteCacheDirectory,
  readDevSettings,
  REPOSITORY_DIRECTORY,
} from '../../dev/startup/devSettings';

export interface RunningCommand {
  previewUrl: string;
  apiUrl: string;
  getOutput(): string;
  stop(): Promise<void>;
}

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function generateDatabaseUrl(): string {
  const databaseName = `ovoo_e2e_${randomBytes(8).toString('hex')}`;
  return replaceDatabaseName(readDevSettings().databaseUrl, databaseName);
}

export async function deleteStorage(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getMediaDirectory(databaseUrl), { recursive: true, force: true });
}

/**
 * Runs `npm run` with `scriptArguments` on free ports, and resolves once it has printed its URLs.
 * If it exits first, the error's message holds its exit code and output.
 */
export function startDevCommand(
  scriptArguments: string[],
  environment: Record<string, string>,
): Promise<RunningCommand> {
  const child = spawn('npm', ['run', '--silent', ...scriptArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, PORT: '0', PREVIEW_PORT: '0', ...environment },
    // A process group of its own lets one signal reach npm and its descendants.
    detached: true,
  });
  const closed = once(child, 'close');
  const terminateGroup = (): void => void process.kill(-Number(child.pid));
  process.once('exit', terminateGroup);
  child.once('exit', () => process.off('exit', terminateGroup));

  async function stopCommand(previewUrl: string): Promise<void> {
    if (child.exitCode === null && child.signalCode === null) terminateGroup();
    await closed;
    const cacheDirectory = getViteCacheDirectory(Number(new URL(previewUrl).port));
    await rm(cacheDirectory, { recursive: true, force: true });
  }

  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const [, previewUrl, apiUrl] = /Preview +(http\S+)\n.*(http\S+)\n/.exec(output) ?? [];
        if (!previewUrl || !apiUrl) return;
        resolve({
          previewUrl,
          apiUrl,
          getOutput: () => output,
          stop: () => stopCommand(previewUrl),
        });
      });
    }
    closed.then(() => reject(new Error(`Exit code ${child.exitCode}:\n${output}`)), reject);
  });
}
