import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { TitleBar } from '../../components/TitleBar';
import type { ProtectionStatus } from '../../domain/readinessCheck';
import { useAppState } from '../../hooks/useAppState';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { getShortName } from '../../i18n/formatters';
import { selectReadiness } from '../../runtime/selectors';
import type { Tone } from '../../theme/palettes';

const STATUS_ICONS: Record<ProtectionStatus, { icon: IconName; tone: Tone }> = {
  protected: { icon: 'shield', tone: 'success' },
  limited: { icon: 'shield', tone: 'warning' },
  checking: { icon: 'loader', tone: 'neutral' },
  no_device: { icon: 'shield-off', tone: 'neutral' },
  bluetooth_unavailable: { icon: 'shield-off', tone: 'critical' },
  out_of_range: { icon: 'bluetooth', tone: 'warning' },
  no_contacts: { icon: 'shield-off', tone: 'warning' },
  no_route: { icon: 'shield-off', tone: 'critical' },
};

export function ProtectionHeader(): ReactElement {
  const { t } = useTranslation();
  const status = useAppState((state) => selectReadiness(state).status);
  const name = useAppState((state) => getShortName(state.profile?.driverName ?? ''));
  const title = t(`home.status.${status}.title`);
  useScreenAnnouncement(title);

  const hasGreeting = name !== '' && (status === 'protected' || status === 'no_device');
  return (
    <TitleBar
      title={title}
      caption={hasGreeting ? t('home.greeting', { name }) : t(`home.status.${status}.caption`)}
      trailing={<IconTile {...STATUS_ICONS[status]} isRound />}
    />
  );
}
