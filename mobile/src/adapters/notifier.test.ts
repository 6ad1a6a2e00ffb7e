import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { flushPromises } from '../../test/fakes/FakeClock';
import { FakeLogger } from '../../test/fakes/FakeLogger';
import { mockAppState } from '../../test/mockAppState';
import { createNotifier } from './notifier';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
}));
jest.mock('expo-notifications', () => jest.requireActual('../../test/mockNotifications'));

const ACTION = { type: 'open_composer', incidentId: 'incident-1' };
const NOTIFICATION = {
  id: 'outcome',
  priority: 'urgent',
  title: 'Title',
  body: 'Body',
  action: ACTION,
};

let notifier;

beforeEach(() => {
  jest.resetAllMocks();
  notifier = createNotifier(new FakeLogger());
  return flushPromises();
});

/** The library stores a response until it is cleared, and then emits it. */
function tapNotification(data) {
  const response = { notification: { request: { content: { data } } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  Notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

test('creates a channel for each priority on Android only', () => {
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['urgent', 'audible', 'silent'] : []);
});

test('shows notifications in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['urgent', { sound: true, interruptionLevel: 'timeSensitive' }],
  ['audible', { sound: true, interruptionLevel: 'active' }],
  ['silent', { sound: false, interruptionLevel: 'passive' }],
])(
  'shows a notification with priority %s in place of the scheduled one',
  async (priority, expectedContent) => {
    await notifier.showNotification({ ...NOTIFICATION, priority });

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('outcome');
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'outcome',
      content: { ...expectedContent, data: ACTION },
      trigger: { channelId: priority },
    });
  },
);

test.each([
  [34_990, 35],
  [-5000, 1],
])('schedules a delay of %d ms as %d s', async (delayMs, seconds) => {
  await notifier.scheduleNotification(NOTIFICATION, delayMs);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toMatchObject({
    type: 'timeInterval',
    seconds,
  });
});

test('removes a notification only after the earlier request has settled, even if it fails', async () => {
  let rejectRequest;
  Notifications.scheduleNotificationAsync.mockReturnValue(
    new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  const results = Promise.allSettled([
    notifier.scheduleNotification(NOTIFICATION, 1000),
    notifier.removeNotification('outcome'),
  ]);
  await flushPromises();
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();

  rejectRequest(new Error('refused'));

  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('outcome');
});

test('removes all scheduled and shown notifications', async () => {
  await notifier.removeAllNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the tap that launched the app once', () => {
  const setAppState = mockAppState('active');
  const listener = jest.fn();
  tapNotification(ACTION);

  notifier.observeActions(listener);
  setAppState('active');

  expect(listener.mock.calls).toEqual([[ACTION]]);
});

test('defers a tap until the app is in the foreground', () => {
  const setAppState = mockAppState('background');
  const listener = jest.fn();
  notifier.observeActions(listener);

  tapNotification(ACTION);
  expect(listener).not.toHaveBeenCalled();
  setAppState('active');

  expect(listener.mock.calls).toEqual([[ACTION]]);
});

test('ignores a tap on a notification with no action', () => {
  mockAppState('active');
  const listener = jest.fn();
  notifier.observeActions(listener);

  tapNotification({});

  expect(listener).not.toHaveBeenCalled();
});
