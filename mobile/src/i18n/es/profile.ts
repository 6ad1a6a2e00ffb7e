import type { profile as english } from '../en/profile';
import type { Translation } from '../Translation';

export const profile: Translation<typeof english> = {
  title: 'Tu perfil',
  name: 'Tu nombre',
  vehicle: 'Vehículo',
  vehiclePlaceholder: 'Color, marca, modelo',
  plate: 'Placa',
  emergencyNumber: 'Número de emergencias',
  optional: 'Opcional',
  phone: 'Tu número de teléfono',
  phoneHint: 'Se envía tras un choque para que puedan llamarte.',
  medicalNote: 'Nota médica',
  medicalNotePlaceholder: 'Alergias, afecciones, medicación',
  medicalNoteHint: 'Aparece en tu pantalla al llamar a emergencias.',
  shareNote: 'Enviar esta nota al {{number}}',
  shareNoteHint: 'Tras un choque. Nunca a tus contactos.',
  shareNoteUnavailable:
    'Este iPhone no puede escribir al {{number}} por sí solo, así que la nota no se enviará.',
  preview: {
    title: 'El mensaje que enviaremos',
    caption_one: 'Ubicación de ejemplo · cabe en un mensaje',
    caption_other: 'Ubicación de ejemplo · se envía en {{count}} partes',
  },
  texting: {
    regions: {
      AU: 'En Australia hay que llamar.',
      CA: 'En Canadá solo pueden escribir los usuarios registrados, y solo después de llamar.',
      DE: 'En Alemania hay que llamar o usar la app nora.',
      FR: 'En Francia los mensajes van al 114, pensado para quienes no pueden oír o hablar.',
      GB: 'En el Reino Unido, registra este teléfono en emergencySMS. Un mensaje no está confirmado hasta que te responden.',
      IE: 'En Irlanda, registra antes este teléfono en el servicio de mensajes del 112.',
      KR: 'En Corea del Sur cualquiera puede escribir al 119, pero un mensaje puede tardar o perderse.',
      NO: 'En Noruega es para personas registradas con discapacidad auditiva o del habla y una SIM noruega.',
      US: 'En EE. UU. depende de la central local.',
    },
    manualSend: 'En iPhone tienes que enviarlo tú.',
    advice: 'También escribimos a los contactos que añadas.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que cambiaste aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
