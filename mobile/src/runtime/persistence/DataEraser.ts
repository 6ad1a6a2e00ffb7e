import { EMPTY_JOURNAL } from '../../domain/alertJournal';
import { SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { EMPTY_DRIVER_DATA } from '../state';
import { retryUntilSuccess } from '../support/async';
import type { InstallToken } from './InstallToken';
import type { ServerEraser } from './ServerEraser';
import { markHistoryChanged } from './storageAccess';

/** Implements "Delete all my data": memory at once, then both stores and the server's rows. */
export class DataEraser {
  /** Once true, nothing that was stored before may be loaded. */
  hasDeletedData = false;

  constructor(
    private readonly context: RuntimeContext,
    private readonly token: InstallToken,
    private readonly serverEraser: ServerEraser,
  ) {}

  async deleteAllData(): Promise<void> {
    const { adapters, appStore } = this.context;
    const oldTokens = this.token.listTokens();
    this.token.discardTokens();
    this.eraseMemory();
    retryUntilSuccess(this.context, 'remove notifications', () =>
      adapters.notifier.removeAllNotifications(),
    );
    retryUntilSuccess(this.context, 'clear image cache', () => adapters.mapImages.clearCache());
    try {
      await this.eraseStorage();
    } catch (error) {
      appStore.setState({ storageStatus: 'failed' });
      // No backoff: until this succeeds, a restart would resume the deleted incidents.
      retryUntilSuccess(
        this.context,
        'erase storage',
        () => this.eraseStorage(),
        () => SECOND_MS,
      );
      throw error;
    } finally {
      this.serverEraser.eraseInstallations(oldTokens);
    }
  }

  private eraseMemory(): void {
    const { appStore, database, incidents } = this.context;
    database.writable = null;
    this.hasDeletedData = true;
    this.serverEraser.cancelIncidentErasures();
    // Android still counts the latest submissions, which hold no personal data.
    const { nativeSubmissions } = incidents.getJournal();
    incidents.store.setState({ incidents: [], journal: { ...EMPTY_JOURNAL, nativeSubmissions } });
    appStore.setState({ ...EMPTY_DRIVER_DATA, isErasurePending: true });
  }

  private async eraseStorage(): Promise<void> {
    const { appStore, database, incidents, secrets } = this.context;
    if (!appStore.getState().isErasurePending) return;
    // If one store fails, the other makes the next start repeat the erasure: an erased database
    // has no `isInitialized` setting, and an erased secure store has `isErasurePending`.
    const [, retiredTokens] = await Promise.all([
      database.openDatabase().then((repositories) => repositories.eraseAll()),
      secrets.saveSecret('isErasurePending', true).then(() => secrets.eraseSecrets()),
    ]);
    const repositories = await database.openDatabase();
    repositories.settings.saveSettings({ isInitialized: true });
    await secrets.saveSecret('isErasurePending', null);

    database.writable = repositories;
    this.token.restoreToken(null);
    this.serverEraser.eraseInstallations(retiredTokens);
    appStore.setState({ storageStatus: 'ready', isErasurePending: false });
    markHistoryChanged(this.context);
    incidents.notifySubscribers();
  }
}
