import type { InitialState } from '@react-navigation/native';

import { ONBOARDING_STEPS, type Preferences } from '../domain/preferences';
import type { RootStackParamList } from './types';

export const ONBOARDING_ROUTES = {
  welcome: 'Welcome',
  permissions: 'SetupPermissions',
  pairing: 'SetupPairing',
  profile: 'SetupProfile',
  contact: 'SetupContact',
  test: 'SetupTest',
  done: 'Tabs',
} as const satisfies Record<Preferences['onboardingStep'], keyof RootStackParamList>;

/** A resumed setup has its earlier steps beneath it, so that Back returns to them. */
export function getInitialNavigationState(step: Preferences['onboardingStep']): InitialState {
  const steps =
    step === 'done' ? [step] : ONBOARDING_STEPS.slice(0, ONBOARDING_STEPS.indexOf(step) + 1);
  return { routes: steps.map((stackedStep) => ({ name: ONBOARDING_ROUTES[stackedStep] })) };
}
