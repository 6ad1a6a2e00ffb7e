import { Contact, requestPermissionsAsync, type ExistingPhone } from 'expo-contacts';

import type { ContactPicker } from '../interfaces/ScreenServices';

function isMobilePhone({ label }: ExistingPhone): boolean {
  return /mobile|iphone/i.test(label ?? '');
}

export const contactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns only an id. Reading that contact's fields needs the permission.
    const { granted, status } = await requestPermissionsAsync();
    if (!granted) throw new Error(`contacts permission must be granted, got ${status}`);
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    const otherPhones = phones.filter((phone) => !isMobilePhone(phone));
    const orderedPhones = [...phones.filter(isMobilePhone), ...otherPhones];
    return { name, phoneNumbers: orderedPhones.flatMap((phone) => phone.number || []) };
  },
};
