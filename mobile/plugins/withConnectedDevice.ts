import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const INCIDENT_SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Replaces elements of the same name, so that a repeated prebuild adds no duplicates. */
function upsertElements<Element extends { $: { 'android:name'?: string } }>(
  elements: Element[] | undefined,
  attributeSets: (Record<string, string> & Element['$'])[],
): (Element | { $: Element['$'] })[] {
  const names: unknown[] = attributeSets.map((attributes) => attributes['android:name']);
  const otherElements = (elements ?? []).filter(({ $ }) => !names.includes($['android:name']));
  return [...otherElements, ...attributeSets.map(($) => ({ $ }))];
}

// react-native-ble-plx's own plugin would also cap the location permissions at Android 11.
function addBluetoothPermissions({ manifest }: Manifest): void {
  manifest['uses-permission'] = upsertElements(manifest['uses-permission'], [
    { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' },
    { 'android:name': 'android.permission.BLUETOOTH_ADMIN', 'android:maxSdkVersion': '30' },
    { 'android:name': 'android.permission.BLUETOOTH_CONNECT' },
    {
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'android:usesPermissionFlags': 'neverForLocation',
    },
  ]);
}

// RxAndroidBle repeats the location permissions under this tag, and Google Play rejects duplicates.
function removeDuplicateLocationPermissions({ manifest }: Manifest): void {
  manifest['uses-permission-sdk-23'] = upsertElements(manifest['uses-permission-sdk-23'], [
    { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION', 'tools:node': 'remove' },
    { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'tools:node': 'remove' },
  ]);
}

// SEND_SMS would otherwise imply telephony, which the gateway route does not need.
function addHardwareFeatures({ manifest }: Manifest): void {
  manifest['uses-feature'] = upsertElements(manifest['uses-feature'], [
    { 'android:name': 'android.hardware.bluetooth_le', 'android:required': 'true' },
    { 'android:name': 'android.hardware.telephony', 'android:required': 'false' },
  ]);
}

// react-native-background-actions declares its service with no type, which Android 14 rejects.
function addIncidentServiceType(manifest: Manifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.service = upsertElements(application.service, [
    { 'android:name': INCIDENT_SERVICE, 'android:foregroundServiceType': 'connectedDevice' },
  ]);
}

/** Completes and corrects the manifest entries of the Bluetooth and background libraries. */
export const withConnectedDevice: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    addBluetoothPermissions(modConfig.modResults);
    removeDuplicateLocationPermissions(modConfig.modResults);
    addHardwareFeatures(modConfig.modResults);
    addIncidentServiceType(modConfig.modResults);
    return modConfig;
  });
