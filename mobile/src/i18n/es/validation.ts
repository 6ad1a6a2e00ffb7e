import { DESIGNATED_CONTACT_LIMIT } from '../../domain/contact';
import { CONTACT_NAME_MAX_LENGTH } from '../../domain/contactForm';
import { MAX_CANCEL_WINDOW_SEC, MIN_CANCEL_WINDOW_SEC } from '../../domain/profile';
import { PROFILE_FIELD_LIMITS } from '../../domain/profileForm';
import type { validation as english } from '../en/validation';
import type { Translation } from '../Translation';

export const validation: Translation<typeof english> = {
  driverNameRequired: 'Escribe tu nombre para que sepan quién necesita ayuda.',
  driverNameUnreadable: 'Escribe tu nombre con letras. Las alertas no admiten emojis.',
  driverNameTooLong: `Acorta tu nombre a ${PROFILE_FIELD_LIMITS.driverName} caracteres o menos.`,
  vehicleDescTooLong: `Usa ${PROFILE_FIELD_LIMITS.vehicleDesc} caracteres o menos. Basta con color, marca y modelo.`,
  plateTooLong: `La placa puede tener hasta ${PROFILE_FIELD_LIMITS.plate} caracteres.`,
  medicalNoteTooLong: `Acorta la nota a ${PROFILE_FIELD_LIMITS.medicalNote} caracteres o menos.`,
  emergencyNumberInvalid: 'Escribe de 2 a 6 dígitos, como 911 o 112.',
  emergencySmsNumberInvalid: 'Escribe de 2 a 6 dígitos o un teléfono completo, o déjalo vacío.',
  cancelWindowOutOfRange: `Elige entre ${MIN_CANCEL_WINDOW_SEC} y ${MAX_CANCEL_WINDOW_SEC} segundos.`,
  contactNameRequired: 'Escribe un nombre.',
  contactNameTooLong: `Acorta el nombre a ${CONTACT_NAME_MAX_LENGTH} caracteres o menos.`,
  phoneRequired: 'Escribe un número de teléfono.',
  phoneInvalid:
    'Escribe el número completo, con su código de área. Si es de otro país, empieza con + y el código del país.',
  phoneDuplicate: 'Ya tienes un contacto con este número.',
  contactLimitReached: `Ya tienes ${DESIGNATED_CONTACT_LIMIT} contactos. Elimina uno para añadir otro.`,
  insurerExists: 'Ya tienes una aseguradora. Edítala o elimínala primero.',
};
