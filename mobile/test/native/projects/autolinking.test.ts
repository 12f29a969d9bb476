import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import {
  createOutputDirectory,
  getMobilePath,
  readMobileFile,
  runReactNativeCli,
} from '../projectFiles';
import { listPermissions, MANIFEST_PATH } from './androidManifest';

interface LinkedLibrary {
  name: string;
  root: string;
  platforms: { android: { sourceDir: string }; ios: { podspecPath: string } };
}

const outputDirectory = createOutputDirectory();
let libraries: LinkedLibrary[];

beforeAll(async () => {
  libraries = Object.values(JSON.parse((await runReactNativeCli('config')).stdout).dependencies);
});

function hasNativeCode(packageName: string) {
  return ['node_modules', '../node_modules'].some(directory =>
    ['android', 'ios', 'apple'].some(platform =>
      existsSync(getMobilePath(directory, packageName, platform)),
    ),
  );
}

test('every dependency with native code is linked on both platforms', () => {
  expect(libraries.map(({ name }) => name).sort()).toEqual(
    Object.keys(dependencies).filter(hasNativeCode).sort(),
  );
  const linkedPaths = libraries.flatMap(({ platforms }) => [
    platforms.android.sourceDir,
    platforms.ios.podspecPath,
  ]);
  expect(linkedPaths.filter(linkedPath => !existsSync(linkedPath))).toEqual([]);
});

test('the app requests or removes every permission that a library declares', () => {
  const libraryPermissions = libraries
    .map(({ platforms }) => path.join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(listPermissions)
    .map(({ name }) => name);
  expect(libraryPermissions).toContain('WRITE_EXTERNAL_STORAGE');
  expect(listPermissions(MANIFEST_PATH).map(({ name }) => name)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('every library script that Gradle applies exists', () => {
  const references = [
    ...readMobileFile('android/app/build.gradle').matchAll(/project\(":(.+?)"\)\.file\("(.+?)"\)/g),
  ];
  const scriptPaths = references.flatMap(([, projectName, scriptName]) =>
    libraries
      .filter(({ name }) => name.replace('@', '').replace('/', '_') === projectName)
      .map(({ platforms }) => path.join(platforms.android.sourceDir, scriptName)),
  );
  expect(scriptPaths.filter(existsSync).map(scriptPath => path.basename(scriptPath))).toEqual([
    'dotenv.gradle',
    'sentry.gradle',
  ]);
});

test('codegen writes the specification of every library for both platforms', async () => {
  await runReactNativeCli('codegen', '--platform', 'all', '--outputPath', outputDirectory);
  const specificationNames: string[] = libraries.flatMap(
    ({ root }) => JSON.parse(readMobileFile(root, 'package.json')).codegenConfig?.name ?? [],
  );
  expect(specificationNames).toContain('OPSQLiteSpec');
  for (const directory of ['android', 'build/generated/ios']) {
    const generatedPaths = readdirSync(path.join(outputDirectory, directory), {
      recursive: true,
    }).join('\n');
    expect(specificationNames.filter(name => !generatedPaths.includes(name))).toEqual([]);
  }
}, 180_000);
