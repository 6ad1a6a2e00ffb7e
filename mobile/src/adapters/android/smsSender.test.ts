import { flushPromises } from '../../../test/fakes/FakeClock';
import { createSmsSender } from './smsSender';

const RESULT_OK = -1;

function createTestSender(overrides = {}) {
  const listeners = {};
  let idCount = 0;
  const native = {
    submitText: jest.fn(async () => undefined),
    addListener: (event, listener) => (listeners[event] = listener),
    ...overrides,
  };
  const sender = createSmsSender(native, { createId: () => `request-${++idCount}` });

  function sendText(partCount) {
    const onDelivered = jest.fn();
    const result = sender.sendText({ to: '+12025550143', text: 'דנה', simId: 2, onDelivered });
    const part = { requestId: native.submitText.mock.lastCall[0], partCount };
    return {
      onDelivered,
      readResult: () => Promise.race([result, flushPromises().then(() => 'pending')]),
      emitResult: (partIndex, resultCode) =>
        listeners.onPartResult({ ...part, partIndex, resultCode }),
      emitReport: (partIndex, status, format = '3gpp') =>
        listeners.onStatusReport({ ...part, partIndex, status, format }),
    };
  }
  return { sender, native, sendText };
}

test('submits the text on the chosen SIM', () => {
  const { native, sendText } = createTestSender();

  sendText(1);

  expect(native.submitText).toHaveBeenCalledWith('request-1', '+12025550143', 'דנה', 2);
});

test('resolves sent only when every part is confirmed', async () => {
  const { emitResult, readResult } = createTestSender().sendText(2);

  emitResult(0, RESULT_OK);
  emitResult(0, RESULT_OK);
  expect(await readResult()).toBe('pending');
  emitResult(1, RESULT_OK);

  expect(await readResult()).toEqual({ status: 'sent' });
});

test('fails the whole text when part 1 succeeds and part 2 fails', async () => {
  const { emitResult, readResult } = createTestSender().sendText(2);

  emitResult(0, RESULT_OK);
  emitResult(1, 1);

  expect(await readResult()).toEqual({
    status: 'failed',
    reason: 'radio_error',
    error: 'SmsManager result code 1 for part 2 of 2',
  });
});

test.each([
  [2, 'no_service'],
  [4, 'no_service'],
  [0, 'radio_error'],
  [5, 'radio_error'],
])('maps result code %d to %s', async (resultCode, reason) => {
  const { emitResult, readResult } = createTestSender().sendText(1);

  emitResult(0, resultCode);

  expect(await readResult()).toMatchObject({ status: 'failed', reason });
});

test('keeps the results of concurrent texts apart', async () => {
  const { sendText } = createTestSender();
  const [first, second] = [sendText(1), sendText(1)];

  second.emitResult(0, RESULT_OK);

  expect(await first.readResult()).toBe('pending');
  expect(await second.readResult()).toEqual({ status: 'sent' });
});

test('resolves failed when the submission throws', async () => {
  const submitText = jest.fn().mockRejectedValue(new Error('SecurityException'));

  const { readResult } = createTestSender({ submitText }).sendText(1);

  expect(await readResult()).toMatchObject({
    reason: 'radio_error',
    error: 'Error: SecurityException',
  });
});

test.each([
  ['3gpp', 0x00, 1],
  ['3gpp', 0x20, 0],
  ['3gpp', 0x40, 0],
  ['3gpp2', 0x20000, 1],
  ['3gpp2', 0x00, 0],
])(
  'after a last %s report with status %d, reports delivery %d times',
  (format, status, expectedCount) => {
    const { emitReport, onDelivered } = createTestSender().sendText(2);

    emitReport(0, 0);
    emitReport(1, status, format);
    emitReport(1, status, format);

    expect(onDelivered).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['the default for SMS first', [7, 3, 3, 3], [3, 7], [7, 3]],
  ['both SIMs when there is no default for SMS', [-1, -1, 7, 3], [3, 7], [7, 3]],
  ['no removed SIM', [9, 9, -1, 9], [-1, -1], []],
  ['the defaults below Android 10', [-1, 3, 7, 3], null, [3, 7]],
])('lists %s', (_title, defaultIds, activeIds, expectedIds) => {
  const { sender } = createTestSender({
    getDefaultSimIds: () => defaultIds,
    getActiveSimIds: () => activeIds,
  });

  expect(sender.listSimIds()).toEqual(expectedIds);
});
