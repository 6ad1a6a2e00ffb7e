import { buildFix } from '../../test/builders';
import {
  formatDegrees,
  getCompassPoint,
  getDistanceM,
  getLocationQuality,
  selectLocation,
} from './location';

const RECEIVED_AT = 1_000_000;

test.each([
  [-5000, 'fresh'],
  [1000, 'fresh'],
  [1001, 'approx'],
  [119_999, 'approx'],
  [120_000, 'none'],
])('grades a fix that is %i ms old as %s', (ageMs, expected) => {
  expect(getLocationQuality(buildFix({ timestamp: RECEIVED_AT - ageMs }), RECEIVED_AT)).toBe(
    expected,
  );
});

test('selects the newest fix, whatever the order of arrival', () => {
  const newerFix = buildFix({ timestamp: RECEIVED_AT + 2000 });

  expect(selectLocation([newerFix, null, buildFix({ timestamp: RECEIVED_AT })], RECEIVED_AT)).toBe(
    newerFix,
  );
});

test('measures distance across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 1);
});

test.each([
  [0, 'north'],
  [359, 'north'],
  [23, 'northeast'],
  [270, 'west'],
])('names a heading of %i degrees %s', (headingDeg, expected) => {
  expect(getCompassPoint(headingDeg)).toBe(expected);
});

test('formats a coordinate that rounds to zero without a minus sign', () => {
  expect(formatDegrees(-0.000001)).toBe('0.00000');
});
