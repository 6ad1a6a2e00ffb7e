import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useRuntime } from '../../context/RuntimeContext';
import { MAX_CANCEL_WINDOW_SEC, MIN_CANCEL_WINDOW_SEC } from '../../domain/profile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectProfile } from '../../runtime/selectors';
import { SPACING } from '../../theme/metrics';

export function CancelWindowRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const storedSec = useAppState((state) => selectProfile(state).cancelWindowSec);
  const [requestedSec, setRequestedSec] = useState<number | null>(null);
  const save = useAsyncAction('save cancel window', (cancelWindowSec: number) => {
    setRequestedSec(cancelWindowSec);
    return settings.saveProfile({ cancelWindowSec });
  });
  // A second tap during a save steps from the requested value.
  const seconds = save.isPending && requestedSec !== null ? requestedSec : storedSec;
  const spokenValue = t('settings.cancelWindow.spokenValue', { seconds });
  const failureMessage = save.hasFailed ? t('common.saveFailed') : null;
  useAnnouncement(requestedSec === null ? undefined : (failureMessage ?? spokenValue));

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        tone="brand"
        accessibilityLabel={t('settings.cancelWindow.decrease')}
        isDisabled={seconds <= MIN_CANCEL_WINDOW_SEC}
        onPress={() => save.run(seconds - 1)}
      />
      <AppText variant="rowTitle" isTabular aria-label={spokenValue}>
        {t('settings.cancelWindow.value', { seconds })}
      </AppText>
      <IconButton
        icon="plus"
        tone="brand"
        accessibilityLabel={t('settings.cancelWindow.increase')}
        isDisabled={seconds >= MAX_CANCEL_WINDOW_SEC}
        onPress={() => save.run(seconds + 1)}
      />
    </View>
  );

  return (
    <Row
      icon="clock"
      title={t('settings.cancelWindow.title')}
      subtitle={failureMessage}
      subtitleColor="critical"
      trailing={stepper}
    />
  );
}

const styles = StyleSheet.create({
  // The margin aligns the buttons' faces, not their touch targets, with the row.
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: -SPACING.xs,
  },
});
