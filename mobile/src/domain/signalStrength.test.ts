import { findClosestDevice, getSignalStrength } from './signalStrength';

const buildDevices = (...rssiValues) =>
  rssiValues.map((rssi, index) => ({ bleId: `ble-${index}`, name: `Device ${index}`, rssi }));

describe('getSignalStrength', () => {
  it.each([
    [-65, 'strong'],
    [-66, 'fair'],
    [-80, 'fair'],
    [-81, 'weak'],
  ])('grades %d dBm as %s', (rssi, expectedStrength) => {
    expect(getSignalStrength(rssi)).toBe(expectedStrength);
  });
});

describe('findClosestDevice', () => {
  it('returns the device with the strongest signal', () => {
    expect(findClosestDevice(buildDevices(-86, -48, -70))?.bleId).toBe('ble-1');
  });

  it('returns null for a single device', () => {
    expect(findClosestDevice(buildDevices(-48))).toBeNull();
  });

  it('returns null when the two strongest signals differ by less than 6 dB', () => {
    expect(findClosestDevice(buildDevices(-60, -65))).toBeNull();
  });
});
