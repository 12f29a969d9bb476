import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import plist from 'plist';
import sharp from 'sharp';
import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { TYPOGRAPHY } from '../../../src/theme';
import { getMobilePath, readMobileFile, runProgram } from '../projectFiles';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef: string;
  files: string[];
  shellScript: string;
  buildSettings: Record<string, string>;
}

const info = plist.parse(readMobileFile('ios/Ovoo/Info.plist'));
const podfile = readMobileFile('ios/Podfile');
const projectText = readMobileFile('ios/Ovoo.xcodeproj/project.pbxproj');
const objects = parseProject(projectText).objects as unknown as Record<string, ProjectObject>;

function listObjects(type: string) {
  return Object.values(objects).filter(({ isa }) => isa === type);
}

function listBuildPhaseFiles(type: string) {
  return listObjects(type)[0].files.map(id => objects[objects[id].fileRef].name);
}

const targetSettings = listObjects('XCBuildConfiguration')
  .map(({ buildSettings }) => buildSettings)
  .filter(settings => 'PRODUCT_NAME' in settings);

test("has Ovoo's id, name, version and URL scheme", () => {
  const identity = { PRODUCT_BUNDLE_IDENTIFIER: 'com.ovoo.recorder', MARKETING_VERSION: version };
  expect(targetSettings).toMatchObject([identity, identity]);
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Ovoo',
    CFBundleURLTypes: [{ CFBundleURLSchemes: [OAUTH_REDIRECT_URI.split(':')[0]] }],
  });
});

test('every object id and path in the project and its scheme resolves', () => {
  const scheme = readMobileFile('ios/Ovoo.xcodeproj/xcshareddata/xcschemes/Ovoo.xcscheme');
  expect((projectText + scheme).match(/\b[0-9A-F]{24}\b/g)?.filter(id => !objects[id])).toEqual([]);
  const paths = [
    // `pod install` and the build create the excluded files.
    ...listObjects('PBXFileReference')
      .map(file => file.path ?? '')
      .filter(name => !/Pods-Ovoo|\.app$/.test(name)),
    ...targetSettings.flatMap(settings => [
      settings.INFOPLIST_FILE,
      settings.SWIFT_OBJC_BRIDGING_HEADER,
    ]),
    ...[...projectText.matchAll(/\$(SRCROOT|REACT_NATIVE_PATH)\/([\w./-]+)/g)].map(
      ([, root, name]) => (root === 'SRCROOT' ? name : `../../node_modules/react-native/${name}`),
    ),
    ...[...projectText.matchAll(/\$SENTRY_DIRECTORY\/([\w./-]+)/g)].map(([, name]) =>
      path.join(require.resolve('@sentry/react-native/package.json'), '..', name),
    ),
  ];
  expect(paths).toContain('../scripts/checkReleaseConfiguration.js');
  expect(paths.filter(name => !existsSync(getMobilePath('ios', name)))).toEqual([]);
});

test('adopts the scene life cycle and renders the component that index.js registers', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ],
  });
  expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual([
    'AppDelegate.swift',
    'SceneDelegate.swift',
  ]);
  expect(readMobileFile('ios/Ovoo/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

test('runs in the background only for location and keeps App Transport Security on', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test.each([
  ['ko', /[가-힣]/],
  ['mn', /[а-яөү]/],
])('has every usage description in %s', (locale, script) => {
  const strings = readMobileFile(`ios/Ovoo/${locale}.lproj/InfoPlist.strings`);
  const translations = new Map(
    [...strings.matchAll(/^"(\w+)" = "([^"]+)";$/gm)].map(([, key, text]) => [key, text]),
  );
  const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  expect(keys.map(key => key.replace(/^NS|UsageDescription$/g, ''))).toEqual([
    'Camera',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'PhotoLibraryAdd',
    'PhotoLibrary',
  ]);
  for (const key of keys) expect(translations.get(key)).toMatch(script);
  expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContain('InfoPlist.strings');
});

test('the privacy manifest declares location, no tracking and the disk space check', () => {
  expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContain('PrivacyInfo.xcprivacy');
  const manifest = plist.parse(readMobileFile('ios/Ovoo/PrivacyInfo.xcprivacy'));
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
    }),
  );
  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

test('bundles and registers every font family of the theme', () => {
  const expectedFonts = expect.arrayContaining(
    Object.values(TYPOGRAPHY).map(({ fontFamily }) => `${fontFamily}.otf`),
  );
  expect(info.UIAppFonts).toEqual(expectedFonts);
  expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual(expectedFonts);
});

test('has an opaque 1,024 px icon and the assets of its launch screen', async () => {
  const catalogPath = getMobilePath('ios/Ovoo/Images.xcassets');
  const [{ filename }] = JSON.parse(
    readMobileFile(catalogPath, 'AppIcon.appiconset/Contents.json'),
  ).images;
  const icon = sharp(path.join(catalogPath, 'AppIcon.appiconset', filename));
  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expect(readdirSync(catalogPath)).toEqual(
    expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`]),
  );
});

test("the Podfile has the permission handlers and Mapbox's hooks, and its scripts resolve", async () => {
  expect(podfile).toContain(
    'setup_permissions(%w[Camera LocationAccuracy LocationAlways LocationWhenInUse Notifications])',
  );
  expect(podfile).toContain('$RNMapboxMaps.pre_install(installer)');
  expect(podfile).toContain('$RNMapboxMaps.post_install(installer)');
  for (const [, name] of podfile.matchAll(/require_node_script\('(.+)'\)/g)) {
    const { stdout } = await runProgram(process.execPath, ['-p', `require.resolve('${name}')`]);
    expect(existsSync(stdout.trim())).toBe(true);
  }
});
