import type { connection as english } from '../en/connection';
import type { Translation } from '../Translation';

export const connection: Translation<typeof english> = {
  title: 'Conexión',
  checkAgain: 'Comprobar de nuevo',
  working: 'Funciona',
  hops: { device: 'Detector', phone: 'Teléfono', network: 'Red', recipients: 'Ayuda' },
  hopResults: { ok: 'funciona', warning: 'requiere atención', critical: 'no funciona' },
  summary: {
    checking: 'Comprobando…',
    passing: 'Todo funciona',
    outOfRange: 'Fuera de alcance',
    problems_one: '{{count}} problema',
    problems_other: '{{count}} problemas',
  },
  actions: {
    add: 'Añadir',
    allow: 'Permitir',
    fix: 'Resolver',
    pair: 'Vincular',
    restart: 'Reiniciar',
    retry: 'Reintentar',
    review: 'Revisar',
    settings: 'Ajustes',
    turnOn: 'Activar',
  },
  hints: {
    device: '¿Estás en el auto? Puede haber otro teléfono conectado.',
    deviceBattery: 'Déjalo enchufado mientras conduces.',
    phoneBattery: 'Ponlo a cargar.',
    contacts: 'Resuelve aquí cualquier problema de mensajes y luego revisa sus números.',
  },
  unpaired: {
    problem: 'No hay un dispositivo vinculado',
    consequence: 'Sin él no se puede detectar un choque.',
  },
  groups: {
    device: 'Dispositivo',
    nativeSms: 'Mensajes desde este teléfono',
    gatewaySms: 'Mensajes por internet',
    location: 'Ubicación',
    alarm: 'Alarma y cuenta regresiva',
    calls: 'Llamadas SOS',
    background: 'Protección en segundo plano',
    contacts: 'Contactos',
    phoneBattery: 'Batería del teléfono',
  },
  details: {
    connected: 'Conectado',
    heard: 'respondió {{time}}',
    sims_one: 'SIM lista',
    sims_other: '{{count}} SIM listas',
    backupLatency: 'El respaldo respondió en {{latencyMs}}\u00a0ms',
    latency: 'Respondió en {{latencyMs}}\u00a0ms',
    location: 'Precisa · permitida siempre',
    calls: 'Llama por sí solo, con altavoz',
    background: 'Activa',
    charging: 'cargando',
  },
  permissions: {
    title: 'Permisos',
    description: 'Después de un choque quizá no puedas tocar tu teléfono.',
    allowed: 'Permitido',
    unreadable: 'No pudimos leer los ajustes de tu teléfono.',
    approximate: 'Puede fallar por kilómetros: activa la ubicación precisa',
    smsRestricted: {
      title: '¿No puedes activar los SMS?',
      message:
        'En Ajustes, abre el menú de tres puntos y elige primero «Permitir ajustes restringidos».',
    },
    bluetooth: {
      name: 'Bluetooth',
      purpose: 'Escucha tu dispositivo',
      loss: 'Sin permiso: no se detectará un choque',
    },
    location: {
      name: 'Ubicación',
      purpose: 'Pone tu posición en el mensaje',
      loss: 'Sin permiso: los mensajes no dirán dónde estás',
    },
    backgroundLocation: {
      name: 'Ubicación siempre',
      purpose: 'Te ubica con el teléfono bloqueado',
      loss: 'Sin permiso: quizá no te ubiquemos con el teléfono bloqueado',
    },
    sms: {
      name: 'SMS',
      purpose: 'Envía la alerta por ti',
      loss: 'Sin permiso: este teléfono no enviará SMS por sí solo',
    },
    call: {
      name: 'Llamadas',
      purpose: 'Marca cuando pulsas SOS',
      loss: 'Sin permiso: SOS no llamará por sí solo',
    },
    notifications: {
      name: 'Notificaciones',
      purpose: 'Muestran la cuenta regresiva',
      loss: 'Sin permiso: podrías no ver la cuenta regresiva',
    },
  },
  android: {
    title: 'Mantén Mileflare activa',
    batteryOptimization: {
      name: 'Segundo plano',
      purpose: 'Para que el ahorro de batería no la detenga',
    },
    unusedAppReset: {
      name: 'Activa aunque no la abras',
      purpose: 'Requiere desactivar «Pausar actividad»',
    },
    fullScreenAlerts: {
      name: 'Pantalla de bloqueo',
      purpose: 'Para cancelar sin desbloquear',
    },
  },
  iphone: {
    limitsTitle: 'Lo que un iPhone no puede hacer solo',
    emergencyText: {
      title: 'Escribir al {{number}}',
      body: 'Hace falta un toque tuyo. Si estás inconsciente, solo avisamos a tus contactos y les pedimos que llamen al {{callNumber}}.',
    },
    offlineText: {
      title: 'Escribir sin internet',
      body: 'Los mensajes automáticos necesitan datos o wifi. Si no hay, seguimos intentándolo y puedes enviarlos tú.',
    },
    call: {
      title: 'Iniciar una llamada',
      body: 'Después de pulsar SOS, toca la notificación para llamar.',
    },
    adviceTitle: 'Para no perderte la alarma',
    drivingFocus: {
      title: 'Desactiva el modo Conducción',
      body: 'Puede ocultar la cuenta regresiva, y una falsa alarma se enviaría. Está en Ajustes, en los modos de concentración.',
    },
    mute: {
      title: 'No uses el modo Silencio',
      body: 'En un iPhone silenciado puede que la alarma no suene.',
    },
    forceQuit: {
      title: 'No cierres Mileflare',
      body: 'Si la deslizas fuera del selector de apps, no habrá alertas hasta que la abras de nuevo.',
    },
  },
};
