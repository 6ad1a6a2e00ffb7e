import { SAMPLE_DRIVER } from '../../../mobile/test/builders';
import type { ScenarioFile } from '../scenario';

function removeItem<Item>(items: Item[], removedIndex: number): Item[] {
  return items.filter((_item, index) => index !== removedIndex);
}

/** Moves the event at `firstIndex`, every later event and the end of the run earlier. */
function shiftEvents(schedule: ScenarioFile, firstIndex: number, shiftMs: number): ScenarioFile {
  const events = schedule.events.map((event, index) =>
    index < firstIndex ? event : { ...event, atMs: event.atMs - shiftMs },
  );
  return { ...schedule, events, durationMs: schedule.durationMs && schedule.durationMs - shiftMs };
}

function* listSmallerSchedules(schedule: ScenarioFile): Generator<ScenarioFile> {
  const { events, contacts = [], profile } = schedule;
  for (const index of [...events.keys()].reverse()) {
    yield { ...schedule, events: removeItem(events, index) };
  }
  for (const [index, { type }] of events.entries()) {
    if (type !== 'start_process') continue;
    const killIndex = events
      .slice(0, index)
      .findLastIndex((event) => event.type === 'kill_process');
    yield { ...schedule, events: removeItem(removeItem(events, index), killIndex) };
  }
  for (const index of [...contacts.keys()].reverse()) {
    yield { ...schedule, contacts: removeItem(contacts, index) };
  }
  if (profile !== SAMPLE_DRIVER) yield { ...schedule, profile: SAMPLE_DRIVER };
  for (const [index, { atMs }] of events.entries()) {
    const gapMs = atMs - (events[index - 1]?.atMs ?? 0);
    for (const shiftMs of [gapMs - 1000, atMs % 1000]) {
      if (shiftMs > 0 && shiftMs < gapMs) yield shiftEvents(schedule, index, shiftMs);
    }
  }
}

/** Removes events, contacts and idle time for as long as `isFailing` stays true. */
export async function shrinkSchedule(
  schedule: ScenarioFile,
  isFailing: (candidate: ScenarioFile) => Promise<boolean>,
): Promise<ScenarioFile> {
  let smallestSchedule = schedule;
  // After a success the pass continues at the same index, because earlier candidates rarely fail.
  let index = 0;
  while (true) {
    const candidate = [...listSmallerSchedules(smallestSchedule)][index];
    if (!candidate) break;
    if (await isFailing(candidate)) smallestSchedule = candidate;
    else index += 1;
  }
  return smallestSchedule === schedule ? schedule : shrinkSchedule(smallestSchedule, isFailing);
}
