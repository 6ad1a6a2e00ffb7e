import type { home as english } from '../en/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof english> = {
  greeting: 'Hola, {{name}}',
  status: {
    protected: { title: 'Protección activa', caption: 'Las alertas de choque están activas' },
    limited: { title: 'Protección parcial', caption: 'Hay funciones desactivadas' },
    checking: { title: 'Comprobando…', caption: 'Un momento' },
    no_device: { title: 'Sin protección', caption: 'Te damos la bienvenida' },
    bluetooth_unavailable: { title: 'Sin protección', caption: 'Las alertas necesitan Bluetooth' },
    out_of_range: { title: 'Fuera de alcance', caption: 'Las alertas vuelven cerca de tu auto' },
    no_contacts: { title: 'Sin protección', caption: 'Añade un contacto a quien avisar' },
    no_route: { title: 'Sin protección', caption: 'No podemos avisar a tus contactos' },
  },
  device: {
    none: 'Sin dispositivo',
    noneHint: 'Vincúlalo para detectar choques',
    pair: 'Vincular',
    states: { connected: 'Conectado', connecting: 'Reconectando', disconnected: 'Desconectado' },
    battery: 'Batería',
    lowBattery: '{{percent}}% · Baja',
    lastSeen: 'Visto',
    gps: 'GPS',
    unknown: 'Sin datos',
    gpsStates: { off: 'Apagado', paused: 'En pausa', searching: 'Buscando…' },
  },
  callHint: 'Abre el teléfono con el {{number}} ya marcado',
  test: {
    title: 'Probar alerta',
    subtitle: 'No envía nada',
    promptTitle: 'Haz una alerta de prueba',
    promptMessage:
      'Suena la alarma real, pero no se escribe ni se llama a nadie. Retrásala para probarla con el teléfono bloqueado.',
    startNow: 'Empezar ahora',
    startLater: 'Empezar en {{seconds}} segundos',
    waitTitle: 'Prueba en {{seconds}}\u00a0s',
    waitMessage: 'Bloquea ya tu teléfono.',
    cancel: 'Cancelar la prueba',
  },
  recipients: {
    title: 'Si chocas, avisamos\u00a0a',
    addTitle: 'Añade un contacto',
    addHint: 'Para que un SOS llegue a alguien',
    unreachableTitle: 'No podemos avisar a nadie por ti',
    unreachableHint: 'Mira qué hay que resolver',
  },
  profile: { addTitle: 'Añade tu nombre', addHint: 'Para que sepan a quién buscar' },
  permissions: {
    title: 'Faltan {{count}} permisos',
    message: 'Esto afecta a {{functions}}.',
    more: 'más',
    functions: {
      bluetooth: 'la detección de choques',
      location: 'tu ubicación',
      backgroundLocation: 'tu ubicación',
      sms: 'los SMS automáticos',
      call: 'las llamadas SOS',
      notifications: 'la cuenta regresiva',
    },
  },
  incident: {
    title: 'Alerta en curso',
    unsent: 'Algunos mensajes aún no han salido.',
    started: 'Hora de inicio: {{time}}.',
    view: 'Ver',
  },
  abroad: {
    title: 'Estás en otro país',
    message: 'Usamos el número de emergencias local: {{number}}.',
  },
};
