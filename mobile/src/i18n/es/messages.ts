import type { messages as english } from '../en/messages';
import type { Translation } from '../Translation';

// GSM-7 has no á, í, ó or ú. Each sentence must keep its meaning when they lose the accent.
export const messages: Translation<typeof english> = {
  crashAlert: 'Alerta automática de choque',
  sosAlert: 'Botón SOS pulsado, posible avería',
  manualAlert: 'Emergencia, necesito ayuda',
  locationUpdate: 'Nueva ubicación',
  crashDetails: 'Datos del choque',
  driver: 'Conduce: {{name}}',
  driverAndVehicle: 'Conduce: {{name}}, vehículo {{vehicle}}',
  vehicle: 'Vehículo {{vehicle}}',
  unnamedDriver: 'La persona que conduce',
  location: 'Lugar {{coordinates}} (+/-{{accuracyM}} m) {{address}}',
  approximateLocation: 'Lugar aprox. {{coordinates}} ({{ageSec}} s antes)',
  noLocation: 'Ubicación GPS no disponible',
  time: 'Hora {{time}}',
  lateTime: 'Hora {{time}} (hace {{ageMin}} min)',
  retraction:
    '{{name}} dice que se encuentra bien y no necesita ayuda. Se refiere a la alerta de las {{time}}',
  contactRole: '{{name}} te tiene como contacto de emergencia',
  callDriver: 'Llámale',
  callDriverOnNumber: 'Llámale: {{phone}}',
  callEmergency: '¿No responde? Llama al {{emergencyNumber}} y da el lugar: quizá no lo sepan',
  heading: 'Iba hacia el {{direction}}',
  compassPoints: {
    north: 'norte',
    northeast: 'noreste',
    east: 'este',
    southeast: 'sureste',
    south: 'sur',
    southwest: 'suroeste',
    west: 'oeste',
    northwest: 'noroeste',
  },
  medicalNote: 'Nota médica: {{note}}',
  linkLabel: 'Ubicación de {{name}}:',
  unnamedLinkLabel: 'Ubicación de quien conduce:',
  introductionGreeting: 'Hola, soy {{name}}',
  introduction:
    'Te he añadido como contacto de emergencia en Mileflare. Si mi vehículo detecta un choque, la app te manda mi ubicación por SMS. La alerta puede llegar desde otro número: no la ignores. Llámame y, si no respondo, llama a emergencias',
};
