import * as Battery from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { flushPromises } from '../../test/fakes/FakeClock';
import { createAndroidPhoneSystem } from './android/phoneSystem';
import { createIosPhoneSystem } from './ios/phoneSystem';

jest.mock('expo-battery');
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: new Proxy({}, { get: (_target, name) => `android.settings.${name}` }),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-localization');
jest.mock('expo-location');
jest.mock('expo-notifications', () => jest.requireActual('../../test/mockNotifications'));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { ...DENIED, canAskAgain: false };

beforeEach(() => {
  jest.resetAllMocks();
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'US' }]);
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    ...GRANTED,
    android: { accuracy: 'coarse' },
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(BLOCKED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Battery.getPowerStateAsync.mockResolvedValue({
    batteryLevel: 0.57,
    batteryState: Battery.BatteryState.CHARGING,
  });
  Battery.isBatteryOptimizationEnabledAsync.mockResolvedValue(true);
});

describe('Android', () => {
  function createTestPhone(apiLevel, networkCountry = 'de') {
    const nativeStatus = {
      getPackageName: () => 'com.mileflare.app',
      getNetworkCountry: () => networkCountry,
      isAirplaneModeOn: () => true,
      isUnusedAppResetEnabled: () => true,
      canUseFullScreenIntent: () => false,
      getPermissions: async () => DENIED,
      requestPermissions: jest.fn(),
    };
    const service = { isRunning: () => true };
    const smsSender = { listSimIds: () => [3, 7] };
    return {
      nativeStatus,
      phone: createAndroidPhoneSystem({ nativeStatus, service, smsSender, apiLevel }),
    };
  }

  test('reads every setting', async () => {
    expect(await createTestPhone(34).phone.readStatus()).toEqual({
      permissions: {
        bluetooth: 'denied',
        location: 'granted',
        backgroundLocation: 'blocked',
        sms: 'denied',
        call: 'denied',
        notifications: 'denied',
      },
      isLocationEnabled: true,
      isLocationPrecise: false,
      isServiceRunning: true,
      isBatteryOptimized: true,
      isUnusedAppResetEnabled: true,
      canUseFullScreenAlerts: false,
      isAirplaneModeOn: true,
      simCount: 2,
      batteryPct: 57,
      isCharging: true,
    });
  });

  test('needs no Bluetooth or notification prompt on Android 11', async () => {
    const { phone, nativeStatus } = createTestPhone(30);

    await phone.requestPermission('bluetooth');

    expect(nativeStatus.requestPermissions).not.toHaveBeenCalled();
    expect((await phone.readStatus()).permissions).toMatchObject({
      bluetooth: 'granted',
      notifications: 'granted',
    });
  });

  test('requests both Bluetooth permissions on Android 12', async () => {
    const { phone, nativeStatus } = createTestPhone(31);

    await phone.requestPermission('bluetooth');

    expect(nativeStatus.requestPermissions).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  test.each([
    [GRANTED, 1],
    [DENIED, 0],
  ])(
    'after the foreground answer %j, requests background location %d times',
    async (answer, expectedCount) => {
      Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);

      await createTestPhone(34).phone.requestPermission('backgroundLocation');

      expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );

  const APP = { data: 'package:com.mileflare.app' };

  test.each([
    ['app', 34, 'android.settings.APPLICATION_DETAILS_SETTINGS', APP],
    ['bluetooth', 30, 'android.bluetooth.adapter.action.REQUEST_ENABLE', {}],
    ['bluetooth', 34, 'android.settings.BLUETOOTH_SETTINGS', {}],
    ['location', 34, 'android.settings.LOCATION_SOURCE_SETTINGS', {}],
    ['network', 34, 'android.settings.WIRELESS_SETTINGS', {}],
    ['batteryOptimization', 34, 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', APP],
    ['unusedAppReset', 30, 'android.intent.action.AUTO_REVOKE_PERMISSIONS', APP],
    ['unusedAppReset', 31, 'android.settings.APPLICATION_DETAILS_SETTINGS', APP],
    ['fullScreenAlerts', 34, 'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT', APP],
  ])('opens the %s page on API level %d with %s', async (page, apiLevel, action, params) => {
    await createTestPhone(apiLevel).phone.openSettings(page);

    expect(startActivityAsync).toHaveBeenCalledWith(action, params);
  });

  test.each([
    ['de', 'DE'],
    ['', null],
  ])('reports the network country %p as %p', (nativeCountry, networkCountry) => {
    const { phone } = createTestPhone(34, nativeCountry);

    expect(phone.getRegionInfo()).toEqual({ networkCountry, phoneRegion: 'US', locale: 'en-US' });
  });
});

describe('iOS', () => {
  function createTestPhone() {
    const unsubscribe = jest.fn();
    const ble = { observeState: jest.fn(() => unsubscribe) };
    const bluetoothAuthorization = { getPermissionState: () => 'undetermined' };
    return {
      ble,
      unsubscribe,
      phone: createIosPhoneSystem({ bluetoothAuthorization, ble, hasCriticalAlerts: true }),
    };
  }

  test('reads the status without starting Bluetooth, which would prompt', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      ...GRANTED,
      ios: { accuracy: 'full' },
    });
    Battery.getPowerStateAsync.mockResolvedValue({
      batteryLevel: -1,
      batteryState: Battery.BatteryState.UNKNOWN,
    });
    const { phone, ble } = createTestPhone();

    expect(await phone.readStatus()).toMatchObject({
      permissions: { bluetooth: 'undetermined', sms: 'unavailable', call: 'unavailable' },
      isLocationPrecise: true,
      batteryPct: null,
    });
    expect(ble.observeState).not.toHaveBeenCalled();
  });

  test('resolves the Bluetooth request when the state is known', async () => {
    const { phone, ble, unsubscribe } = createTestPhone();
    const request = phone.requestPermission('bluetooth');
    const [emitState] = ble.observeState.mock.lastCall;

    emitState('unknown');
    await flushPromises();
    expect(unsubscribe).not.toHaveBeenCalled();
    emitState('unauthorized');
    await request;

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  test('asks for critical alerts in a build with the entitlement', async () => {
    await createTestPhone().phone.requestPermission('notifications');

    expect(Notifications.requestPermissionsAsync.mock.lastCall[0].ios.allowCriticalAlerts).toBe(
      true,
    );
  });

  test('reports no phone region for a region that is not a country', () => {
    getLocales.mockReturnValue([{ languageTag: 'es-419', regionCode: '419' }]);

    expect(createTestPhone().phone.getRegionInfo().phoneRegion).toBeNull();
  });
});
