const NO_BREAK_SPACE = '\u00A0';
const AGE_UNITS = [
  { unit: 'day', durationMs: 86400000 },
  { unit: 'hour', durationMs: 3600000 },
  { unit: 'minute', durationMs: 60000 },
];

function formatAge(timestamp, locale, strings) {
  const ageMs = Date.now() - timestamp;
  const ageUnit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!ageUnit) return strings.justNow;
  const count = Math.floor(ageMs / ageUnit.durationMs);
  return new Intl.RelativeTimeFormat(locale, { style: 'short' }).format(-count, ageUnit.unit);
}

function formatTime(timestamp, locale) {
  const date = new Date(timestamp);
  const isToday = date.toDateString() === new Date().toDateString();
  const dayOptions = isToday ? {} : { month: 'short', day: 'numeric' };
  return date.toLocaleString(locale, { ...dayOptions, hour: 'numeric', minute: '2-digit' });
}

function formatMeters(meters, locale, unitDisplay) {
  const text = meters.toLocaleString(locale, { style: 'unit', unit: 'meter', unitDisplay });
  return text.replace(' ', NO_BREAK_SPACE);
}

/** Returns the value of each placeholder. Coordinates keep their decimal point in every locale. */
export function formatLinkValues(link, locale, strings) {
  return {
    lat: Math.abs(link.lat).toFixed(5),
    lon: Math.abs(link.lon).toFixed(5),
    // Whole words, because the Spanish letter for west, O, reads as a zero.
    latDirection: link.lat < 0 ? strings.south : strings.north,
    lonDirection: link.lon < 0 ? strings.west : strings.east,
    coordinates: link.coordinates,
    accuracy: formatMeters(link.accuracyM, locale, 'short'),
    spokenAccuracy: formatMeters(link.accuracyM, locale, 'long'),
    time: formatTime(link.recordedAt, locale),
    age: formatAge(link.recordedAt, locale, strings),
    emergencyNumber: link.emergencyNumber,
  };
}

export function fillTemplate(template, values) {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name) => values[name] ?? '');
}
