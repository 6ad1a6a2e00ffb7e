import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { LANGUAGES } from '../../mobile/src/domain/language';

const EXPECTED_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSContactsUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listUsageKeys(text: string): string[] {
  return [...(text.match(/NS\w+UsageDescription/g) ?? [])]
    .filter((key) => key !== DEBUG_USAGE_KEY)
    .sort();
}

export function checkIosProject(projectDirectory: string): void {
  const readProjectFile = (file: string): string =>
    readFileSync(path.join(projectDirectory, 'ios', file), 'utf8');
  const infoPlistText = readProjectFile('Mileflare/Info.plist');
  const infoPlist = plist.parse(infoPlistText);
  const entitlements = plist.parse(readProjectFile('Mileflare/Mileflare.entitlements'));

  assert.deepEqual(infoPlist.UIBackgroundModes, ['bluetooth-central', 'location']);
  // With scenes, Expo starts React Native when one connects, which a Bluetooth relaunch need not do.
  assert.equal(infoPlist.UIApplicationSceneManifest, undefined);
  assert.match(readProjectFile('Mileflare/AppDelegate.swift'), /factory\.startReactNative\(/);
  assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, ['tel']);
  assert.deepEqual(infoPlist.UIAppFonts, ['Feather.ttf']);
  assert.deepEqual(
    { ...entitlements },
    { 'com.apple.developer.usernotifications.time-sensitive': true },
  );
  assert.deepEqual(listUsageKeys(infoPlistText), EXPECTED_USAGE_KEYS);
  for (const language of LANGUAGES) {
    const strings = readProjectFile(`Mileflare/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listUsageKeys(strings), EXPECTED_USAGE_KEYS);
  }
  assert.ok(
    readProjectFile('Mileflare.xcodeproj/project.pbxproj').includes('crash_alarm.wav in Resources'),
    'crash_alarm.wav is not a resource of the app target',
  );
  console.log('iOS: background modes, usage strings and entitlements are as expected');
}
