import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { GatewayClient } from '../api/GatewayClient';
import { createI18n } from '../i18n/createI18n';
import type { Adapters } from '../interfaces/Adapters';
import { SecretRepository } from '../storage/SecretRepository';
import { IncidentStore } from './IncidentStore';
import { DatabaseHandle } from './persistence/DatabaseHandle';
import { selectLanguage } from './selectors';
import { createInitialAppState, type AppState } from './state';
import { observeChanges } from './support/observeChanges';
import { SteadyClock } from './support/SteadyClock';

/** The state and I/O that the runtime's classes share. */
export interface RuntimeContext {
  adapters: Adapters;
  appStore: StoreApi<AppState>;
  incidents: IncidentStore;
  clock: SteadyClock;
  database: DatabaseHandle;
  secrets: SecretRepository;
  gateway: GatewayClient;
  i18n: i18n;
}

export function createRuntimeContext(adapters: Adapters): RuntimeContext {
  const appStore = createStore(() => createInitialAppState(adapters.phone.getRegionInfo()));
  const clock: SteadyClock = new SteadyClock(
    adapters.clock,
    (now) => incidents.hasRunningDeadlines(now),
    (offsetMs) => incidents.shiftJournal(offsetMs),
  );
  const incidents = new IncidentStore(clock, adapters.random);

  const i18n = createI18n(selectLanguage(appStore.getState()));
  observeChanges(
    appStore,
    (state) => [selectLanguage(state)],
    () => void i18n.changeLanguage(selectLanguage(appStore.getState())),
  );

  return {
    adapters,
    appStore,
    incidents,
    clock,
    database: new DatabaseHandle(adapters.openDatabase),
    secrets: new SecretRepository(adapters.secureStore),
    gateway: new GatewayClient(adapters),
    i18n,
  };
}

/** Rereads `regionInfo` and `isLocked`, which change with no event. */
export function refreshRegionAndLock({ adapters, appStore }: RuntimeContext): void {
  try {
    appStore.setState({
      regionInfo: adapters.phone.getRegionInfo(),
      isLocked: adapters.lockScreen.isLocked(),
    });
  } catch (error) {
    adapters.logger.logFailure('read region and lock state', error);
  }
}
