import { create as createHttpClient, type AxiosInstance } from 'axios';

import { isShortNumber } from '../../mobile/src/domain/phoneNumber';
import type { Adapters } from '../../mobile/src/interfaces/Adapters';
import type { SecureStore } from '../../mobile/src/interfaces/SecureStore';
import type { SqliteClient } from '../../mobile/src/interfaces/SqliteClient';
import { FakeBleTransport } from '../../mobile/test/fakes/FakeBleTransport';
import type { FakeDevice } from '../../mobile/test/fakes/FakeDevice';
import { FakeDialer } from '../../mobile/test/fakes/FakeDialer';
import { FakeEnvironment } from '../../mobile/test/fakes/FakeEnvironment';
import { FakePhoneSystem } from '../../mobile/test/fakes/FakePhoneSystem';
import { FakeSmsComposer } from '../../mobile/test/fakes/FakeSmsComposer';
import { FakeSmsSender } from '../../mobile/test/fakes/FakeSmsSender';
import { reportEvent } from './reportEvent';

// The real entry point runs in the same installed app. With shared storage it would resume a
// simulated incident and send its texts for real.
const STORAGE_PREFIX = 'simulated.';

export interface Simulation {
  adapters: Adapters;
  device: FakeDevice;
  smsSender: FakeSmsSender;
}

function prefixKeys(store: SecureStore): SecureStore {
  return {
    getItem: (key) => store.getItem(STORAGE_PREFIX + key),
    setItem: (key, value) => store.setItem(STORAGE_PREFIX + key, value),
    deleteItem: (key) => store.deleteItem(STORAGE_PREFIX + key),
  };
}

/** The server is real, and may have a route to an emergency number. */
function blockShortNumbers(httpClient: AxiosInstance): AxiosInstance {
  const guardedClient = createHttpClient({ adapter: httpClient.defaults.adapter });
  guardedClient.interceptors.request.use((request) => {
    const { to } = (request.data ?? {}) as { to?: string };
    if (to && isShortNumber(to)) throw new Error(`dev/phone does not text short number ${to}`);
    return request;
  });
  return guardedClient;
}

/** Replaces the device and every adapter that could reach an emergency center. */
export function createSimulation(
  phoneAdapters: Adapters,
  openDatabase: (name: string) => Promise<SqliteClient>,
): Simulation {
  const environment = new FakeEnvironment(phoneAdapters.platform, phoneAdapters.clock);
  const system = new FakePhoneSystem(environment, 'US', 'en-US');
  const ble = new FakeBleTransport(environment, system);
  const smsSender = new FakeSmsSender(environment, system);
  environment.events.addListener((event) => reportEvent(event, phoneAdapters));

  const adapters: Adapters = {
    ...phoneAdapters,
    ble,
    composer: new FakeSmsComposer(environment, system),
    dialer: new FakeDialer(environment, system),
    httpClient: blockShortNumbers(phoneAdapters.httpClient),
    openDatabase: () => openDatabase(`${STORAGE_PREFIX}db`),
    secureStore: prefixKeys(phoneAdapters.secureStore),
    smsSender: phoneAdapters.smsSender && smsSender,
  };
  return { adapters, device: ble.addDevice(), smsSender };
}
