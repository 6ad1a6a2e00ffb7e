import { constantFrom, integer, oneof } from 'fast-check';

import type { ScenarioEvent } from '../scenarioEvent';

/** Related events, with times relative to the group's start. */
export type EventGroup = ScenarioEvent[];

type Untimed<Event> = Event extends unknown ? Omit<Event, 'atMs'> : never;

export type UntimedEvent = Untimed<ScenarioEvent>;

export const POSITION = { lat: 37.4221, lon: -122.0841, accuracyM: 8 };

/** Favors the runtime's own delays and their neighbors, where races are. */
export const delayMsArbitrary = oneof(
  { weight: 24, arbitrary: constantFrom(0, 1, 100, 200, 300, 1000, 1999, 2000, 3000, 5000, 8000) },
  { weight: 12, arbitrary: constantFrom(9000, 10_000, 10_100, 18_000, 19_000, 20_000, 20_100) },
  { weight: 18, arbitrary: integer({ min: 0, max: 35_000 }) },
  { weight: 1, arbitrary: constantFrom(30_000, 60_000, 120_000, 290_000, 330_000, 960_000) },
);

export function createGroup(atMs: number, ...events: UntimedEvent[]): EventGroup {
  return events.map((event) => ({ atMs, ...event }));
}

/** Starts each group `delayMs` after the start of the one before it. */
export function concatenateGroups(groups: [delayMs: number, group: EventGroup][]): EventGroup {
  let startMs = 0;
  return groups.flatMap(([delayMs, group]) => {
    startMs += delayMs;
    return group.map((event) => ({ ...event, atMs: startMs + event.atMs }));
  });
}
