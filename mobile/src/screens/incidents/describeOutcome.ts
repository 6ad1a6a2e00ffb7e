import type { TFunction } from 'i18next';

import type { StatusBadgeProps } from '../../components/StatusBadge';
import type { IncidentSummary } from '../../domain/incident';
import { getIncidentOutcome, type IncidentOutcome } from '../../domain/incidentOutcome';

const OUTCOME_STYLES: Record<IncidentOutcome, Omit<StatusBadgeProps, 'label'>> = {
  countdown: { tone: 'critical' },
  cancelled: { tone: 'neutral' },
  sending: { tone: 'brand' },
  sent: { tone: 'success', icon: 'check' },
  sent_without_call: { tone: 'warning' },
  partial: { tone: 'warning' },
  unconfirmed: { tone: 'warning' },
  not_sent_yet: { tone: 'warning' },
  not_sent: { tone: 'critical' },
  dialer_opened: { tone: 'neutral' },
  call_requested: { tone: 'neutral' },
  call_not_started: { tone: 'critical' },
  test_passed: { tone: 'success', icon: 'check' },
  test_failed: { tone: 'warning' },
  test_interrupted: { tone: 'neutral' },
};

export function describeOutcome(t: TFunction, incident: IncidentSummary): StatusBadgeProps {
  const outcome = getIncidentOutcome(incident);
  const label = t(`incidents.outcomes.${outcome}`, {
    sent: incident.sentInitialMessageCount,
    total: incident.initialMessageCount,
  });
  return { label, ...OUTCOME_STYLES[outcome] };
}
