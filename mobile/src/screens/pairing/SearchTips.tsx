import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';

const SEARCH_TIPS = [
  { name: 'power', icon: 'power' },
  { name: 'distance', icon: 'smartphone' },
  { name: 'otherPhone', icon: 'bluetooth' },
] as const;

export function SearchTips(): ReactElement {
  const { t } = useTranslation();
  const { platform, readiness } = useRuntime();
  const isLocationBlocked = useAppState(
    (state) => state.phoneStatus?.permissions.location === 'blocked',
  );
  const locationTip = t('pairing.tips.location');
  const label = t('connection.actions.settings');
  return (
    <>
      {/* Before Android 12, a scan without the location permission finds nothing. */}
      {platform === 'android' && isLocationBlocked && (
        <Banner
          tone="warning"
          icon="map-pin"
          title={locationTip}
          action={{
            label,
            accessibilityLabel: `${label}: ${locationTip}`,
            onPress: () => readiness.requestPermission('location'),
          }}
        />
      )}
      <RowGroup>
        {SEARCH_TIPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`pairing.tips.${name}.title`)}
            subtitle={t(`pairing.tips.${name}.body`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
