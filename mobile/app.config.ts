// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withConnectedDevice } from './plugins/withConnectedDevice';
import { withoutUnusedIosCapabilities } from './plugins/withoutUnusedIosCapabilities';
import { readBuildConfig } from './src/adapters/buildConfig';
import { system as english } from './src/i18n/en/system';
import { system as spanish } from './src/i18n/es/system';

const APPLICATION_ID = 'com.mileflare.app';
const BRAND_COLOR = '#5B21B6';

const { hasCriticalAlerts } = readBuildConfig();

function getUsageDescriptions({ usage }: typeof spanish): Record<string, string> {
  return {
    NSBluetoothAlwaysUsageDescription: usage.bluetooth,
    NSContactsUsageDescription: usage.contacts,
    NSLocationAlwaysAndWhenInUseUsageDescription: usage.backgroundLocation,
    NSLocationWhenInUseUsageDescription: usage.location,
    // Never shown. App Store Connect requires it because expo-location links Core Motion.
    NSMotionUsageDescription: usage.motion,
  };
}

const config: ExpoConfig = {
  name: 'Mileflare',
  slug: 'mileflare',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: { ios: getUsageDescriptions(english) },
    es: { ios: getUsageDescriptions(spanish) },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Each local module declares its own permissions.
    permissions: ['android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...getUsageDescriptions(english),
      LSApplicationQueriesSchemes: ['tel'],
      UIBackgroundModes: ['bluetooth-central', 'location'],
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  plugins: [
    '@react-native-vector-icons/feather',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      { isAndroidBackgroundLocationEnabled: true, locationAlwaysPermission: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        sounds: ['./assets/crash_alarm.wav'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
};

// Mods run in reverse order of registration, so these two run after those in `plugins`.
export default withConnectedDevice(withoutUnusedIosCapabilities(config));
