import { SAMPLE_DRIVER } from '../../../mobile/test/builders';
import { shrinkSchedule } from './shrinkSchedule';

test('keeps only what the failure needs', async () => {
  const schedule = {
    durationMs: 100_000,
    profile: null,
    contacts: [{ name: 'Maya Reyes', phone: '+12025550143' }],
    events: [
      { atMs: 500, type: 'call_emergency' },
      { atMs: 41_000, type: 'stop_retries' },
      { atMs: 50_000, type: 'kill_process' },
    ],
  };
  const isFailing = async ({ events }) => events.some(({ type }) => type === 'stop_retries');

  expect(await shrinkSchedule(schedule, isFailing)).toEqual({
    durationMs: 60_000,
    profile: SAMPLE_DRIVER,
    contacts: [],
    events: [{ atMs: 1000, type: 'stop_retries' }],
  });
});
