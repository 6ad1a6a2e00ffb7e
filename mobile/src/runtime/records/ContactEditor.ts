import {
  DESIGNATED_CONTACT_LIMIT,
  getDesignatedContacts,
  type Contact,
  type ContactDraft,
} from '../../domain/contact';
import { formatIntroduction } from '../../domain/formatMessage';
import { TRANSLATIONS } from '../../i18n/createI18n';
import { requireStorage } from '../persistence/storageAccess';
import type { RuntimeContext } from '../RuntimeContext';
import { selectLanguage, selectProfile } from '../selectors';

function assertWithinLimits(contacts: readonly Contact[]): void {
  const designatedCount = getDesignatedContacts(contacts).length;
  const insurerCount = contacts.length - designatedCount;
  if (designatedCount > DESIGNATED_CONTACT_LIMIT || insurerCount > 1) {
    throw new Error(
      `contacts allow ${DESIGNATED_CONTACT_LIMIT} designated and 1 insurer, got ${designatedCount} and ${insurerCount}`,
    );
  }
}

export class ContactEditor {
  constructor(private readonly context: RuntimeContext) {}

  async saveContact(draft: ContactDraft, contactId?: string): Promise<void> {
    const saved =
      contactId === undefined ? this.createContact(draft) : this.editContact(contactId, draft);
    // At most one contact has `callOnSos`.
    const contacts = this.listContacts().map((contact) =>
      contact.id === saved.id
        ? saved
        : { ...contact, callOnSos: contact.callOnSos && !saved.callOnSos },
    );
    this.replaceContacts(contactId === undefined ? [...contacts, saved] : contacts);
  }

  async deleteContact(contactId: string): Promise<void> {
    this.replaceContacts(this.listContacts().filter(({ id }) => id !== contactId));
  }

  async introduceContact(contactId: string): Promise<void> {
    const { adapters, appStore, clock } = this.context;
    const state = appStore.getState();
    const text = formatIntroduction(
      selectProfile(state),
      TRANSLATIONS[selectLanguage(state)].messages,
    );
    await adapters.composer.openComposer(this.getContact(contactId).phoneE164, text);
    this.replaceContacts(
      this.listContacts().map((contact) =>
        contact.id === contactId ? { ...contact, introducedAt: clock.getTime() } : contact,
      ),
    );
  }

  private createContact(draft: ContactDraft): Contact {
    const { adapters, clock } = this.context;
    return {
      ...draft,
      id: adapters.random.createId(),
      createdAt: clock.getTime(),
      introducedAt: null,
    };
  }

  private editContact(contactId: string, draft: ContactDraft): Contact {
    const contact = this.getContact(contactId);
    const introducedAt = draft.phoneE164 === contact.phoneE164 ? contact.introducedAt : null;
    return { ...contact, ...draft, introducedAt };
  }

  private getContact(contactId: string): Contact {
    const contact = this.listContacts().find(({ id }) => id === contactId);
    if (contact === undefined) throw new Error(`contactId ${contactId} does not exist`);
    return contact;
  }

  private listContacts(): Contact[] {
    return this.context.appStore.getState().contacts;
  }

  private replaceContacts(contacts: Contact[]): void {
    assertWithinLimits(contacts);
    requireStorage(this.context).contacts.replaceContacts(contacts);
    this.context.appStore.setState({ contacts });
  }
}
