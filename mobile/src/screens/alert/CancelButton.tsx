import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { SECOND_MS } from '../../domain/time';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { CANCEL_HOLD_MS } from '../../runtime/Runtime';
import { CORNER_RADIUS } from '../../theme/metrics';
import { HoldButton } from './HoldButton';

export function CancelButton(): ReactElement {
  const { t } = useTranslation();
  const { countdown } = useRuntime();
  const isCompact = useIsCompactLayout();
  const label = t('alert.countdown.cancel');
  return (
    <HoldButton
      variant="cancel"
      label={label}
      hint={t('alert.countdown.cancelHint', { seconds: CANCEL_HOLD_MS / SECOND_MS })}
      accessibilityLabel={label}
      durationMs={CANCEL_HOLD_MS}
      onHoldStart={() => countdown.startCancelHold()}
      onHoldRelease={() => countdown.releaseCancelHold()}
      onAccessibilityActivate={() => countdown.cancelAlert()}
      style={isCompact ? styles.compact : styles.regular}
    />
  );
}

const styles = StyleSheet.create({
  regular: { minHeight: 112, borderRadius: CORNER_RADIUS.sheet },
  compact: { minHeight: 80, borderRadius: CORNER_RADIUS.card },
});
