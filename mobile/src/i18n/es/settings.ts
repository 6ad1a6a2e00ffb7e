import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  sections: { alert: 'Alerta', device: 'Dispositivo', app: 'App' },
  profile: { missing: 'Completa tu perfil', noVehicle: 'Añade tu vehículo y tu placa' },
  permissions: {
    title: 'Permisos',
    missing_one: '{{count}} desactivado',
    missing_other: '{{count}} desactivados',
  },
  cancelWindow: {
    title: 'Tiempo para cancelar',
    value: '{{seconds}} s',
    spokenValue: '{{seconds}} segundos para cancelar',
    decrease: 'Menos tiempo para cancelar',
    increase: 'Más tiempo para cancelar',
  },
  emergency: {
    title: 'Número de emergencias',
    localNumber: 'Número local en el extranjero',
    callNumber: 'Número para llamar',
    callNumberHint: 'Se abre en el marcador al tocar «Llamar a emergencias».',
    smsNumber: 'Número para mensajes (opcional)',
    smsNumberHint: 'Solo si tu central regional recibe mensajes en un número propio.',
    abroad: {
      title: 'Estás en el extranjero: usamos el {{callNumber}}',
      body: 'Los números de abajo vuelven a usarse en tu país. Si cambias alguno, pasaremos a usar ambos en este país.',
    },
    travel: {
      section: 'En el extranjero',
      android: {
        title: 'Cambiamos al número local',
        body: 'La red móvil nos dice el país. Si no conocemos su número, usamos el tuyo.',
      },
      ios: {
        title: 'Cambia tú este número',
        body: 'El iPhone no dice a las apps de qué país es la red que usa.',
      },
    },
  },
  preview: {
    title: 'Vista previa del SMS',
    edit: 'Editar tus datos',
    followUpSection: 'Mensajes que le siguen',
    followUps: {
      instructions: {
        title: 'Pasos para tus contactos',
        body: 'A quién llamar y un enlace que abre tu ubicación.',
      },
      details: {
        title: 'Más datos para el {{number}}',
        body: 'Hacia dónde ibas, si lo sabemos, y tu nota médica, si la compartes.',
      },
      updates: {
        title: 'Cambios de ubicación',
        body: 'Si tu teléfono encuentra una posición mejor o te mueves poco después.',
      },
    },
  },
  device: {
    rowBody: 'Volver a vincular u olvidar',
    pair: 'Vincular un dispositivo',
    pairAgain: 'Volver a vincular',
    pairAgainBody: 'Este sigue vinculado hasta que se conecte otro',
    firmware: 'Firmware',
    pairedAt: 'Vinculado',
    forget: {
      action: 'Olvidar este dispositivo',
      title: '¿Olvidar este dispositivo?',
      message:
        'Los choques y los SOS no llegarán a este teléfono hasta que vincules un dispositivo de nuevo.',
      confirm: 'Olvidar',
    },
  },
  appearance: {
    title: 'Idioma y aspecto',
    language: 'Idioma',
    systemLanguage: 'Idioma del teléfono',
    languages: { en: 'English', es: 'Español' },
    languageNote:
      'Tus contactos reciben los mensajes en este idioma. Fuera de los países hispanohablantes, el número de emergencias siempre los recibe en inglés.',
    theme: 'Aspecto',
    themes: { system: 'Como el teléfono', light: 'Claro', dark: 'Oscuro' },
    themeNote: 'La cuenta regresiva de un choque siempre es oscura.',
  },
  storedData: {
    title: 'Qué guardamos',
    summary: {
      title: 'Sin cuenta y sin rastreo',
      body: 'Tus viajes no se registran. Tu ubicación solo se guarda como parte de un incidente.',
    },
    sections: {
      phone: 'En este teléfono',
      server: 'En nuestro servidor',
      others: 'Quién más ve algo',
    },
    items: {
      profile: {
        title: 'Perfil, contactos y dispositivo',
        body: 'Lo que escribiste, incluida tu nota médica, y qué dispositivo está vinculado.',
      },
      incidents: {
        title: 'Incidentes',
        body: 'La hora, la ubicación y los mensajes de cada uno, hasta que lo elimines.',
      },
      texts: {
        title: 'Mensajes enviados por internet',
        body: 'El mensaje y su número, solo mientras intentamos enviarlo. Queda un registro codificado 48 horas, para no enviarlo dos veces.',
      },
      installation: {
        title: 'Un código aleatorio de esta app',
        body: 'Nos permite encontrar tus registros para borrarlos. Para evitar abusos, tu dirección de internet se guarda codificada 24 horas.',
      },
      provider: {
        title: 'Nuestro proveedor de correo a SMS',
        body: 'Recibe cada mensaje enviado por internet y su número. Tu operador gestiona los que salen de este teléfono.',
      },
      mapbox: {
        title: 'Mapbox',
        body: 'Recibe las coordenadas de un incidente y tu dirección de internet cuando se muestra su mapa.',
      },
      geocoder: {
        title: 'El buscador de direcciones del teléfono',
        body: 'En una alerta o prueba, tu teléfono puede enviar las coordenadas a Apple o Google para hallar la calle.',
      },
    },
    deletionNote:
      'Esto borra tus datos de este teléfono y de nuestro servidor. No retira mensajes ni borra lo que guardan otros.',
  },
  deletion: {
    action: 'Eliminar todos mis datos',
    title: '¿Eliminar todos tus datos?',
    message:
      'Borraremos tu perfil, contactos, incidentes y registros del servidor, y desvincularemos tu dispositivo. Ya no habrá alertas. No se puede deshacer.',
    sending: 'Los mensajes pendientes nunca se enviarán.',
    confirm: 'Eliminar todo',
    inProgress: 'Eliminando…',
  },
  serverDeletion: {
    title: 'Falta borrar en nuestro servidor',
    body: 'Seguiremos intentándolo hasta que lo confirme. No desinstales Mileflare hasta entonces.',
  },
};
