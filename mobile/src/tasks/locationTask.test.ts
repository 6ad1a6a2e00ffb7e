import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { flushPromises } from '../../test/fakes/FakeClock';
import { FakeLogger } from '../../test/fakes/FakeLogger';
import { observeLocationTask } from './locationTask';
import { registerBackgroundTasks } from './registerBackgroundTasks';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const logger = new FakeLogger();

beforeEach(async () => {
  await flushPromises();
  jest.resetAllMocks();
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
});

test('defines no task on Android', () => {
  registerBackgroundTasks({ platform: 'android', logger });

  expect(TaskManager.defineTask).not.toHaveBeenCalled();
});

test('stops the updates that a killed process left running', async () => {
  registerBackgroundTasks({ platform: 'ios', logger });
  await flushPromises();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('streams fixes without pausing while the phone is stationary', async () => {
  registerBackgroundTasks({ platform: 'ios', logger });
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  const listener = jest.fn();
  const unsubscribe = observeLocationTask(listener, logger);
  await flushPromises();

  await runTask({
    data: { locations: [{ coords: { latitude: 1, longitude: 2, accuracy: 5 }, timestamp: 3 }] },
  });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 1, lon: 2 }));
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({ pausesUpdatesAutomatically: false }),
  );
});

test('stops the updates with the last listener', async () => {
  const unsubscribeFirst = observeLocationTask(jest.fn(), logger);
  const unsubscribeSecond = observeLocationTask(jest.fn(), logger);

  unsubscribeFirst();
  await flushPromises();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  unsubscribeSecond();
  await flushPromises();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
