import { FakeClock } from '../../../test/fakes/FakeClock';
import { mockAppState } from '../../../test/mockAppState';
import { createAndroidBackgroundExecution } from './backgroundExecution';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
}));

const NOTIFICATION = { title: 'Title', body: 'Body', callActionLabel: 'Call' };

function createTestBackground(serviceOverrides = {}) {
  const clock = new FakeClock();
  const heldLocks = new Set();
  const service = {
    canStartService: () => true,
    startService: jest.fn(),
    isRunning: () => clock.getElapsedMs() >= 200,
    consumeCallRequest: jest.fn(() => false).mockReturnValueOnce(true),
    ...serviceOverrides,
  };
  const wakeLocks = {
    acquireWakeLock: (tag) => heldLocks.add(tag),
    releaseWakeLock: (tag) => heldLocks.delete(tag),
  };
  const incidentTask = { startIncidentTask: jest.fn(), stopIncidentTask: jest.fn() };
  const background = createAndroidBackgroundExecution({ service, wakeLocks, incidentTask, clock });
  return { background, clock, heldLocks, service, incidentTask };
}

test('resolves startMonitoring when the service runs, and holds no wake lock', async () => {
  const { background, clock, heldLocks, service } = createTestBackground();

  const isRunningAfterStart = background.startMonitoring(NOTIFICATION).then(service.isRunning);
  await clock.advanceTime(200);

  expect(await isRunningAfterStart).toBe(true);
  expect(service.startService).toHaveBeenCalledWith({
    ...NOTIFICATION,
    channelName: 'Crash monitoring',
  });
  expect(heldLocks.size).toBe(0);
});

test('stops waiting for a service that Android refuses', async () => {
  const { background, clock } = createTestBackground({ isRunning: () => false });

  const resolvedAtMs = background.startMonitoring(NOTIFICATION).then(() => clock.getElapsedMs());
  await clock.advanceTime(10_000);

  expect(await resolvedAtMs).toBe(3000);
});

test('holds the incident wake lock from the start call until the stop call', async () => {
  const { background, heldLocks } = createTestBackground();

  background.startIncidentTask(NOTIFICATION);
  expect([...heldLocks]).toEqual(['incident']);
  await background.stopIncidentTask();

  expect([...heldLocks]).toEqual([]);
});

test('uses the wake lock alone without the Bluetooth grant', async () => {
  const { background, heldLocks, incidentTask } = createTestBackground({
    canStartService: () => false,
  });

  await background.startIncidentTask(NOTIFICATION);

  expect([...heldLocks]).toEqual(['incident']);
  expect(incidentTask.startIncidentTask).not.toHaveBeenCalled();
});

test('reports a call action that was tapped before the subscription', () => {
  mockAppState('active');
  const listener = jest.fn();

  createTestBackground().background.observeCallAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a call action once, when the app reaches the foreground', () => {
  const setAppState = mockAppState('background');
  const listener = jest.fn();
  createTestBackground().background.observeCallAction(listener);
  expect(listener).not.toHaveBeenCalled();

  ['active', 'background', 'active'].forEach(setAppState);

  expect(listener).toHaveBeenCalledTimes(1);
});
