import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { ONBOARDING_STEPS } from '../../domain/preferences';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import type { OnboardingStep } from './useOnboardingStep';

const NUMBERED_STEPS: OnboardingStep[] = ONBOARDING_STEPS.filter(
  (step) => step !== 'welcome' && step !== 'done',
);

export function SetupProgress({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepNumber = NUMBERED_STEPS.indexOf(step) + 1;
  const stepCount = NUMBERED_STEPS.length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { stepNumber, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      style={styles.bar}
    >
      {NUMBERED_STEPS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.segment,
            { backgroundColor: index < stepNumber ? colors.brand : colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.lg },
  segment: { flex: 1, height: 5, borderRadius: CORNER_RADIUS.full },
});
