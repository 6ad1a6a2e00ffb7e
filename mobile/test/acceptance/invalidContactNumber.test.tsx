import { screen } from '@testing-library/react-native';

import { renderTab } from '../renderRoute';

it('shows a validation error and saves nothing for the phone number 12345', async () => {
  const app = await renderTab('Contacts', { contacts: [] });
  await app.pressButton('Add a contact');

  await app.fillField('Name', 'Priya Nair');
  await app.fillField('Phone number', '12345');
  await app.pressButton('Save');

  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
  expect(app.getAppState().contacts).toEqual([]);
  expect(app.phone.database.queryRows('SELECT * FROM contacts')).toEqual([]);
});
