import type { SmsChannel } from '../../../mobile/src/domain/delivery';
import { MINUTE_MS } from '../../../mobile/src/domain/time';
import type { SmsAttempt } from '../../../mobile/test/fakes/phoneEvent';
import { listRecipients, type ExpectedAlert } from './expectedAlerts';
import { RESPONSE_DELAY_MS } from './FaultTimeline';
import { findFreeInterval } from './interval';
import type { InvariantInput } from './InvariantInput';
import { listPermittedDelays } from './permittedDelays';
import { getTextKind } from './textKind';

const CHANNELS: SmsChannel[] = ['native_sms', 'gateway_sms'];
const SUBMISSION_DEADLINE_MS = 30_000;

function getRetryIntervalMs(alertAgeMs: number): number {
  return alertAgeMs < 15 * MINUTE_MS ? 10_000 : MINUTE_MS;
}

/** The end of the first retry interval throughout which `channel` works and no exception applies. */
function getDeadlineMs(
  input: InvariantInput,
  alert: ExpectedAlert,
  channel: SmsChannel,
  to: string,
): number {
  const { timeline } = input;
  const { receivedAtMs } = alert;
  const delays = [
    ...timeline.listRouteOutages(channel, to),
    ...listPermittedDelays(input, alert, channel, to),
  ];
  return findFreeInterval(delays, receivedAtMs, (startMs) => {
    const retryIntervalMs = getRetryIntervalMs(timeline.getApparentAgeMs(receivedAtMs, startMs));
    // A retry may first await one response: to the probe, or on the other channel.
    const retryMs = startMs + retryIntervalMs + RESPONSE_DELAY_MS;
    return Math.max(receivedAtMs + SUBMISSION_DEADLINE_MS, retryMs);
  }).endMs;
}

function isRequiredAt(
  { scenario, timeline }: InvariantInput,
  alert: ExpectedAlert,
  atMs: number,
): boolean {
  return (
    atMs <= scenario.durationMs &&
    alert.endings.every((ending) => ending.atMs > atMs) &&
    !timeline.mayHaveExpired(alert.receivedAtMs, atMs) &&
    !timeline.mayBeLost(alert.receivedAtMs, atMs)
  );
}

function findLateAlertsTo(input: InvariantInput, to: string): string[] {
  const submissions = new Set<SmsAttempt>(
    input.phone.smsAttempts.filter(
      (attempt) =>
        attempt.to === to &&
        getTextKind(attempt.text) === 'crash' &&
        (attempt.accepted || attempt.result === 'queued'),
    ),
  );
  const failures: string[] = [];
  const crashes = input.alerts
    .filter(({ kind }) => kind === 'crash')
    .map((alert) => ({
      alert,
      deadlineMs: Math.min(...CHANNELS.map((channel) => getDeadlineMs(input, alert, channel, to))),
    }))
    // The earliest deadline is matched first, because it has the fewest candidates.
    .sort((first, second) => first.deadlineMs - second.deadlineMs);
  for (const { alert, deadlineMs } of crashes) {
    if (!isRequiredAt(input, alert, deadlineMs)) continue;
    const candidates = [...submissions].filter(
      ({ atMs }) => atMs >= alert.receivedAtMs && atMs <= deadlineMs,
    );
    // A native text does not name its incident, so each one can satisfy only one alert.
    const submission =
      candidates.find(({ incidentId }) => incidentId === alert.incidentId) ??
      candidates.find(({ channel }) => channel === 'native_sms');
    if (submission) {
      submissions.delete(submission);
    } else {
      failures.push(
        `crash at ${alert.receivedAtMs} ms was not submitted to ${to} by ${deadlineMs} ms`,
      );
    }
  }
  return failures;
}

/** Every uncancelled crash is submitted by 30 s, or within one retry interval of a route's return. */
export function findLateAlerts(input: InvariantInput): string[] {
  return listRecipients(input.scenario, 'crash').flatMap((to) => findLateAlertsTo(input, to));
}
