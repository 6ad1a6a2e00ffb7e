import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlatformName } from '../../../mobile/src/domain/phoneStatus';
import { createRuntime } from '../../../mobile/src/runtime/createRuntime';
import type { Runtime } from '../../../mobile/src/runtime/Runtime';
import type { FakePhone } from '../../../mobile/test/fakes/FakePhone';
import { FakeRandomSource } from '../../../mobile/test/fakes/FakeRandomSource';
import type { PhoneEvent } from '../../../mobile/test/fakes/phoneEvent';
import { toInboxContent, type InboxEntry } from '../inbox/inboxEntry';
import { publishPreview } from '../previewHandle';
import { getServiceUrl, type PreviewOptions } from '../previewOptions';
import type { PreviewClock } from './clocks';
import { clearPersistentStores, createPersistentStore } from './persistentStore';
import {
  applySettings,
  readPermissions,
  type PhoneSettings,
  type SettingChanges,
} from './phoneSettings';
import { saveSampleDriver, type SampleDriverOptions } from './saveSampleDriver';
import { ServerConnection } from './ServerConnection';
import { SystemUi } from './SystemUi';

const CLOCK_STEP_MS = 1000;

/** The app on a fake phone. The control panel and Playwright reach it as `window.preview`. */
export class Preview {
  readonly systemUi: SystemUi;
  readonly inboxStore = createPersistentStore<{ entries: InboxEntry[] }>('inbox', { entries: [] });
  readonly processStore: StoreApi<{ processId: number; runtime: Runtime }>;
  /** Null with the fake gateway. */
  private readonly server: ServerConnection | null = null;

  constructor(
    readonly options: PreviewOptions,
    readonly clock: PreviewClock,
    readonly phone: FakePhone,
    readonly settingsStore: StoreApi<PhoneSettings>,
  ) {
    if (options.gateway === 'real') {
      this.server = new ServerConnection(getServiceUrl(options.serverPort), phone.connectivity);
    }
    applySettings(phone, settingsStore.getState());
    phone.observeEvents((event) => this.handleEvent(event));
    this.systemUi = new SystemUi(phone);
    this.processStore = createStore(() => ({ processId: 1, runtime: this.startRuntime() }));
  }

  /** The runtime of the current process. */
  get runtime(): Runtime {
    return this.processStore.getState().runtime;
  }

  /** Pauses the fake clock for the real server's responses, which would otherwise time out. */
  async advanceTime(durationMs: number): Promise<void> {
    if (this.server === null) return this.clock.advanceTime(durationMs);
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= CLOCK_STEP_MS) {
      await this.server.waitForResponses();
      await this.clock.advanceTime(Math.min(remainingMs, CLOCK_STEP_MS));
    }
    await this.server.waitForResponses();
    await this.clock.advanceTime(0);
  }

  /** The app checks the phone again, as it does on a return from the system settings. */
  changeSettings(changes: SettingChanges): void {
    this.settingsStore.setState(changes);
    applySettings(this.phone, changes);
    this.runtime.readiness.runChecks();
  }

  changePlatform(platform: PlatformName): void {
    this.settingsStore.setState({ platform });
    this.reloadFrame();
  }

  async restartProcess(downtimeMs = 0): Promise<void> {
    this.phone.killProcess();
    await this.clock.advanceTime(downtimeMs);
    const runtime = this.startRuntime();
    this.processStore.setState(({ processId }) => ({ processId: processId + 1, runtime }));
    await this.clock.advanceTime(0);
  }

  /** Grants every permission, stores the sample driver, and reopens the app on Home with a fix. */
  async loadSampleDriver(options: SampleDriverOptions = {}): Promise<void> {
    this.phone.system.setAllPermissions('granted');
    this.changeSettings({ isDevicePowered: true, isBluetoothOn: true });
    await saveSampleDriver(this, options);
    await this.restartProcess();
    await this.advanceTime(this.phone.location.fixDelayMs);
  }

  resetPhone(): void {
    this.reloadFrame();
    clearPersistentStores();
  }

  private reloadFrame(): void {
    this.phone.killProcess();
    publishPreview(undefined);
    window.location.reload();
  }

  private startRuntime(): Runtime {
    const adapters = this.phone.createAdapters({
      ...this.server?.createAdapters(),
      logger: { logFailure: (operation, error) => console.warn(`${operation} failed:`, error) },
      // Seeded by the real time, because the fake clock would repeat ids and tokens.
      random: new FakeRandomSource(Date.now()),
    });
    const runtime = createRuntime(adapters);
    void runtime.start();
    return runtime;
  }

  private handleEvent(event: PhoneEvent): void {
    if (event.type === 'status_changed') {
      this.settingsStore.setState((settings) => ({
        permissions: readPermissions(this.phone, settings),
      }));
    }
    const content = toInboxContent(event);
    if (content === null) return;
    this.inboxStore.setState(({ entries }) => ({
      entries: [...entries, { ...content, id: String(entries.length), at: Date.now() }],
    }));
  }
}
