import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIG_PATHS = ['app.config.ts', 'package.json', 'theme.ts', 'assets', 'plugins'];
const repositoryRoot = path.resolve(__dirname, '..');
const projectRoot = mkdtempSync(path.join(tmpdir(), 'clearload-prebuild-'));
let introspected;

function runExpo(...args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const readGeneratedFile = (filePath) => readFileSync(path.join(projectRoot, filePath), 'utf8');
const listAttributes = (elements) => elements.map((element) => element.$);

beforeAll(() => {
  for (const name of CONFIG_PATHS) {
    cpSync(path.join(repositoryRoot, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(path.join(repositoryRoot, 'node_modules'), path.join(projectRoot, 'node_modules'));
  // Prebuild only writes project files from Expo's template, so it needs no platform SDK.
  runExpo('prebuild', '--no-install');
  introspected = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal
    .modResults;
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android', () => {
  function listPermissions(isRemoved) {
    return listAttributes(introspected.android.manifest.manifest['uses-permission'])
      .filter((attributes) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('declares only the permissions that the app uses', () => {
    expect(listPermissions(false)).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('blocks the microphone, overlays and push messages', () => {
    expect(listPermissions(true)).toEqual([
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('removes INTERNET from release builds', () => {
    expect(readGeneratedFile('android/app/src/release/AndroidManifest.xml')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
    );
  });

  test('disables cloud backup', () => {
    expect(introspected.android.manifest.manifest.application[0].$['android:allowBackup']).toBe(
      'false',
    );
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('sets %s to false', (name) => {
    const [application] = introspected.android.manifest.manifest.application;

    expect(listAttributes(application['meta-data'])).toContainEqual({
      'android:name': name,
      'android:value': 'false',
    });
  });

  test('raises the AsyncStorage limit to 512 MB', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=512',
    );
  });
});

describe('iOS', () => {
  test('has no entitlements', () => {
    expect(introspected.ios.entitlements).toEqual({});
  });

  test('can ask only for the camera and the photo library', () => {
    const keys = Object.keys(introspected.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('allows no arbitrary network loads', () => {
    expect(introspected.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('excludes the document directory from iCloud backup at launch', () => {
    expect(readGeneratedFile('ios/Clearload/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true/,
    );
  });
});
