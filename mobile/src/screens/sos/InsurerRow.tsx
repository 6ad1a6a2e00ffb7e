import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useRuntime } from '../../context/RuntimeContext';
import { toRecipient, type Contact } from '../../domain/contact';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { joinDetails } from '../../i18n/formatters';
import { ALERT_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { describeCall } from '../alert/describeCall';
import type { IncidentProps } from '../alert/IncidentProps';

interface InsurerRowProps extends IncidentProps {
  insurer: Contact;
}

export function InsurerRow({ incident, insurer }: InsurerRowProps): ReactElement {
  const { t } = useTranslation();
  const { calls } = useRuntime();
  const isNarrow = useIsNarrowLayout();
  return (
    <Row
      leading={isNarrow ? undefined : <IconTile icon="umbrella" isRound />}
      title={insurer.name}
      subtitle={joinDetails(t('call.sos.insurer'), describeCall(t, incident, insurer.phoneE164))}
      trailing={
        <Button
          label={t('common.call')}
          accessibilityLabel={t('alert.callName', { name: insurer.name })}
          variant="secondary"
          size="small"
          onPress={() => calls.callRecipient(incident.id, toRecipient(insurer))}
          style={styles.callButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding.
  callButton: {
    minWidth: ALERT_TOUCH_TARGET,
    minHeight: ALERT_TOUCH_TARGET,
    marginVertical: -SPACING.sm,
  },
});
