import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof english> = {
  progress: 'Paso {{stepNumber}} de {{stepCount}}',
  skip: 'Omitir',
  skipConfirmation: {
    title: '¿Omitir sin guardar?',
    message: 'Lo que escribiste no se usará en una alerta. Puedes añadirlo luego desde Inicio.',
    confirm: 'Omitir este paso',
    cancel: 'Seguir editando',
  },
  welcome: {
    headline: 'Pide ayuda cuando tú no puedes.',
    detection: 'Tu dispositivo detecta el choque',
    cancellation: 'Tienes {{seconds}} segundos para cancelar',
    messaging: 'Enviamos tu ubicación por ti',
    start: 'Empezar',
  },
  permissions: { title: 'Deja que Mileflare actúe por ti' },
  iphone: { title: 'Sobre tu iPhone', acknowledge: 'Entendido' },
  pairing: { skip: 'Vincular más tarde' },
  profile: { title: '¿A quién deben buscar?' },
  contact: {
    title: '¿A quién avisamos?',
    description:
      'Recibirá tu ubicación tras un choque o un SOS. Elige a alguien que responda rápido.',
  },
  test: {
    title: 'Pruébala antes de necesitarla',
    description: 'Practica una vez cómo cancelar, para que una falsa alarma no te sorprenda.',
    alarm: { title: 'Suena la alarma real', body: 'Es fuerte: pruébala con el auto detenido' },
    dryRun: { title: 'No se envía nada', body: 'No se escribe ni se llama a nadie' },
    result: { title: 'Mira qué pasaría', body: 'El mensaje exacto y quién lo recibiría' },
    start: 'Hacer una prueba',
  },
};
