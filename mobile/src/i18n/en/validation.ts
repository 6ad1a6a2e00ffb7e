import { DESIGNATED_CONTACT_LIMIT } from '../../domain/contact';
import { CONTACT_NAME_MAX_LENGTH } from '../../domain/contactForm';
import { MAX_CANCEL_WINDOW_SEC, MIN_CANCEL_WINDOW_SEC } from '../../domain/profile';
import { PROFILE_FIELD_LIMITS } from '../../domain/profileForm';
import type { ValidationKey } from '../../domain/validationKey';

export const validation = {
  driverNameRequired: 'Enter your name, so people know who needs help.',
  driverNameUnreadable: 'Write your name in letters. Alerts can’t include emoji.',
  driverNameTooLong: `Shorten your name to ${PROFILE_FIELD_LIMITS.driverName} characters or fewer.`,
  vehicleDescTooLong: `Use ${PROFILE_FIELD_LIMITS.vehicleDesc} characters or fewer. Color, make and model are enough.`,
  plateTooLong: `A plate can have up to ${PROFILE_FIELD_LIMITS.plate} characters.`,
  medicalNoteTooLong: `Shorten the note to ${PROFILE_FIELD_LIMITS.medicalNote} characters or fewer.`,
  emergencyNumberInvalid: 'Enter 2 to 6 digits, like 911 or 112.',
  emergencySmsNumberInvalid: 'Enter 2 to 6 digits or a full phone number, or leave this empty.',
  cancelWindowOutOfRange: `Choose between ${MIN_CANCEL_WINDOW_SEC} and ${MAX_CANCEL_WINDOW_SEC} seconds.`,
  contactNameRequired: 'Enter a name.',
  contactNameTooLong: `Shorten the name to ${CONTACT_NAME_MAX_LENGTH} characters or fewer.`,
  phoneRequired: 'Enter a phone number.',
  phoneInvalid:
    'Enter a full phone number with its area code. For another country, start with + and the country code.',
  phoneDuplicate: 'You already have a contact with this number.',
  contactLimitReached: `You already have ${DESIGNATED_CONTACT_LIMIT} contacts. Delete one to add another.`,
  insurerExists: 'You already have an insurer. Edit or delete that one first.',
} as const satisfies Record<ValidationKey, string>;
