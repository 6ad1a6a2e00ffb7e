import type { SmsAttempt } from '../../../mobile/test/fakes/phoneEvent';
import type { ExpectedAlert } from './expectedAlerts';
import type { FaultTimeline } from './FaultTimeline';
import type { InvariantInput } from './InvariantInput';
import { getTextKind } from './textKind';

function canBelongTo(attempt: SmsAttempt, alert: ExpectedAlert): boolean {
  return (
    attempt.atMs >= alert.receivedAtMs &&
    [null, alert.incidentId].includes(attempt.incidentId) &&
    [alert.kind, 'follow_up', 'retraction'].includes(getTextKind(attempt.text))
  );
}

function isPermittedBy(
  alert: ExpectedAlert,
  { atMs, text }: SmsAttempt,
  attemptIndex: number,
  timeline: FaultTimeline,
): boolean {
  const endings = alert.endings.filter((ending) => ending.attemptIndex <= attemptIndex);
  const isRetraction = getTextKind(text) === 'retraction';
  const retractionIndex = endings.findLastIndex(({ type }) => type === 'retract_alert');
  if (isRetraction && retractionIndex < 0) return false;
  return endings
    .slice(isRetraction ? retractionIndex + 1 : 0)
    .every((ending) => timeline.mayBeLost(ending.atMs, atMs));
}

/** Nothing is submitted after a cancel, a stop or a deletion, or without a real alert. */
export function findForbiddenTexts({ phone, alerts, timeline }: InvariantInput): string[] {
  return phone.smsAttempts
    .filter(
      (attempt, index) =>
        !alerts.some(
          (alert) => canBelongTo(attempt, alert) && isPermittedBy(alert, attempt, index, timeline),
        ),
    )
    .map(
      ({ atMs, to, text }) => `no open alert at ${atMs} ms accounts for the text to ${to}: ${text}`,
    );
}
