import type { notifications as english } from '../en/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof english> = {
  alarm: {
    crash: {
      title: 'Choque detectado',
      body: 'Tu alerta está a punto de enviarse. Si estás bien, abre Mileflare y mantén pulsado Cancelar.',
      speech:
        'Choque detectado. Tu alerta está a punto de enviarse. Si estás bien, mantén pulsado Cancelar.',
    },
    test: {
      title: 'Alerta de prueba',
      body: 'Es solo una prueba. No se enviará nada.',
      speech: 'Esto es una prueba de tu alerta de choque. No se enviará nada.',
    },
  },
  outcome: {
    unknown: {
      title: 'Puede que tu alerta no haya salido',
      body: 'Abre Mileflare ahora o llama a emergencias.',
    },
    sent: {
      title: 'Alerta enviada',
      body: 'Si necesitas ayuda urgente y puedes hablar, llama también a emergencias.',
    },
    partial: {
      title: 'Alerta enviada solo en parte',
      body: 'Toca para ver quién falta. Llama si puedes hablar.',
    },
    retrying: {
      title: 'Alerta aún sin confirmar',
      body: 'Seguiremos intentándolo. Llama si puedes hablar.',
    },
    failed: {
      title: 'No se pudo enviar la alerta',
      body: 'Toca para enviarla tú, o llama si puedes hablar.',
    },
    noContacts: {
      title: 'El SOS no llegó a nadie',
      body: 'No tienes contactos. Toca para llamar a emergencias.',
    },
  },
  speech: {
    cancelled: 'Cancelado. No se avisó a nadie.',
    stopped: 'Alerta detenida.',
    testEnded: 'La prueba ha terminado. No se avisó a nadie.',
    sent: 'Tu alerta se ha enviado. Si puedes hablar, llama también a emergencias.',
    partial: 'Tu alerta no se ha enviado a todos. Llama a emergencias si puedes.',
    retrying:
      'Puede que tu alerta no haya salido. Seguimos intentándolo. Llama a emergencias si puedes.',
    failed: 'No se pudo enviar tu alerta. Llama a emergencias si puedes.',
  },
  manualSend: {
    title: 'Toca para escribir a {{name}}',
    body: 'Este mensaje no puede salir solo. Ya está escrito, listo para que lo envíes.',
  },
  sosCall: {
    title: 'Toca para llamar a {{name}}',
    body: 'Pulsaste SOS. Tu teléfono necesita un toque para llamar.',
  },
  location: {
    title: 'Diles dónde estás',
    fresh: '{{coordinates}} · margen de {{accuracy}} m',
    approx: 'Última conocida: {{coordinates}} · margen de {{accuracy}} m',
  },
  disconnected: {
    title: 'Dispositivo desconectado',
    body: 'Es normal al estacionar. Si estás conduciendo, abre Mileflare: las alertas están inactivas.',
  },
  longDisconnected: {
    title: 'Una semana sin señal de tu dispositivo',
    body: 'Comprueba que está enchufado y abre Mileflare antes de volver a conducir.',
  },
  monitoring: {
    protected: { title: 'Protección activa', body: 'Tu dispositivo está conectado.' },
    limited: {
      title: 'Protección parcial',
      body: 'Hay funciones desactivadas. Abre Mileflare para activarlas.',
    },
    checking: {
      title: 'Mileflare se está iniciando',
      body: 'Comprobando tu dispositivo y tu teléfono.',
    },
    bluetooth_unavailable: {
      title: 'Alertas inactivas',
      body: 'Mileflare necesita Bluetooth para oír tu dispositivo.',
    },
    out_of_range: {
      title: 'Esperando a tu dispositivo',
      body: 'Las alertas vuelven cerca de tu auto.',
    },
    no_contacts: {
      title: 'Añade un contacto',
      body: 'Un mensaje solo a emergencias podría no llegar a nadie.',
    },
    no_route: {
      title: 'Los mensajes no pueden salir solos',
      body: 'Abre Mileflare para solucionarlo.',
    },
  },
  callAction: 'Llamar a emergencias',
  incidentTask: { title: 'Alerta de Mileflare en curso', body: 'Toca para ver su estado.' },
};
