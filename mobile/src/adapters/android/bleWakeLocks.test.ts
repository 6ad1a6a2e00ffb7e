import { addWakeLocks } from './bleWakeLocks';

test.each([
  ['onPacket', 'packet', 500],
  ['onLinked', 'connection', 3000],
  ['onClosed', 'connection', 3000],
])('acquires a timed wake lock before %s runs', (callbackName, tag, timeoutMs) => {
  const calls = [];
  const wakeLocks = { acquireWakeLock: (...args) => calls.push(args) };
  const transport = { connect: (request) => request[callbackName]() };

  addWakeLocks(transport, wakeLocks).connect({ [callbackName]: () => calls.push(callbackName) });

  expect(calls).toEqual([[tag, timeoutMs], callbackName]);
});
