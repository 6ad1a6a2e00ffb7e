import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';

import { MAYA_NUMBER } from '../../test/builders';
import { createTestRuntime } from '../../test/createTestRuntime';
import { encodePacket } from '../../test/fakes/encodePacket';
import { mockAppState } from '../../test/mockAppState';
import { monitor, nativeBle } from '../../test/mockNativeBle';
import { createRuntime } from '../runtime/createRuntime';
import { createPhoneAdapters } from './createPhoneAdapters';

const mockModules = {};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name) => mockModules?.[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-battery');
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
}));
jest.mock('expo-location');
jest.mock('expo-notifications', () => jest.requireActual('../../test/mockNotifications'));
jest.mock('expo-speech');
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-background-actions', () => ({
  on: jest.fn(),
  start: async (runTask) => void runTask(),
  stop: jest.fn(),
}));
jest.mock('./buildConfig', () => ({
  readBuildConfig: () => ({ apiUrl: 'https://api.mileflare.test' }),
}));

const GRANTED = { status: 'granted', android: { accuracy: 'fine' } };

function createNativeClock(clock) {
  let emitTimeout;
  let cancelTimeout;
  return {
    getElapsedMs: () => clock.getElapsedMs(),
    addListener: (_event, listener) => (emitTimeout = listener),
    cancelTimeout: () => cancelTimeout?.(),
    scheduleTimeout(delayMs) {
      cancelTimeout?.();
      cancelTimeout = clock.startTimer(delayMs, emitTimeout);
    },
    acquireWakeLock: jest.fn(),
    releaseWakeLock: jest.fn(),
  };
}

function createAndroidModules(hasBluetoothPermission) {
  const smsListeners = {};
  const resolveAtOnce = async () => undefined;
  return {
    CrashAlarm: {
      startSound: resolveAtOnce,
      showFullScreenNotification: resolveAtOnce,
      speakText: resolveAtOnce,
      stopAlarm: resolveAtOnce,
      setShowWhenLocked: resolveAtOnce,
    },
    DirectCall: {},
    MonitoringService: {
      canStartService: () => hasBluetoothPermission,
      consumeCallRequest: () => false,
      startService: resolveAtOnce,
      isRunning: () => true,
    },
    PhoneStatus: {
      getNetworkCountry: () => 'us',
      isLocked: jest.fn(() => true),
      addListener: jest.fn(),
      isAirplaneModeOn: () => false,
      isUnusedAppResetEnabled: () => false,
      canUseFullScreenIntent: () => true,
      getPermissions: async () => GRANTED,
    },
    ReverseGeocoder: { findAddress: async () => ({ street: 'Shoreline Blvd' }) },
    SilentSms: {
      isPermitted: () => true,
      getDefaultSimIds: () => [1],
      getActiveSimIds: () => [1],
      addListener: (event, listener) => (smsListeners[event] = listener),
      submitText: async (requestId) =>
        smsListeners.onPartResult({ requestId, partIndex: 0, partCount: 1, resultCode: -1 }),
    },
  };
}

/** The phone's adapters over stand-ins for native code. Storage and the server are the usual fakes. */
async function startLockedPhone({ hasBluetoothPermission = true } = {}) {
  const { phone, clock } = await createTestRuntime({ platform: Platform.OS });
  const iosModules = { BluetoothAuthorization: { getPermissionState: () => 'granted' } };
  Object.assign(
    mockModules,
    Platform.OS === 'android' ? createAndroidModules(hasBluetoothPermission) : iosModules,
  );
  mockModules.MonotonicClock = createNativeClock(clock);
  const setAppState = mockAppState('background');
  Battery.getPowerStateAsync.mockResolvedValue({ batteryLevel: 0.8 });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.reverseGeocodeAsync.mockResolvedValue([{ street: 'Shoreline Blvd' }]);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockImplementation(async () => ({
    coords: { latitude: 37.4221, longitude: -122.0841, accuracy: 8, heading: 0, speed: 0 },
    timestamp: Date.now(),
  }));
  jest.spyOn(Date, 'now').mockImplementation(() => clock.getWallTime());

  const { httpClient, openDatabase, secureStore, statusSocket } = phone.createAdapters();
  const runtime = createRuntime({
    ...createPhoneAdapters(),
    httpClient,
    openDatabase,
    secureStore,
    statusSocket,
  });
  await runtime.start();
  await clock.advanceTime(1000);
  return { runtime, clock, setAppState };
}

test('turns a BLE notification into sent texts, in the background and with no React tree', async () => {
  const logWarning = jest.spyOn(console, 'warn');
  const { runtime, clock } = await startLockedPhone();
  const packet = encodePacket({ type: 'crash', severity: 200, uptimeMs: 1000, batteryPct: 86 });

  DeviceEventEmitter.emit('ReadEvent', [
    null,
    { value: btoa(String.fromCharCode(...packet)) },
    monitor.transactionId,
  ]);
  await clock.advanceTime(20_200);

  const [{ deliveries, messageText }] = runtime.incidentStore.getState().incidents;
  const sentRecipients = deliveries
    .filter(({ status }) => status === 'sent')
    .map(({ recipient }) => recipient);
  expect(sentRecipients).toContain(MAYA_NUMBER);
  expect(sentRecipients.includes('911')).toBe(Platform.OS === 'android');
  expect(messageText).toContain('37.42210,-122.08410 (+/-8 m) Shoreline Blvd');
  expect(logWarning).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('does not connect to the paired device without the Bluetooth permission', async () => {
    nativeBle.connectToDevice.mockClear();

    const { runtime } = await startLockedPhone({ hasBluetoothPermission: false });

    expect(nativeBle.connectToDevice).not.toHaveBeenCalled();
    expect(runtime.appStore.getState().device.state).toBe('disconnected');
  });

  test('clears the lock state when the keyguard closes after the activity has resumed', async () => {
    const { runtime, setAppState } = await startLockedPhone();
    const [, emitUnlock] = mockModules.PhoneStatus.addListener.mock.lastCall;
    setAppState('active');
    expect(runtime.appStore.getState().isLocked).toBe(true);

    mockModules.PhoneStatus.isLocked.mockReturnValue(false);
    emitUnlock();

    expect(runtime.appStore.getState().isLocked).toBe(false);
  });
}
