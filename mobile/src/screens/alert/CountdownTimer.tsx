import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { DISPATCH_DEADLINE_MS, type Incident } from '../../domain/incident';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatElapsedTime, formatRelativeTime } from '../../i18n/formatters';
import { SPACING } from '../../theme/metrics';
import { CountdownRing } from './CountdownRing';
import type { IncidentProps } from './IncidentProps';

const MIN_RING_SIZE = 148;
const MAX_RING_SIZE = 264;
const DIGIT_TO_RING_RATIO = 0.38;
/** The height of the rest of the screen. A constant spares the first frame a layout pass. */
const RESERVED_HEIGHT = { compact: 388, regular: 480 };

interface CountdownTimerProps extends IncidentProps {
  hasRing: boolean;
}

function useRingSize(): number {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reservedHeight = RESERVED_HEIGHT[useIsCompactLayout() ? 'compact' : 'regular'] * fontScale;
  const freeHeight = height - insets.top - insets.bottom - reservedHeight;
  return Math.min(MAX_RING_SIZE, Math.max(MIN_RING_SIZE, freeHeight));
}

function describeElapsedTime(t: TFunction, incident: Incident, now: Timestamp): string {
  const elapsed = formatElapsedTime(now - incident.appReceivedAt);
  if (incident.type === 'test') return t('alert.testCountdown.elapsed', { elapsed });
  if (incident.resumedAt === null) {
    return t('alert.countdown.elapsed', {
      elapsed,
      deadline: formatElapsedTime(DISPATCH_DEADLINE_MS),
    });
  }
  const age = formatRelativeTime(t, incident.appReceivedAt, now).toLowerCase();
  return t('alert.countdown.resumed', { age });
}

export function CountdownTimer({ incident, hasRing }: CountdownTimerProps): ReactElement {
  const { t } = useTranslation();
  const startedAt = incident.countdownStartedAt ?? incident.appReceivedAt;
  const endsAt = incident.countdownEndsAt ?? incident.deadlineAt;
  const now = useCurrentTime(SECOND_MS, startedAt);
  const ringSize = useRingSize();

  const isTest = incident.type === 'test';
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - now) / SECOND_MS));
  const prefix = t(isTest ? 'alert.testCountdown.prefix' : 'alert.countdown.prefix');
  const unit = t('alert.countdown.seconds', { count: remainingSeconds });
  const fontSize = Math.round(ringSize * DIGIT_TO_RING_RATIO);
  const labelVariant = useIsCompactLayout() ? 'label' : 'rowTitle';

  return (
    <View style={styles.timer}>
      <View style={[styles.dial, { width: ringSize, height: ringSize }]}>
        {hasRing && (
          <CountdownRing
            size={ringSize}
            color={isTest ? 'brand' : 'countdownProgress'}
            elapsedMs={now - startedAt}
            cancelWindowMs={endsAt - startedAt}
          />
        )}
        <View accessible role="timer" aria-label={`${prefix} ${remainingSeconds} ${unit}`}>
          <AppText variant={labelVariant} isCentered allowFontScaling={false}>
            {prefix}
          </AppText>
          <AppText
            variant="countdown"
            isCentered
            isTabular
            style={{ width: ringSize, fontSize, lineHeight: fontSize * 1.05 }}
          >
            {remainingSeconds}
          </AppText>
          <AppText variant={labelVariant} isCentered allowFontScaling={false}>
            {unit}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textSubtle" isCentered isTabular>
        {describeElapsedTime(t, incident, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  timer: { alignItems: 'center', gap: SPACING.sm },
});
