import type { Language } from './language';
import type { Recipient } from './recipient';

// prettier-ignore
const SPANISH_SPEAKING_REGIONS = new Set([
  'AR', 'BO', 'CL', 'CO', 'CR', 'CU', 'DO', 'EA', 'EC', 'ES', 'GQ', 'GT', 'HN', 'IC', 'MX', 'NI',
  'PA', 'PE', 'PR', 'PY', 'SV', 'UY', 'VE',
]);

/** Contacts share the driver's language. An emergency center may not. */
export function selectMessageLanguage(
  role: Recipient['role'],
  driverLanguage: Language,
  region: string | null,
): Language {
  if (role === 'contact') return driverLanguage;
  const isSpanishRegion = region !== null && SPANISH_SPEAKING_REGIONS.has(region);
  return driverLanguage === 'es' && isSpanishRegion ? 'es' : 'en';
}
