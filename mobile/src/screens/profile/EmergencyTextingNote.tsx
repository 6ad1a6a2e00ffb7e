import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { EmergencyNumbers } from '../../domain/emergencyNumbers';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { useManualTextPredicate } from '../../hooks/useManualTextPredicate';
import { joinSentences } from '../../i18n/formatters';
import { useDraftEmergencyNumbers } from './useDraftEmergencyNumbers';
import type { ProfileForm } from './useProfileForms';

const DESCRIBED_REGIONS = ['AU', 'CA', 'DE', 'FR', 'GB', 'IE', 'KR', 'NO', 'US'] as const;

function describeRegion(t: TFunction, { region, textStatus }: EmergencyNumbers): string | null {
  const describedRegion = DESCRIBED_REGIONS.find((code) => code === region);
  if (describedRegion === undefined || textStatus === 'unknown') return null;
  return t(`profile.texting.regions.${describedRegion}`);
}

export function EmergencyTextingNote({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const needsManualText = useManualTextPredicate();
  const numbers = useDraftEmergencyNumbers(form);
  const { smsNumber, textStatus } = numbers;
  const sentences = [
    describeRegion(t, numbers),
    textStatus !== 'unavailable' && needsManualText(smsNumber) && t('profile.texting.manualSend'),
    t('profile.texting.advice'),
  ];
  return (
    <Banner
      tone="warning"
      title={t(`alert.emergencyText.${textStatus}`, { number: formatPhoneNumber(smsNumber) })}
      message={joinSentences(...sentences)}
    />
  );
}
