import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '../interfaces/SecureStore';

// With the default class, WHEN_UNLOCKED, a locked iPhone could not read the profile or the token.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
