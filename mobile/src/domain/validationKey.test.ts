import { validation } from '../i18n/en/validation';
import { isValidationKey } from './validationKey';

test('accepts every key of the validation namespace', () => {
  expect(Object.keys(validation).filter((key) => !isValidationKey(key))).toEqual([]);
});

test.each([undefined, '', 'Invalid input'])('rejects %j', (value) => {
  expect(isValidationKey(value)).toBe(false);
});
