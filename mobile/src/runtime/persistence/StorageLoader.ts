import type { Contact } from '../../domain/contact';
import type { PairedDevice } from '../../domain/device';
import type { IncidentRecord } from '../../domain/incident';
import { SECOND_MS } from '../../domain/time';
import type { Repositories } from '../../storage/Repositories';
import type { Secrets } from '../../storage/SecretRepository';
import type { StoredSettings } from '../../storage/SettingRepository';
import type { StoredAlerts } from '../alert/IncidentResumer';
import type { RuntimeContext } from '../RuntimeContext';
import { rejectAfterTimeout, tryOperation } from '../support/async';
import type { DataEraser } from './DataEraser';
import type { InstallToken } from './InstallToken';
import type { ServerEraser } from './ServerEraser';

/** A store that hangs delays monitoring by the first timeout. It doubles, so a slow store loads too. */
const FIRST_READ_TIMEOUT_MS = 3 * SECOND_MS;
const MAX_READ_TIMEOUT_MS = 48 * SECOND_MS;
const RETRY_DELAY_MS = SECOND_MS;

interface DatabaseContent {
  repositories: Repositories;
  settings: StoredSettings;
  contacts: Contact[];
  incidents: IncidentRecord[];
}

/** Loads the database and the secure store into memory, and retries whichever fails. */
export class StorageLoader {
  private needsDatabase = true;
  private needsSecrets = true;
  private readTimeoutMs = FIRST_READ_TIMEOUT_MS;

  constructor(
    private readonly context: RuntimeContext,
    private readonly token: InstallToken,
    private readonly serverEraser: ServerEraser,
    private readonly dataEraser: DataEraser,
    private readonly onAlertsLoaded: (stored: StoredAlerts) => void,
  ) {}

  /** Resolves after the first attempt, whatever its result. */
  async loadStoredData(): Promise<void> {
    if (this.dataEraser.hasDeletedData) return;
    const content = this.needsDatabase
      ? await this.tryRead('load database', this.readDatabase())
      : undefined;
    const secrets = this.needsSecrets
      ? await this.tryRead('load secure store', this.context.secrets.readSecrets())
      : undefined;
    if (this.dataEraser.hasDeletedData) return;
    if (secrets?.isErasurePending) {
      await tryOperation(this.context, 'finish erasure', () => this.dataEraser.deleteAllData());
      return;
    }

    if (secrets) this.applySecrets(secrets);
    if (content) this.applyDatabase(content);
    else if (secrets && this.needsDatabase) this.applyDevice(secrets.device);

    const isLoaded = !this.needsDatabase && !this.needsSecrets;
    this.context.appStore.setState({ storageStatus: isLoaded ? 'ready' : 'failed' });
    if (isLoaded) this.serverEraser.resumeIncidentErasures();
    else this.scheduleRetry();
  }

  private scheduleRetry(): void {
    this.readTimeoutMs = Math.min(2 * this.readTimeoutMs, MAX_READ_TIMEOUT_MS);
    this.context.clock.startTimer(RETRY_DELAY_MS, () => void this.loadStoredData());
  }

  private tryRead<Content>(
    operation: string,
    read: Promise<Content>,
  ): Promise<Content | undefined> {
    return tryOperation(this.context, operation, () =>
      rejectAfterTimeout(this.context, this.readTimeoutMs, read),
    );
  }

  private async readDatabase(): Promise<DatabaseContent> {
    const repositories = await this.context.database.openDatabase();
    const settings = repositories.settings.readSettings();
    if (!settings.isInitialized) {
      // The iOS keychain outlives an uninstall.
      await this.context.secrets.eraseSecrets();
      repositories.settings.saveSettings({ isInitialized: true });
      this.needsSecrets = true;
    }
    return {
      repositories,
      settings,
      contacts: repositories.contacts.listContacts(),
      incidents: repositories.incidents.listOpenIncidents(),
    };
  }

  private applySecrets({ token, profile, retiredTokens }: Secrets): void {
    this.needsSecrets = false;
    this.token.restoreToken(token);
    this.context.appStore.setState({ profile });
    this.serverEraser.eraseInstallations(retiredTokens ?? []);
  }

  private applyDatabase({ repositories, settings, contacts, incidents }: DatabaseContent): void {
    const { preferences, gatewayCapabilities, passingCheckIds, journal, checkpoint } = settings;
    this.needsDatabase = false;
    this.context.database.writable = repositories;
    this.context.appStore.setState({ contacts, preferences, gatewayCapabilities, passingCheckIds });
    this.onAlertsLoaded({ incidents, journal, checkpoint });
    this.applyDevice(settings.device);
  }

  private applyDevice(device: PairedDevice | null): void {
    const { appStore } = this.context;
    if (appStore.getState().device?.id === device?.id) return;
    appStore.setState({ device: device && { ...device, state: 'disconnected' } });
  }
}
