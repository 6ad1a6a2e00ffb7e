import type { Unsubscribe } from './Unsubscribe';

export interface Connectivity {
  /** Reports the current state, then each change. An unknown state counts as online. */
  observeOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}
