// Generates the iOS and Android projects in a scratch directory, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { before, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import moduleConfig from '../../modules/audio-io/expo-module.config.json';

/** A copy, because prebuild would overwrite a developer's own ios/ and android/ directories. */
const PROJECT_DIRECTORY = resolve('.cache/prebuild');
const IOS_DIRECTORY = join(PROJECT_DIRECTORY, 'ios/RealTimeAudioSpectrum');
const PROJECT_FILES = ['app.json', 'package.json', 'assets', 'plugins', 'modules'];
const LANGUAGES = ['de', 'en', 'fr', 'ko', 'pt'];
const PURPOSE_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

type Manifest = AndroidConfig.Manifest.AndroidManifest;

function readInfoPlist(): string {
  return readFileSync(join(IOS_DIRECTORY, 'Info.plist'), 'utf8');
}

function findPurposeKeys(text: string): string[] {
  return text.match(/NS\w+UsageDescription/g) ?? [];
}

function readManifest(sourceSet: 'main' | 'release'): Promise<Manifest> {
  const path = join(PROJECT_DIRECTORY, `android/app/src/${sourceSet}/AndroidManifest.xml`);
  return AndroidConfig.Manifest.readAndroidManifestAsync(path);
}

/** The permissions that remain when `manifests` are merged, with their maximum API level. */
function listPermissions(...manifests: Manifest[]): string[] {
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }): Record<string, string | undefined> => $);
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return entries
    .filter((entry) => !removedNames.includes(entry['android:name']))
    .map((entry) => [entry['android:name'], entry['android:maxSdkVersion']].join(' ').trim())
    .sort();
}

function resolveAutolinking(platform: 'apple' | 'android'): string {
  const commandArguments = ['expo-modules-autolinking', 'resolve', '--json', '-p', platform];
  return execFileSync('npx', commandArguments, { encoding: 'utf8' });
}

before(() => {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const name of PROJECT_FILES)
    cpSync(name, join(PROJECT_DIRECTORY, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(PROJECT_DIRECTORY, 'node_modules'));
  const options = ['--no-install', '--template', resolve('node_modules/expo/template.tgz')];
  execFileSync('npm', ['run', '-s', 'expo', '--', 'prebuild', PROJECT_DIRECTORY, ...options]);
});

for (const platform of ['apple', 'android'] as const) {
  test(`autolinking finds the local module for ${platform}`, () => {
    const resolution = resolveAutolinking(platform);
    for (const className of moduleConfig[platform].modules) {
      assert.ok(resolution.includes(`"${className}"`), `${className} is not linked`);
    }
  });
}

test('iOS declares only the microphone and Photos purposes', () => {
  const purposeKeys = findPurposeKeys(readInfoPlist());
  // expo-dev-client adds this one for Metro, with a build phase that strips it from a release.
  const releaseKeys = purposeKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription');
  assert.deepEqual(releaseKeys.sort(), PURPOSE_KEYS);
});

test('iOS has each purpose string in each language', () => {
  for (const language of LANGUAGES) {
    const path = join(IOS_DIRECTORY, `Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(findPurposeKeys(readFileSync(path, 'utf8')), PURPOSE_KEYS);
  }
});

test('iOS declares no background mode', () => {
  assert.doesNotMatch(readInfoPlist(), /UIBackgroundModes/);
});

test('iOS allows portrait and landscape', () => {
  const entry = readInfoPlist().match(/UISupportedInterfaceOrientations<.*?<\/array>/s);
  assert.match(String(entry), /Portrait.*LandscapeLeft.*LandscapeRight/s);
});

test('iOS targets iPhone and iPad', () => {
  const project = readFileSync(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`, 'utf8');
  assert.ok(project.includes('TARGETED_DEVICE_FAMILY = "1,2"'));
});

test('an Android release has no network or read permission', async () => {
  assert.deepEqual(listPermissions(await readManifest('main'), await readManifest('release')), [
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE 29',
  ]);
});

test('an Android development build can reach Metro', async () => {
  assert.ok(listPermissions(await readManifest('main')).includes('android.permission.INTERNET'));
});

test('Android backups are off', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main'));
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('Android allows every orientation', async () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest('main'));
  assert.equal(activity.$['android:screenOrientation'], 'unspecified');
});

test('Android requires API level 29', () => {
  const properties = readFileSync(join(PROJECT_DIRECTORY, 'android/gradle.properties'), 'utf8');
  assert.match(properties, /^android\.minSdkVersion=29$/m);
});
