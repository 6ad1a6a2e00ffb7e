import { array, constantFrom, record, sample, tuple } from 'fast-check';

import { JON_NUMBER, MAYA_NUMBER, SAMPLE_DRIVER } from '../../../mobile/test/builders';
import type { ScenarioFile } from '../scenario';
import {
  createPacketArbitrary,
  eventGroupArbitrary,
  initialLocationArbitrary,
} from './eventArbitraries';
import { concatenateGroups, delayMsArbitrary } from './eventGroup';
import { phoneFaultArbitrary } from './faultArbitraries';

/** Long enough for a countdown, one window of the SMS limit and a retry. */
const SETTLING_TIME_MS = 95_000;

const CONTACTS = [
  { name: 'Maya Reyes', phone: MAYA_NUMBER, callOnSos: true },
  { name: 'Jon Okafor', phone: JON_NUMBER },
  { name: 'Priya Nair', phone: '+12025550112' },
  { name: 'Sam Ito', phone: '+12025550156' },
  { name: 'Lea Brandt', phone: '+447400123456' },
  { name: 'Harbor Insurance', phone: '+12025550199', role: 'insurer' as const },
];

/** Every text takes three SMS parts, and `crash_details` follows the alert. */
const MULTIPART_PROFILE = {
  ...SAMPLE_DRIVER,
  driverName: 'דנה רייס בן-אברהם הלוי מירושלים',
  medicalNote: 'Allergic to penicillin',
  sharesMedicalNote: true,
};

const scheduleArbitrary = record({
  platform: constantFrom('android', 'android', 'ios'),
  profile: constantFrom(
    SAMPLE_DRIVER,
    { ...SAMPLE_DRIVER, cancelWindowSec: 10 },
    MULTIPART_PROFILE,
    null,
  ),
  contacts: constantFrom(0, 1, 2, 2, 6, 6).map((count) => CONTACTS.slice(0, count)),
  initialLocation: initialLocationArbitrary,
  initialFaults: array(phoneFaultArbitrary, { maxLength: 4 }),
  earlierGroups: array(tuple(delayMsArbitrary, eventGroupArbitrary), { maxLength: 1 }),
  crashGroup: tuple(constantFrom(0, 1000), createPacketArbitrary('crash')),
  laterGroups: array(tuple(delayMsArbitrary, eventGroupArbitrary), { maxLength: 10 }),
});

/** Returns a scenario with at least one crash packet. Equal seeds give equal scenarios. */
export function generateSchedule(seed: number): ScenarioFile {
  const [schedule] = sample(scheduleArbitrary, { seed, numRuns: 1, unbiased: true });
  if (!schedule) throw new Error(`seed ${seed} produced no schedule`);
  const { platform, profile, contacts, earlierGroups, crashGroup, laterGroups } = schedule;
  const events = [
    ...schedule.initialLocation,
    ...schedule.initialFaults.flat(),
    ...concatenateGroups([...earlierGroups, crashGroup, ...laterGroups]),
  ].sort((first, second) => first.atMs - second.atMs);
  const durationMs = Math.max(...events.map(({ atMs }) => atMs)) + SETTLING_TIME_MS;
  return { platform, durationMs, profile, contacts, events };
}
