import type { IncidentSummary, TestResult } from './incident';
import { isEndedByDriver, isInCountdown } from './incidentQueries';

/** What is known about how an incident ended. No outcome says that a call connected. */
export type IncidentOutcome =
  | 'countdown'
  | 'cancelled'
  | 'sending'
  | 'sent'
  | 'sent_without_call'
  | 'partial'
  | 'unconfirmed'
  | 'not_sent_yet'
  | 'not_sent'
  | 'dialer_opened'
  | 'call_requested'
  | 'call_not_started'
  | 'test_passed'
  | 'test_failed'
  | 'test_interrupted';

function getTestOutcome({ failedCheckIds }: TestResult): IncidentOutcome {
  return failedCheckIds.length === 0 ? 'test_passed' : 'test_failed';
}

function getOutcomeWithoutTexts(incident: IncidentSummary): IncidentOutcome {
  if (incident.type === 'manual') {
    return incident.hasStartedCall ? 'dialer_opened' : 'call_not_started';
  }
  return incident.type === 'sos' && incident.hasStartedCall ? 'call_requested' : 'not_sent';
}

function getTextOutcome(incident: IncidentSummary): IncidentOutcome {
  if (incident.sentInitialMessageCount === incident.initialMessageCount) {
    return incident.type === 'sos' && !incident.hasStartedCall ? 'sent_without_call' : 'sent';
  }
  if (incident.sentInitialMessageCount > 0) return 'partial';
  if (incident.hasUnconfirmedMessage) return 'unconfirmed';
  return incident.phase === 'active' && !isEndedByDriver(incident) ? 'not_sent_yet' : 'not_sent';
}

export function getIncidentOutcome(incident: IncidentSummary): IncidentOutcome {
  if (isInCountdown(incident)) return 'countdown';
  if (incident.testResult) return getTestOutcome(incident.testResult);
  if (incident.state === 'cancelled') return 'cancelled';
  if (incident.type === 'test') return 'test_interrupted';
  if (incident.state === 'sending') return 'sending';
  if (incident.initialMessageCount === 0) return getOutcomeWithoutTexts(incident);
  return getTextOutcome(incident);
}
