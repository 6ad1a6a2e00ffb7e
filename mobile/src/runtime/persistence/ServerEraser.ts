import { SECOND_MS } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { getBackoffDelayMs, retryUntilSuccess } from '../support/async';
import type { InstallToken } from './InstallToken';

/** These retries span the 15 minutes in which the server may still send an incident's texts. */
const FAST_RETRY_COUNT = 100;
const MAX_FAST_RETRY_DELAY_MS = 10 * SECOND_MS;

function getIncidentRetryDelayMs(retryIndex: number): number {
  const delayMs = getBackoffDelayMs(retryIndex);
  return retryIndex < FAST_RETRY_COUNT ? Math.min(delayMs, MAX_FAST_RETRY_DELAY_MS) : delayMs;
}

/** Repeats the server's deletion requests until they succeed, across restarts. */
export class ServerEraser {
  private readonly pendingTokens = new Set<string>();
  private readonly pendingIncidentIds = new Set<string>();

  constructor(
    private readonly context: RuntimeContext,
    private readonly token: InstallToken,
  ) {}

  eraseIncident(incidentId: string): void {
    if (this.pendingIncidentIds.has(incidentId)) return;
    this.pendingIncidentIds.add(incidentId);
    this.context.incidents.updateJournal(({ serverDeletionIds }) => ({
      serverDeletionIds: [...new Set([...serverDeletionIds, incidentId])],
    }));
    retryUntilSuccess(
      this.context,
      'erase incident on server',
      () => this.requestIncidentErasure(incidentId),
      getIncidentRetryDelayMs,
    );
  }

  resumeIncidentErasures(): void {
    for (const incidentId of this.context.incidents.getJournal().serverDeletionIds) {
      this.eraseIncident(incidentId);
    }
  }

  /** `DELETE /me` covers every incident, and a request with the next token would erase nothing. */
  cancelIncidentErasures(): void {
    this.pendingIncidentIds.clear();
  }

  eraseInstallations(tokens: readonly string[]): void {
    for (const token of tokens) {
      if (this.pendingTokens.has(token)) continue;
      this.pendingTokens.add(token);
      this.context.appStore.setState({ isServerDeletionPending: true });
      retryUntilSuccess(this.context, 'erase installation on server', () =>
        this.requestInstallationErasure(token),
      );
    }
  }

  private async requestIncidentErasure(incidentId: string): Promise<void> {
    if (!this.pendingIncidentIds.has(incidentId)) return;
    await Promise.all(
      this.token
        .listTokens()
        .map((token) => this.context.gateway.deleteIncident(token, incidentId)),
    );
    this.pendingIncidentIds.delete(incidentId);
    this.context.incidents.updateJournal(({ serverDeletionIds }) => ({
      serverDeletionIds: serverDeletionIds.filter((id) => id !== incidentId),
    }));
  }

  private async requestInstallationErasure(token: string): Promise<void> {
    const { appStore, gateway, secrets } = this.context;
    await gateway.deleteInstallation(token);
    await secrets.removeRetiredToken(token);
    this.pendingTokens.delete(token);
    appStore.setState({ isServerDeletionPending: this.pendingTokens.size > 0 });
  }
}
