import type { Recipient } from './recipient';
import type { Timestamp } from './time';

export const DESIGNATED_CONTACT_LIMIT = 5;

export type ContactRole = 'designated' | 'insurer';

export interface Contact {
  id: string;
  name: string;
  phoneE164: string;
  role: ContactRole;
  callOnSos: boolean;
  createdAt: Timestamp;
  /** When the composer was opened with the introduction text. */
  introducedAt: Timestamp | null;
}

export type ContactDraft = Pick<Contact, 'name' | 'phoneE164' | 'role' | 'callOnSos'>;

export function getDesignatedContacts(contacts: readonly Contact[]): Contact[] {
  return contacts.filter((contact) => contact.role === 'designated');
}

export function findInsurer(contacts: readonly Contact[]): Contact | null {
  return contacts.find((contact) => contact.role === 'insurer') ?? null;
}

/** The marked contact, else the insurer, else the first designated contact. */
export function selectSosContact(contacts: readonly Contact[]): Contact | null {
  return (
    contacts.find((contact) => contact.callOnSos) ?? findInsurer(contacts) ?? contacts[0] ?? null
  );
}

export function toRecipient(contact: Contact): Recipient {
  return { role: 'contact', number: contact.phoneE164, name: contact.name };
}
