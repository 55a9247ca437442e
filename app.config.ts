import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APP_ID = 'app.circletake';
const DARK_PAGE_COLOR = '#0a0b14';
const LIGHT_PAGE_COLOR = '#f8f8fd';

const USAGE_DESCRIPTIONS = {
  en: {
    NSCameraUsageDescription:
      'Circletake photographs a timecode display to set its clock. The photo is read on this device and then deleted.',
    NSMicrophoneUsageDescription:
      'Circletake reads timecode (LTC) from a cable plugged into the audio input. No audio is recorded or stored.',
    NSBluetoothAlwaysUsageDescription:
      'Circletake reads timecode from the Bluetooth timecode generator or camera that you choose.',
  },
  ja: {
    NSCameraUsageDescription:
      'タイムコード表示を撮影して時計を合わせます。写真はこの端末内で読み取ったあと削除されます。',
    NSMicrophoneUsageDescription:
      'オーディオ入力に接続したケーブルからタイムコード（LTC）を読み取ります。音声の録音や保存は行いません。',
    NSBluetoothAlwaysUsageDescription:
      '選択したBluetoothタイムコード機器やカメラからタイムコードを読み取ります。',
  },
};

/** Apple's required-reason APIs, as the app and its statically linked libraries use them. */
const ACCESSED_API_REASONS = {
  // Elapsed time between events: the continuous clock and LTC capture.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // The app's own defaults, and the App Group that the live activity reads.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  // SQLite and expo-file-system, on files in the app's container.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Circletake',
  slug: 'circletake',
  scheme: 'circletake',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_PAGE_COLOR,
  icon: './assets/images/icon.png',
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, ja: { ios: USAGE_DESCRIPTIONS.ja } },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The watch and widget targets copy it; the App Store requires all three to be equal.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER ?? '1',
    supportsTablet: true,
    requireFullScreen: false,
    config: { usesNonExemptEncryption: false },
    // The camera, audio and Bluetooth plugins keep a description that is already set.
    infoPlist: { ...USAGE_DESCRIPTIONS.en },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-foreground.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  // Mods run in reverse order, so the local plugins come first to edit what the libraries wrote.
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withOptionalHardware.ts',
    './plugins/withLegacyPermissionLimit.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withoutDeviceTransfer.ts',
    // An app built with Xcode 27 is terminated at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-router',
    'expo-font',
    'expo-sqlite',
    'expo-iap',
    ['expo-localization', { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        imageWidth: 112,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/images/logo.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['react-native-ble-plx', { neverForLocation: true }],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
    '@bacons/apple-targets',
  ],
};

export default config;
