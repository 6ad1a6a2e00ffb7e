import * as Location from 'expo-location';

import { getCurrentFix, getLastKnownFix, toAddress, toLocationFix } from './location';

jest.mock('expo-location');

function buildPosition(overrides = {}) {
  const coords = {
    latitude: 51.4779,
    longitude: 0,
    accuracy: 8,
    heading: 90,
    speed: 20,
    ...overrides,
  };
  return { coords, timestamp: 1_804_170_720_000.4 };
}

test('accepts a fix at longitude 0', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildPosition());

  expect(await getCurrentFix('high')).toEqual({
    lat: 51.4779,
    lon: 0,
    accuracyM: 8,
    timestamp: 1_804_170_720_000,
    headingDeg: 90,
    speedMps: 20,
    address: null,
  });
});

test.each([
  ['high', Location.Accuracy.Highest],
  ['low', Location.Accuracy.Balanced],
])('requests a %s-power fix without the settings dialog', async (power, accuracy) => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildPosition());

  await getCurrentFix(power);

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy,
    mayShowUserSettingsDialog: false,
  });
});

test('rejects a position that iOS marks as invalid', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildPosition({ accuracy: -1 }));

  await expect(getCurrentFix('high')).rejects.toThrow('accuracy must be 0 or more, got -1');
});

test.each([
  ['iOS', { heading: -1, speed: -1 }],
  ['Android', { heading: 0, speed: 0 }],
])('reports no heading for the unknown value on %s', (_platform, coords) => {
  expect(toLocationFix(buildPosition(coords)).headingDeg).toBeNull();
});

test('returns null when there is no last known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await getLastKnownFix()).toBeNull();
});

test.each([
  [
    { streetNumber: '1200', street: 'Shoreline Blvd', city: 'Mountain View', region: 'California' },
    { street: '1200 Shoreline Blvd', locality: 'Mountain View, California' },
  ],
  [
    { streetNumber: null, street: 'US-101', city: null, region: null },
    { street: 'US-101', locality: null },
  ],
  [{ streetNumber: null, street: null, city: null, region: 'Nevada' }, null],
  [undefined, null],
])('converts the geocoder result %j', (result, expectedAddress) => {
  expect(toAddress(result)).toEqual(expectedAddress);
});
