import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeLogger } from '../../../test/fakes/FakeLogger';
import { createAndroidAlarm } from './alarm';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'es-MX', regionCode: 'MX' }],
}));

const CONTENT = { title: 'Title', body: 'Body', spokenPrompt: 'Prompt', language: 'es' };

function createTestAlarm() {
  const native = {
    startSound: jest.fn(async () => undefined),
    showFullScreenNotification: jest.fn(async () => undefined),
    speakText: jest.fn(async () => undefined),
    stopAlarm: jest.fn(async () => undefined),
  };
  const clock = new FakeClock();
  return { native, clock, alarm: createAndroidAlarm(native, clock, new FakeLogger()) };
}

test("names the notification's channel in the phone's language", async () => {
  const { native, alarm } = createTestAlarm();

  await alarm.startAlarm(CONTENT);

  expect(native.showFullScreenNotification).toHaveBeenCalledWith(
    'Cuenta regresiva por choque',
    'Title',
    'Body',
  );
});

test('repeats the prompt until the alarm is stopped', async () => {
  const { native, clock, alarm } = createTestAlarm();
  await alarm.startAlarm(CONTENT);
  native.stopAlarm.mockClear();

  await clock.advanceTime(12_000);
  await alarm.stopAlarm();
  await clock.advanceTime(60_000);

  expect(native.speakText).toHaveBeenCalledTimes(2);
  expect(native.stopAlarm).toHaveBeenCalledTimes(1);
});

test("releases the previous outcome's speech engine before a new alarm starts", async () => {
  const { native, alarm } = createTestAlarm();
  await alarm.speakText('Outcome', 'es');

  await alarm.startAlarm(CONTENT);

  const getCallOrder = (name) => native[name].mock.invocationCallOrder[0];
  expect(getCallOrder('stopAlarm')).toBeLessThan(getCallOrder('showFullScreenNotification'));
  expect(getCallOrder('stopAlarm')).toBeLessThan(getCallOrder('startSound'));
});

test('sounds and speaks when the notification is refused', async () => {
  const { native, clock, alarm } = createTestAlarm();
  native.showFullScreenNotification.mockRejectedValue(new Error('SecurityException'));

  await expect(alarm.startAlarm(CONTENT)).rejects.toThrow('SecurityException');
  await clock.advanceTime(2000);

  expect(native.startSound).toHaveBeenCalledTimes(1);
  expect(native.speakText).toHaveBeenCalledWith('Prompt', 'es');
});
