import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Configuration } from '../src/config/configuration';

export interface BackendProcess {
  url: string;
  getResidentBytes(): Promise<number>;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

/** Starts a backend in a child process, on the storage of `configuration` and an ephemeral port. */
export async function startBackendProcess(configuration: Configuration): Promise<BackendProcess> {
  const child = fork(path.join(__dirname, 'backend-process-main.ts'), {
    execArgv: ['--conditions=@ovoo/source', '--require', '@swc-node/register'],
  });
  const exit = once(child, 'exit');

  async function requestNumber(message: string | Configuration): Promise<number> {
    child.send(message);
    const reply = await Promise.race([once(child, 'message'), exit.then(() => null)]);
    if (!reply) throw new Error(`The backend process exited with code ${child.exitCode}`);
    return reply[0];
  }

  return {
    url: `http://${configuration.host}:${await requestNumber(configuration)}`,
    getResidentBytes: () => requestNumber('getResidentBytes'),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
