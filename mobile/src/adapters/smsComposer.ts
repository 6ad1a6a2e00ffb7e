import { sendSMSAsync } from 'expo-sms';

import type { Clock } from '../interfaces/Clock';
import type { SmsComposer } from '../interfaces/SmsComposer';
import { waitAtMost } from './clock';

/** expo-sms rejects at once if the composer cannot open, and otherwise settles when it closes. */
const REJECTION_TIMEOUT_MS = 500;

export function createSmsComposer(clock: Clock): SmsComposer {
  return {
    openComposer: (to, text) => waitAtMost(clock, REJECTION_TIMEOUT_MS, sendSMSAsync(to, text)),
  };
}
