import type { checks as english } from '../en/checks';
import type { Translation } from '../Translation';

export const checks: Translation<typeof english> = {
  device: {
    problem: 'Dispositivo sin conectar',
    consequence: 'No se detectará un choque hasta que tu dispositivo se conecte.',
  },
  deviceBattery: {
    problem: 'Dispositivo con batería baja',
    consequence: 'Podría no avisar de un choque que corte la corriente del auto.',
  },
  bluetooth: {
    problem: 'El Bluetooth está apagado',
    consequence: 'Tu dispositivo no puede avisar de un choque.',
  },
  bluetoothPermission: {
    problem: 'Sin acceso a Bluetooth',
    consequence: 'Tu dispositivo no puede avisar de un choque.',
  },
  locationPermission: {
    problem: 'Sin acceso a la ubicación',
    consequence: 'Los mensajes no pueden decir dónde estás.',
  },
  backgroundLocationPermission: {
    problem: 'Ubicación limitada',
    consequence: 'Con el teléfono bloqueado, quizá no podamos ubicarte.',
  },
  smsPermission: {
    problem: 'Sin acceso a SMS',
    consequence: 'Este teléfono no puede enviar mensajes por sí solo.',
  },
  callPermission: {
    problem: 'Sin acceso a llamadas',
    consequence: 'El botón SOS no puede llamar por sí solo.',
  },
  notificationsPermission: {
    problem: 'Notificaciones desactivadas',
    consequence: 'Podrías no ver la cuenta regresiva ni llegar a cancelarla.',
  },
  locationServices: {
    problem: 'La ubicación está apagada',
    consequence: 'Tu teléfono no puede saber dónde estás.',
  },
  preciseLocation: {
    problem: 'La ubicación es solo aproximada',
    consequence: 'Los mensajes podrían situarte a kilómetros del choque.',
  },
  service: {
    problem: 'Protección en segundo plano detenida',
    consequence: 'Un choque podría pasar inadvertido con Mileflare cerrada.',
  },
  batteryOptimization: {
    problem: 'El ahorro de batería puede detener las alertas',
    consequence: 'Tu teléfono puede cerrar Mileflare en segundo plano.',
  },
  unusedAppReset: {
    problem: 'Android puede pausar Mileflare',
    consequence: 'Las alertas se detienen si no abres la app en unos meses.',
  },
  fullScreenAlerts: {
    problem: 'Sin alertas en la pantalla de bloqueo',
    consequence: 'La cuenta regresiva solo aparece como una notificación pequeña.',
  },
  phoneBattery: {
    problem: 'Teléfono con batería baja',
    consequence: 'No saldrá ninguna alerta si tu teléfono se apaga.',
  },
  airplaneMode: {
    problem: 'Modo avión activado',
    consequence: 'Los mensajes y las llamadas no pueden usar la red móvil.',
  },
  sim: {
    problem: 'No hay una SIM activa',
    consequence: 'Este teléfono no puede enviar mensajes por la red móvil.',
  },
  data: {
    problem: 'Sin conexión a internet',
    consequence: 'No se pueden enviar mensajes por internet.',
  },
  server: {
    problem: 'El servicio de mensajes no responde',
    consequence: 'No saldrán mensajes por internet hasta que vuelva.',
  },
  contacts: {
    problem: 'No se puede avisar a ningún contacto',
    consequence: 'Un mensaje solo al número de emergencias podría no llegar a nadie.',
  },
};
