import { z } from 'zod';

export const ONBOARDING_STEPS = [
  'welcome',
  'permissions',
  'pairing',
  'profile',
  'contact',
  'test',
  'done',
] as const;

export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  onboardingStep: z.enum(ONBOARDING_STEPS).default('welcome'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
