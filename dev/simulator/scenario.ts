import { z } from 'zod';

import type { ContactDraft } from '../../mobile/src/domain/contact';
import {
  createContactFormSchema,
  type ContactFormValues,
} from '../../mobile/src/domain/contactForm';
import { createDefaultProfile } from '../../mobile/src/domain/defaultProfile';
import {
  createProfileFormSchema,
  toProfileFormValues,
  type ProfileFormOutput,
} from '../../mobile/src/domain/profileForm';
import { DEFAULT_START_TIME } from '../../mobile/test/fakes/FakeClock';
import { scenarioEventSchema } from './scenarioEvent';

const contactSchema = z.strictObject({
  name: z.string(),
  phone: z.string(),
  role: z.enum(['designated', 'insurer']).default('designated'),
  callOnSos: z.boolean().default(false),
});

const scenarioFileSchema = z.strictObject({
  description: z.string().optional(),
  platform: z.enum(['android', 'ios']).default('android'),
  startTime: z.iso
    .datetime({ offset: true, local: true })
    .transform((text) => Date.parse(text))
    .default(DEFAULT_START_TIME),
  durationMs: z.number().min(0).default(60_000),
  region: z
    .string()
    .regex(/^[A-Z]{2}$/, 'must be an upper-case ISO 3166 alpha-2 code')
    .default('US'),
  profile: z.record(z.string(), z.unknown()).nullish(),
  contacts: z.array(contactSchema).default([]),
  events: z.array(scenarioEventSchema),
});

export type ScenarioFile = z.input<typeof scenarioFileSchema>;

/** A validated scenario, with its events in the order in which they are applied. */
export interface Scenario extends Omit<
  z.output<typeof scenarioFileSchema>,
  'profile' | 'contacts'
> {
  profile: ProfileFormOutput | null;
  contacts: ContactDraft[];
}

function parseProfile(fields: Record<string, unknown>, region: string): ProfileFormOutput {
  const defaults = createDefaultProfile({
    networkCountry: null,
    phoneRegion: region,
    locale: 'en',
  });
  // The form holds an absent value as an empty string.
  const typedFields = Object.entries(fields).map(([name, value]) => [name, value ?? '']);
  const profile = { ...toProfileFormValues(defaults), ...Object.fromEntries(typedFields) };
  return z.object({ profile: createProfileFormSchema(region).strict() }).parse({ profile }).profile;
}

function selectValidContacts(contacts: ContactFormValues[], region: string): ContactDraft[] {
  const drafts: ContactDraft[] = [];
  for (const contact of contacts) {
    const result = createContactFormSchema({ region, otherContacts: drafts }).safeParse(contact);
    if (result.success) drafts.push(result.data);
  }
  return drafts;
}

/** Throws a `ZodError` whose paths name the invalid fields. */
export function parseScenario(input: unknown): Scenario {
  const { profile, contacts, events, ...settings } = scenarioFileSchema.parse(input);
  return {
    ...settings,
    profile: profile ? parseProfile(profile, settings.region) : null,
    contacts: selectValidContacts(contacts, settings.region),
    events: events
      .filter(({ atMs }) => atMs <= settings.durationMs)
      .sort((first, second) => first.atMs - second.atMs),
  };
}
