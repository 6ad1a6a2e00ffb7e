import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { SPACING } from '../../theme/metrics';
import { SetupProgress } from './SetupProgress';
import type { OnboardingStep } from './useOnboardingStep';

export interface SetupStepProps {
  step: OnboardingStep;
  title: string;
  description?: string;
  footer: ReactNode;
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  onSkip: () => void;
  children: ReactNode;
}

/** The frame of a setup step: Back, progress and Skip above, and the step's actions below. */
export function SetupStep({
  step,
  title,
  description,
  footer,
  onBack,
  onSkip,
  children,
}: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
          <SetupProgress step={step} />
          <Button label={t('onboarding.skip')} variant="text" size="small" onPress={onSkip} />
        </View>
      }
      footer={footer}
    >
      <TitleBar title={title} description={description} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margins align the buttons' faces, not their touch targets, with the content.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: -SPACING.xs,
    marginRight: -SPACING.md,
  },
});
