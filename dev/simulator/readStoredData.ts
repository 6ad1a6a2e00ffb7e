import type { Contact } from '../../mobile/src/domain/contact';
import type { PairedDevice } from '../../mobile/src/domain/device';
import type { IncidentRecord } from '../../mobile/src/domain/incident';
import type { Profile } from '../../mobile/src/domain/profile';
import { openRepositories } from '../../mobile/src/storage/Repositories';
import { SecretRepository } from '../../mobile/src/storage/SecretRepository';
import type { FakePhone } from '../../mobile/test/fakes/FakePhone';

export interface StoredData {
  profile: Profile | null;
  device: PairedDevice | null;
  contacts: Contact[];
  /** Newest first. */
  incidents: IncidentRecord[];
}

/** Reads through the app's repositories, also during a storage fault. The app must be idle. */
export async function readStoredData(phone: FakePhone): Promise<StoredData> {
  const { isAvailable } = phone.database;
  phone.setStorageAvailable(true);
  const { contacts, incidents, settings } = await openRepositories(
    await phone.database.openClient(),
  );
  const { profile } = await new SecretRepository(phone.secureStore).readSecrets();
  const storedData = {
    profile,
    device: settings.readSettings().device,
    contacts: contacts.listContacts(),
    incidents: incidents
      .listSummaries(Number.MAX_SAFE_INTEGER)
      .flatMap(({ id }) => incidents.getIncident(id) ?? []),
  };
  phone.setStorageAvailable(isAvailable);
  return storedData;
}
