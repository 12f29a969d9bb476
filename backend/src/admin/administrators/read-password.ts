import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';

async function promptPassword(): Promise<string> {
  // A terminal interface without an output stream echoes nothing.
  const terminal = createInterface({ input: process.stdin, terminal: true, historySize: 0 });
  const lines: string[] = [];
  process.stderr.write('Password: ');
  for await (const line of terminal) {
    if (lines.push(line) === 2) break;
    process.stderr.write('\nRepeat the password: ');
  }
  terminal.close();
  process.stderr.write('\n');
  const [password, confirmation] = lines;
  if (confirmation === undefined) throw new Error('Cancelled');
  if (password !== confirmation) throw new Error('password: The two entries differ');
  return password;
}

/** Prompts on a terminal; otherwise reads standard input, less its final line break. */
export async function readPassword(): Promise<string> {
  return process.stdin.isTTY ? promptPassword() : (await text(process.stdin)).replace(/\r?\n$/, '');
}
