import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/useAppState';
import { selectEmergencyNumbers } from '../../runtime/selectors';

/** Asks for a call wherever the emergency number is not known to take texts. */
export function EmergencyTextBanner({ isTest = false }: { isTest?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { textStatus, smsNumber, callNumber } = useAppState(selectEmergencyNumbers);
  if (textStatus === 'available') return null;
  return (
    <Banner
      tone={textStatus === 'unavailable' ? 'critical' : 'warning'}
      title={t(`alert.emergencyText.${textStatus}`, { number: smsNumber })}
      message={t(`alert.emergencyText.${isTest ? 'testAdvice' : 'askForCall'}`, {
        number: callNumber,
      })}
    />
  );
}
