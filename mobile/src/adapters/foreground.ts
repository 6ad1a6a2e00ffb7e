import { AppState } from 'react-native';

import type { Unsubscribe } from '../interfaces/Unsubscribe';

export function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

export function observeForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
