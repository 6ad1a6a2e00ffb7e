import type { ContactDraft } from '../../../mobile/src/domain/contact';
import type { ProfileChanges } from '../../../mobile/src/domain/profile';
import { SAMPLE_CONTACTS, SAMPLE_DRIVER } from '../../../mobile/test/builders';
import { pairDevice, type RunningApp } from '../../../mobile/test/pairDevice';

export interface SampleDriverOptions {
  /** Merged into the sample profile. */
  profile?: ProfileChanges;
  contacts?: ContactDraft[];
  isPaired?: boolean;
}

/** Stores what onboarding would. Contacts and a device that are already stored remain. */
export async function saveSampleDriver(
  app: RunningApp,
  options: SampleDriverOptions,
): Promise<void> {
  const { runtime } = app;
  const { profile, contacts = SAMPLE_CONTACTS, isPaired = true } = options;
  const { contacts: storedContacts, device } = runtime.appStore.getState();

  await runtime.settings.saveProfile({ ...SAMPLE_DRIVER, ...profile });
  for (const draft of contacts) {
    const storedContact = storedContacts.find(({ phoneE164 }) => phoneE164 === draft.phoneE164);
    await runtime.contacts.saveContact(draft, storedContact?.id);
  }
  if (isPaired && device === null) await pairDevice(app);
  await runtime.settings.savePreferences({ onboardingStep: 'done' });
}
