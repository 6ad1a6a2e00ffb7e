import { DeviceEventEmitter } from 'react-native';

import { FakeClock, flushPromises } from '../../../test/fakes/FakeClock';
import { FakeLogger } from '../../../test/fakes/FakeLogger';
import {
  createNativeError,
  DEVICE,
  monitor,
  nativeBle as native,
  resetNativeBle,
} from '../../../test/mockNativeBle';
import { DEVICE_SERVICE_UUID } from './uuids';

const { BleErrorCode, BleManager } = jest.requireActual('react-native-ble-plx');
const { createBleTransport } = jest.requireActual('./bleTransport');

const createPendingPromise = () => new Promise(() => undefined);

let clock;
let transport;

beforeEach(() => {
  resetNativeBle();
  clock = new FakeClock();
  transport = createBleTransport(clock, new FakeLogger());
});

afterEach(() => new BleManager().destroy());

function startConnection(mode = 'direct') {
  const callbacks = {
    onLinked: jest.fn(),
    onSubscribed: jest.fn(),
    onPacket: jest.fn(),
    onClosed: jest.fn(),
  };
  return { ...callbacks, connection: transport.connect({ bleId: DEVICE.id, mode, ...callbacks }) };
}

async function connectDevice(mode) {
  const attempt = startConnection(mode);
  await flushPromises();
  return attempt;
}

const emitDisconnection = () => DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

test('creates the manager on first use, with a restore identifier', () => {
  expect(native.createClient).not.toHaveBeenCalled();

  transport.observeState(jest.fn());

  expect(native.createClient.mock.calls).toEqual([['mileflare-central']]);
  return flushPromises();
});

test('reports the current radio state and then each change', async () => {
  const listener = jest.fn();
  transport.observeState(listener);
  await flushPromises();

  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

  expect(listener.mock.calls).toEqual([['on'], ['off']]);
});

test('scans by service and reports measured advertisements until stopped', async () => {
  const onDevice = jest.fn();
  const stopScan = transport.startScan(onDevice, jest.fn());

  DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);
  DeviceEventEmitter.emit('ScanEvent', [null, { ...DEVICE, rssi: 127 }]);
  stopScan();
  stopScan();
  DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);

  expect(native.startDeviceScan.mock.calls[0][0]).toEqual([DEVICE_SERVICE_UUID]);
  expect(onDevice.mock.calls).toEqual([[{ bleId: DEVICE.id, name: 'Mileflare 4F21', rssi: -58 }]]);
  expect(native.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('reports a scan that cannot start', async () => {
  native.startDeviceScan.mockRejectedValue(createNativeError(BleErrorCode.ScanStartFailed));
  const onError = jest.fn();

  transport.startScan(jest.fn(), onError);
  await flushPromises();

  expect(onError.mock.calls[0][0].errorCode).toBe(BleErrorCode.ScanStartFailed);
});

test('decodes a base64 notification into bytes', async () => {
  const { onSubscribed, onPacket } = await connectDevice();

  DeviceEventEmitter.emit('ReadEvent', [null, { value: 'Af8AgAAAVig=' }, monitor.transactionId]);

  expect(onSubscribed).toHaveBeenCalledTimes(1);
  expect(onPacket).toHaveBeenCalledWith(Uint8Array.of(1, 255, 0, 128, 0, 0, 86, 40));
});

test('gives a pending request no timeout', async () => {
  await connectDevice('pending');

  expect(native.connectToDevice).toHaveBeenCalledWith(DEVICE.id, { autoConnect: true });
});

test('reports a drop once, although the monitor fails too', async () => {
  const { onClosed } = await connectDevice();

  emitDisconnection();
  await flushPromises();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('disconnects when the subscription is refused', async () => {
  const { onClosed } = await connectDevice();

  monitor.reject(createNativeError(BleErrorCode.CharacteristicNotifyChangeFailed));
  await flushPromises();

  expect(onClosed).toHaveBeenCalledTimes(1);
  expect(native.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
});

test('runs no callback after close', async () => {
  const { connection, onPacket, onClosed } = await connectDevice();

  connection.close();
  DeviceEventEmitter.emit('ReadEvent', [null, { value: 'AA==' }, monitor.transactionId]);
  emitDisconnection();
  await flushPromises();

  expect(onPacket).not.toHaveBeenCalled();
  expect(onClosed).not.toHaveBeenCalled();
});

test('cancels a connect call that never settles, and connects again', async () => {
  native.connectToDevice.mockImplementationOnce(createPendingPromise);
  native.cancelDeviceConnection.mockRejectedValue(
    createNativeError(BleErrorCode.OperationCancelled),
  );
  const { connection } = await connectDevice();

  connection.close();
  const { onSubscribed } = await connectDevice();

  expect(native.cancelDeviceConnection).toHaveBeenCalled();
  expect(onSubscribed).toHaveBeenCalledTimes(1);
});

test('waits at most 2 s for the previous connection to end, and ignores its disconnection', async () => {
  native.cancelDeviceConnection.mockImplementationOnce(createPendingPromise);
  (await connectDevice()).connection.close();

  const { onSubscribed, onClosed } = await connectDevice();
  emitDisconnection();
  expect(onSubscribed).not.toHaveBeenCalled();
  await clock.advanceTime(2000);

  expect(onSubscribed).toHaveBeenCalledTimes(1);
  expect(onClosed).not.toHaveBeenCalled();
});

test('holds one subscription after 200 reconnects', async () => {
  for (let index = 0; index < 200; index++) {
    await connectDevice();
    emitDisconnection();
  }
  await connectDevice();

  expect(native.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledTimes(201);
  expect(DeviceEventEmitter.listenerCount('ReadEvent')).toBe(1);
  expect(DeviceEventEmitter.listenerCount('DisconnectionEvent')).toBe(1);
});

test('reads the firmware revision and signal strength', async () => {
  const { connection } = await connectDevice();

  expect(await connection.readFirmware()).toBe('1.4.2');
  expect(await connection.readRssi()).toBe(-58);
});

test('reads null firmware from a device without the information service', async () => {
  native.readCharacteristicForDevice.mockRejectedValue(
    createNativeError(BleErrorCode.ServiceNotFound),
  );
  const { connection } = await connectDevice();

  expect(await connection.readFirmware()).toBeNull();
});
