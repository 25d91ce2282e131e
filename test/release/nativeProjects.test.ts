import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { projectPath, runExpo } from '../../dev/launch/expo';

let folder;

function generated(path) {
  return join(folder, 'frontend', path);
}

function read(path) {
  return readFile(generated(path), 'utf8');
}

// Prebuild only fills in the template that comes with Expo. It needs neither Xcode nor the Android SDK.
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'odomark-prebuild-'));
  for (const part of ['package.json', 'app.config.ts', 'assets', 'locales', 'plugins']) {
    await cp(projectPath(`frontend/${part}`), generated(part), { recursive: true });
  }
  await symlink(projectPath('node_modules'), join(folder, 'node_modules'), 'junction');
  await runExpo(generated(''), ['prebuild', '--no-install'], { GOOGLE_MAPS_ANDROID_KEY: 'a-maps-key' });
});

afterAll(() => rm(folder, { recursive: true, force: true }));

describe('the iOS project', () => {
  const PURPOSES = [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  let info;

  beforeAll(async () => {
    info = plist.parse(await read('ios/Odomark/Info.plist'));
  });

  test('asks only for the permissions that the app uses', async () => {
    expect(
      Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(PURPOSES);
    expect(info.UIBackgroundModes).toEqual(['location']);
    expect(plist.parse(await read('ios/Odomark/Odomark.entitlements'))).toEqual({});
  });

  test.each(PURPOSES)('explains %s in English, French and German', async (purpose) => {
    const texts = [];
    for (const language of ['en', 'fr', 'de']) {
      const strings = await read(`ios/Odomark/Supporting/${language}.lproj/InfoPlist.strings`);
      texts.push(new RegExp(`${purpose}"? = "(Odomark .+)";`).exec(strings)[1]);
    }

    expect(new Set(texts).size).toBe(3);
    expect(info[purpose]).toBe(texts[0]);
  });

  test('declares that it collects locations and tracks nobody', async () => {
    const manifest = plist.parse(await read('ios/Odomark/PrivacyInfo.xcprivacy'));

    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyCollectedDataTypes.map((kind) => kind.NSPrivacyCollectedDataType)).toContain(
      'NSPrivacyCollectedDataTypePreciseLocation',
    );
  });

  test('opens odomark:// links, and keeps its files and traffic to itself', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('odomark');
    expect(info.UIFileSharingEnabled).toBeUndefined();
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('the Android project', () => {
  const { Manifest, Scheme } = AndroidConfig;
  let document;

  beforeAll(async () => {
    document = await Manifest.readAndroidManifestAsync(generated('android/app/src/main/AndroidManifest.xml'));
  });

  test('asks only for the permissions that the app uses', () => {
    const asked = document.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps tracks out of the cloud backup', () => {
    expect(Manifest.getMainApplication(document).$['android:allowBackup']).toBe('false');
  });

  test("raises AsyncStorage's limit", async () => {
    expect(await read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  test('opens odomark:// links and carries the maps key', () => {
    expect(Scheme.getSchemesFromManifest(document)).toContain('odomark');
    expect(Manifest.getMainApplicationMetaDataValue(document, 'com.google.android.geo.API_KEY')).toBe(
      'a-maps-key',
    );
  });
});
