import { FakeClock } from './FakeClock';

afterEach(() => jest.useRealTimers());

test('runs timers in order of due time, then of creation', async () => {
  const clock = new FakeClock();
  const order = [];
  clock.startTimer(20, () => order.push('third'));
  clock.startTimer(10, () => order.push('first'));
  clock.startTimer(10, () => order.push('second'));

  await clock.advanceTime(20);

  expect(order).toEqual(['first', 'second', 'third']);
});

test('finishes a promise chain of any length before the next timer, under Jest fake timers', async () => {
  jest.useFakeTimers();
  const clock = new FakeClock();
  let finishedAtMs;
  clock.startTimer(10, async () => {
    for (let index = 0; index < 1000; index += 1) await Promise.resolve();
    finishedAtMs = clock.getElapsedMs();
  });
  clock.startTimer(11, () => undefined);

  await clock.advanceTime(20);

  expect(finishedAtMs).toBe(10);
});

test('advanceUntil leaves a timer at the target time pending', async () => {
  const clock = new FakeClock();
  const callback = jest.fn();
  clock.startTimer(10, callback);

  await clock.advanceUntil(10);

  expect(clock.getElapsedMs()).toBe(10);
  expect(callback).not.toHaveBeenCalled();
});

test('rejects an infinite loop of zero-delay timers', async () => {
  const clock = new FakeClock();
  const restartTimer = () => clock.startTimer(0, restartTimer);
  restartTimer();

  await expect(clock.advanceTime(1)).rejects.toThrow('infinite loop');
});
