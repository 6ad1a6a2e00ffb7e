import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { SECOND_MS } from '../domain/time';
import type { Logger } from '../interfaces/Logger';
import type { LocalNotification, NotificationAction, Notifier } from '../interfaces/Notifier';
import type { Unsubscribe } from '../interfaces/Unsubscribe';
import { isInForeground, observeForeground } from './foreground';
import { getChannelName } from './locale';
import { createSerialQueue } from './serialQueue';

/** Each priority is also the id of its Android channel. */
const PRIORITIES = ['urgent', 'audible', 'silent'] as const;

const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;
const IMPORTANCES = { urgent: HIGH, audible: DEFAULT, silent: LOW };
const INTERRUPTION_LEVELS = {
  urgent: 'timeSensitive',
  audible: 'active',
  silent: 'passive',
} as const;

const actionSchema = z.object({
  type: z.enum(['show_incident', 'open_composer', 'call_sos_contact']),
  incidentId: z.string(),
});

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const priority of PRIORITIES) {
    await Notifications.setNotificationChannelAsync(priority, {
      name: getChannelName(priority),
      importance: IMPORTANCES[priority],
      enableVibrate: priority !== 'silent',
    });
  }
}

async function removeNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

function submitNotification(
  { id, priority, title, body, action }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  const content = {
    title,
    body,
    data: { ...action },
    sound: priority !== 'silent',
    interruptionLevel: INTERRUPTION_LEVELS[priority],
  };
  return Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

// A tap is reported once the app is in the foreground, where the composer and dialer can open.
function observeActions(listener: (action: NotificationAction) => void): Unsubscribe {
  function reportPendingTap(): void {
    const response = isInForeground() ? Notifications.getLastNotificationResponse() : null;
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { data: action } = actionSchema.safeParse(response.notification.request.content.data);
    if (action) listener(action);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportPendingTap);
  const stopObservingForeground = observeForeground(reportPendingTap);
  reportPendingTap();
  return () => {
    subscription.remove();
    stopObservingForeground();
  };
}

export function createNotifier(logger: Logger): Notifier {
  const enqueue = createSerialQueue();
  enqueue(createChannels).catch((error: unknown) => logger.logFailure('create channels', error));

  // Without a handler, notifications are dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    showNotification: (notification) =>
      enqueue(async () => {
        await Notifications.cancelScheduledNotificationAsync(notification.id);
        await submitNotification(notification, { channelId: notification.priority });
      }),
    scheduleNotification: (notification, delayMs) =>
      enqueue(async () => {
        // The request replaces a scheduled one by itself, so there is no moment with none.
        await submitNotification(notification, {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: Math.max(1, Math.ceil(delayMs / SECOND_MS)),
          channelId: notification.priority,
        });
        await Notifications.dismissNotificationAsync(notification.id);
      }),
    removeNotification: (id) => enqueue(() => removeNotification(id)),
    removeAllNotifications: () =>
      enqueue(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    observeActions,
  };
}
