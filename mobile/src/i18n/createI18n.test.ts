import { createI18n } from './createI18n';

test.each([
  ['911, Maya y Jon', 'Avisaremos al 911, Maya y Jon'],
  ['Maya y Jon', 'Avisaremos a Maya y Jon'],
  ['5 contactos', 'Avisaremos a 5 contactos'],
])('selects the Spanish preposition before %s', (names, expectedText) => {
  expect(createI18n('es').t('alert.countdown.recipients', { names })).toBe(expectedText);
});
