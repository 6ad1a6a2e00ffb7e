import type { IncidentRecord } from '../../domain/incident';
import {
  getInitialMessages,
  isEndedByDriver,
  selectPresentedIncident,
} from '../../domain/incidentQueries';
import { isPending } from '../../domain/outgoingMessage';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import type { LocalNotification } from '../../interfaces/Notifier';
import type { RuntimeContext } from '../RuntimeContext';
import { selectLanguage } from '../selectors';
import { runDetached } from '../support/async';
import {
  removeNotification,
  scheduleNotification,
  showNotification,
} from '../support/notifications';
import { Reconciler } from '../support/Reconciler';

/** How long after the deadline the system warns, if the app has not reported an outcome. */
const WATCHDOG_DELAY_MS = 5 * SECOND_MS;

type NotifiedOutcome = 'sent' | 'partial' | 'retrying' | 'failed' | 'noContacts';
type Outcome = NotifiedOutcome | 'unknown' | 'cancelled' | 'stopped' | 'testEnded' | 'callOnly';

function getOutcome(incident: IncidentRecord): Outcome {
  const { type, state, messages, deliveries } = incident;
  if (state === 'countdown' || state === 'sending') return 'unknown';
  if (type === 'test') return 'testEnded';
  if (state === 'cancelled') return 'cancelled';
  if (isEndedByDriver(incident)) return 'stopped';
  if (messages.length === 0) {
    return type === 'sos' && deliveries.length === 0 ? 'noContacts' : 'callOnly';
  }
  if (state === 'sent' || state === 'partial') return state;
  return getInitialMessages(incident).some(isPending) ? 'retrying' : 'failed';
}

/** When service returns, texts are confirmed one by one; only the end of that is worth announcing. */
function isOutcomeChanging(incident: IncidentRecord): boolean {
  return getInitialMessages(incident).some(
    (message) => isPending(message) && message.openAttempt !== null,
  );
}

function getNotificationId(incidentId: string): string {
  return `incident-${incidentId}`;
}

/** Tells the driver how an alert ended, by notification and speech. */
export class OutcomeAnnouncer {
  private readonly announcedOutcomes = new Map<string, Outcome>();
  /** An expired incident leaves the store like a deleted one, but keeps its notification. */
  private readonly expiredIds = new Set<string>();

  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'announce outcomes', (now) => this.announceChanges(now));
  }

  /** An earlier process has announced these outcomes already. */
  markAnnounced(incidents: readonly IncidentRecord[]): void {
    for (const incident of incidents) {
      const outcome = getOutcome(incident);
      if (outcome !== 'unknown') this.announcedOutcomes.set(incident.id, outcome);
    }
  }

  private announceChanges(now: Timestamp): void {
    this.clearRemovedIncidents();
    for (const incident of this.context.incidents.listIncidents()) {
      if (incident.phase === 'archived') this.expiredIds.add(incident.id);
      const outcome = getOutcome(incident);
      const announced = this.announcedOutcomes.get(incident.id);
      if (outcome === announced || (announced === 'retrying' && isOutcomeChanging(incident))) {
        continue;
      }
      this.announcedOutcomes.set(incident.id, outcome);
      this.updateNotification(incident, outcome, now);
      this.speakOutcome(incident, outcome);
    }
  }

  private clearRemovedIncidents(): void {
    for (const incidentId of this.announcedOutcomes.keys()) {
      if (this.context.incidents.findIncident(incidentId)) continue;
      if (!this.expiredIds.has(incidentId)) {
        removeNotification(this.context, getNotificationId(incidentId));
      }
      this.announcedOutcomes.delete(incidentId);
      this.expiredIds.delete(incidentId);
    }
  }

  private updateNotification(incident: IncidentRecord, outcome: Outcome, now: Timestamp): void {
    if (outcome === 'testEnded' || outcome === 'callOnly') return;
    if (outcome === 'cancelled' || outcome === 'stopped') {
      removeNotification(this.context, getNotificationId(incident.id));
    } else if (outcome !== 'unknown') {
      showNotification(this.context, this.buildNotification(incident.id, outcome));
    } else if (incident.type === 'crash') {
      const delayMs = incident.deadlineAt + WATCHDOG_DELAY_MS - now;
      scheduleNotification(this.context, this.buildNotification(incident.id, outcome), delayMs);
    }
  }

  private buildNotification(
    incidentId: string,
    outcome: NotifiedOutcome | 'unknown',
  ): LocalNotification {
    return {
      id: getNotificationId(incidentId),
      priority: 'urgent',
      title: this.context.i18n.t(`notifications.outcome.${outcome}.title`),
      body: this.context.i18n.t(`notifications.outcome.${outcome}.body`),
      action: { type: 'show_incident', incidentId },
    };
  }

  /** Only a countdown's outcome is spoken, and only while it is in front: a call may be running. */
  private speakOutcome(incident: IncidentRecord, outcome: Outcome): void {
    const { adapters, appStore, incidents, i18n } = this.context;
    if (outcome === 'unknown' || outcome === 'callOnly' || outcome === 'noContacts') return;
    const isInFront = selectPresentedIncident(incidents.listIncidents())?.id === incident.id;
    if (incident.countdownStartedAt === null || !isInFront) return;
    runDetached(this.context, 'speak outcome', () =>
      adapters.alarm.speakText(
        i18n.t(`notifications.speech.${outcome}`),
        selectLanguage(appStore.getState()),
      ),
    );
  }
}
