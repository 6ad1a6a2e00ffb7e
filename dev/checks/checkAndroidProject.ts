import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML, type AndroidConfig } from 'expo/config-plugins';

import { runAutolinking } from './expoCli';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];
type Attributes = Partial<Record<string, string>>;
type PermissionTag = 'uses-permission' | 'uses-permission-sdk-23';

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH maxSdkVersion=30',
  'BLUETOOTH_ADMIN maxSdkVersion=30',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN usesPermissionFlags=neverForLocation',
  'CALL_PHONE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'READ_PHONE_STATE',
  'RECEIVE_BOOT_COMPLETED',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'SEND_SMS',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
].map((permission) => `android.permission.${permission}`);

const EXPECTED_FOREGROUND_SERVICES = [
  // expo-location's own service, which the app never starts.
  '.services.LocationTaskService foregroundServiceType=location',
  'com.asterinet.react.bgactions.RNBackgroundActionsTask foregroundServiceType=connectedDevice',
  'com.mileflare.monitoringservice.MonitoringService foregroundServiceType=connectedDevice|location',
];

/** Native code looks these up by name, so the compiler cannot notice that one is missing. */
const EXPECTED_RESOURCES = ['drawable-xxxhdpi/notification_icon.png', 'raw/crash_alarm.wav'];

/** The location entries of RxAndroidBle 1.17.2, a Maven dependency of react-native-ble-plx. */
const RX_ANDROID_BLE_MANIFEST = {
  'uses-permission-sdk-23': [
    { $: { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION' } },
    { $: { 'android:name': 'android.permission.ACCESS_FINE_LOCATION' } },
  ],
} as Manifest;

function findLibraryManifests(): string[] {
  const { modules } = runAutolinking<{ modules: { projects?: { sourceDir: string }[] }[] }>([
    'resolve',
    '-p',
    'android',
  ]);
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>(['react-native-config', '-p', 'android']);
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
}

async function readManifest(file: string): Promise<Manifest> {
  return (await XML.readXMLAsync({ path: file })).manifest as unknown as Manifest;
}

/** Sorted, distinct lines of each element's name and its values for `attributeNames`. */
function formatElements(elements: Attributes[], attributeNames: string[]): string[] {
  const lines = elements.map((element) => {
    const presentNames = attributeNames.filter((name) => element[`android:${name}`]);
    const pairs = presentNames.map((name) => `${name}=${element[`android:${name}`]}`);
    return [element['android:name'], ...pairs].join(' ');
  });
  return [...new Set(lines)].sort();
}

/** As in Gradle's manifest merger, a removal applies only to elements of its own `tag`. */
function listPermissions(manifests: Manifest[], tag: PermissionTag = 'uses-permission'): string[] {
  const elements: Attributes[] = manifests.flatMap(
    (manifest) => manifest[tag]?.map(({ $ }) => $) ?? [],
  );
  const removedNames = elements
    .filter((element) => element['tools:node'] === 'remove')
    .map((element) => element['android:name']);
  const mergedElements = elements.filter(
    (element) => !removedNames.includes(element['android:name']),
  );
  return formatElements(mergedElements, ['maxSdkVersion', 'usesPermissionFlags']);
}

function listForegroundServices(manifests: Manifest[]): string[] {
  const services = manifests
    .flatMap((manifest) => manifest.application?.[0]?.service ?? [])
    .map(({ $ }): Attributes => $)
    .filter((service) => service['android:foregroundServiceType']);
  return formatElements(services, ['foregroundServiceType']);
}

/** Covers the manifests in node_modules and mobile/modules. Only Gradle sees those of Maven artifacts. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const appManifest = await readManifest(path.join(mainDirectory, 'AndroidManifest.xml'));
  const manifests = [appManifest, ...(await Promise.all(findLibraryManifests().map(readManifest)))];

  assert.deepEqual(listPermissions(manifests), EXPECTED_PERMISSIONS);
  assert.deepEqual(
    listPermissions([...manifests, RX_ANDROID_BLE_MANIFEST], 'uses-permission-sdk-23'),
    [],
  );
  assert.deepEqual(listForegroundServices(manifests), EXPECTED_FOREGROUND_SERVICES);
  // Current Gradle versions skip react-native-ble-plx's manifest, so the app's must have these.
  const isBluetoothPermission = (line: string): boolean => line.includes('BLUETOOTH');
  assert.deepEqual(
    listPermissions([appManifest]).filter(isBluetoothPermission),
    EXPECTED_PERMISSIONS.filter(isBluetoothPermission),
  );
  assert.equal(appManifest.application?.[0]?.$['android:allowBackup'], 'false');
  assert.doesNotMatch(JSON.stringify(appManifest), /showWhenLocked|usesCleartextTraffic/);
  for (const resource of EXPECTED_RESOURCES) {
    assert.ok(existsSync(path.join(mainDirectory, 'res', resource)), `res/${resource} is missing`);
  }
  console.log(
    `Android: ${manifests.length} manifests merge into the ${EXPECTED_PERMISSIONS.length} expected permissions`,
  );
}
