import type { call as english } from '../en/call';
import type { Translation } from '../Translation';

export const call: Translation<typeof english> = {
  title: 'Llamada de emergencia',
  dialerOpened: 'Marcador abierto. Pulsa llamar allí.',
  callAgain: 'Volver a llamar al {{number}}',
  viewAlert: 'Ver',
  status: {
    direct: 'Llamada solicitada',
    dialer: 'Marcador abierto',
    failed: 'Llamada sin iniciar',
  },
  unavailable: {
    title: 'Este teléfono no puede llamar',
    message: 'Llama al {{number}} desde otro teléfono o pide a alguien que llame.',
  },
  notStarted: {
    title: 'La llamada no se inició',
    message: 'Toca «Llamar al {{number}}» para abrir el marcador.',
  },

  whereYouAre: 'Diles dónde estás',
  // The letter O, for oeste, would be read out as one more zero.
  latitude: { label: 'Latitud', positive: 'norte', negative: 'sur' },
  longitude: { label: 'Longitud', positive: 'este', negative: 'oeste' },
  heading: 'Ibas hacia el {{direction}}',
  compass: {
    north: 'norte',
    northeast: 'noreste',
    east: 'este',
    southeast: 'sureste',
    south: 'sur',
    southwest: 'suroeste',
    west: 'oeste',
    northwest: 'noroeste',
  },
  describeSurroundings:
    'Diles la carretera, hacia dónde ibas y cualquier salida, kilómetro o señal que veas.',
  fix: { locationServices: 'Activar la ubicación', locationPermission: 'Permitir la ubicación' },

  whoYouAre: 'Diles quién eres',
  driver: 'Al volante',
  vehicle: 'Vehículo',
  plate: 'Placa {{plate}}',
  medicalNote: 'Nota médica',

  text: {
    confirm: 'Enviar SMS',
    emergency: {
      action: '¿No puedes hablar? SMS\u00a0al\u00a0{{number}}',
      confirmTitle: '¿Pedir ayuda al {{number}} por\u00a0SMS?',
      confirmMessage:
        'Diremos que necesitas ayuda y, si lo sabemos, dónde estás. {{caveat}}, así que llama si puedes.',
    },
    contact: {
      action: 'Escribir a mis contactos',
      confirmTitle: '¿Escribir a tus contactos?',
      confirmMessage: 'Diremos a {{names}} que necesitas ayuda y, si lo sabemos, dónde estás.',
    },
  },

  sos: {
    calling: 'Llamando a {{name}}',
    dialerOpened: 'Marcador abierto para {{name}}',
    pressedAt: 'SOS pulsado a las {{time}}',
    callAgain: 'Volver a llamar a {{name}}',
    useOtherPhone: 'Llama a {{name}} a este número desde otro teléfono.',
    insurer: 'Aseguradora',
    location: { fresh: 'Estás en {{location}}', approx: 'Estabas cerca de {{location}}' },
    noContacts: {
      title: 'Nadie a quien llamar',
      message:
        'No tienes contactos, así que no se avisó a nadie. Si necesitas ayuda ahora, llama a emergencias.',
      add: 'Añadir un contacto',
    },
    permission: {
      call: {
        title: 'Sin acceso a llamadas, SOS no puede llamar por sí solo',
        allow: 'Permitir llamadas',
      },
      sms: {
        title: 'Sin acceso a SMS, hace falta internet o que los envíes tú',
        allow: 'Permitir SMS',
      },
    },
  },
};
