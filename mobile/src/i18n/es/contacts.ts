import type { contacts as english } from '../en/contacts';
import type { Translation } from '../Translation';

export const contacts: Translation<typeof english> = {
  title: 'Contactos',
  intro: 'Reciben un mensaje con tu ubicación tras un choque o al pulsar SOS.',
  addContact: 'Añadir un contacto',
  designatedSection: 'Tu gente · {{total}} de {{limit}}',
  insurerSection: 'Aseguradora',
  callOnSos: 'Llamada SOS',
  sosFallback: 'Nadie tiene activada la «Llamada SOS», así que al pulsar SOS se llama a {{name}}.',
  full: 'Tu lista está llena. Elimina a alguien para añadir a otra persona.',
  manualText: {
    title: 'No podemos escribir a {{names}} por ti',
    body: 'Nuestro servicio de mensajes no llega a su país. Tendrías que enviar la alerta tú.',
  },
  empty: {
    title: '¿A quién avisamos?',
    body: 'Añade al menos un contacto para que alguien se entere cuando pulses SOS.',
  },
  addInsurer: {
    title: 'Añade tu aseguradora',
    body: 'A un toque después de pulsar SOS',
  },
  introduction: {
    title: 'Avisa a {{name}}',
    body: 'Así una alerta no parecerá spam.',
    action: 'Escribir a {{name}}',
    failed: 'No pudimos abrir Mensajes. Inténtalo de nuevo.',
  },
  form: {
    newTitle: { designated: 'Nuevo contacto', insurer: 'Nueva aseguradora' },
    editTitle: { designated: 'Editar contacto', insurer: 'Editar aseguradora' },
    name: 'Nombre',
    phone: 'Número de teléfono',
    phoneHint: 'Si es de otro país, empieza con + y su prefijo.',
    role: '¿Quién es?',
    roles: {
      designated: { title: 'Contacto', body: 'Recibe un mensaje tras un choque o un SOS' },
      insurer: { title: 'Aseguradora', body: 'A un toque tras un SOS. No recibe mensajes' },
    },
    roleTaken: {
      designated: 'Ya tienes {{limit}} contactos',
      insurer: 'Ya tienes una aseguradora',
    },
    callOnSosBody: 'Llamar a este número al pulsar SOS',
    callOnSosReplaces: 'Llamar a este número en lugar de a {{name}}',
  },
  picker: {
    action: 'Elegir de mis contactos',
    chooseNumber: '¿Qué número usamos?',
    noNumber: { title: 'Ese contacto no tiene teléfono', body: 'Escribe su número abajo.' },
    denied: {
      title: 'No podemos abrir tus contactos',
      body: 'Permite el acceso en los ajustes del teléfono o escribe los datos abajo.',
      action: 'Ajustes',
    },
  },
  deletion: {
    action: 'Eliminar contacto',
    title: '¿Eliminar a {{name}}?',
    designated: 'Ya no recibirá un mensaje tras un choque ni cuando pulses SOS.',
    lastDesignated:
      'Es tu único contacto. Nadie que conozcas recibirá un mensaje tras un choque ni cuando pulses SOS.',
    insurer: 'Ya no podrás llamarle después de pulsar SOS.',
    nextSosContact: 'La llamada SOS irá a {{name}}.',
    failed: 'No pudimos eliminar este contacto. Inténtalo de nuevo.',
  },
};
