import type { SmsChannel } from './delivery';

export interface Recipient {
  role: 'emergency' | 'contact';
  /** E.164, or a short number such as `911`. */
  number: string;
  /** Null for the emergency number. */
  name: string | null;
}

export interface RoutedRecipient extends Recipient {
  /** The first channel that would be tried; null when only the composer can reach the number. */
  route: SmsChannel | null;
}
