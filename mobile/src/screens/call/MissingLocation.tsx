import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppState } from '../../hooks/useAppState';
import { SPACING } from '../../theme/metrics';
import type { MissingLocationStatus } from '../alert/useIncidentLocation';

export function MissingLocation({ status }: { status: MissingLocationStatus }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { readiness } = useRuntime();
  const isLocked = useAppState((state) => state.isLocked);
  const isFixable = status === 'locationPermission' || status === 'locationServices';

  return (
    <>
      <View style={styles.titleRow}>
        {status === 'locating' ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <IconTile icon="map-pin" tone="warning" />
        )}
        <AppText variant="heading" style={styles.title}>
          {t(`alert.location.${status}.title`)}
        </AppText>
      </View>
      <AppText color="textSubtle">{t('call.describeSurroundings')}</AppText>
      {isFixable && !isLocked && (
        <Button
          label={t(`call.fix.${status}`)}
          variant="brandOutline"
          size="large"
          onPress={() => readiness.fixProblem(status)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
