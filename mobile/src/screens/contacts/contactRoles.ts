import { DESIGNATED_CONTACT_LIMIT, type Contact, type ContactRole } from '../../domain/contact';

export const CONTACT_ROLES: readonly ContactRole[] = ['designated', 'insurer'];

const ROLE_LIMITS: Record<ContactRole, number> = {
  designated: DESIGNATED_CONTACT_LIMIT,
  insurer: 1,
};

export function canAddContact(contacts: readonly Contact[], role: ContactRole): boolean {
  return contacts.filter((contact) => contact.role === role).length < ROLE_LIMITS[role];
}
