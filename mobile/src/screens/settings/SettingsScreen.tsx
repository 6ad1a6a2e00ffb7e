import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { DeviceIllustration } from '../../components/DeviceIllustration';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TitleBar } from '../../components/TitleBar';
import { useAppState } from '../../hooks/useAppState';
import { joinDetails } from '../../i18n/formatters';
import type { RootNavigation } from '../../navigation/types';
import { selectEmergencyNumbers, selectProfile } from '../../runtime/selectors';
import { countMissingPermissions } from '../connection/countMissingPermissions';
import { CancelWindowRow } from './CancelWindowRow';
import { DeleteDataRow } from './DeleteDataRow';
import { ServerDeletionBanner } from './ServerDeletionBanner';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { driverName, vehicleDesc, plate } = useAppState(selectProfile);
  const { callNumber, isAbroad } = useAppState(selectEmergencyNumbers);
  const deviceName = useAppState(({ device }) => device?.name ?? null);
  const missingPermissionCount = useAppState(countMissingPermissions);

  return (
    <Screen>
      <TitleBar title={t('settings.title')} />
      <ServerDeletionBanner />
      <RowGroup>
        <Row
          leading={<Avatar name={driverName} />}
          title={driverName || t('settings.profile.missing')}
          subtitle={joinDetails(vehicleDesc, plate) || t('settings.profile.noVehicle')}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.sections.alert')}</SectionLabel>
      <RowGroup>
        <Row
          icon="phone"
          title={t('settings.emergency.title')}
          subtitle={isAbroad ? t('settings.emergency.localNumber') : null}
          trailing={<AppText color="textSubtle">{callNumber}</AppText>}
          onPress={() => navigation.navigate('EmergencyNumber')}
        />
        <CancelWindowRow />
        <Row
          icon="message-square"
          title={t('settings.preview.title')}
          onPress={() => navigation.navigate('MessagePreview')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.sections.device')}</SectionLabel>
      <RowGroup>
        <Row
          leading={<DeviceIllustration size={40} isActive={deviceName !== null} />}
          title={deviceName ?? t('home.device.none')}
          subtitle={t(deviceName === null ? 'home.device.noneHint' : 'settings.device.rowBody')}
          onPress={() => navigation.navigate(deviceName === null ? 'Pairing' : 'DeviceSettings')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.sections.app')}</SectionLabel>
      <RowGroup>
        <Row
          icon="shield"
          tone={missingPermissionCount > 0 ? 'critical' : 'brand'}
          title={t('settings.permissions.title')}
          subtitle={
            missingPermissionCount > 0
              ? t('settings.permissions.missing', { count: missingPermissionCount })
              : null
          }
          subtitleColor="critical"
          onPress={() => navigation.navigate('Permissions')}
        />
        <Row
          icon="globe"
          title={t('settings.appearance.title')}
          onPress={() => navigation.navigate('Appearance')}
        />
        <Row
          icon="lock"
          title={t('settings.storedData.title')}
          onPress={() => navigation.navigate('StoredData')}
        />
        <DeleteDataRow />
      </RowGroup>
    </Screen>
  );
}
