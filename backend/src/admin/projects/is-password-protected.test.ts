import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_FILE_BYTES } from '@ovoo/core';
import { isPasswordProtected } from './is-password-protected';

test('the check of a corrupt file that takes minutes to parse ends at its timeout', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'ovoo-pdf-'));
  const filePath = path.join(directory, 'corrupt.pdf');
  await writeFile(filePath, '%PDF-1.7\n/Encrypt'.padEnd(MAX_FILE_BYTES, 'x'));
  try {
    expect(await isPasswordProtected(filePath, 500)).toBe(false);
  } finally {
    await rm(directory, { recursive: true });
  }
});
