import { createI18n } from './createI18n';
import {
  formatElapsedTime,
  formatList,
  formatRecipientNames,
  formatRelativeTime,
  getShortName,
} from './formatters';

const english = createI18n('en').t;
const spanish = createI18n('es').t;

test.each([
  [[], ''],
  [['Maya'], 'Maya'],
  [['911', 'Maya', 'Jon'], '911, Maya and Jon'],
])('formatList joins %j', (items, expectedText) => {
  expect(formatList(english, items)).toBe(expectedText);
});

test.each([
  ['Jon', 'Maya y Jon'],
  ['Inés', 'Maya e Inés'],
  ['Hilda', 'Maya e Hilda'],
  ['Iago', 'Maya y Iago'],
])('formatList selects the Spanish conjunction before %s', (name, expectedText) => {
  expect(formatList(spanish, ['Maya', name])).toBe(expectedText);
});

test.each([
  ['María José Ruiz', 'María'],
  ['Jean-Luc Moreau', 'Jean-Luc'],
  ['Mom', 'Mom'],
  ['Dr. Patel', 'Dr. Patel'],
  ['My wife', 'My wife'],
  ['❤️ Mom', '❤️ Mom'],
  ['李 明', '李 明'],
])('getShortName shortens %s to %s', (name, expectedName) => {
  expect(getShortName(name)).toBe(expectedName);
});

test('formatRecipientNames uses full names only where first names are equal', () => {
  const recipients = [null, 'Ana Ruiz', 'Ana Costa', 'Jon Okafor'].map((name) => ({
    name,
    number: '911',
  }));

  expect(formatRecipientNames(english, recipients)).toBe('911, Ana Ruiz, Ana Costa and Jon');
});

test.each([
  [-5000, 'Just now'],
  [59_999, '59 s ago'],
  [60_000, '1 min ago'],
  [3_600_000, '1 h ago'],
  [86_400_000, '1 day ago'],
  [172_800_000, '2 days ago'],
])('formatRelativeTime formats an age of %i ms', (ageMs, expectedText) => {
  expect(formatRelativeTime(english, 0, ageMs)).toBe(expectedText);
});

test.each([
  [-1, '0:00'],
  [7999, '0:07'],
  [605_000, '10:05'],
])('formatElapsedTime formats %i ms', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});
