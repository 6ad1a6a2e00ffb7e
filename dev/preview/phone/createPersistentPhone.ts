import { fromByteArray, toByteArray } from 'base64-js';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { PlatformName } from '../../../mobile/src/domain/phoneStatus';
import type { Clock } from '../../../mobile/src/interfaces/Clock';
import { FakePhone } from '../../../mobile/test/fakes/FakePhone';
import { createPersistentStore } from './persistentStore';

/** Returns a phone whose database and secure store survive a reload. */
export async function createPersistentPhone(
  platform: PlatformName,
  clock: Clock,
): Promise<FakePhone> {
  const store = createPersistentStore('storage', { databaseBase64: '', secureStoreEntries: {} });
  const { databaseBase64, secureStoreEntries } = store.getState();
  const phone = new FakePhone({
    platform,
    clock,
    sqlJs: await initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    databaseBytes: toByteArray(databaseBase64),
    secureStoreEntries,
  });
  phone.observeEvents(({ type }) => {
    if (type !== 'storage_written') return;
    store.setState({
      databaseBase64: fromByteArray(phone.database.exportBytes()),
      secureStoreEntries: phone.secureStore.exportEntries(),
    });
  });
  return phone;
}
