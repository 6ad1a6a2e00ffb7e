import type { CallMode, SmsChannel } from '../../src/domain/delivery';
import type { SettingsPage } from '../../src/domain/phoneStatus';
import type { AlarmContent } from '../../src/interfaces/Alarm';
import type { LocalNotification } from '../../src/interfaces/Notifier';

// Every `atMs` is the monotonic time of the phone's clock.

export interface SmsAttempt {
  atMs: number;
  channel: SmsChannel;
  to: string;
  text: string;
  /** Whether this attempt put a text on the network. A queued one turns true when it is released. */
  accepted: boolean;
  /** What the radio or gateway answers; null when it never does. */
  result: 'sent' | 'queued' | 'failed' | null;
  /** Null for the gateway. */
  simId: number | null;
  /** Null for the radio. */
  incidentId: string | null;
}

export interface CallRecord {
  atMs: number;
  to: string;
  mode: CallMode;
}

export interface ComposerRecord {
  atMs: number;
  to: string;
  text: string;
}

export interface NotificationRecord extends LocalNotification {
  atMs: number;
}

export type PhoneEvent =
  | { type: 'sms_submitted'; attempt: SmsAttempt }
  | { type: 'call_started'; call: CallRecord }
  | { type: 'composer_opened'; composer: ComposerRecord }
  | { type: 'notification_shown'; notification: NotificationRecord }
  | { type: 'notification_removed'; id: string }
  | { type: 'alarm_started'; content: AlarmContent }
  | { type: 'alarm_stopped' }
  | { type: 'text_spoken'; text: string }
  | { type: 'text_shared'; title: string; text: string }
  | { type: 'settings_opened'; page: SettingsPage }
  | { type: 'alert_visibility_changed' }
  | { type: 'status_changed' }
  | { type: 'storage_written' };
