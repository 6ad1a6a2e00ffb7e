import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  appName: 'Mileflare',
  add: 'Añadir',
  allow: 'Permitir',
  back: 'Atrás',
  call: 'Llamar',
  callEmergency: 'Llamar a emergencias',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  delete: 'Eliminar',
  details: 'Detalles',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  text: 'Escribir',
  actionFailed: 'No funcionó. Inténtalo de nuevo.',
  saveFailed: 'No pudimos guardarlo. Inténtalo de nuevo.',
  list: '{{head}} y {{last}}',
  listBeforeI: '{{head}} e {{last}}',
  accuracy: 'Margen de {{meters}} m',
  time: {
    justNow: 'Ahora',
    secondsAgo: 'Hace\u00a0{{count}}\u00a0s',
    minutesAgo: 'Hace\u00a0{{count}}\u00a0min',
    hoursAgo: 'Hace\u00a0{{count}}\u00a0h',
    daysAgo_one: 'Hace\u00a0{{count}}\u00a0día',
    daysAgo_other: 'Hace\u00a0{{count}}\u00a0días',
  },
  tabs: { Home: 'Inicio', Contacts: 'Contactos', Incidents: 'Incidentes', Settings: 'Ajustes' },
  locked: 'Desbloquea el teléfono para abrir Mileflare.',
  storageFailure: {
    title: 'No podemos abrir tus datos',
    message:
      'Mientras tanto, puede que las alertas no lleguen a tus contactos. Seguimos intentándolo. Si continúa, libera espacio y reinicia el teléfono.',
  },
  erasureFailure: {
    title: 'Tus datos aún no se han borrado del todo',
    message:
      'Las alertas se detuvieron, pero el almacenamiento del teléfono no responde. Seguimos intentándolo. Si continúa, reinicia el teléfono.',
  },
  renderError: {
    title: 'Esta pantalla dejó de funcionar',
    message: 'Tus datos están a salvo y cualquier alerta en curso sigue adelante.',
  },
};
