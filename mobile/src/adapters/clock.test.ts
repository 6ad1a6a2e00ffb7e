import { FakeLogger } from '../../test/fakes/FakeLogger';
import { createClock } from './clock';

function createTestClock() {
  const native = {
    elapsedMs: 0,
    delayMs: null,
    getElapsedMs: () => native.elapsedMs,
    scheduleTimeout: (delayMs) => (native.delayMs = delayMs),
    cancelTimeout: () => (native.delayMs = null),
    addListener: (_event, listener) => (native.emitTimeout = listener),
  };
  const logger = new FakeLogger();
  const fireTimeoutAt = (elapsedMs) => {
    native.elapsedMs = elapsedMs;
    native.emitTimeout();
  };
  return { clock: createClock(native, logger), native, logger, fireTimeoutAt };
}

test('runs due timers once, in deadline order, and schedules the next one', () => {
  const { clock, native, fireTimeoutAt } = createTestClock();
  const firedDelays = [];
  for (const delayMs of [2000, 1000, 20_000])
    clock.startTimer(delayMs, () => firedDelays.push(delayMs));

  fireTimeoutAt(2000);
  fireTimeoutAt(2000);

  expect(firedDelays).toEqual([1000, 2000]);
  expect(native.delayMs).toBe(18_000);
});

test('waits again when the native timeout fires early', () => {
  const { clock, native, fireTimeoutAt } = createTestClock();
  const callback = jest.fn();
  clock.startTimer(1000, callback);

  fireTimeoutAt(999.6);

  expect(callback).not.toHaveBeenCalled();
  expect(native.delayMs).toBe(1);
});

test('does not let a timer that was delayed by deep sleep hold back a new one', () => {
  const { clock, native } = createTestClock();
  clock.startTimer(300_000, jest.fn());
  native.elapsedMs = 298_000;

  clock.startTimer(20_000, jest.fn());

  expect(native.delayMs).toBe(2000);
});

test('skips a due timer that an earlier callback cancels', () => {
  const { clock, fireTimeoutAt } = createTestClock();
  const callback = jest.fn();
  clock.startTimer(10, clock.startTimer(20, callback));

  fireTimeoutAt(20);

  expect(callback).not.toHaveBeenCalled();
});

test('runs the other timers when one callback throws', () => {
  const { clock, logger, fireTimeoutAt } = createTestClock();
  const callback = jest.fn();
  clock.startTimer(10, () => {
    throw new Error('callback failed');
  });
  clock.startTimer(10, callback);

  fireTimeoutAt(10);

  expect(callback).toHaveBeenCalledTimes(1);
  expect(logger.failures).toHaveLength(1);
});

test('cancels the native timeout with the last timer', () => {
  const { clock, native } = createTestClock();
  const cancelTimer = clock.startTimer(1000, jest.fn());

  cancelTimer();

  expect(native.delayMs).toBeNull();
});
