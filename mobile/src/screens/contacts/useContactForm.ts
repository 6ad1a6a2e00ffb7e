import { useRuntime } from '../../context/RuntimeContext';
import type { Contact, ContactDraft, ContactRole } from '../../domain/contact';
import {
  createContactFormSchema,
  toContactFormValues,
  type ContactFormValues,
} from '../../domain/contactForm';
import { useAppState } from '../../hooks/useAppState';
import { useSaveForm, type SaveForm } from '../../hooks/useSaveForm';
import { selectProfile } from '../../runtime/selectors';

export type ContactForm = SaveForm<ContactFormValues, ContactDraft>;

interface ContactFormOptions {
  /** The initial role of a new contact. */
  role: ContactRole;
  /** The contact to edit. */
  contact?: Contact;
  onSaved: () => void;
}

export function useContactForm({ role, contact, onSaved }: ContactFormOptions): ContactForm {
  const runtime = useRuntime();
  const otherContacts = useAppState(({ contacts }) =>
    contacts.filter(({ id }) => id !== contact?.id),
  );
  // A traveler's address book still spells numbers as at home.
  const region = useAppState(
    (state) => selectProfile(state).emergencyRegion ?? state.regionInfo.phoneRegion,
  );

  return useSaveForm<ContactFormValues, ContactDraft>({
    operation: 'save contact',
    schema: createContactFormSchema({ region, otherContacts }),
    defaultValues: contact
      ? toContactFormValues(contact)
      : { name: '', phone: '', role, callOnSos: otherContacts.length === 0 },
    saveOutput: (draft) => runtime.contacts.saveContact(draft, contact?.id),
    onSaved,
  });
}
