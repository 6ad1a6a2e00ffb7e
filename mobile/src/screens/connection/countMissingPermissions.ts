import type { AppState } from '../../runtime/state';

export function countMissingPermissions({ phoneStatus }: AppState): number {
  const states = Object.values(phoneStatus?.permissions ?? {});
  return states.filter((state) => state !== 'granted' && state !== 'unavailable').length;
}
