import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { contactPicker } from './contactPicker';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }));

test('lists mobile numbers first and skips empty ones', async () => {
  Contact.presentPicker.mockResolvedValue({
    getFullName: async () => 'Priya Nair',
    getPhones: async () => [
      { label: 'home', number: '(202) 555-0111' },
      { label: 'work' },
      { label: 'mobile', number: '(202) 555-0112' },
    ],
  });

  expect(await contactPicker.pickContact()).toEqual({
    name: 'Priya Nair',
    phoneNumbers: ['(202) 555-0112', '(202) 555-0111'],
  });
});

test('resolves null when the picker is closed', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await contactPicker.pickContact()).toBeNull();
});

test('rejects when access is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(contactPicker.pickContact()).rejects.toThrow('got denied');
});
