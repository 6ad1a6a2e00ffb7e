import type { AxiosInstance } from 'axios';

import type { PlatformName } from '../domain/phoneStatus';
import type { Alarm } from './Alarm';
import type { BackgroundExecution } from './BackgroundExecution';
import type { BleTransport } from './BleTransport';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { Dialer } from './Dialer';
import type { LocationProvider } from './LocationProvider';
import type { LockScreen } from './LockScreen';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { PhoneSystem } from './PhoneSystem';
import type { RandomSource } from './RandomSource';
import type { ScreenServices } from './ScreenServices';
import type { SecureStore } from './SecureStore';
import type { SmsComposer } from './SmsComposer';
import type { SmsSender } from './SmsSender';
import type { SqliteClient } from './SqliteClient';
import type { StatusSocket } from './StatusSocket';

/** Everything outside the process. An entry point passes these to `createRuntime`. */
export interface Adapters extends ScreenServices {
  platform: PlatformName;
  /** The server's address, with no trailing slash. */
  apiUrl: string;
  /** Needs no defaults: the gateway client sets the address, token and timeout on each request. */
  httpClient: AxiosInstance;
  statusSocket: StatusSocket;
  alarm: Alarm;
  background: BackgroundExecution;
  ble: BleTransport;
  clock: Clock;
  composer: SmsComposer;
  connectivity: Connectivity;
  dialer: Dialer;
  location: LocationProvider;
  lockScreen: LockScreen;
  logger: Logger;
  notifier: Notifier;
  phone: PhoneSystem;
  random: RandomSource;
  secureStore: SecureStore;
  /** Null on iOS, which has no silent SMS. */
  smsSender: SmsSender | null;
  openDatabase: () => Promise<SqliteClient>;
}
