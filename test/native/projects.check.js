const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');
const { AndroidConfig } = require('expo/config-plugins');
const { PROJECT_DIRECTORY, createTemporaryDirectory, runExpo } = require('./runExpo');

const PREBUILD_INPUTS = ['app', 'app.config.js', 'assets', 'index.js', 'package.json', 'plugins', 'src'];
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const buildDirectory = createTemporaryDirectory();
const resolvePath = (...segments) => path.join(buildDirectory, ...segments);
const readText = (file) => fs.readFileSync(resolvePath(file), 'utf8');

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), resolvePath(input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), resolvePath('node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], buildDirectory);
});

describe('the Android project', () => {
  async function readManifest() {
    const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml');
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
  }

  async function listPermissions({ isRemoved }) {
    const attributeSets = (await readManifest())['uses-permission'].map((element) => element.$);
    return attributeSets
      .filter((attributes) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''));
  }

  test('declares only the expected permissions', async () => {
    assert.deepEqual(await listPermissions({ isRemoved: false }), [
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused permissions that libraries add', async () => {
    assert.deepEqual(await listPermissions({ isRemoved: true }), [
      'ACCESS_NOTIFICATION_POLICY',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  for (const attribute of ['android:allowBackup', 'android:enableOnBackInvokedCallback']) {
    test(`disables ${attribute}`, async () => {
      const [application] = (await readManifest()).application;
      assert.equal(application.$[attribute], 'false');
    });
  }

  test('raises the AsyncStorage size limit', () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);
  });

  test('lists the Maven repository of Notifee by absolute path', () => {
    const [, json] = readText('android/gradle.properties').match(/^android\.extraMavenRepos=(.*)$/m);
    const [{ url }] = JSON.parse(json);
    assert.ok(path.isAbsolute(url), `${url} is relative`);
    assert.ok(fs.existsSync(path.join(url, 'app/notifee/core')), `${url} lacks app/notifee/core`);
  });

  for (const resource of [
    'drawable-xxxhdpi/ic_stat_flag.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  ]) {
    test(`contains ${resource}`, () => {
      assert.ok(fs.existsSync(resolvePath('android/app/src/main/res', resource)));
    });
  }
});

describe('the iOS project', () => {
  const listUsageKeys = (file) =>
    readText(file)
      .match(/NS\w+UsageDescription/g)
      .sort();

  test('includes AsyncStorage in device backups', () => {
    assert.match(readText('ios/Pitflag/Info.plist'), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  test('declares only the camera and photo library permissions', () => {
    assert.deepEqual(listUsageKeys('ios/Pitflag/Info.plist'), USAGE_DESCRIPTION_KEYS);
  });

  for (const language of ['en', 'ja']) {
    test(`has every permission text in "${language}"`, () => {
      assert.deepEqual(
        listUsageKeys(`ios/Pitflag/Supporting/${language}.lproj/InfoPlist.strings`),
        USAGE_DESCRIPTION_KEYS,
      );
    });
  }

  test('has the image picker patch, which checks mediaTypes before canLoadObject', () => {
    const source = readText('node_modules/expo-image-picker/ios/MediaHandler.swift');
    assert.match(source, /mediaTypes\.contains\(\.livePhotos\) && .*canLoadObject/);
  });
});
