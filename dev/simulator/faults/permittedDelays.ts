import type { SmsChannel } from '../../../mobile/src/domain/delivery';
import { MINUTE_MS } from '../../../mobile/src/domain/time';
import { FULL_CANCEL_HOLD_MS } from '../scenarioEvent';
import type { ExpectedAlert } from './expectedAlerts';
import { MAX_PARTS_PER_MINUTE } from './findSmsLimitExcess';
import type { Interval } from './interval';
import type { InvariantInput } from './InvariantInput';
import { getTextKind } from './textKind';

const LONG_GAP_MS = 5 * MINUTE_MS;
const MAX_COUNTDOWN_MS = 20_000 + FULL_CANCEL_HOLD_MS;
const NATIVE_RESULT_TIMEOUT_MS = 5000;
const FIRST_NATIVE_REPEAT_DELAY_MS = 30_000;

function listRepeatedCountdowns({ timeline }: InvariantInput, alert: ExpectedAlert): Interval[] {
  // A new process cannot know how long the previous one ran after its last write.
  const mayBeLongGap = ({ startMs, endMs }: Interval): boolean =>
    timeline.getApparentAgeMs(timeline.getLastWritableMs(startMs), endMs) > LONG_GAP_MS;
  return timeline
    .listDowntimes()
    .filter((downtime) => downtime.startMs >= alert.receivedAtMs && mayBeLongGap(downtime))
    .map(({ endMs }) => ({ startMs: endMs, endMs: endMs + MAX_COUNTDOWN_MS }));
}

/** The periods in which one more crash alert would exceed Android's limit. */
function listSmsLimitDelays({ phone: { smsSender } }: InvariantInput): Interval[] {
  const { attempts } = smsSender;
  const alertTexts = attempts
    .map(({ text }) => text)
    .filter((text) => getTextKind(text) === 'crash');
  const alertPartCount = Math.max(1, ...alertTexts.map((text) => smsSender.countParts(text)));
  const isAtLimit = (atMs: number): boolean =>
    smsSender.countRecentParts(atMs) + alertPartCount > MAX_PARTS_PER_MINUTE;
  const expiryTimesMs = attempts.map(({ atMs }) => atMs + MINUTE_MS);
  return attempts
    .filter(({ atMs }) => isAtLimit(atMs))
    .map(({ atMs }) => ({
      startMs: atMs,
      endMs: expiryTimesMs.find((expiryMs) => expiryMs > atMs && !isAtLimit(expiryMs)) ?? atMs,
    }));
}

/** A native send with no result delays its own repeat, and texts that wait for it as the probe. */
function listNoResultDelays({ phone, timeline }: InvariantInput, to: string): Interval[] {
  const unansweredAttempts = phone.smsSender.attempts.filter(
    (attempt) => !timeline.isResultKnown(attempt),
  );
  const ownAttempts = unansweredAttempts.filter(
    (attempt) => attempt.to === to && getTextKind(attempt.text) === 'crash',
  );
  return unansweredAttempts.map((attempt) => {
    const index = ownAttempts.indexOf(attempt);
    const delayMs =
      index < 0 ? NATIVE_RESULT_TIMEOUT_MS : FIRST_NATIVE_REPEAT_DELAY_MS * 2 ** index;
    return { startMs: attempt.atMs, endMs: attempt.atMs + delayMs };
  });
}

/** The periods in which an alert may wait although `channel` works for the number `to`. */
export function listPermittedDelays(
  input: InvariantInput,
  alert: ExpectedAlert,
  channel: SmsChannel,
  to: string,
): Interval[] {
  const processDelays = [
    ...input.timeline.listDowntimes(),
    ...listRepeatedCountdowns(input, alert),
  ];
  if (channel === 'gateway_sms') return processDelays;
  return [...processDelays, ...listSmsLimitDelays(input), ...listNoResultDelays(input, to)];
}
