import type { Adapters } from '../interfaces/Adapters';

/** The adapters that Android and iOS implement differently. */
export type PlatformAdapters = Pick<
  Adapters,
  | 'platform'
  | 'alarm'
  | 'background'
  | 'ble'
  | 'dialer'
  | 'location'
  | 'lockScreen'
  | 'phone'
  | 'smsSender'
>;
