import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import type { CheckId, ReadinessCheck } from '../../domain/readinessCheck';
import { hasNativeRoute } from '../../domain/route';
import { getSignalStrength } from '../../domain/signalStrength';
import type { Timestamp } from '../../domain/time';
import type { connection } from '../../i18n/en/connection';
import { formatRecipientNames, formatRelativeTime, joinDetails } from '../../i18n/formatters';
import { selectRoutedRecipients } from '../../runtime/selectors';
import type { AppState } from '../../runtime/state';

/** Checks that together provide one function. */
export interface CheckGroup {
  name: keyof typeof connection.groups;
  icon: IconName;
  /** The group is listed only when this check is known to pass. */
  requiredId: CheckId;
  /** These hide the group when they fail, but need not apply to the phone. */
  relatedIds: CheckId[];
  formatDetail: (t: TFunction, state: AppState, now: Timestamp) => string;
}

function formatDeviceDetail(
  t: TFunction,
  { device, deviceRssi }: AppState,
  now: Timestamp,
): string {
  const signal =
    deviceRssi === null
      ? t('connection.details.connected')
      : t(`pairing.signal.${getSignalStrength(deviceRssi)}`);
  const lastSeenAt = device?.lastSeenAt ?? null;
  if (lastSeenAt === null) return signal;
  const time = formatRelativeTime(t, lastSeenAt, now).toLowerCase();
  return joinDetails(signal, t('connection.details.heard', { time }));
}

function formatGatewayDetail(t: TFunction, { serverCheck, phoneStatus }: AppState): string {
  if (!serverCheck?.isReachable) return '';
  const key = hasNativeRoute(phoneStatus) ? 'backupLatency' : 'latency';
  return t(`connection.details.${key}`, { latencyMs: Math.round(serverCheck.latencyMs) });
}

function formatContactsDetail(t: TFunction, state: AppState): string {
  const contacts = selectRoutedRecipients(state).filter(
    ({ role, route }) => role === 'contact' && route !== null,
  );
  return formatRecipientNames(t, contacts);
}

const CHECK_GROUPS: CheckGroup[] = [
  {
    name: 'device',
    icon: 'bluetooth',
    requiredId: 'device',
    relatedIds: ['bluetooth', 'bluetoothPermission'],
    formatDetail: formatDeviceDetail,
  },
  {
    name: 'nativeSms',
    icon: 'message-square',
    requiredId: 'smsPermission',
    relatedIds: ['airplaneMode', 'sim'],
    formatDetail: (t, { phoneStatus }) =>
      phoneStatus?.simCount
        ? t('connection.details.sims', { count: phoneStatus.simCount })
        : t('connection.permissions.allowed'),
  },
  {
    name: 'gatewaySms',
    icon: 'globe',
    requiredId: 'server',
    relatedIds: ['data'],
    formatDetail: formatGatewayDetail,
  },
  {
    name: 'location',
    icon: 'map-pin',
    requiredId: 'locationPermission',
    relatedIds: ['backgroundLocationPermission', 'locationServices', 'preciseLocation'],
    formatDetail: (t) => t('connection.details.location'),
  },
  {
    name: 'contacts',
    icon: 'users',
    requiredId: 'contacts',
    relatedIds: [],
    formatDetail: formatContactsDetail,
  },
  {
    name: 'alarm',
    icon: 'bell',
    requiredId: 'notificationsPermission',
    relatedIds: ['fullScreenAlerts'],
    formatDetail: (t) => t('connection.permissions.allowed'),
  },
  {
    name: 'calls',
    icon: 'phone',
    requiredId: 'callPermission',
    relatedIds: ['airplaneMode', 'sim', 'contacts'],
    formatDetail: (t) => t('connection.details.calls'),
  },
  {
    name: 'background',
    icon: 'activity',
    requiredId: 'service',
    relatedIds: ['batteryOptimization', 'unusedAppReset'],
    formatDetail: (t) => t('connection.details.background'),
  },
  {
    name: 'phoneBattery',
    icon: 'battery',
    requiredId: 'phoneBattery',
    relatedIds: [],
    formatDetail: (t, { phoneStatus }) =>
      joinDetails(
        `${phoneStatus?.batteryPct}%`,
        phoneStatus?.isCharging && t('connection.details.charging'),
      ),
  },
];

export function getWorkingGroups(checks: readonly ReadinessCheck[]): CheckGroup[] {
  const results = new Map(checks.map(({ id, result }) => [id, result]));
  return CHECK_GROUPS.filter(
    ({ requiredId, relatedIds }) =>
      results.get(requiredId) === 'ok' &&
      relatedIds.every((id) => (results.get(id) ?? 'ok') === 'ok'),
  );
}
