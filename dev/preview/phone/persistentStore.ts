import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

const KEY_PREFIX = 'mileflare-preview.';

/** Returns a store that is kept in `localStorage`. */
export function createPersistentStore<State>(name: string, initialState: State): StoreApi<State> {
  return createStore(persist(() => initialState, { name: KEY_PREFIX + name }));
}

export function clearPersistentStores(): void {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) localStorage.removeItem(key);
}
