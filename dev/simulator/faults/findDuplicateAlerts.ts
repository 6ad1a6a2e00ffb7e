import type { InvariantInput } from './InvariantInput';
import { getTextKind } from './textKind';

/** Once each alert has a confirmed initial message to a recipient, that recipient gets no other. */
export function findDuplicateAlerts({ phone, alerts, timeline }: InvariantInput): string[] {
  const sentAttempts = phone.smsAttempts.filter(({ accepted }) => accepted);
  return sentAttempts.flatMap(({ atMs, to, text }, index) => {
    const kind = getTextKind(text);
    if (kind !== 'crash' && kind !== 'sos') return [];
    const alertCount = alerts.filter(
      (alert) => alert.kind === kind && alert.receivedAtMs <= atMs,
    ).length;
    const confirmedCount = sentAttempts
      .slice(0, index)
      .filter((earlier) => earlier.to === to && getTextKind(earlier.text) === kind)
      .filter((earlier) => earlier.result === 'sent' && timeline.isResultKnown(earlier)).length;
    if (confirmedCount === 0 || confirmedCount < alertCount) return [];
    return `${to} got ${kind} alert ${confirmedCount + 1} at ${atMs} ms, expected at most ${alertCount}`;
  });
}
