// docs/emergency-numbers.md gives the sources of both tables and the rules for changing them.

export type EmergencyTextStatus = 'available' | 'needs_registration' | 'unavailable' | 'unknown';

export interface EmergencyRegion {
  callNumber: string;
  /** Equals `callNumber` unless the region takes texts on a separate number. */
  smsNumber: string;
  textStatus: EmergencyTextStatus;
}

/** The number that reaches an ambulance from a mobile phone, by ISO 3166 alpha-2 region. */
// prettier-ignore
export const AMBULANCE_NUMBERS: Readonly<Record<string, string>> = {
  AU: '000', BR: '192', CA: '911', DE: '112', ES: '112', FR: '112', GB: '999', HR: '112',
  IE: '112', IT: '112', JP: '119', KR: '119', MX: '911', NO: '113', NZ: '111', US: '911',
};

const TEXT_SERVICES: Readonly<Record<string, { status: EmergencyTextStatus; number?: string }>> = {
  AU: { status: 'unavailable' },
  // Registered users can text only after a voice call.
  CA: { status: 'unavailable' },
  DE: { status: 'unavailable' },
  // 114 is meant for people who cannot hear or speak, and takes no voice calls.
  FR: { status: 'available', number: '114' },
  GB: { status: 'needs_registration' },
  IE: { status: 'needs_registration' },
  KR: { status: 'available' },
  NO: { status: 'needs_registration' },
  // Only where the local call center takes texts.
  US: { status: 'available' },
};

export function findEmergencyRegion(region: string | null): EmergencyRegion | null {
  if (region === null) return null;
  const callNumber = AMBULANCE_NUMBERS[region];
  if (callNumber === undefined) return null;
  const textService = TEXT_SERVICES[region];
  return {
    callNumber,
    smsNumber: textService?.number ?? callNumber,
    textStatus: textService?.status ?? 'unknown',
  };
}
