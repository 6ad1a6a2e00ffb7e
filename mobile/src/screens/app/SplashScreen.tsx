import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CallEmergencyButton } from '../../components/CallEmergencyButton';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';

/** Stands in for the app while stored data loads, and while the phone is locked. */
export function SplashScreen({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen
      background={<View style={[StyleSheet.absoluteFill, { backgroundColor: colors.splash }]} />}
      footer={<CallEmergencyButton variant="inverse" />}
      contentStyle={styles.content}
    >
      <StatusBar style="light" />
      <Logo />
      <AppText role="heading" variant="title" color="onHero">
        {t('common.appName')}
      </AppText>
      {message ? (
        <AppText color="onHeroSubtle" isCentered>
          {message}
        </AppText>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
