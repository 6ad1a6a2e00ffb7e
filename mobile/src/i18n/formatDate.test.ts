import { formatDate } from './formatDate';

test.each([
  ['first', new Date(2027, 2, 4, 0, 0)],
  ['last', new Date(2027, 2, 4, 23, 59)],
])('formats the local calendar day in its %s minute', (_minute, date) => {
  expect(formatDate(date.getTime(), 'weekdayAndYear', 'en')).toBe('Thu, Mar 4, 2027');
});

test('formats one style in each language', () => {
  const timestamp = new Date(2027, 2, 4).getTime();

  const monthNames = ['en', 'es'].map((language) => formatDate(timestamp, 'month', language));

  expect(monthNames).toEqual(['March', 'marzo']);
});
