import type { system as english } from '../en/system';
import type { Translation } from '../Translation';

export const system: Translation<typeof english> = {
  channels: {
    countdown: 'Cuenta regresiva por choque',
    monitoring: 'Detección de choques',
    urgent: 'Estado de la alerta',
    audible: 'Problemas de protección',
    silent: 'Avisos silenciosos',
  },
  usage: {
    bluetooth: 'Mileflare usa Bluetooth para recibir avisos del detector de choques de tu auto.',
    contacts: 'Mileflare solo lee el contacto que elijas, para completar su nombre y su número.',
    location: 'Mileflare incluye tu ubicación en el mensaje que envía tras un choque o un SOS.',
    backgroundLocation:
      'Un choque puede ocurrir con el teléfono bloqueado. Elige Siempre para que el mensaje diga dónde estás.',
    motion: 'Mileflare no lee datos de movimiento. El dispositivo de tu auto detecta los choques.',
  },
};
