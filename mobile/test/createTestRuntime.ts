import initSqlJs from 'sql.js';

import type { ContactDraft } from '../src/domain/contact';
import type { IncidentRecord } from '../src/domain/incident';
import type { PlatformName } from '../src/domain/phoneStatus';
import type { ProfileChanges } from '../src/domain/profile';
import type { Timestamp } from '../src/domain/time';
import type { Adapters } from '../src/interfaces/Adapters';
import { createRuntime } from '../src/runtime/createRuntime';
import type { Runtime } from '../src/runtime/Runtime';
import { SAMPLE_CONTACTS, SAMPLE_DRIVER, SAMPLE_POSITION } from './builders';
import { FakeClock } from './fakes/FakeClock';
import type { Position } from './fakes/FakeLocationProvider';
import { FakePhone } from './fakes/FakePhone';
import { pairDevice } from './pairDevice';

interface SeedData {
  /** Merged into the sample driver; null stores no profile. */
  profile: ProfileChanges | null;
  contacts: ContactDraft[];
  isPaired: boolean;
  isOnboarded: boolean;
}

export interface TestRuntimeOptions extends Partial<SeedData> {
  platform?: PlatformName;
  region?: string;
  locale?: string;
  startTime?: Timestamp;
  /** Null is a phone that has no fix yet. */
  position?: Position | null;
  /** Makes every permission undetermined, and stores only the data that is passed explicitly. */
  isFreshInstall?: boolean;
  /** Runs after the data is stored, and before the returned runtime's process starts. */
  configurePhone?: (phone: FakePhone) => void;
  /** Replaces adapters in every process. */
  wrapAdapters?: (adapters: Adapters) => Adapters;
}

export interface TestRuntime {
  /** The runtime of the latest process. */
  runtime: Runtime;
  phone: FakePhone;
  clock: FakeClock;
  advanceTime: (durationMs: number) => Promise<void>;
  /** Starts a new process without waiting for it to load or connect. */
  startProcess: () => void;
  /** Kills the process if it is running, and starts a new one after `downtimeMs`. */
  restartProcess: (downtimeMs?: number) => Promise<Runtime>;
  /** The incidents in the latest runtime's store, oldest first. */
  getIncidents: () => IncidentRecord[];
  getLatestIncident: () => IncidentRecord;
}

const EMPTY_DATA: SeedData = { profile: null, contacts: [], isPaired: false, isOnboarded: false };

const SAMPLE_DATA: SeedData = {
  profile: SAMPLE_DRIVER,
  contacts: SAMPLE_CONTACTS,
  isPaired: true,
  isOnboarded: true,
};

async function seedData(testRuntime: TestRuntime, options: TestRuntimeOptions): Promise<void> {
  const { runtime, phone, advanceTime } = testRuntime;
  const defaults = options.isFreshInstall ? EMPTY_DATA : SAMPLE_DATA;
  const { profile = defaults.profile, contacts = defaults.contacts } = options;
  const { isPaired = defaults.isPaired, isOnboarded = defaults.isOnboarded } = options;

  if (profile) await runtime.settings.saveProfile({ ...SAMPLE_DRIVER, ...profile });
  for (const { name, phoneE164, role, callOnSos } of contacts) {
    await runtime.contacts.saveContact({ name, phoneE164, role, callOnSos });
  }
  if (isPaired) {
    phone.system.setPermission('bluetooth', 'granted');
    await pairDevice(testRuntime);
  }
  if (isOnboarded) {
    await runtime.settings.savePreferences({ onboardingStep: 'done' });
    runtime.readiness.runChecks();
  }
  await advanceTime(0);
}

/** Starts the real runtime on a fake phone. The setup takes no virtual time. */
export async function createTestRuntime(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const { platform = 'android', region, locale, position = SAMPLE_POSITION } = options;
  const clock = new FakeClock(options.startTime);
  const phone = new FakePhone({ platform, region, locale, clock, sqlJs: await initSqlJs() });
  if (position) phone.location.setPosition(position);
  if (options.isFreshInstall) phone.system.setAllPermissions('undetermined');

  const startRuntime = (): Runtime => {
    const adapters = phone.createAdapters();
    const runtime = createRuntime(options.wrapAdapters?.(adapters) ?? adapters);
    // With a slow database, `start` resolves only after the test has advanced the clock.
    void runtime.start();
    return runtime;
  };

  const restoreDelays = removeResponseDelays(phone);
  const testRuntime: TestRuntime = {
    runtime: startRuntime(),
    phone,
    clock,
    advanceTime: (durationMs) => clock.advanceTime(durationMs),
    startProcess: () => {
      testRuntime.runtime = startRuntime();
    },
    restartProcess: async (downtimeMs = 0) => {
      phone.killProcess();
      await clock.advanceTime(downtimeMs);
      testRuntime.startProcess();
      await clock.advanceTime(0);
      return testRuntime.runtime;
    },
    getIncidents: () => testRuntime.runtime.incidentStore.getState().incidents,
    getLatestIncident: () => {
      const incident = testRuntime.getIncidents().at(-1);
      if (!incident) throw new Error('incidentStore holds no incident');
      return incident;
    },
  };
  await clock.advanceTime(0);
  await seedData(testRuntime, options);
  restoreDelays();

  if (options.configurePhone) {
    phone.killProcess();
    options.configurePhone(phone);
    await testRuntime.restartProcess();
  }
  return testRuntime;
}

/** Lets the server check and the first fix finish during the setup. */
function removeResponseDelays({ gateway, location }: FakePhone): () => void {
  const { responseDelayMs } = gateway;
  const { fixDelayMs } = location;
  gateway.responseDelayMs = 0;
  location.fixDelayMs = 0;
  return () => {
    gateway.responseDelayMs = responseDelayMs;
    location.fixDelayMs = fixDelayMs;
  };
}
