import type { Timestamp } from '../../../mobile/src/domain/time';
import type { PhoneEvent } from '../../../mobile/test/fakes/phoneEvent';

export interface InboxContent {
  kind: 'native_sms' | 'gateway_sms' | 'composer' | 'call' | 'dialer' | 'share' | 'settings';
  /** A phone number, the title of a shared text, or a settings page. */
  target: string;
  text?: string;
}

export interface InboxEntry extends InboxContent {
  id: string;
  /** Real time, also on the fake clock, so that the phone's and the sink's entries sort together. */
  at: Timestamp;
}

/** Returns null for an event in which nothing leaves the app. */
export function toInboxContent(event: PhoneEvent): InboxContent | null {
  switch (event.type) {
    case 'sms_submitted': {
      const { accepted, channel, to, text } = event.attempt;
      return accepted ? { kind: channel, target: to, text } : null;
    }
    case 'composer_opened':
      return { kind: 'composer', target: event.composer.to, text: event.composer.text };
    case 'call_started':
      return { kind: event.call.mode === 'direct' ? 'call' : 'dialer', target: event.call.to };
    case 'text_shared':
      return { kind: 'share', target: event.title, text: event.text };
    case 'settings_opened':
      return { kind: 'settings', target: event.page };
    default:
      return null;
  }
}
