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
  AC: '999', AD: '116', AE: '998', AF: '112', AG: '911', AI: '911', AL: '127', AM: '911',
  AO: '112', AR: '911', AS: '911', AT: '144', AU: '000', AW: '911', AX: '112', AZ: '112',
  BA: '124', BB: '511', BD: '999', BE: '112', BF: '112', BG: '112', BH: '999', BI: '112',
  BJ: '112', BM: '911', BN: '991', BO: '118', BQ: '911', BR: '192', BS: '919', BT: '112',
  BW: '997', BY: '103', BZ: '911', CA: '911', CC: '000', CF: '1220', CH: '144', CI: '185',
  CK: '999', CL: '131', CM: '119', CN: '120', CO: '123', CR: '911', CU: '104', CV: '130',
  CW: '912', CX: '000', CY: '112', CZ: '112', DE: '112', DJ: '19', DK: '112', DM: '999',
  DO: '911', DZ: '14', EC: '911', EE: '112', EG: '123', EH: '150', ER: '114', ES: '112',
  ET: '911', FI: '112', FJ: '911', FK: '999', FM: '911', FO: '112', FR: '112', GA: '1300',
  GB: '999', GD: '911', GE: '112', GF: '15', GG: '999', GH: '193', GI: '190', GL: '112',
  GM: '116', GN: '18', GP: '15', GQ: '115', GR: '112', GS: '999', GT: '128', GU: '911',
  GW: '112', GY: '913', HK: '999', HN: '911', HR: '112', HT: '116', HU: '112', ID: '119',
  IE: '112', IL: '101', IM: '999', IN: '112', IO: '112', IQ: '911', IR: '115', IS: '112',
  IT: '112', JE: '999', JM: '110', JO: '911', JP: '119', KE: '999', KG: '112', KH: '119',
  KI: '194', KN: '911', KR: '119', KW: '112', KY: '911', KZ: '103', LA: '1195', LB: '140',
  LC: '911', LI: '144', LK: '1990', LR: '911', LS: '121', LT: '112', LU: '112', LV: '112',
  LY: '1515', MA: '15', MC: '112', MD: '112', ME: '124', MF: '15', MG: '124', MH: '911',
  MK: '194', ML: '15', MM: '192', MN: '103', MO: '999', MP: '911', MQ: '112', MR: '101',
  MS: '911', MT: '112', MU: '114', MV: '911', MW: '998', MX: '911', MY: '999', MZ: '117',
  NC: '15', NE: '15', NG: '112', NI: '128', NL: '112', NO: '113', NP: '102', NR: '111',
  NU: '999', NZ: '111', OM: '9999', PA: '911', PE: '106', PF: '15', PG: '111', PH: '911',
  PK: '115', PL: '112', PM: '15', PR: '911', PS: '101', PT: '112', PW: '911', PY: '911',
  QA: '999', RE: '15', RO: '112', RS: '194', RU: '112', RW: '912', SA: '997', SB: '911',
  SC: '999', SD: '999', SE: '112', SG: '995', SH: '911', SI: '112', SK: '112', SL: '999',
  SM: '118', SN: '18', SO: '999', SR: '115', SS: '999', ST: '112', SV: '132', SX: '912',
  SY: '110', SZ: '977', TA: '911', TC: '911', TG: '8200', TH: '1669', TJ: '103', TK: '111',
  TL: '110', TM: '003', TN: '190', TO: '933', TR: '112', TT: '811', TV: '911', TW: '119',
  TZ: '114', UA: '103', UG: '911', US: '911', UY: '911', UZ: '103', VA: '118', VC: '911',
  VE: '911', VG: '911', VI: '911', VN: '115', VU: '112', WF: '15', WS: '999', XK: '194',
  YE: '191', YT: '112', ZA: '112', ZM: '999', ZW: '999',
};

const TEXT_SERVICES: Readonly<Record<string, { status: EmergencyTextStatus; number?: string }>> = {
  AU: { status: 'unavailable' },
  // Registered users can text only after a voice call.
  CA: { status: 'unavailable' },
  DE: { status: 'unavailable' },
  FI: { status: 'needs_registration' },
  // 114 is meant for people who cannot hear or speak, and takes no voice calls.
  FR: { status: 'available', number: '114' },
  GB: { status: 'needs_registration' },
  IE: { status: 'needs_registration' },
  KR: { status: 'available' },
  LU: { status: 'available' },
  NO: { status: 'needs_registration' },
  NZ: { status: 'needs_registration' },
  SE: { status: 'needs_registration' },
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
