import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { DARK_THEME, LIGHT_THEME, TYPOGRAPHY } from '../../../src/theme';
import { getMobilePath, readMobileFile } from '../projectFiles';
import { listPermissions, MANIFEST_PATH, readXml } from './androidManifest';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/com/ovoo/recorder';

const { application } = readXml(MANIFEST_PATH).manifest;
const appGradle = readMobileFile('android/app/build.gradle');

test("has Ovoo's id, name, version and redirect scheme", () => {
  expect(appGradle).toContain('applicationId "com.ovoo.recorder"');
  expect(appGradle).toContain(`versionName "${version}"`);
  expect(appGradle).toContain(`appAuthRedirectScheme: "${OAUTH_REDIRECT_URI.split(':')[0]}"`);
  expect(readXml(RESOURCE_DIRECTORY, 'values/strings.xml').resources.string['#text']).toBe('Ovoo');
});

test('the activity renders the component that index.js registers', () => {
  const readSource = (className: string) =>
    readMobileFile(SOURCE_DIRECTORY, `${className.slice(1)}.kt`);
  expect(readSource(application.name)).toContain('ReactApplication');
  expect(readSource(application.activity.name)).toContain(`String = "${appName}"`);
  expect(readSource(application.activity.name)).toContain('RNScreensFragmentFactory()');
});

test('requests only the permissions that the app uses', () => {
  const requestedPermissions = listPermissions(MANIFEST_PATH).filter(({ isRemoved }) => !isRemoved);
  expect(requestedPermissions.map(({ name }) => name).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("replaces Notifee's short service with a location service that outlives the task", () => {
  expect(application.service).toEqual({
    name: 'app.notifee.core.ForegroundService',
    exported: 'false',
    foregroundServiceType: 'location',
    stopWithTask: 'false',
    replace: 'android:foregroundServiceType',
  });
});

test('excludes records from cloud backup and device transfer', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const exclusion = { exclude: expect.arrayContaining([{ domain: 'file', path: '.' }]) };
  expect(readXml(RESOURCE_DIRECTORY, 'xml/data_extraction_rules.xml')).toEqual({
    'data-extraction-rules': { 'cloud-backup': exclusion, 'device-transfer': exclusion },
  });
});

test('a release allows no cleartext, checks its configuration and is signed from the environment', () => {
  // The React Native Gradle plugin sets this placeholder to false in a release.
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application).not.toHaveProperty('networkSecurityConfig');
  expect(appGradle).toMatch(/"preReleaseBuild"\) task\.dependsOn\(checkReleaseConfiguration\)/);
  expect(appGradle).toMatch(/release \{\s*signingConfig signingConfigs\.release/);
  expect(appGradle).toContain('storePassword System.getenv("OVOO_KEYSTORE_PASSWORD")');
  expect(appGradle).not.toMatch(/signingConfigs\.debug|debug\.keystore|usesCleartextTraffic/);
});

test('a change to core/ or to a dependency rebuilds the release bundle', () => {
  expect(appGradle).toMatch(
    /"createBundleReleaseJsAndAssets"\) \{\s*task\.inputs\.files\(.*core\/src".*package-lock\.json"/,
  );
});

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
  'every path in %s exists',
  name => {
    const filePath = getMobilePath('android', name);
    const paths = [...readMobileFile(filePath).matchAll(/(?<!\)\.file\()"(\.\.[^"]*)"/g)].map(
      ([, relativePath]) => path.resolve(filePath, '..', relativePath),
    );
    expect(paths).not.toHaveLength(0);
    expect(paths.filter(namedPath => !existsSync(namedPath))).toEqual([]);
  },
);

test('every resource is well-formed and every resource reference resolves', () => {
  const fileNames = readdirSync(getMobilePath(RESOURCE_DIRECTORY), {
    recursive: true,
    encoding: 'utf8',
  });
  const resourceNames = new Set<string>();
  let sourceText = readMobileFile(MANIFEST_PATH);
  for (const fileName of fileNames.filter(name => name.endsWith('.xml'))) {
    const { dir, name } = path.parse(fileName);
    resourceNames.add(`@${dir.split('-')[0]}/${name}`);
    for (const [type, values] of Object.entries(
      readXml(RESOURCE_DIRECTORY, fileName).resources ?? {},
    )) {
      for (const value of [values].flat() as { name: string }[])
        resourceNames.add(`@${type}/${value.name}`);
    }
    sourceText += readMobileFile(RESOURCE_DIRECTORY, fileName);
  }
  expect(sourceText.match(/@\w+\/\w+/g)?.filter(name => !resourceNames.has(name))).toEqual([]);
});

test("has an adaptive icon and a launch screen in the theme's colors", () => {
  const icon = readXml(RESOURCE_DIRECTORY, 'mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon'];
  expect(Object.keys(icon)).toEqual(['background', 'foreground', 'monochrome']);
  expect(application.activity.theme).toBe('@style/LaunchTheme');
  for (const [directory, { colors }] of Object.entries({
    values: LIGHT_THEME,
    'values-night': DARK_THEME,
  })) {
    expect(readXml(RESOURCE_DIRECTORY, directory, 'colors.xml').resources.color).toEqual(
      expect.arrayContaining([
        { name: 'background', '#text': colors.background },
        { name: 'primary', '#text': colors.primary },
      ]),
    );
  }
});

test('bundles a font file for every font family of the theme', () => {
  expect(appGradle).toContain('from file("../../assets/fonts")');
  expect(readdirSync(getMobilePath('assets/fonts'))).toEqual(
    expect.arrayContaining(Object.values(TYPOGRAPHY).map(({ fontFamily }) => `${fontFamily}.otf`)),
  );
});
