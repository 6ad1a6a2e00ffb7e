import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { FakeClock } from '../../test/fakes/FakeClock';

// The library's real JavaScript runs over a stand-in for its native module.
const native = {
  start: jest.fn(),
  stop: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundActions = native;
const { createIncidentTask } = jest.requireActual('./incidentTask');

const NOTIFICATION = { title: 'Title', body: 'Body' };

let clock;
let task;

beforeEach(() => {
  jest.clearAllMocks();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  native.start.mockImplementation(async () => void registerHeadlessTask.mock.lastCall?.[1]()());
  clock = new FakeClock();
  task = createIncidentTask(clock);
});

test('starts one task, with the connectedDevice type only', async () => {
  await task.startIncidentTask(NOTIFICATION);
  await task.startIncidentTask(NOTIFICATION);

  expect(native.start).toHaveBeenCalledTimes(1);
  expect(native.start.mock.lastCall[0].foregroundServiceType).toEqual(['connectedDevice']);
  expect(native.stop).not.toHaveBeenCalled();
});

test('starts again after a stop', async () => {
  await Promise.all([
    task.startIncidentTask(NOTIFICATION),
    task.stopIncidentTask(),
    task.startIncidentTask(NOTIFICATION),
  ]);

  expect(native.stop).toHaveBeenCalledTimes(1);
  expect(native.start.mock.invocationCallOrder[1]).toBeGreaterThan(
    native.stop.mock.invocationCallOrder[0],
  );
});

test('starts again after a refused start', async () => {
  native.start.mockRejectedValueOnce(new Error('ForegroundServiceStartNotAllowedException'));

  await expect(task.startIncidentTask(NOTIFICATION)).rejects.toThrow('NotAllowed');
  await task.startIncidentTask(NOTIFICATION);

  expect(native.start).toHaveBeenCalledTimes(2);
});

test('reports an expiration and starts again after it', async () => {
  const listener = jest.fn();
  task.observeExpiration(listener);
  await task.startIncidentTask(NOTIFICATION);

  DeviceEventEmitter.emit('expiration');
  await task.startIncidentTask(NOTIFICATION);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(native.start).toHaveBeenCalledTimes(2);
});

if (Platform.OS === 'android') {
  test('waits up to 10 s for the service to run before stopping it', async () => {
    native.start.mockResolvedValue(undefined);

    task.startIncidentTask(NOTIFICATION);
    task.stopIncidentTask();
    await clock.advanceTime(9999);
    expect(native.stop).not.toHaveBeenCalled();
    await clock.advanceTime(1);

    expect(native.stop).toHaveBeenCalledTimes(1);
  });

  test('starts again after a service that never ran', async () => {
    native.start.mockResolvedValueOnce(undefined);
    task.startIncidentTask(NOTIFICATION);
    await clock.advanceTime(10_000);

    await task.startIncidentTask(NOTIFICATION);

    expect(native.start).toHaveBeenCalledTimes(2);
  });
}
