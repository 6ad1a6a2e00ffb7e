import type { Unsubscribe } from './Unsubscribe';

/** What a tap does after it has opened the app. */
export interface NotificationAction {
  type: 'show_incident' | 'open_composer' | 'call_sos_contact';
  incidentId: string;
}

export interface LocalNotification {
  /** A notification replaces the shown or scheduled one with the same id. */
  id: string;
  /** `urgent` is time-sensitive with sound, `audible` has a sound, `silent` has none. */
  priority: 'urgent' | 'audible' | 'silent';
  title: string;
  body: string;
  action?: NotificationAction;
}

/** Calls take effect in the order in which they were made. */
export interface Notifier {
  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows it after `delayMs`, even if the app is no longer running. */
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes the shown and the scheduled notification with this id. */
  removeNotification(id: string): Promise<void>;
  removeAllNotifications(): Promise<void>;
  /** Reports taps, including the one that launched the app. */
  observeActions(listener: (action: NotificationAction) => void): Unsubscribe;
}
