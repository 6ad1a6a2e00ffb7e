import { NativeModules } from 'react-native';

// A stand-in for react-native-ble-plx's native module, so that the library's real JavaScript runs.
// Import this file before the library.

const OPERATION_CANCELLED = 2;
const EVENT_NAMES = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'RestoreStateEvent',
  'DisconnectionEvent',
];

export const DEVICE = {
  id: 'D4:36:39:00:4F:21',
  name: 'Cached name',
  localName: 'Mileflare 4F21',
  rssi: -58,
};
export const nativeBle = Object.fromEntries(EVENT_NAMES.map((name) => [name, name]));
/** The latest characteristic monitor. */
export const monitor = { transactionId: null, reject: null };

export function createNativeError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}

export function resetNativeBle() {
  Object.assign(nativeBle, {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    isDeviceConnected: jest.fn(async () => false),
    connectToDevice: jest.fn(async () => DEVICE),
    cancelDeviceConnection: jest.fn(async () => DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => DEVICE),
    servicesForDevice: jest.fn(async () => []),
    readCharacteristicForDevice: jest.fn(async () => ({ value: btoa('1.4.2') })),
    readRSSIForDevice: jest.fn(async () => DEVICE),
    monitorCharacteristicForDevice: (_id, _service, _characteristic, transactionId) =>
      new Promise((_resolve, reject) => Object.assign(monitor, { transactionId, reject })),
    cancelTransaction: () => monitor.reject(createNativeError(OPERATION_CANCELLED)),
  });
}

resetNativeBle();
NativeModules.BlePlx = nativeBle;
