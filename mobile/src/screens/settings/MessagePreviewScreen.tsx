import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from '../../components/BackBar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { useAppState } from '../../hooks/useAppState';
import { useManualTextPredicate } from '../../hooks/useManualTextPredicate';
import type { RootScreenProps } from '../../navigation/types';
import { selectEmergencyNumbers, selectProfile } from '../../runtime/selectors';
import { MessagePreview } from '../profile/MessagePreview';

const FOLLOW_UPS = [
  { key: 'instructions', icon: 'users' },
  { key: 'details', icon: 'navigation' },
  { key: 'updates', icon: 'map-pin' },
] as const;

export function MessagePreviewScreen({
  navigation,
}: RootScreenProps<'MessagePreview'>): ReactElement {
  const { t } = useTranslation();
  const { driverName, vehicleDesc, plate } = useAppState(selectProfile);
  const { smsNumber } = useAppState(selectEmergencyNumbers);
  const needsManualText = useManualTextPredicate();
  const number = formatPhoneNumber(smsNumber);
  const followUps = FOLLOW_UPS.filter(
    ({ key }) => key !== 'details' || !needsManualText(smsNumber),
  );

  return (
    <Screen
      header={<BackBar title={t('settings.preview.title')} />}
      footer={
        <Button
          label={t('settings.preview.edit')}
          icon="edit-3"
          variant="secondary"
          onPress={() => navigation.navigate('Profile')}
        />
      }
    >
      <MessagePreview changes={{ driverName, vehicleDesc, plate }} />
      <SectionLabel>{t('settings.preview.followUpSection')}</SectionLabel>
      <RowGroup>
        {followUps.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`settings.preview.followUps.${key}.title`, { number })}
            subtitle={t(`settings.preview.followUps.${key}.body`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
