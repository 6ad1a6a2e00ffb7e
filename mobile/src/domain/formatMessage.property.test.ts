import * as fc from 'fast-check';

import { messages as english } from '../i18n/en/messages';
import { messages as spanish } from '../i18n/es/messages';
import { formatMessage } from './formatMessage';
import { INITIAL_MESSAGE_KINDS } from './outgoingMessage';
import { createProfileFormSchema, PROFILE_FIELD_LIMITS } from './profileForm';
import { isGsmText } from './smsText';
import { DAY_MS } from './time';

const SETTINGS = { seed: 20270304, numRuns: 500 };
const SERVER_MAX_TEXT_LENGTH = 640;
const CRASH_AT = Date.parse('2027-03-04T14:32:00Z');
const ALL_KINDS = [
  ...INITIAL_MESSAGE_KINDS,
  'location_update',
  'alert_retraction',
  'contact_instructions',
  'crash_details',
  'location_link',
];
const PRESERVED_WORDS = ['Dana', 'José', "O'Neil", 'Jr.', 'דנה', '李', '{{time}}', '$&', '7ABC'];
const CONVERTED_WORDS = ['García', 'O’Neil', 'Jr.', 'Kia,', 'van;', '🚗', '\n', '\u200B', ''];

const fieldSchemas = createProfileFormSchema('US').shape;

function generateWords(words, minLength) {
  return (limit) =>
    fc
      .array(fc.constantFrom(...words), { minLength, maxLength: Math.ceil(limit / 5), size: 'max' })
      .map((selectedWords) => selectedWords.join(' '));
}

function generateAnyText(limit) {
  const units = [
    'binary',
    'binary-ascii',
    'grapheme',
    fc.constantFrom('…', '㎯', '€', '𠮷', '\uD83D'),
  ];
  return fc.oneof(...units.map((unit) => fc.string({ unit, maxLength: limit, size: 'max' })));
}

/** Generates messages whose profile fields are empty or were accepted by the form. */
function generateMessages(kinds, generateText) {
  const textFields = Object.entries(PROFILE_FIELD_LIMITS).map(([field, limit]) => [
    field,
    generateText(limit).filter(
      (text) => text === '' || fieldSchemas[field].safeParse(text).success,
    ),
  ]);
  const fixes = fc.record({
    lat: fc.integer({ min: -90e7, max: 90e7 }).map((value) => value / 1e7),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.double({ min: 0, max: 50_000, noNaN: true }),
    timestamp: fc.oneof(
      fc.constant(CRASH_AT),
      fc.integer({ min: CRASH_AT - 119_000, max: CRASH_AT }),
    ),
    address: fc.option(fc.record({ street: generateText(700) })),
  });
  const contexts = fc.record({
    profile: fc.record({
      ...Object.fromEntries(textFields),
      driverPhoneE164: fc.constantFrom(null, '+12025550100'),
      sharesMedicalNote: fc.boolean(),
    }),
    incident: fc.record({
      appReceivedAt: fc.constant(CRASH_AT),
      deviceEventAt: fc.constant(CRASH_AT),
      latestFix: fc.option(fixes),
      headingDeg: fc.option(fc.integer({ min: 0, max: 360 })),
    }),
    now: fc.integer({ min: CRASH_AT, max: CRASH_AT + DAY_MS }),
    emergencyNumber: fc.constantFrom('911', '000', '116117'),
    apiUrl: fc.constant('https://alerts.example.com'),
  });
  return fc
    .tuple(fc.constantFrom(...kinds), contexts, fc.constantFrom(english, spanish))
    .map(([kind, context, templates]) => ({
      ...context,
      text: formatMessage(kind, context, templates),
    }));
}

function assertProperty(messages, assertMessage) {
  fc.assert(fc.property(messages, assertMessage), SETTINGS);
}

test('an alert always has the whole name, the plate and the time', () => {
  const messages = generateMessages(INITIAL_MESSAGE_KINDS, generateWords(PRESERVED_WORDS, 1));

  assertProperty(messages, ({ text, profile }) => {
    expect(text).toContain(profile.driverName);
    expect(text).toContain(profile.plate);
    expect(text).toContain('14:32');
  });
});

test('an alert with a fix always has its coordinates to five decimals', () => {
  assertProperty(generateMessages(INITIAL_MESSAGE_KINDS, generateAnyText), ({ text, incident }) => {
    fc.pre(incident.latestFix !== null);

    const [, lat, lon] = text.match(/ (-?\d+\.\d{5}),(-?\d+\.\d{5}) \(/);

    expect(Math.abs(lat - incident.latestFix.lat)).toBeLessThan(0.0000051);
    expect(Math.abs(lon - incident.latestFix.lon)).toBeLessThan(0.0000051);
  });
});

test("every message meets the server's rules for text", () => {
  assertProperty(generateMessages(ALL_KINDS, generateAnyText), ({ text }) => {
    expect(text.length).toBeLessThanOrEqual(SERVER_MAX_TEXT_LENGTH);
    expect(text).toMatch(/^[^\p{Cc}\p{Cs}]+$/u);
  });
});

test('no message has stray punctuation or an unfilled placeholder', () => {
  assertProperty(generateMessages(ALL_KINDS, generateWords(CONVERTED_WORDS, 0)), ({ text }) => {
    expect(text).not.toMatch(/^\W| [ .,:]|[,;:][.,]|\.\.|\(\)|[ ,:]$|\{\{|null|undefined|NaN/);
  });
});

test('a message with Latin fields is always GSM-7', () => {
  assertProperty(generateMessages(ALL_KINDS, generateWords(CONVERTED_WORDS, 0)), ({ text }) => {
    expect(isGsmText(text)).toBe(true);
  });
});
