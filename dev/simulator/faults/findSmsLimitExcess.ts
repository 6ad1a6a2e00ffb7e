import { MINUTE_MS } from '../../../mobile/src/domain/time';
import type { InvariantInput } from './InvariantInput';

export const MAX_PARTS_PER_MINUTE = 28;

/**
 * Counts across restarts, except for submissions that a new process cannot know to be recent:
 * those that storage never accepted, and those before an unrecorded forward jump of the clock.
 */
export function findSmsLimitExcess({ phone: { smsSender }, timeline }: InvariantInput): string[] {
  return smsSender.attempts.flatMap(({ atMs: endMs }) => {
    if (smsSender.countRecentParts(endMs) <= MAX_PARTS_PER_MINUTE) return [];
    const partCount = smsSender.attempts
      .filter(({ atMs }) => atMs <= endMs && timeline.getApparentAgeMs(atMs, endMs) < MINUTE_MS)
      .filter(({ atMs }) => !timeline.mayBeLost(atMs, endMs))
      .reduce((sum, { text }) => sum + smsSender.countParts(text), 0);
    if (partCount <= MAX_PARTS_PER_MINUTE) return [];
    return `${partCount} SMS parts in the minute before ${endMs} ms, limit ${MAX_PARTS_PER_MINUTE}`;
  });
}
