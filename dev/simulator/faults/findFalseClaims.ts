import type { Delivery } from '../../../mobile/src/domain/delivery';
import type { IncidentRecord } from '../../../mobile/src/domain/incident';
import type { OutgoingMessage } from '../../../mobile/src/domain/outgoingMessage';
import type { Scenario } from '../scenario';
import { listRecipients } from './expectedAlerts';
import type { InvariantInput } from './InvariantInput';
import type { StorageSnapshot } from './recordTrace';
import { getTextKind, type TextKind } from './textKind';

const TEXT_KINDS: Partial<Record<OutgoingMessage['kind'], TextKind>> = {
  crash_alert: 'crash',
  sos_alert: 'sos',
  alert_retraction: 'retraction',
};

/** How many recorded facts support a delivery like this one. A simulation has no delivery reports. */
function countEvidence({ attempts, calls }: StorageSnapshot, delivery: Delivery): number {
  const { channel, recipient, status } = delivery;
  if (channel === 'call') {
    return status === 'queued' ? calls.filter(({ to }) => to === recipient).length : 0;
  }
  return attempts
    .filter((attempt) => attempt.channel === channel && attempt.to === recipient)
    .filter(({ result }) => status === 'queued' || status === result).length;
}

function findFalseDeliveries(snapshot: StorageSnapshot): string[] {
  const claimCounts = new Map<string, number>();
  return snapshot.incidents
    .flatMap(({ deliveries }) => deliveries)
    .filter(({ status }) => status !== 'failed')
    .flatMap((delivery) => {
      const claim = `${delivery.channel} to ${delivery.recipient} is ${delivery.status}`;
      const claimCount = (claimCounts.get(claim) ?? 0) + 1;
      claimCounts.set(claim, claimCount);
      return claimCount > countEvidence(snapshot, delivery) ? claim : [];
    });
}

function findFalseMessages({ attempts, incidents }: StorageSnapshot): string[] {
  const unclaimedTexts = attempts.filter(({ accepted }) => accepted);
  return incidents
    .flatMap(({ messages }) => messages)
    .filter(({ status }) => status === 'sent' || status === 'delivered')
    .flatMap(({ kind, recipient, status }) => {
      const index = unclaimedTexts.findIndex(
        ({ to, text }) =>
          to === recipient.number && getTextKind(text) === (TEXT_KINDS[kind] ?? 'follow_up'),
      );
      if (index < 0 || status === 'delivered') return `${kind} to ${recipient.number} is ${status}`;
      unclaimedTexts.splice(index, 1);
      return [];
    });
}

/** Compares the state with the incident's rows, which are themselves compared with the fakes. */
function isStateSupported(scenario: Scenario, incident: IncidentRecord): boolean {
  const { type, state, messages, deliveries } = incident;
  if (state === 'cancelled') return deliveries.every(({ status }) => status === 'failed');
  if (state !== 'sent' && state !== 'partial') return true;
  if (type !== 'crash' && type !== 'sos') return false;
  const outcomes = listRecipients(scenario, type).map((to) =>
    messages.some(
      ({ kind, recipient, status }) =>
        TEXT_KINDS[kind] === type && recipient.number === to && status === 'sent',
    ),
  );
  if (type === 'sos') {
    outcomes.push(
      deliveries.some(({ channel, status }) => channel === 'call' && status !== 'failed'),
    );
  }
  return state === 'sent' ? !outcomes.includes(false) : outcomes.includes(true);
}

/** No stored state claims more than the fakes accepted. */
export function findFalseClaims({ scenario, snapshots }: InvariantInput): string[] {
  return snapshots.flatMap((snapshot) => {
    const falseStates = snapshot.incidents
      .filter((incident) => !isStateSupported(scenario, incident))
      .map(({ type, state }) => `${type} incident is ${state}`);
    return [...findFalseDeliveries(snapshot), ...findFalseMessages(snapshot), ...falseStates].map(
      (claim) => `storage at ${snapshot.atMs} ms claims without evidence that ${claim}`,
    );
  });
}
