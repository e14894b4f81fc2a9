// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { COLORS } from './theme';

const APPLICATION_ID = 'app.clearload';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: 'Clearload',
  slug: 'clearload',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: COLORS.light.primary,
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.primary,
    },
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/with-local-notifications-only.ts',
    './plugins/with-icloud-backup-exclusion.ts',
    './plugins/with-offline-release.ts',
    ['./plugins/with-async-storage-size.ts', { megabytes: 512 }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.primary }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of jobs, items and receipts. They stay on this phone.',
        photosPermission: 'Choose your logo, or photos of jobs, items and receipts.',
        // Also blocks RECORD_AUDIO on Android.
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.dark.background },
      },
    ],
  ],
};

export default config;
