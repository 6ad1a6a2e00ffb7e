import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Device } from '../../domain/device';
import { getLocationQuality } from '../../domain/location';
import { findProblem } from '../../domain/readinessProblems';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import { useAppState } from '../../hooks/useAppState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAccuracy, formatRelativeTime } from '../../i18n/formatters';
import { selectReadiness } from '../../runtime/selectors';
import type { AppState } from '../../runtime/state';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

interface ReadingValue {
  value: string;
  color?: ColorName;
}

function describeBattery(t: TFunction, state: AppState): ReadingValue {
  const percent = state.device?.batteryPct ?? null;
  if (percent === null) return { value: t('home.device.unknown'), color: 'textSubtle' };
  if (findProblem(selectReadiness(state), 'deviceBattery') === null)
    return { value: `${percent}%` };
  return { value: t('home.device.lowBattery', { percent }), color: 'warning' };
}

function describeGps(
  t: TFunction,
  { phoneStatus, recentFix, device }: AppState,
  now: Timestamp,
): ReadingValue {
  if (
    phoneStatus &&
    (!phoneStatus.isLocationEnabled || phoneStatus.permissions.location !== 'granted')
  ) {
    return { value: t('home.device.gpsStates.off'), color: 'critical' };
  }
  // A fix is shown only while a crash alert could still report it.
  if (recentFix && getLocationQuality(recentFix, now) !== 'none') {
    return { value: formatAccuracy(t, recentFix.accuracyM) };
  }
  return device?.state === 'connected'
    ? { value: t('home.device.gpsStates.searching'), color: 'warning' }
    : { value: t('home.device.gpsStates.paused'), color: 'textSubtle' };
}

export function DeviceReadings({ device: { lastSeenAt } }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const battery = useAppState((state) => describeBattery(t, state));
  const gps = useAppState((state) => describeGps(t, state, now));
  const lastSeen =
    lastSeenAt === null ? t('home.device.unknown') : formatRelativeTime(t, lastSeenAt, now);
  return (
    <View style={styles.readings}>
      <Reading label={t('home.device.battery')} {...battery} />
      <Reading label={t('home.device.lastSeen')} value={lastSeen} />
      <Reading label={t('home.device.gps')} {...gps} />
    </View>
  );
}

function Reading({ label, value, color }: ReadingValue & { label: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.reading}>
      <AppText variant="caption" color="textSubtle">
        {label}
      </AppText>
      <AppText variant="label" color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  reading: { flexGrow: 1, gap: 1 },
});
