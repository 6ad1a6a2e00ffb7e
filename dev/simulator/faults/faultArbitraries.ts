import { constant, constantFrom, oneof, record, tuple, type Arbitrary } from 'fast-check';

import { JON_NUMBER, MAYA_NUMBER } from '../../../mobile/test/builders';
import {
  createGroup,
  delayMsArbitrary,
  POSITION,
  type EventGroup,
  type UntimedEvent,
} from './eventGroup';

interface Fault {
  start: UntimedEvent[];
  end: UntimedEvent[];
}

type AvailabilityEventType = Extract<UntimedEvent, { available: boolean }>['type'];

function createOutage(...types: AvailabilityEventType[]): Fault {
  return {
    start: types.map((type) => ({ type, available: false })),
    end: types.map((type) => ({ type, available: true })),
  };
}

const outageArbitrary = constantFrom(
  createOutage('set_cellular_available'),
  createOutage('set_internet_available'),
  createOutage('set_cellular_available', 'set_internet_available'),
  createOutage('set_storage_available'),
);

const modeFaultArbitrary = oneof(
  record({
    type: constant('set_native_sms_mode'),
    mode: constantFrom('error', 'no_result'),
    to: constantFrom(undefined, undefined, '911', MAYA_NUMBER, JON_NUMBER),
  }),
  record({ type: constant('set_gateway_mode'), mode: constantFrom('error', 'timeout', 'queued') }),
).map((event): Fault => ({ start: [event], end: [{ ...event, mode: 'ok' }] }));

const permissionFaultArbitrary = constantFrom('sms', 'sms', 'call', 'location').map(
  (name): Fault => ({
    start: [{ type: 'set_permission', name, granted: false }],
    end: [{ type: 'set_permission', name, granted: true }],
  }),
);

const locationFaultArbitrary = constantFrom('lose_location_signal', 'disable_location').map(
  (type): Fault => ({ start: [{ type }], end: [{ type: 'set_location', ...POSITION }] }),
);

/** A fault lasts four delays, so that it overlaps other faults and the driver's actions. */
function addDuration(faultArbitrary: Arbitrary<Fault>): Arbitrary<EventGroup> {
  const delaysArbitrary = tuple(...Array.from({ length: 4 }, () => delayMsArbitrary));
  return tuple(faultArbitrary, delaysArbitrary).map(([{ start, end }, delaysMs]) => {
    const durationMs = delaysMs.reduce((sum, delayMs) => sum + delayMs);
    return [...createGroup(0, ...start), ...createGroup(durationMs, ...end)];
  });
}

export const deviceFaultArbitrary = addDuration(constant(createOutage('set_device_available')));

export const storageFaultArbitrary = addDuration(constant(createOutage('set_storage_available')));

export const phoneFaultArbitrary = addDuration(
  oneof(
    { weight: 6, arbitrary: outageArbitrary },
    { weight: 5, arbitrary: modeFaultArbitrary },
    permissionFaultArbitrary,
    locationFaultArbitrary,
  ),
);

export const restartArbitrary: Arbitrary<EventGroup> = oneof(
  { weight: 4, arbitrary: delayMsArbitrary },
  constant(400_000),
).map((downtimeMs) => [
  { atMs: 0, type: 'kill_process' },
  { atMs: downtimeMs, type: 'start_process' },
]);
