import { z } from 'zod';

import { GATEWAY_MODES } from '../../mobile/test/fakes/GatewayBackend';

export const FULL_CANCEL_HOLD_MS = 2000;

const timedEventSchema = z.strictObject({ atMs: z.number().min(0) });

export const scenarioEventSchema = z.discriminatedUnion('type', [
  timedEventSchema.extend({
    type: z.literal('receive_packet'),
    hex: z.string().regex(/^([0-9a-f]{2})*$/i, 'must be pairs of hexadecimal digits'),
  }),
  timedEventSchema.extend({
    type: z.literal('set_location'),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    accuracyM: z.number().min(0),
    address: z.string().nullish(),
    headingDeg: z.number().min(0).max(360).nullish(),
    speedMps: z.number().min(0).nullish(),
  }),
  timedEventSchema.extend({
    type: z.literal([
      'set_cellular_available',
      'set_internet_available',
      'set_storage_available',
      'set_device_available',
    ]),
    available: z.boolean(),
  }),
  timedEventSchema.extend({
    type: z.literal('set_native_sms_mode'),
    mode: z.enum(['ok', 'error', 'no_result']),
    to: z
      .string()
      .regex(/^(\d{2,6}|\+\d+)$/, 'must be a short number or E.164')
      .optional(),
  }),
  timedEventSchema.extend({ type: z.literal('set_gateway_mode'), mode: z.enum(GATEWAY_MODES) }),
  timedEventSchema.extend({
    type: z.literal('set_permission'),
    name: z.enum(['sms', 'call', 'location']),
    granted: z.boolean(),
  }),
  timedEventSchema.extend({
    type: z.literal('hold_cancel'),
    holdMs: z.number().min(0).default(FULL_CANCEL_HOLD_MS),
  }),
  timedEventSchema.extend({ type: z.literal('change_clock'), offsetMs: z.number() }),
  timedEventSchema.extend({
    type: z.literal([
      'lose_location_signal',
      'disable_location',
      'dispatch_alert',
      'stop_retries',
      'retract_alert',
      'call_emergency',
      'start_test_alert',
      'delete_all_data',
      'kill_process',
      'start_process',
      'expire_background_task',
    ]),
  }),
]);

export type ScenarioEvent = z.output<typeof scenarioEventSchema>;
