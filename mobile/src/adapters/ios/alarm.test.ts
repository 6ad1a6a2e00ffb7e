import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';

import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeLogger } from '../../../test/fakes/FakeLogger';
import { mockAppState } from '../../../test/mockAppState';
import { createIosAlarm } from './alarm';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('../../../test/mockNotifications'));

const CONTENT = { title: 'Title', body: 'Body', spokenPrompt: 'Prompt', language: 'en' };

function createTestAlarm({ appState = 'background', allowsCriticalAlerts = false } = {}) {
  jest.clearAllMocks();
  mockAppState(appState);
  Notifications.getPermissionsAsync.mockResolvedValue({ ios: { allowsCriticalAlerts } });
  const clock = new FakeClock();
  return { clock, alarm: createIosAlarm(clock, new FakeLogger()) };
}

test.each([
  [false, { interruptionLevel: 'timeSensitive', sound: 'crash_alarm.wav' }],
  [true, { interruptionLevel: 'critical', sound: 'defaultCritical' }],
])('with allowsCriticalAlerts %p, posts %j', async (allowsCriticalAlerts, expectedContent) => {
  const { alarm } = createTestAlarm({ allowsCriticalAlerts });

  await alarm.startAlarm(CONTENT);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject(
    expectedContent,
  );
});

test.each([
  ['background', 4, 0],
  ['active', 2, 2],
])(
  'in app state %s, plays %d sounds and %d prompts in 12 s',
  async (appState, soundCount, promptCount) => {
    const { clock, alarm } = createTestAlarm({ appState });

    await alarm.startAlarm(CONTENT);
    await clock.advanceTime(12_000);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(soundCount);
    expect(Speech.speak).toHaveBeenCalledTimes(promptCount);
  },
);

test('applies a start, a stop and the spoken outcome in call order', async () => {
  const { clock, alarm } = createTestAlarm();
  const { scheduleNotificationAsync, dismissNotificationAsync } = Notifications;

  await Promise.all([
    alarm.startAlarm(CONTENT),
    alarm.stopAlarm(),
    alarm.speakText('Cancelled', 'en'),
  ]);
  await clock.advanceTime(60_000);

  const callOrder = [scheduleNotificationAsync, dismissNotificationAsync, Speech.speak].flatMap(
    ({ mock }) => mock.invocationCallOrder,
  );
  expect(callOrder).toHaveLength(3);
  expect(callOrder).toEqual([...callOrder].sort((first, second) => first - second));
});
