import { screen } from '@testing-library/react-native';

import { buildContactDraft, JON_NUMBER } from '../../../test/builders';
import { renderTab } from '../../../test/renderRoute';

const INSURER = buildContactDraft({
  name: 'Roadside assistance',
  phoneE164: '+18005550199',
  role: 'insurer',
});

it('asks for a contact when there is none', async () => {
  await renderTab('Contacts', { contacts: [] });

  expect(
    screen.getByText('Add at least one contact so SOS presses reach someone.'),
  ).toBeOnTheScreen();
});

it('lists a contact after it is saved', async () => {
  const app = await renderTab('Contacts');

  await app.pressButton('Add a contact');
  await app.fillField('Name', 'Priya Nair');
  await app.fillField('Phone number', '(202) 555-0112');
  await app.pressButton('Save');

  expect(screen.getByText('+1 202 555 0112')).toBeOnTheScreen();
  expect(screen.getByText('Your people · 3 of 5')).toBeOnTheScreen();
});

it('offers no sixth designated contact', async () => {
  const contacts = [0, 1, 2, 3, 4].map((index) =>
    buildContactDraft({ phoneE164: `+1202555011${index}` }),
  );

  await renderTab('Contacts', { contacts });

  expect(screen.getByText(/Your list is full/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a contact' })).toBeNull();
});

it('preselects the insurer role from the insurer row', async () => {
  const app = await renderTab('Contacts');

  await app.pressButton(/Add your insurer/);

  expect(screen.getByRole('radio', { name: 'Insurer' })).toBeChecked();
});

it('says whom SOS calls when no contact is marked', async () => {
  await renderTab('Contacts', { contacts: [buildContactDraft(), INSURER] });

  expect(screen.getByText(/an SOS press calls Roadside assistance/)).toBeOnTheScreen();
});

it('removes an introduction banner once its composer has opened', async () => {
  const app = await renderTab('Contacts');

  await app.pressButton('Text Jon Okafor');

  expect(app.phone.composer.history).toMatchObject([{ to: JON_NUMBER }]);
  expect(screen.queryByText('Let Jon know')).toBeNull();
  expect(screen.getByText('Let Maya know')).toBeOnTheScreen();
});

it('keeps the introduction banner when the composer cannot open', async () => {
  const app = await renderTab('Contacts');
  app.phone.composer.isAvailable = false;

  await app.pressButton('Text Jon Okafor');

  expect(screen.getByText('Let Jon know')).toBeOnTheScreen();
  expect(screen.getByText(/We couldn’t open Messages/)).toBeOnTheScreen();
});

it('offers no introduction for the insurer', async () => {
  await renderTab('Contacts', { contacts: [INSURER] });

  expect(screen.queryByText(/^Let .* know$/)).toBeNull();
});

it('names a contact whose country an iPhone cannot text by itself', async () => {
  const contacts = [buildContactDraft({ name: 'Inés Ruiz', phoneE164: '+34612345678' })];

  const app = await renderTab('Contacts', {
    platform: 'ios',
    contacts,
    configurePhone: ({ gateway }) => (gateway.capabilities.allowedCountries = ['US']),
  });
  await app.advanceTime(1000);

  expect(screen.getByText('We can’t text Inés Ruiz for you')).toBeOnTheScreen();
});
