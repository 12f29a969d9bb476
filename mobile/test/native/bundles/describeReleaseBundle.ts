import { readFileSync } from 'node:fs';
import path from 'node:path';
import accounts from '../../../../dev/accounts.json';
import {
  createOutputDirectory,
  getMobilePath,
  runProgram,
  runReactNativeCli,
} from '../projectFiles';

/** Metro transforms about 3,600 modules when its cache is empty. */
const BUILD_TIMEOUT_MS = 900_000;
const HERMES_BYTECODE_SIGNATURE = 'c61fbc03c103191f';
const HERMESC_PATH = getMobilePath(
  '../node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? 'linux64-bin',
  'hermesc',
);
const SHIPPED_PATH_PATTERN = /^(core\/src\/|mobile\/(src\/|assets\/|index\.js$|app\.json$))/;
const DEVELOPMENT_PACKAGE_PATTERN =
  /node_modules\/(react-native-web|maplibre-gl|pdfjs-dist|better-sqlite3|@sqlite\.org)\//;

/** Each platform has its own test file, so that Jest builds the two bundles in parallel. */
export function describeReleaseBundle(platform: 'android' | 'ios') {
  describe(`${platform} release bundle`, () => {
    const outputDirectory = createOutputDirectory();
    const bundlePath = path.join(outputDirectory, 'index.bundle');

    beforeAll(async () => {
      const options = {
        platform,
        dev: 'false',
        // Gradle and Xcode pass the same value, because hermesc replaces the minifier.
        minify: 'false',
        'entry-file': 'index.js',
        'bundle-output': bundlePath,
        'sourcemap-output': `${bundlePath}.map`,
        'assets-dest': outputDirectory,
        'max-workers': '1',
      };
      await runReactNativeCli(
        'bundle',
        ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
      );
    }, BUILD_TIMEOUT_MS);

    test('holds the native adapters and nothing from dev/ or the tests', () => {
      const { sources }: { sources: string[] } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
      );
      const projectPaths = sources
        .filter(source => path.isAbsolute(source) && !source.includes('node_modules'))
        .map(source => path.relative(getMobilePath('..'), source).replaceAll(path.sep, '/'));
      expect(projectPaths).toContain('mobile/src/device/native/createNativeDeviceServices.ts');
      expect(projectPaths.filter(source => !SHIPPED_PATH_PATTERN.test(source))).toEqual([]);
      expect(projectPaths.filter(source => source.includes('.test.'))).toEqual([]);
      expect(sources.filter(source => DEVELOPMENT_PACKAGE_PATTERN.test(source))).toEqual([]);
    });

    test('holds no test login', () => {
      const bundle = readFileSync(bundlePath, 'utf8');
      const credentials = [...accounts.users, ...accounts.administrators].flatMap(
        ({ email, password }) => [email, password],
      );
      expect(credentials.filter(value => bundle.includes(value))).toEqual([]);
    });

    test(
      'compiles to Hermes bytecode',
      async () => {
        const bytecodePath = `${bundlePath}.hbc`;
        // The optimizer accepts the same programs and takes most of the time.
        await runProgram(HERMESC_PATH, [
          '-w',
          '-O0',
          '-emit-binary',
          '-out',
          bytecodePath,
          bundlePath,
        ]);
        expect(readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_SIGNATURE);
      },
      BUILD_TIMEOUT_MS,
    );
  });
}
