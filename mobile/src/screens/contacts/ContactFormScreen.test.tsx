import { screen } from '@testing-library/react-native';

import { renderRoute, renderTab } from '../../../test/renderRoute';

async function editContact(phoneLabel) {
  const app = await renderTab('Contacts');
  await app.pressButton(phoneLabel);
  return app;
}

const editMaya = () => editContact(/555 0143/);

async function pickContact(pickerSettings) {
  const app = await renderRoute('ContactForm');
  Object.assign(app.phone.contactPicker, pickerSettings);
  await app.fillField('Phone number', '202 555 0199');
  await app.pressButton('Choose from my contacts');
  return app;
}

describe('saving', () => {
  it('rejects another spelling of a saved number', async () => {
    const app = await renderRoute('ContactForm');

    await app.fillField('Name', 'Maya at work');
    await app.fillField('Phone number', '\u202D(202) 555-0143\u202C');
    await app.pressButton('Save');

    expect(screen.getByText('You already have a contact with this number.')).toBeOnTheScreen();
    expect(app.getAppState().contacts).toHaveLength(2);
  });

  it('accepts the edited contact’s own number', async () => {
    const app = await editMaya();

    await app.fillField('Name', 'Maya Ortiz');
    await app.pressButton('Save');

    expect(app.getAppState().contacts).toMatchObject([
      { name: 'Maya Ortiz' },
      { name: 'Jon Okafor' },
    ]);
  });

  it('moves "Call on SOS" to one contact', async () => {
    const app = await editContact(/555 0178/);

    await app.pressControl('switch', 'Call on SOS');
    await app.pressButton('Save');

    expect(app.getAppState().contacts).toMatchObject([{ callOnSos: false }, { callOnSos: true }]);
  });

  it('marks the first contact "Call on SOS"', async () => {
    await renderRoute('ContactForm', { contacts: [] });

    expect(screen.getByRole('switch', { name: 'Call on SOS' })).toBeChecked();
  });

  it('disables the insurer role when there is an insurer', async () => {
    const app = await editMaya();
    await app.pressControl('radio', 'Insurer');
    await app.pressButton('Save');

    await app.pressButton('Add a contact');

    expect(screen.getByRole('radio', { name: 'Insurer' })).toBeDisabled();
  });

  it('saves on a second try after a storage failure', async () => {
    const app = await pickContact({});
    app.phone.setStorageAvailable(false);
    await app.pressButton('Save');
    expect(screen.getByText(/We couldn’t save that/)).toBeOnTheScreen();

    app.phone.setStorageAvailable(true);
    await app.pressButton('Save');

    expect(app.getAppState().contacts).toHaveLength(3);
  });
});

describe('the phone’s contacts', () => {
  it('saves the chosen one of several numbers', async () => {
    const app = await pickContact({
      pickedContact: { name: 'Priya Nair', phoneNumbers: ['(202) 555-0112', '+44 7400 123456'] },
    });

    await app.pressControl('radio', '+44 7400 123456');
    await app.pressButton('Save');

    expect(app.getAppState().contacts.at(-1)).toMatchObject({
      name: 'Priya Nair',
      phoneE164: '+447400123456',
    });
  });

  it('asks for the number of a contact that has none', async () => {
    await pickContact({ pickedContact: { name: 'Priya Nair', phoneNumbers: [] } });

    expect(screen.getByText('That contact has no phone number')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
  });

  it('keeps typed text when the picker is closed', async () => {
    await pickContact({ pickedContact: null });

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('202 555 0199');
  });

  it('offers the system settings when access is denied', async () => {
    const app = await pickContact({ isPermitted: false });

    await app.pressButton('Settings');

    expect(app.phone.system.openedSettings).toEqual(['app']);
  });
});

describe('deletion', () => {
  it('names the contact that SOS would call instead', async () => {
    const app = await editMaya();

    await app.pressButton('Delete contact');

    expect(screen.getByText(/SOS will call Jon Okafor instead/)).toBeOnTheScreen();
  });

  it('deletes nothing without confirmation', async () => {
    const app = await editMaya();

    await app.pressButton('Delete contact');
    await app.pressButton('Cancel');

    expect(app.getAppState().contacts).toHaveLength(2);
  });

  it('returns to the list after confirmation, also with unsaved text', async () => {
    const app = await editMaya();
    await app.fillField('Name', 'Maya Ortiz');

    await app.pressButton('Delete contact');
    await app.pressButton('Delete');

    expect(screen.getByText('Your people · 1 of 5')).toBeOnTheScreen();
  });
});
