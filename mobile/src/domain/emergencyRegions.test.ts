import { AMBULANCE_NUMBERS, findEmergencyRegion } from './emergencyRegions';
import { isShortNumber } from './phoneNumber';

test('every number in the table is valid in the profile form', () => {
  expect(Object.values(AMBULANCE_NUMBERS).filter((number) => !isShortNumber(number))).toEqual([]);
});

test.each([
  ['BR', '192'],
  ['CN', '120'],
  ['IL', '101'],
  ['JP', '119'],
  ['KR', '119'],
  ['NO', '113'],
  ['SG', '995'],
])('%s has the ambulance number %s, not the police number', (region, expectedNumber) => {
  expect(findEmergencyRegion(region).callNumber).toBe(expectedNumber);
});

test('a region without a documented text service has the status unknown', () => {
  expect(findEmergencyRegion('HR')).toEqual({
    callNumber: '112',
    smsNumber: '112',
    textStatus: 'unknown',
  });
});

test.each([null, '', 'ZZ'])('region %j has no entry', (region) => {
  expect(findEmergencyRegion(region)).toBeNull();
});
