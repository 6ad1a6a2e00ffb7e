import { scenarioEventSchema } from '../scenarioEvent';
import { generateSchedule } from './generateSchedule';

const EVENT_TYPES = scenarioEventSchema.options.flatMap(({ shape }) => [...shape.type.values]);

test('equal seeds give equal schedules', () => {
  expect(generateSchedule(7)).toEqual(generateSchedule(7));
});

test.each(['android', 'ios'])('300 seeds cover every event type on %s', (platform) => {
  const schedules = Array.from({ length: 300 }, (_value, index) => generateSchedule(index + 1));

  const events = schedules
    .filter((schedule) => schedule.platform === platform)
    .flatMap((schedule) => schedule.events);

  expect(new Set(events.map(({ type }) => type))).toEqual(new Set(EVENT_TYPES));
});
