import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Delivery } from '../../domain/delivery';
import { joinDetails } from '../../i18n/formatters';
import { ALERT_TOUCH_TARGET, SPACING } from '../../theme/metrics';

/** The raw errors of `failedDeliveries`, without repeats, behind a "Details" toggle. */
export function ErrorDetails({ failedDeliveries }: { failedDeliveries: Delivery[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const formatError = ({ recipient, recipientName, channel, error }: Delivery): string =>
    joinDetails(recipientName ?? recipient, t(`alert.channel.${channel}`), error);
  const errorLines = isExpanded ? [...new Set(failedDeliveries.map(formatError))] : [];

  return (
    <View>
      <Touchable
        aria-label={t('common.details')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label" color="textSubtle">
          {t('common.details')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSubtle" />
      </Touchable>
      {errorLines.map((line) => (
        <AppText key={line} variant="caption" color="textSubtle" selectable style={styles.line}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: ALERT_TOUCH_TARGET,
  },
  line: { marginBottom: SPACING.md },
});
