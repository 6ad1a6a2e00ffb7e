import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { ONBOARDING_STEPS, type Preferences } from '../../domain/preferences';
import { ONBOARDING_ROUTES } from '../../navigation/onboardingRoutes';
import type { RootNavigation } from '../../navigation/types';
import type { Runtime } from '../../runtime/Runtime';

export type OnboardingStep = Preferences['onboardingStep'];

/** A failed write only makes the next launch resume at another step, so it does not block setup. */
function saveStep({ appStore, settings, logger }: Runtime, onboardingStep: OnboardingStep): void {
  if (appStore.getState().preferences.onboardingStep === onboardingStep) return;
  settings
    .savePreferences({ onboardingStep })
    .catch((error: unknown) => logger.logFailure('save onboarding step', error));
}

/** Records `step` as the one to resume at, and returns the function that opens the next step. */
export function useOnboardingStep(step: OnboardingStep): () => void {
  const runtime = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  useFocusEffect(useCallback(() => saveStep(runtime, step), [runtime, step]));

  return () => {
    const nextStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + 1] ?? 'done';
    if (nextStep !== 'done') {
      navigation.navigate(ONBOARDING_ROUTES[nextStep]);
      return;
    }
    saveStep(runtime, nextStep);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
