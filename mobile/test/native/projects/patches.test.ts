import { readdirSync } from 'node:fs';
import { getMobilePath, readMobileFile } from '../projectFiles';

describe.each(readdirSync(getMobilePath('../patches')))('%s', fileName => {
  const nameParts = fileName.replace(/\.patch$/, '').split('+');
  const version = nameParts.pop();
  const packageName = nameParts.join('/');

  test('is applied to the installed version', () => {
    expect(JSON.parse(readMobileFile('../node_modules', packageName, 'package.json')).version).toBe(
      version,
    );
    for (const fileDiff of readMobileFile('../patches', fileName)
      .split(/^\+\+\+ b\//m)
      .slice(1)) {
      const [filePath, ...lines] = fileDiff.split('\n');
      const addedLines = lines.filter(line => line.startsWith('+')).map(line => line.slice(1));
      const source = readMobileFile('..', filePath);
      expect(addedLines.filter(line => !source.includes(line))).toEqual([]);
    }
  });

  test('has its reason in the documentation', () => {
    expect(readMobileFile('../docs/mobile-builds.md')).toContain(`| \`${packageName}\``);
  });
});
