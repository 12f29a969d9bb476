import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export function getMobilePath(...segments: string[]) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readMobileFile(...segments: string[]) {
  return readFileSync(getMobilePath(...segments), 'utf8');
}

/** The directory is deleted after the tests of the enclosing block. */
export function createOutputDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'ovoo-build-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs a program in mobile/ and rejects with its output if it fails. */
export function runProgram(program: string, programArguments: string[], environment = {}) {
  return promisify(execFile)(program, programArguments, {
    cwd: getMobilePath(),
    env: { ...process.env, NODE_ENV: undefined, ...environment },
    maxBuffer: 64 * 1024 * 1024,
  });
}

export function runReactNativeCli(...cliArguments: string[]) {
  return runProgram(process.execPath, ['../node_modules/react-native/cli.js', ...cliArguments]);
}
