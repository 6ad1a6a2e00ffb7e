import type { Unsubscribe } from './Unsubscribe';

export interface SmsStatusChange {
  incidentId: string;
  to: string;
  status: 'queued' | 'sent' | 'failed';
}

/** The server's live status channel. Delivery works without it. */
export interface StatusSocket {
  connect(token: string, listener: (change: SmsStatusChange) => void): Unsubscribe;
}
