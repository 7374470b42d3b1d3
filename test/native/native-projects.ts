/** What can be checked about android/ and ios/ without an SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { DOMParser } from '@xmldom/xmldom';
import xcode from 'xcode';
import packageJson from '../../package.json';
import { FONTS } from '../../src/shared/theme/tokens';

const ANDROID_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'USE_BIOMETRIC',
  'WAKE_LOCK',
];
const IOS_USAGE_KEYS = ['Camera', 'FaceID', 'Microphone', 'PhotoLibrary'].map(
  name => `NS${name}UsageDescription`,
);
const FONT_FILES = Object.values(FONTS).map(name => `fonts/${name}.ttf`);
const IOS_SOURCE_FILES = readdirSync('ios/Sadu').filter(file => /\.(swift|mm?)$/.test(file));

const readText = file => readFileSync(file, 'utf8');
const listMissing = (expectedItems, items) => expectedItems.filter(item => !items.includes(item));

const { parse: parsePlist } = require('plist');
const infoPlist = parsePlist(readText('ios/Sadu/Info.plist'));
const manifest = new DOMParser().parseFromString(
  readText('android/app/src/main/AndroidManifest.xml'),
  'text/xml',
);
const { objects: xcodeObjects } = xcode.project('ios/Sadu.xcodeproj/project.pbxproj').parseSync()
  .hash.project;
const autolinking = JSON.parse(execFileSync('react-native', ['config'], { maxBuffer: 2 ** 24 })).dependencies;

function listAttributes(tagName, attributeName) {
  return Array.from(manifest.getElementsByTagName(tagName), element =>
    element.getAttribute(`android:${attributeName}`),
  );
}

function listBuildFiles(phaseType) {
  return Object.values(xcodeObjects[phaseType])
    .flatMap(phase => phase.files ?? [])
    .map(({ comment }) => comment.split(' in ')[0]);
}

for (const platform of ['android', 'ios']) {
  test(`${platform} autolinks every native dependency`, () => {
    const nativePackages = Object.keys(packageJson.dependencies).filter(
      name =>
        !name.includes('firebase') &&
        readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')) &&
        name !== 'react-native',
    );

    assert.deepEqual(
      nativePackages.filter(name => !autolinking[name]?.platforms[platform]),
      [],
    );
  });

  test(`${platform} links Firebase only with its configuration file`, () => {
    const file = platform === 'ios' ? 'ios/GoogleService-Info.plist' : 'android/app/google-services.json';

    assert.equal(
      Boolean(autolinking['@react-native-firebase/crashlytics']?.platforms[platform]),
      existsSync(file),
    );
  });

  test(`${platform} codegen accepts every module specification`, context => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sadu-codegen-'));
    context.after(() => rmSync(outputDirectory, { recursive: true }));

    execFileSync('react-native', ['codegen', '--platform', platform, '--outputPath', outputDirectory]);

    assert.ok(
      readdirSync(outputDirectory, { recursive: true }).some(file =>
        file.endsWith(`${packageJson.codegenConfig.name}.h`),
      ),
    );
  });
}

test('the manifest has the permissions that the adapters need', () => {
  assert.deepEqual(
    listMissing(
      ANDROID_PERMISSIONS.map(name => `android.permission.${name}`),
      listAttributes('uses-permission', 'name'),
    ),
    [],
  );
});

test('a call can keep the microphone in the background', () => {
  assert.ok(listAttributes('service', 'foregroundServiceType').includes('microphone'));
  assert.ok(infoPlist.UIBackgroundModes.includes('audio'));
});

test('Android backups are off', () => {
  assert.deepEqual(listAttributes('application', 'allowBackup'), ['false']);
});

test('only debug builds allow cleartext', () => {
  assert.deepEqual(listAttributes('application', 'usesCleartextTraffic'), ['${usesCleartextTraffic}']);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
});

test('an iOS debug build can reach the development server', () => {
  const scripts = Object.values(xcodeObjects.PBXShellScriptBuildPhase).map(phase => phase.shellScript);

  assert.match(
    scripts.join('\n'),
    /CONFIGURATION.* = Debug .*NSAppTransportSecurity\.NSAllowsLocalNetworking -bool YES/,
  );
});

test('the scene manifest names a scene delegate that exists', () => {
  const [{ UISceneDelegateClassName: qualifiedName }] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = qualifiedName.replace('$(PRODUCT_MODULE_NAME).', '');

  assert.match(
    readText(`ios/Sadu/${className}.swift`),
    new RegExp(`class ${className}:.*UIWindowSceneDelegate`),
  );
});

test('no Nitro module has the Swift conversion that Xcode 26 rejects', () => {
  const bridgeFiles = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/nitrogen/generated/ios/swift`)
    .filter(existsSync)
    .flatMap(directory => readdirSync(directory).map(file => `${directory}/${file}`));

  assert.deepEqual(
    bridgeFiles.filter(file => readText(file).includes('Bool(fromCxx:')),
    [],
  );
});

test('both platforms register the URL scheme', () => {
  assert.ok(listAttributes('data', 'scheme').includes('sadu'));
  assert.deepEqual(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, ['sadu']);
});

test('every Android resource reference resolves', () => {
  const files = readdirSync('android/app/src/main', { recursive: true }).filter(file =>
    file.endsWith('.xml'),
  );
  const sources = files.map(file => readText(`android/app/src/main/${file}`)).join('');
  const references = [
    ...sources.matchAll(/"@(drawable|mipmap|xml|color|string|style)\/(\w+)"/g),
    ['', 'drawable', 'ic_notification'],
  ];
  const isDefined = ([, type, name]) =>
    sources.includes(`<${type} name="${name}"`) ||
    files.some(file => file.startsWith(`res/${type}`) && file.endsWith(`/${name}.xml`));

  assert.deepEqual(
    references.filter(reference => !isDefined(reference) && !reference[2].startsWith('abc_')),
    [],
  );
});

test('iOS has each usage description in both languages', () => {
  for (const language of ['en', 'ar']) {
    const localizedKeys = readText(`ios/Sadu/${language}.lproj/InfoPlist.strings`).match(/(?<=^")\w+/gm);

    assert.deepEqual(listMissing(IOS_USAGE_KEYS, localizedKeys), []);
    assert.deepEqual(listMissing(localizedKeys, Object.keys(infoPlist)), []);
  }
});

test('each font that the code names is bundled and registered', () => {
  assert.deepEqual(
    FONT_FILES.filter(file => !existsSync(`assets/${file}`)),
    [],
  );
  assert.deepEqual(listMissing(FONT_FILES, infoPlist.UIAppFonts), []);
});

test('the Xcode target copies its resources', () => {
  const resources = ['fonts', 'Images.xcassets', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'];

  assert.deepEqual(listMissing(resources, listBuildFiles('PBXResourcesBuildPhase')), []);
});

test('the Xcode target compiles every source file', () => {
  assert.deepEqual(listMissing(IOS_SOURCE_FILES, listBuildFiles('PBXSourcesBuildPhase')), []);
});

test('every iOS resource that the code loads by name exists', () => {
  const sources = IOS_SOURCE_FILES.map(file => readText(`ios/Sadu/${file}`)).join('');
  const names = Array.from(sources.matchAll(/(?:WithName|[Nn]amed): ?@?"(\w+)"/g), ([, name]) => name);
  const resourceNames = readdirSync('ios/Sadu', { recursive: true }).map(file => path.parse(file).name);

  assert.deepEqual(listMissing(names, resourceNames), []);
});

test('SQLite is built with SQLCipher', () => {
  assert.equal(packageJson['op-sqlite'].sqlcipher, true);
});
