import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createOutputDirectory, runProgram } from '../projectFiles';

const configurationPath = path.join(createOutputDirectory(), '.env.production');

function checkFile(filePath: string) {
  return runProgram(process.execPath, ['scripts/checkReleaseConfiguration.js'], {
    ENVFILE: filePath,
  });
}

function checkConfiguration(text: string) {
  writeFileSync(configurationPath, text);
  return checkFile(configurationPath);
}

test.each([
  'API_URL=https://ovoo.example',
  'API_URL="https://ovoo.example/"\r\nMAPBOX_ACCESS_TOKEN=pk.office\r\nSENTRY_DSN=\r\n',
])('a release build accepts %j', async text => {
  expect((await checkConfiguration(text)).stderr).toBe('');
});

test.each([
  ['API_URL=http://ovoo.example', 'API_URL must be an https:// URL'],
  ['API_URL=ovoo.example', 'API_URL must be an https:// URL'],
  ['API_URL=https://', 'API_URL must be an https:// URL'],
  ['# API_URL=https://ovoo.example', 'API_URL must be an https:// URL'],
  ['API_URL=https://ovoo.example # production', 'comment after a value'],
  ['API_URL=https://ovoo.example\nMAPBOX_ACCESS_TOKEN=sk.secret', 'must be a public token'],
])('a release build refuses %j', async (text, expectedMessage) => {
  await expect(checkConfiguration(text)).rejects.toThrow(expectedMessage);
});

test('a release build refuses a missing file and the development example', async () => {
  await expect(checkFile('.env.missing')).rejects.toThrow('does not exist');
  await expect(checkFile('.env.example')).rejects.toThrow('received "http://localhost:3001"');
});
