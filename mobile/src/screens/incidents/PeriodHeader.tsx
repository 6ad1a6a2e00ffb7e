import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';
import { formatDate } from '../../i18n/formatDate';
import { SPACING } from '../../theme/metrics';
import { isSingleDay, type HeaderItem } from './buildHistoryItems';

export function PeriodHeader({ item: { period, at } }: { item: HeaderItem }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.header}>
      <SectionLabel>
        {isSingleDay(period) ? t(`incidents.${period}`) : formatDate(at, period, i18n.language)}
      </SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
});
