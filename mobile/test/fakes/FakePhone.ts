import type { SqlJsStatic } from 'sql.js';

import type { PlatformName } from '../../src/domain/phoneStatus';
import type { Adapters } from '../../src/interfaces/Adapters';
import type { Clock } from '../../src/interfaces/Clock';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { FakeAlarm } from './FakeAlarm';
import { FakeBackgroundExecution } from './FakeBackgroundExecution';
import { FakeBleTransport } from './FakeBleTransport';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeContactPicker } from './FakeContactPicker';
import { FakeDatabase } from './FakeDatabase';
import type { FakeDevice } from './FakeDevice';
import { FakeDialer } from './FakeDialer';
import { FakeEnvironment } from './FakeEnvironment';
import { FAKE_API_URL, FakeGateway } from './FakeGateway';
import { FakeHaptics } from './FakeHaptics';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeLockScreen } from './FakeLockScreen';
import { FakeLogger } from './FakeLogger';
import { FakeMapImages } from './FakeMapImages';
import { FakeNotifier } from './FakeNotifier';
import { FakePhoneSystem } from './FakePhoneSystem';
import { FakeRandomSource } from './FakeRandomSource';
import { FakeSecureStore } from './FakeSecureStore';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSmsComposer } from './FakeSmsComposer';
import { FakeSmsSender } from './FakeSmsSender';
import { FakeStatusSocket } from './FakeStatusSocket';
import { forwardAdapters } from './forwardAdapters';
import type { PhoneEvent, SmsAttempt } from './phoneEvent';
import { ProcessClock } from './ProcessClock';

export interface FakePhoneOptions {
  platform: PlatformName;
  clock: Clock;
  sqlJs: SqlJsStatic;
  region?: string;
  locale?: string;
  databaseBytes?: Uint8Array | null;
  secureStoreEntries?: Record<string, string>;
}

/** A phone, its crash detector and the server. It outlives each process of the app. */
export class FakePhone {
  readonly alarm: FakeAlarm;
  readonly background: FakeBackgroundExecution;
  readonly ble: FakeBleTransport;
  readonly composer: FakeSmsComposer;
  readonly connectivity: FakeConnectivity;
  readonly contactPicker = new FakeContactPicker();
  readonly database: FakeDatabase;
  readonly device: FakeDevice;
  readonly dialer: FakeDialer;
  readonly gateway: FakeGateway;
  readonly haptics = new FakeHaptics();
  readonly location: FakeLocationProvider;
  readonly lockScreen: FakeLockScreen;
  readonly logger = new FakeLogger();
  readonly mapImages = new FakeMapImages();
  readonly notifier: FakeNotifier;
  readonly random: FakeRandomSource;
  readonly secureStore: FakeSecureStore;
  readonly shareSheet: FakeShareSheet;
  readonly smsSender: FakeSmsSender;
  readonly statusSocket: FakeStatusSocket;
  readonly system: FakePhoneSystem;
  /** Each submission to the radio or the gateway, in order. */
  readonly smsAttempts: SmsAttempt[] = [];

  private readonly environment: FakeEnvironment;
  private readonly appClock: ProcessClock;
  private runningProcess: { targets: Adapters } | null = null;

  constructor(private readonly options: FakePhoneOptions) {
    const { platform, clock, region = 'US', locale = 'en-US' } = options;
    const environment = new FakeEnvironment(platform, clock);
    const system = new FakePhoneSystem(environment, region, locale);
    this.environment = environment;
    this.system = system;
    this.appClock = new ProcessClock(clock);
    this.alarm = new FakeAlarm(environment);
    this.background = new FakeBackgroundExecution(environment, system);
    this.ble = new FakeBleTransport(environment, system);
    this.composer = new FakeSmsComposer(environment, system);
    this.connectivity = new FakeConnectivity(environment);
    this.database = new FakeDatabase(environment, options.sqlJs, options.databaseBytes);
    this.device = this.ble.addDevice();
    this.dialer = new FakeDialer(environment, system);
    this.gateway = new FakeGateway(environment, this.connectivity);
    this.location = new FakeLocationProvider(environment, system);
    this.lockScreen = new FakeLockScreen(environment, system);
    this.notifier = new FakeNotifier(environment, system);
    this.random = new FakeRandomSource(clock.getWallTime());
    this.secureStore = new FakeSecureStore(environment, options.secureStoreEntries);
    this.shareSheet = new FakeShareSheet(environment);
    this.smsSender = new FakeSmsSender(environment, system);
    this.statusSocket = new FakeStatusSocket(environment);
    this.observeEvents((event) => {
      if (event.type === 'sms_submitted') this.smsAttempts.push(event.attempt);
    });
  }

  /** Returns the adapters of a new process, after killing the running one. */
  createAdapters(overrides: Partial<Adapters> = {}): Adapters {
    this.killProcess();
    const appProcess = { targets: { ...this.getFakeAdapters(), ...overrides } };
    this.runningProcess = appProcess;
    return forwardAdapters(() => appProcess.targets);
  }

  /** Ends the app's timers, subscriptions and alarm. Storage and notifications remain. */
  killProcess(): void {
    if (this.runningProcess === null) return;
    // JavaScript cannot be stopped, so later calls go to an unused phone whose clock never advances.
    const { platform, sqlJs } = this.options;
    const unusedPhone = new FakePhone({ platform, sqlJs, clock: new FakeClock() });
    this.runningProcess.targets = unusedPhone.getFakeAdapters();
    this.runningProcess = null;

    this.appClock.cancelTimers();
    this.environment.releaseProcessResources();
    this.database.closeClients();
    void this.alarm.stopAlarm();
    void this.background.stopIncidentTask();
    void this.lockScreen.setAlertVisible(false);
  }

  isProcessRunning(): boolean {
    return this.runningProcess !== null;
  }

  /** The listener outlives the process. */
  observeEvents(listener: (event: PhoneEvent) => void): Unsubscribe {
    return this.environment.events.addListener(listener);
  }

  setStorageAvailable(isAvailable: boolean): void {
    this.database.isAvailable = isAvailable;
    this.secureStore.isAvailable = isAvailable;
  }

  /** Switches cellular service and data. Bluetooth stays on. */
  setAirplaneMode(isEnabled: boolean): void {
    this.smsSender.hasService = !isEnabled;
    this.connectivity.setOnline(!isEnabled);
  }

  /** The texts that went on the network for the number `to`, through either channel. */
  getSentTexts(to: string): string[] {
    return this.smsAttempts
      .filter((attempt) => attempt.accepted && attempt.to === to)
      .map(({ text }) => text);
  }

  /** Timers that the app started and that are still pending. */
  getTimerCount(): number {
    return this.appClock.getTimerCount();
  }

  /** The app's open listeners, scans and connections. */
  getSubscriptionCount(): number {
    return this.environment.getSubscriptionCount();
  }

  private getFakeAdapters(): Adapters {
    const { platform } = this.options;
    return {
      platform,
      apiUrl: FAKE_API_URL,
      httpClient: this.gateway.httpClient,
      statusSocket: this.statusSocket,
      alarm: this.alarm,
      background: this.background,
      ble: this.ble,
      clock: this.appClock,
      composer: this.composer,
      connectivity: this.connectivity,
      contactPicker: this.contactPicker,
      dialer: this.dialer,
      haptics: this.haptics,
      location: this.location,
      lockScreen: this.lockScreen,
      logger: this.logger,
      mapImages: this.mapImages,
      notifier: this.notifier,
      phone: this.system,
      random: this.random,
      secureStore: this.secureStore,
      shareSheet: this.shareSheet,
      smsSender: platform === 'android' ? this.smsSender : null,
      openDatabase: () => this.database.openClient(),
    };
  }
}
