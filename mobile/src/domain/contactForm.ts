import { z } from 'zod';

import {
  DESIGNATED_CONTACT_LIMIT,
  type Contact,
  type ContactDraft,
  type ContactRole,
} from './contact';
import { formatPhoneNumber, parsePhoneE164 } from './phoneNumber';
import { toIssueParams } from './validationKey';

export const CONTACT_NAME_MAX_LENGTH = 60;

/** A contact's name is shown but never texted, so an emoji alone is a valid name. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export interface ContactFormValues {
  name: string;
  phone: string;
  role: ContactRole;
  callOnSos: boolean;
}

export interface ContactFormOptions {
  /** The country of numbers that are typed without a country code. */
  region: string | null;
  /** Every saved contact except the one being edited. */
  otherContacts: readonly Pick<Contact, 'phoneE164' | 'role'>[];
}

/** Each rule belongs to one field, because zod skips object rules while any field is invalid. */
export function createContactFormSchema(
  options: ContactFormOptions,
): z.ZodType<ContactDraft, ContactFormValues> {
  return z
    .object({
      name: z
        .string()
        .trim()
        .regex(VISIBLE_CHARACTER, toIssueParams('contactNameRequired'))
        .max(CONTACT_NAME_MAX_LENGTH, toIssueParams('contactNameTooLong')),
      phone: createPhoneSchema(options),
      role: createRoleSchema(options),
      callOnSos: z.boolean(),
    })
    .transform(({ phone, ...fields }) => ({ ...fields, phoneE164: phone }));
}

export function toContactFormValues(contact: ContactDraft): ContactFormValues {
  const { name, phoneE164, role, callOnSos } = contact;
  return { name, phone: formatPhoneNumber(phoneE164), role, callOnSos };
}

function createPhoneSchema({
  region,
  otherContacts,
}: ContactFormOptions): z.ZodType<string, string> {
  const isUnique = (phoneE164: string): boolean =>
    otherContacts.every((contact) => contact.phoneE164 !== phoneE164);
  return z
    .string()
    .trim()
    .min(1, toIssueParams('phoneRequired'))
    .transform((input) => parsePhoneE164(input, region))
    .pipe(
      z.string(toIssueParams('phoneInvalid')).refine(isUnique, toIssueParams('phoneDuplicate')),
    );
}

function createRoleSchema({
  otherContacts,
}: ContactFormOptions): z.ZodType<ContactRole, ContactRole> {
  const countContacts = (role: ContactRole): number =>
    otherContacts.filter((contact) => contact.role === role).length;
  return z
    .enum(['designated', 'insurer'])
    .refine(
      (role) => role !== 'designated' || countContacts(role) < DESIGNATED_CONTACT_LIMIT,
      toIssueParams('contactLimitReached'),
    )
    .refine(
      (role) => role !== 'insurer' || countContacts(role) === 0,
      toIssueParams('insurerExists'),
    );
}
