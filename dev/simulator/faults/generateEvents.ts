import { constant, constantFrom, integer, oneof, record, tuple, type Arbitrary } from 'fast-check';

import { buildPacket, JON_NUMBER, MAYA_NUMBER } from '../../../mobile/test/builders';
import { formatHex, type PacketFields } from '../../../mobile/test/fakes/encodePacket';
import type { ScenarioEvent } from '../scenarioEvent';

/** Related events, with times relative to the first. */
export type EventGroup = ScenarioEvent[];

type Untimed<Event> = Event extends unknown ? Omit<Event, 'atMs'> : never;
type UntimedEvent = Untimed<ScenarioEvent>;
type FaultPair = [fault: UntimedEvent, recovery: UntimedEvent];

/** Favors the runtime's own delays and their neighbors, where races are. */
export const delayMsArbitrary = oneof(
  { weight: 6, arbitrary: constantFrom(0, 1, 100, 200, 300, 1000, 1999, 2000, 3000, 5000, 8000) },
  { weight: 4, arbitrary: constantFrom(9000, 10_000, 10_100, 18_000, 19_000, 20_000, 20_100) },
  { weight: 6, arbitrary: integer({ min: 0, max: 35_000 }) },
  { weight: 1, arbitrary: constantFrom(30_000, 60_000, 120_000, 290_000, 330_000, 960_000) },
);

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

const AVAILABILITY_EVENT_TYPES = [
  'set_cellular_available',
  'set_internet_available',
  'set_storage_available',
  'set_device_available',
] as const;

const POSITION = { lat: 37.4221, lon: -122.0841, accuracyM: 8 };

const faultPairArbitrary: Arbitrary<FaultPair> = oneof(
  {
    weight: 6,
    arbitrary: constantFrom(...AVAILABILITY_EVENT_TYPES).map((type): FaultPair => [
      { type, available: false },
      { type, available: true },
    ]),
  },
  {
    weight: 2,
    arbitrary: record({
      type: constant('set_native_sms_mode'),
      mode: constantFrom('error', 'no_result'),
      to: constantFrom(undefined, undefined, '911', MAYA_NUMBER, JON_NUMBER),
    }).map((event): FaultPair => [event, { ...event, mode: 'ok' }]),
  },
  {
    weight: 2,
    arbitrary: record({
      type: constant('set_gateway_mode'),
      mode: constantFrom('error', 'timeout', 'queued'),
    }).map((event): FaultPair => [event, { ...event, mode: 'ok' }]),
  },
  constantFrom('sms', 'sms', 'call', 'location').map((name): FaultPair => [
    { type: 'set_permission', name, granted: false },
    { type: 'set_permission', name, granted: true },
  ]),
  constantFrom('lose_location_signal', 'disable_location').map((type): FaultPair => [
    { type },
    { type: 'set_location', ...POSITION },
  ]),
);

/** Lasts three delays, so that faults overlap each other and the driver's actions. */
export const faultArbitrary: Arbitrary<EventGroup> = tuple(
  faultPairArbitrary,
  tuple(delayMsArbitrary, delayMsArbitrary, delayMsArbitrary),
).map(([[fault, recovery], delaysMs]) => [
  { atMs: 0, ...fault },
  { atMs: delaysMs.reduce((sum, delayMs) => sum + delayMs), ...recovery },
]);

const restartArbitrary: Arbitrary<EventGroup> = oneof(
  { weight: 5, arbitrary: delayMsArbitrary },
  constant(400_000),
).map((downtimeMs) => [
  { atMs: 0, type: 'kill_process' },
  { atMs: downtimeMs, type: 'start_process' },
]);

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

export const eventGroupArbitrary: Arbitrary<EventGroup> = oneof(
  { weight: 16, arbitrary: singleEventArbitrary.map((event) => [{ atMs: 0, ...event }]) },
  { weight: 8, arbitrary: faultArbitrary },
  { weight: 7, arbitrary: restartArbitrary },
  { weight: 5, arbitrary: createPacketArbitrary('crash') },
  { weight: 2, arbitrary: createPacketArbitrary('sos') },
  createPacketArbitrary('heartbeat'),
);
