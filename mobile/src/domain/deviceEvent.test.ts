import * as fc from 'fast-check';

import { buildPacket } from '../../test/builders';
import { classifyDeviceEvent, decodeDeviceEvent, estimateEventTime } from './deviceEvent';
import { DAY_MS } from './time';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 5000 };

describe('decodeDeviceEvent', () => {
  test('decodes every field, with a little-endian uptime', () => {
    expect(decodeDeviceEvent(Buffer.from('01c8a82b09005615', 'hex'))).toEqual({
      isValid: true,
      event: { type: 'crash', severity: 200, uptimeMs: 601_000, batteryPct: 86 },
    });
  });

  test('reads an uptime above 2^31 as unsigned', () => {
    expect(decodeDeviceEvent(buildPacket({ uptimeMs: 0xffffffff })).event.uptimeMs).toBe(
      0xffffffff,
    );
  });

  test('accepts a battery value above 100 as unknown', () => {
    expect(decodeDeviceEvent(buildPacket({ batteryPct: 255 })).event.batteryPct).toBeNull();
  });

  test.each([
    ['01c8a82b090056', 'packet length must be 8 bytes, got 7'],
    ['01c8a82b0900561500', 'packet length must be 8 bytes, got 9'],
    ['01c8a82b09005616', 'checksum must be 21, got 22'],
    ['0000000000000000', 'packet type must be 1 to 3, got 0'],
    ['ffffffffffffffff', 'packet type must be 1 to 3, got 255'],
  ])('rejects %s', (hex, error) => {
    expect(decodeDeviceEvent(Buffer.from(hex, 'hex'))).toEqual({ isValid: false, error });
  });

  test('accepts arbitrary bytes only with length 8, type 1 to 3 and an XOR of zero', () => {
    const smallBytes = fc.uint8Array({ minLength: 8, maxLength: 8, max: 7 });
    fc.assert(
      fc.property(fc.oneof(fc.uint8Array({ maxLength: 24 }), smallBytes), (bytes) => {
        const expected =
          bytes.length === 8 && [1, 2, 3].includes(bytes[0]) && bytes.reduce((a, b) => a ^ b) === 0;
        expect(decodeDeviceEvent(bytes).isValid).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('rejects a valid packet with any one byte corrupted', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.nat(7),
        fc.integer({ min: 1, max: 255 }),
        (uptimeMs, index, mask) => {
          const packet = buildPacket({ type: 'heartbeat', uptimeMs });
          packet[index] ^= mask;
          expect(decodeDeviceEvent(packet).isValid).toBe(false);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('classifyDeviceEvent', () => {
  const handled = { bleId: 'a', type: 'crash', uptimeMs: 5000, receivedAt: 0 };

  test.each([
    [{ receivedAt: DAY_MS - 1 }, 'duplicate'],
    [{ receivedAt: DAY_MS }, 'crash'],
    [{ uptimeMs: 5001 }, 'crash'],
    [{ bleId: 'b' }, 'crash'],
    [{ type: 'sos' }, 'sos'],
  ])('classifies a handled event with %j as %s', (changes, expected) => {
    expect(classifyDeviceEvent({ ...handled, ...changes }, [handled])).toBe(expected);
  });
});

describe('estimateEventTime', () => {
  const heartbeat = { uptimeMs: 600_000, receivedAt: 1_000_000, isFromCurrentConnection: true };

  test('equals the receipt time without a heartbeat', () => {
    expect(estimateEventTime(601_000, null, 1_004_000)).toBe(1_004_000);
  });

  test('dates a repeated packet before the latest heartbeat', () => {
    expect(estimateEventTime(540_000, heartbeat, 1_004_000)).toBe(940_000);
  });

  test('is never after the receipt time', () => {
    expect(estimateEventTime(700_000, heartbeat, 1_004_000)).toBe(1_004_000);
  });

  test('handles an uptime counter that wrapped after the heartbeat', () => {
    expect(estimateEventTime(1000, { ...heartbeat, uptimeMs: 2 ** 32 - 1000 }, 1_004_000)).toBe(
      1_002_000,
    );
  });

  test('ignores a heartbeat from an earlier, shorter drive', () => {
    expect(
      estimateEventTime(900_000, { ...heartbeat, isFromCurrentConnection: false }, 33_000_000),
    ).toBe(33_000_000);
  });

  test('ignores a heartbeat from before a reboot', () => {
    expect(
      estimateEventTime(3000, { ...heartbeat, isFromCurrentConnection: false }, 1_009_000),
    ).toBe(1_009_000);
  });
});
