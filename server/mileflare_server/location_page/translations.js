const en = {
  languageName: 'English',
  title: 'A driver may need help',
  instruction: 'Call them first. No answer? Call {emergencyNumber} and read out this location.',
  locationHeading: 'Driver’s location',
  latitudeLabel: 'Latitude',
  longitudeLabel: 'Longitude',
  north: 'north',
  south: 'south',
  east: 'east',
  west: 'west',
  accuracy: 'Within {accuracy}',
  time: '{time} · {age}',
  justNow: 'just now',
  openMaps: 'Open in maps',
  copy: 'Copy location',
  copied: 'Copied {coordinates}',
  copyFailed: 'Couldn’t copy. Press and hold to select: {coordinates}',
  scriptHeading: 'What to tell the dispatcher',
  scriptSituation: '“I got an alert from someone’s car. They may need help.”',
  scriptLocation:
    '“As of {time}, they were at {lat} {latDirection}, {lon} {lonDirection}, give or take {spokenAccuracy}.”',
  scriptDriver: 'Read out the driver’s name, vehicle and plate from the text you got.',
  distanceHeading: 'Far from the driver?',
  distanceNote:
    'Your call reaches a dispatcher near you. Say that the emergency is somewhere else.',
  privacyNote:
    'This location doesn’t update. It comes from the link, and this page sends it nowhere.',
  call: 'Call {emergencyNumber}',
  damagedTitle: 'This link is damaged',
  damagedExplanation:
    'Part of it is missing or changed, so we can’t show the location. The driver may still need help.',
  damagedHeading: 'What to do now',
  damagedReadText: 'Look for the location in the other texts of this alert.',
  damagedCallDriver: 'Call the driver.',
  damagedCallEmergency: 'No answer? Call your emergency number and read out those texts.',
};

const es = {
  languageName: 'Español',
  title: 'Alguien puede necesitar ayuda',
  instruction:
    'Llama primero a esa persona. ¿No responde? Llama al {emergencyNumber} y lee esta ubicación.',
  locationHeading: 'Ubicación de quien conduce',
  latitudeLabel: 'Latitud',
  longitudeLabel: 'Longitud',
  north: 'norte',
  south: 'sur',
  east: 'este',
  west: 'oeste',
  accuracy: 'Margen de {accuracy}',
  time: '{time} · {age}',
  justNow: 'ahora mismo',
  openMaps: 'Abrir en mapas',
  copy: 'Copiar',
  copied: 'Ubicación copiada: {coordinates}',
  copyFailed: 'No se pudo copiar. Mantén pulsado para seleccionar: {coordinates}',
  scriptHeading: 'Qué decir a emergencias',
  scriptSituation: '«Recibí una alerta del vehículo de otra persona. Puede necesitar ayuda».',
  scriptLocation:
    '«Estaba en {lat} {latDirection}, {lon} {lonDirection}, con un margen de {spokenAccuracy}. Hora: {time}».',
  scriptDriver: 'Lee el nombre, el vehículo y la placa del mensaje que recibiste.',
  distanceHeading: '¿Estás lejos de esa persona?',
  distanceNote:
    'Tu llamada llega a una central cercana a ti. Di que la emergencia es en otro lugar.',
  privacyNote:
    'Esta ubicación no se actualiza. Viene en el enlace y esta página no la envía a nadie.',
  call: 'Llamar al {emergencyNumber}',
  damagedTitle: 'Este enlace está dañado',
  damagedExplanation:
    'Está incompleto o alterado, así que no podemos mostrar la ubicación. Quien conduce aún puede necesitar ayuda.',
  damagedHeading: 'Qué hacer ahora',
  damagedReadText: 'Busca la ubicación en los otros mensajes de esta alerta.',
  damagedCallDriver: 'Llama a quien conduce.',
  damagedCallEmergency: '¿No responde? Llama a emergencias y lee esos mensajes.',
};

export const translations = { en, es };
