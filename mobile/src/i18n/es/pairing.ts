import type { pairing as english } from '../en/pairing';
import type { Translation } from '../Translation';

export const pairing: Translation<typeof english> = {
  title: 'Vincula tu dispositivo',
  instructions: 'Enchúfalo y enciende tu auto.',
  searching: 'Buscando…',
  searchHint: 'Mantén el teléfono cerca del dispositivo.',
  searchingCount_one: 'Buscando · {{count}} encontrado',
  searchingCount_other: 'Buscando · {{count}} encontrados',
  signal: { strong: 'Señal fuerte', fair: 'Señal media', weak: 'Señal débil' },
  signalDetail: '{{strength}} · {{rssi}}\u00a0dBm',
  closest: 'Más cerca',
  firmware: 'Firmware {{version}}',
  battery: 'Batería {{percent}}%',
  allowBluetooth: 'Permitir Bluetooth',
  openSettings: 'Abrir Ajustes',
  turnOnBluetooth: 'Activar Bluetooth',
  searchAgain: 'Buscar otro',
  pairAnother: 'Vincular otro dispositivo',
  replacement: {
    title: '{{name}} sigue vinculado por ahora',
    body: 'Solo se reemplaza cuando se conecte el nuevo.',
  },
  views: {
    permission_missing: {
      title: 'Falta el acceso a Bluetooth',
      body: 'Sin él, Mileflare no puede encontrar tu dispositivo ni enterarse de un choque.',
    },
    bluetooth_off: {
      title: 'El Bluetooth está apagado',
      body: 'Tu teléfono lo necesita para encontrar tu dispositivo y enterarse de un choque.',
    },
    bluetooth_unsupported: {
      title: 'Este teléfono no puede conectarse',
      body: 'No tiene el tipo de Bluetooth que usa tu dispositivo. Aún puedes pedir ayuda desde la app.',
    },
    not_found: { title: 'Dispositivo no encontrado', body: 'Revisa esto e inténtalo de nuevo.' },
    connecting: { title: 'Conectando con {{name}}', body: 'Tarda unos segundos.' },
    connection_failed: {
      title: 'No se pudo conectar con {{name}}',
      body: 'Puede haber otro teléfono conectado. Apaga su Bluetooth e inténtalo de nuevo.',
    },
    save_failed: {
      title: 'No se pudo guardar {{name}}',
      body: 'Revisa que tu teléfono tenga espacio libre e inténtalo de nuevo.',
    },
    paired: {
      title: 'Dispositivo vinculado',
      body: 'Se reconecta por sí solo en cada viaje.',
    },
  },
  tips: {
    location: 'Los teléfonos antiguos necesitan la ubicación para buscar',
    power: { title: '¿Tiene corriente?', body: 'Enchúfalo y enciende tu auto' },
    distance: { title: '¿Estás cerca?', body: 'Siéntate en el auto con tu teléfono' },
    otherPhone: {
      title: '¿Está en uso?',
      body: 'Puede haber otro teléfono conectado: apaga su Bluetooth',
    },
  },
};
