import type { ContactDraft } from '../src/domain/contact';
import type { Delivery } from '../src/domain/delivery';
import { createIncident, type IncidentRecord } from '../src/domain/incident';
import type { LocationFix } from '../src/domain/location';
import { createMessage, type OutgoingMessage } from '../src/domain/outgoingMessage';
import { SYSTEM_LOCALE, type Profile } from '../src/domain/profile';
import type { Recipient } from '../src/domain/recipient';
import { encodePacket, type PacketFields } from './fakes/encodePacket';
import { DEFAULT_START_TIME } from './fakes/FakeClock';
import { INITIAL_UPTIME_MS } from './fakes/FakeDevice';

export const MAYA_NUMBER = '+12025550143';
export const JON_NUMBER = '+12025550178';

export const SAMPLE_DRIVER = {
  driverName: 'Dana Reyes',
  vehicleDesc: 'Blue Kia EV6',
  plate: '7ABC123',
};

export const SAMPLE_CONTACTS: ContactDraft[] = [
  buildContactDraft({ callOnSos: true }),
  buildContactDraft({ name: 'Jon Okafor', phoneE164: JON_NUMBER }),
];

export const SAMPLE_POSITION = {
  lat: 37.4221,
  lon: -122.0841,
  accuracyM: 8,
  address: { street: '1200 Shoreline Blvd', locality: 'Mountain View, California' },
};

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...SAMPLE_DRIVER,
    driverPhoneE164: null,
    medicalNote: '',
    sharesMedicalNote: true,
    emergencyNumber: '911',
    emergencySmsNumber: null,
    emergencyRegion: 'US',
    cancelWindowSec: 20,
    locale: SYSTEM_LOCALE,
    ...overrides,
  };
}

export function buildContactDraft(overrides: Partial<ContactDraft> = {}): ContactDraft {
  return {
    name: 'Maya Reyes',
    phoneE164: MAYA_NUMBER,
    role: 'designated',
    callOnSos: false,
    ...overrides,
  };
}

export function buildRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return { role: 'contact', number: MAYA_NUMBER, name: 'Maya Reyes', ...overrides };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...SAMPLE_POSITION,
    timestamp: DEFAULT_START_TIME,
    headingDeg: null,
    speedMps: null,
    ...overrides,
  };
}

export function buildPacket(overrides: Partial<PacketFields> = {}): Uint8Array {
  return encodePacket({
    type: 'crash',
    severity: 200,
    uptimeMs: INITIAL_UPTIME_MS,
    batteryPct: 86,
    ...overrides,
  });
}

export function buildIncident(overrides: Partial<IncidentRecord> = {}): IncidentRecord {
  const { appReceivedAt = DEFAULT_START_TIME } = overrides;
  return { ...createIncident('incident-1', 'crash', appReceivedAt), ...overrides };
}

export function buildMessage(overrides: Partial<OutgoingMessage> = {}): OutgoingMessage {
  const { kind = 'crash_alert', createdAt = DEFAULT_START_TIME } = overrides;
  const draft = { kind, recipient: buildRecipient() };
  return { ...createMessage('message-1', 'incident-1', draft, createdAt), ...overrides };
}

export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: 'delivery-1',
    incidentId: 'incident-1',
    messageId: 'message-1',
    recipient: MAYA_NUMBER,
    recipientName: 'Maya Reyes',
    channel: 'native_sms',
    callMode: null,
    status: 'sent',
    failureReason: null,
    error: null,
    at: DEFAULT_START_TIME,
    ...overrides,
  };
}

export const FIVE_CONTACTS = [1, 2, 3, 4, 5].map((index) =>
  buildContactDraft({ name: `Contact ${index}`, phoneE164: `+1202555010${index}` }),
);
