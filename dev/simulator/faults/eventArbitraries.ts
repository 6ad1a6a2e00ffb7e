import { constant, constantFrom, integer, oneof, record, tuple, type Arbitrary } from 'fast-check';

import { buildPacket } from '../../../mobile/test/builders';
import { formatHex, type PacketFields } from '../../../mobile/test/fakes/encodePacket';
import type { ScenarioEvent } from '../scenarioEvent';
import {
  concatenateGroups,
  createGroup,
  delayMsArbitrary,
  POSITION,
  type EventGroup,
  type UntimedEvent,
} from './eventGroup';
import {
  deviceFaultArbitrary,
  phoneFaultArbitrary,
  restartArbitrary,
  storageFaultArbitrary,
} from './faultArbitraries';

function createPacketEvent(type: PacketFields['type'], uptimeMs: number): ScenarioEvent {
  return { atMs: 0, type: 'receive_packet', hex: formatHex(buildPacket({ type, uptimeMs })) };
}

/** A packet and its repeats. Few uptimes are used, so that separate groups repeat each other too. */
export function createPacketArbitrary(type: PacketFields['type']): Arbitrary<EventGroup> {
  return tuple(integer({ min: 1, max: 4 }), constantFrom(1, 1, 2, 3), delayMsArbitrary).map(
    ([uptimeIndex, packetCount, intervalMs]) =>
      Array.from({ length: packetCount }, (_value, index) => ({
        ...createPacketEvent(type, 600_000 + uptimeIndex * 1000),
        atMs: index * intervalMs,
      })),
  );
}

const singleEventArbitrary: Arbitrary<UntimedEvent> = oneof(
  {
    weight: 4,
    arbitrary: record({ type: constant('hold_cancel'), holdMs: constantFrom(1999, 2000, 3000) }),
  },
  {
    weight: 12,
    arbitrary: record({
      type: constantFrom(
        'dispatch_alert',
        'stop_retries',
        'retract_alert',
        'call_emergency',
        'start_test_alert',
        'expire_background_task',
      ),
    }),
  },
  record({ type: constant('delete_all_data') }),
  {
    weight: 2,
    arbitrary: record({
      type: constant('change_clock'),
      offsetMs: constantFrom(-90_000_000, -3_600_000, -15_000, 15_000, 3_600_000, 90_000_000),
    }),
  },
  {
    weight: 3,
    arbitrary: record({
      type: constant('set_location'),
      lat: constantFrom(POSITION.lat, 37.43, 37.5),
      lon: constant(POSITION.lon),
      accuracyM: constantFrom(8, 500),
      address: constantFrom(undefined, '1200 Shoreline Blvd'),
      headingDeg: constantFrom(undefined, 90),
      speedMps: constantFrom(undefined, 20),
    }),
  },
  record({
    type: constant('receive_packet'),
    // A wrong checksum, a short packet and an unknown type.
    hex: constantFrom('01c8a82b09005600', '01c8a82b090056', '04c8a82b09005610'),
  }),
);

export const initialLocationArbitrary = constantFrom<EventGroup>(
  [],
  [{ atMs: 0, type: 'set_location', ...POSITION, headingDeg: 0, speedMps: 20 }],
);

const inputArbitrary: Arbitrary<EventGroup> = oneof(
  { weight: 16, arbitrary: singleEventArbitrary.map((event) => createGroup(0, event)) },
  { weight: 5, arbitrary: createPacketArbitrary('crash') },
  { weight: 2, arbitrary: createPacketArbitrary('sos') },
  createPacketArbitrary('heartbeat'),
);

/** Independent timing would rarely put an input into the countdown that follows a long gap. */
const restartWithInputArbitrary = tuple(restartArbitrary, delayMsArbitrary, inputArbitrary).map(
  ([restart, delayMs, input]) => {
    const downtimeMs = Math.max(...restart.map(({ atMs }) => atMs));
    return [...restart, ...concatenateGroups([[downtimeMs + delayMs, input]])];
  },
);

const restartWithStorageFaultArbitrary = tuple(
  tuple(constant(0), storageFaultArbitrary),
  tuple(delayMsArbitrary, restartWithInputArbitrary),
).map(concatenateGroups);

export const eventGroupArbitrary: Arbitrary<EventGroup> = oneof(
  { weight: 20, arbitrary: inputArbitrary },
  { weight: 8, arbitrary: phoneFaultArbitrary },
  { weight: 4, arbitrary: restartArbitrary },
  { weight: 3, arbitrary: restartWithInputArbitrary },
  { weight: 2, arbitrary: restartWithStorageFaultArbitrary },
  deviceFaultArbitrary,
);
