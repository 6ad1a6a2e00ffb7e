import type { ContactDraft } from '../../../mobile/src/domain/contact';
import type { ProfileChanges } from '../../../mobile/src/domain/profile';
import type { Runtime } from '../../../mobile/src/runtime/Runtime';
import { SAMPLE_CONTACTS, SAMPLE_DRIVER } from '../../../mobile/test/builders';
import type { FakePhone } from '../../../mobile/test/fakes/FakePhone';
import type { PreviewClock } from './clocks';

export interface SampleDriverOptions {
  /** Merged into the sample profile. */
  profile?: ProfileChanges;
  contacts?: ContactDraft[];
  isPaired?: boolean;
}

interface SampleTarget {
  runtime: Runtime;
  phone: FakePhone;
  clock: PreviewClock;
}

async function pairDevice({ runtime, phone, clock }: SampleTarget): Promise<void> {
  const { bleId, name, rssi } = phone.device;
  runtime.pairing.pairDevice({ bleId, name, rssi });
  await clock.advanceTime(phone.ble.connectDelayMs);
  const { status } = runtime.pairingStore.getState();
  if (status !== 'paired') throw new Error(`pairing status must be "paired", got "${status}"`);
}

/** Stores what onboarding would. Contacts and a device that are already stored remain. */
export async function saveSampleDriver(
  target: SampleTarget,
  options: SampleDriverOptions,
): Promise<void> {
  const { runtime } = target;
  const { profile, contacts = SAMPLE_CONTACTS, isPaired = true } = options;
  const { contacts: storedContacts, device } = runtime.appStore.getState();

  await runtime.settings.saveProfile({ ...SAMPLE_DRIVER, ...profile });
  for (const draft of contacts) {
    const storedContact = storedContacts.find(({ phoneE164 }) => phoneE164 === draft.phoneE164);
    await runtime.contacts.saveContact(draft, storedContact?.id);
  }
  if (isPaired && device === null) await pairDevice(target);
  await runtime.settings.savePreferences({ onboardingStep: 'done' });
}
