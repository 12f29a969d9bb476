import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Environment } from '../../../src/config/parse-configuration';
import { waitUntil } from '../../wait-until';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../../../..');

export interface ProductionProcess {
  url: string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number>;
}

function getProcessOptions(environment: Environment) {
  return { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, ...environment } };
}

/** Resolves to the standard output. Rejects with `code` and `stderr` when the command fails. */
export async function runCommand(
  [file, ...commandArguments]: string[],
  environment: Environment = {},
  input?: string,
): Promise<string> {
  const result = promisify(execFile)(file, commandArguments, getProcessOptions(environment));
  result.child.stdin.end(input);
  return (await result).stdout;
}

/** Runs `npm start`. Rejects with the exit code and the output if the process ends before it listens. */
export async function startProductionProcess(environment: Environment): Promise<ProductionProcess> {
  const child = spawn('npm', ['start', '--silent'], getProcessOptions(environment));
  let output = '';
  let isClosed = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  const closed = once(child, 'close').finally(() => (isClosed = true));
  const findUrl = () => /Listening on ([^"]+)"/.exec(output)?.[1];

  async function stop(): Promise<number> {
    child.kill('SIGTERM');
    return (await closed)[0];
  }

  await waitUntil(() => isClosed || findUrl()).catch(stop);
  if (isClosed) throw new Error(`Exit code ${child.exitCode}: ${output}`);
  return { url: findUrl(), stop };
}
