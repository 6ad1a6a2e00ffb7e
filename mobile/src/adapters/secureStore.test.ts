import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes items that a locked iPhone can read', async () => {
  await secureStore.setItem('profile', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('profile', '{}', { keychainAccessible: 1 });
});

test('rejects a refused read instead of reporting the key as absent', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('profile')).rejects.toThrow('not allowed');
});
