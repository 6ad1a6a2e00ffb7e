import type { LocalNotification } from '../../interfaces/Notifier';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from './async';

// Nothing waits for a notification, and a failed one is only logged.

export function showNotification(context: RuntimeContext, notification: LocalNotification): void {
  runDetached(context, 'show notification', () =>
    context.adapters.notifier.showNotification(notification),
  );
}

export function scheduleNotification(
  context: RuntimeContext,
  notification: LocalNotification,
  delayMs: number,
): void {
  runDetached(context, 'schedule notification', () =>
    context.adapters.notifier.scheduleNotification(notification, delayMs),
  );
}

export function removeNotification(context: RuntimeContext, id: string): void {
  runDetached(context, 'remove notification', () =>
    context.adapters.notifier.removeNotification(id),
  );
}
