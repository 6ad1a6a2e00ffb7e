import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { Halos } from '../../components/Halos';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { DarkThemeProvider } from '../../context/ThemeContext';
import { useAppState } from '../../hooks/useAppState';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { selectProfile } from '../../runtime/selectors';
import { SPACING } from '../../theme/metrics';
import { ServerDeletionBanner } from '../settings/ServerDeletionBanner';
import { useOnboardingStep } from './useOnboardingStep';
import { WelcomeBackground } from './WelcomeBackground';
import { WelcomeFeature } from './WelcomeFeature';

const RING_OPACITIES = [0.04, 0.06, 0.05];

function getHeroSize(isCompact: boolean, hasBanner: boolean): number {
  if (isCompact) return 132;
  return hasBanner ? 200 : 288;
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const goToNextStep = useOnboardingStep('welcome');
  const isDeletionPending = useAppState((state) => state.isServerDeletionPending);
  const seconds = useAppState((state) => selectProfile(state).cancelWindowSec);
  const isFocused = useIsFocused();
  const isCompact = useIsCompactLayout();
  const heroSize = getHeroSize(isCompact, isDeletionPending);

  return (
    <DarkThemeProvider>
      {isFocused && <StatusBar style="light" />}
      <Screen
        background={<WelcomeBackground />}
        footer={
          <>
            <Button
              label={t('onboarding.welcome.start')}
              variant="inverse"
              onPress={goToNextStep}
            />
            <CallEmergencyButton variant="brandOutline" size="regular" />
          </>
        }
      >
        <ServerDeletionBanner tone="brand" />
        <View style={styles.hero}>
          <Halos size={heroSize} ringWidth={heroSize / 9} color="onHero" opacities={RING_OPACITIES}>
            <Logo size={heroSize * 0.4} />
          </Halos>
        </View>
        <View style={[styles.introduction, !isCompact && styles.regularIntroduction]}>
          <AppText variant="overline" color="onHeroSubtle">
            {t('common.appName')}
          </AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="onHero"
            style={styles.headline}
          >
            {t('onboarding.welcome.headline')}
          </AppText>
          <WelcomeFeature icon="zap" text={t('onboarding.welcome.detection')} />
          <WelcomeFeature icon="clock" text={t('onboarding.welcome.cancellation', { seconds })} />
          <WelcomeFeature icon="send" text={t('onboarding.welcome.messaging')} />
        </View>
      </Screen>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center' },
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  regularIntroduction: { paddingBottom: SPACING.lg },
  headline: { marginBottom: SPACING.xs },
});
