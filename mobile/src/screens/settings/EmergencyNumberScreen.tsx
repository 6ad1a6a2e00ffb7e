import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';
import type { RootScreenProps } from '../../navigation/types';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { EmergencyNumberField } from '../profile/EmergencyNumberField';
import { EmergencyTextingNote } from '../profile/EmergencyTextingNote';
import { useProfileForm } from '../profile/useProfileForms';

export function EmergencyNumberScreen({
  navigation,
}: RootScreenProps<'EmergencyNumber'>): ReactElement {
  const { t } = useTranslation();
  const { platform } = useRuntime();
  const { callNumber, isAbroad } = useAppState(selectEmergencyNumbers);
  const form = useProfileForm({ emergencyNumber: true, emergencySmsNumber: true }, () =>
    navigation.goBack(),
  );

  return (
    <FormScreen title={t('settings.emergency.title')} form={form}>
      {isAbroad && (
        <Banner
          icon="globe"
          title={t('settings.emergency.abroad.title', { callNumber })}
          message={t('settings.emergency.abroad.body')}
        />
      )}
      <EmergencyNumberField
        form={form}
        label={t('settings.emergency.callNumber')}
        hint={t('settings.emergency.callNumberHint')}
      />
      <FormTextField
        control={form.control}
        name="emergencySmsNumber"
        label={t('settings.emergency.smsNumber')}
        hint={t('settings.emergency.smsNumberHint')}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
      <EmergencyTextingNote form={form} />
      {!isAbroad && (
        <>
          <SectionLabel>{t('settings.emergency.travel.section')}</SectionLabel>
          <RowGroup>
            <Row
              icon="globe"
              title={t(`settings.emergency.travel.${platform}.title`)}
              subtitle={t(`settings.emergency.travel.${platform}.body`)}
            />
          </RowGroup>
        </>
      )}
    </FormScreen>
  );
}
