import { buildContactDraft, SAMPLE_CONTACTS } from '../../mobile/test/builders';
import { INSURER } from '../support/alertActions';
import { captureState, test } from '../support/captureState';
import { CHECK_DURATION_MS } from '../support/setupActions';

const FULL_LIST = [
  buildContactDraft({
    name: 'María de los Ángeles Fernández-Villaverde y Santamaría',
    phoneE164: '+34612345678',
    callOnSos: true,
  }),
  ...['Jon Okafor', 'Priya Nair', 'Wolfeschlegelsteinhausenbergerdorff', 'Al'].map((name, index) =>
    buildContactDraft({ name, phoneE164: `+1202555011${index}` }),
  ),
  INSURER,
];

const openContacts = (app) => app.openTab('Contacts');

async function openForm(app, buttonName = 'Add a contact') {
  await openContacts(app);
  await app.pressButton(buttonName);
}

async function submitContact(app, name, phone) {
  await openForm(app);
  await app.screen.getByLabel('Name', { exact: true }).fill(name);
  await app.screen.getByLabel('Phone number').fill(phone);
  await app.pressButton('Save');
}

async function pickContact(app, pickerSettings) {
  await app.evaluate(
    ({ phone }, settings) => void Object.assign(phone.contactPicker, settings),
    pickerSettings,
  );
  await openForm(app);
  await app.pressButton('Choose from my contacts');
}

test(
  'empty',
  captureState({
    driver: { contacts: [] },
    arrange: openContacts,
    expectedText: 'Add at least one contact',
  }),
);

test(
  'list',
  captureState({
    driver: { contacts: [...SAMPLE_CONTACTS, INSURER] },
    arrange: async (app) => {
      await openContacts(app);
      await app.pressButton('Text Maya Reyes');
    },
    expectedText: 'Let Jon know',
  }),
);

test(
  'insurer only',
  captureState({
    driver: { contacts: [INSURER] },
    arrange: openContacts,
    expectedText: 'an SOS press calls Roadside assistance',
  }),
);

test(
  'full',
  captureState({
    driver: { contacts: FULL_LIST },
    arrange: openContacts,
    expectedText: 'Your list is full',
  }),
);

test(
  'country not served on iphone',
  captureState({
    platform: 'ios',
    driver: {
      contacts: [
        ...SAMPLE_CONTACTS,
        buildContactDraft({ name: 'Inés Ruiz', phoneE164: '+34612345678' }),
      ],
    },
    arrange: async (app) => {
      await app.evaluate(({ phone, runtime }) => {
        phone.gateway.capabilities = { ...phone.gateway.capabilities, allowedCountries: ['US'] };
        runtime.readiness.runChecks();
      });
      await app.advanceTime(CHECK_DURATION_MS);
      await openContacts(app);
    },
    expectedText: 'We can’t text Inés Ruiz for you',
  }),
);

test('form', captureState({ arrange: openForm, expectedText: 'New contact' }));

test(
  'edit',
  captureState({
    driver: { contacts: FULL_LIST },
    arrange: (app) => openForm(app, 'Roadside assistance'),
    expectedText: 'Edit insurer',
  }),
);

test(
  'fields missing',
  captureState({
    arrange: (app) => submitContact(app, '', ''),
    expectedText: 'Enter a phone number',
  }),
);

test(
  'name too long',
  captureState({
    arrange: (app) => submitContact(app, 'Far too long. '.repeat(7), '202 555 0112'),
    expectedText: 'Shorten the name',
  }),
);

test(
  'invalid number',
  captureState({
    arrange: (app) => submitContact(app, 'Priya Nair', '12345'),
    expectedText: 'Enter a full phone number',
  }),
);

test(
  'duplicate number',
  captureState({
    arrange: (app) => submitContact(app, 'Priya Nair', '(202) 555-0143'),
    expectedText: 'You already have a contact with this number',
  }),
);

test(
  'picked several numbers',
  captureState({
    arrange: (app) =>
      pickContact(app, {
        pickedContact: { name: 'Priya Nair', phoneNumbers: ['(202) 555-0112', '+44 7400 123456'] },
      }),
    expectedText: 'Which number should we use?',
  }),
);

test(
  'picked no number',
  captureState({
    arrange: (app) => pickContact(app, { pickedContact: { name: 'Priya Nair', phoneNumbers: [] } }),
    expectedText: 'That contact has no phone number',
  }),
);

test(
  'picker denied',
  captureState({
    arrange: (app) => pickContact(app, { isPermitted: false }),
    expectedText: 'We can’t open your contacts',
  }),
);

test(
  'delete confirmation',
  captureState({
    arrange: (app) => openForm(app, '+1 202 555 0143'),
    confirmationButton: 'Delete contact',
    expectedText: 'Delete Maya Reyes?',
  }),
);
