import type { IncidentRecord } from '../../domain/incident';
import { isInCountdown, selectPresentedIncident } from '../../domain/incidentQueries';
import type { OutgoingMessage } from '../../domain/outgoingMessage';
import type { Timestamp } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { runDetached } from '../support/async';
import { removeNotification, showNotification } from '../support/notifications';
import { Reconciler } from '../support/Reconciler';
import { formatText } from './messageText';

function findManualMessage(incident: IncidentRecord | undefined): OutgoingMessage | undefined {
  if (incident === undefined || isInCountdown(incident)) return undefined;
  return incident.messages.find(
    ({ needsManualSend, composerOpenedAt }) => needsManualSend && composerOpenedAt === null,
  );
}

function getNotificationId(incidentId: string): string {
  return `composer-${incidentId}`;
}

/** Asks the driver to send a text that has no automatic route. */
export class ManualSendPrompter {
  private readonly notifiedIncidentIds = new Set<string>();

  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'prompt for manual send', (now) => {
      this.removeObsoleteNotifications();
      for (const incident of context.incidents.listIncidents()) this.promptDriver(incident, now);
    });
  }

  async openComposer(incidentId: string, messageId: string): Promise<void> {
    const { adapters, clock, incidents } = this.context;
    const incident = incidents.findIncident(incidentId);
    const message = incident?.messages.find(({ id }) => id === messageId);
    if (incident === undefined || message === undefined) {
      throw new Error(`messageId ${messageId} is not in an open incident`);
    }
    const text = formatText(this.context, incident, message.kind, message.recipient.role);
    await adapters.composer.openComposer(message.recipient.number, text);
    incidents.updateMessage(message, { composerOpenedAt: clock.getTime() });
  }

  openNextComposer(incidentId: string): void {
    const message = findManualMessage(this.context.incidents.findIncident(incidentId));
    if (message) {
      runDetached(this.context, 'open composer', () => this.openComposer(incidentId, message.id));
    }
  }

  /** Prompts once for texts that were queued together; the status screen offers the others. */
  private promptDriver(incident: IncidentRecord, now: Timestamp): void {
    const { adapters, incidents } = this.context;
    const message = findManualMessage(incident);
    if (message === undefined) return;
    const batch = incident.messages.filter(({ createdAt }) => createdAt === message.createdAt);
    if (batch.some(({ manualPromptAt }) => manualPromptAt !== null)) return;

    incidents.updateMessage(message, { manualPromptAt: now });
    const isInFront = selectPresentedIncident(incidents.listIncidents())?.id === incident.id;
    if (isInFront && adapters.phone.isInForeground()) this.openNextComposer(incident.id);
    else this.notifyDriver(message);
  }

  private notifyDriver({ incidentId, recipient }: OutgoingMessage): void {
    const { i18n } = this.context;
    this.notifiedIncidentIds.add(incidentId);
    showNotification(this.context, {
      id: getNotificationId(incidentId),
      priority: 'urgent',
      title: i18n.t('notifications.manualSend.title', { name: recipient.name ?? recipient.number }),
      body: i18n.t('notifications.manualSend.body'),
      action: { type: 'open_composer', incidentId },
    });
  }

  private removeObsoleteNotifications(): void {
    for (const incidentId of this.notifiedIncidentIds) {
      if (findManualMessage(this.context.incidents.findIncident(incidentId))) continue;
      this.notifiedIncidentIds.delete(incidentId);
      removeNotification(this.context, getNotificationId(incidentId));
    }
  }
}
