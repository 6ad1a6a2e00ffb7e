import type { ScenarioEvent } from '../scenarioEvent';

/** Includes both ends. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** The periods in which a condition holds. `readCondition` is null for an unrelated event. */
export function findIntervals(
  events: ScenarioEvent[],
  readCondition: (event: ScenarioEvent) => boolean | null,
): Interval[] {
  const intervals: Interval[] = [];
  for (const event of events) {
    const isActive = readCondition(event);
    const openInterval = intervals.find(({ endMs }) => endMs === Infinity);
    if (isActive && !openInterval) intervals.push({ startMs: event.atMs, endMs: Infinity });
    if (isActive === false && openInterval) openInterval.endMs = event.atMs;
  }
  return intervals;
}

/** The earliest period from `fromMs` that overlaps none of `intervals`. */
export function findFreeInterval(
  intervals: Interval[],
  fromMs: number,
  getEndMs: (startMs: number) => number = (startMs) => startMs,
): Interval {
  let startMs = fromMs;
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    if (interval.startMs > getEndMs(startMs)) break;
    startMs = Math.max(startMs, interval.endMs + 1);
  }
  return { startMs, endMs: getEndMs(startMs) };
}
