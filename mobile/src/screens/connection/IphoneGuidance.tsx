import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppState } from '../../hooks/useAppState';
import { useManualTextPredicate } from '../../hooks/useManualTextPredicate';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import type { Tone } from '../../theme/palettes';

type Topic = 'emergencyText' | 'offlineText' | 'call' | 'drivingFocus' | 'mute' | 'forceQuit';

/** What iOS does not let an app do, and the settings that the app cannot read or change. */
export function IphoneGuidance(): ReactElement {
  const { t } = useTranslation();
  const { smsNumber, callNumber } = useAppState(selectEmergencyNumbers);
  const needsManualText = useManualTextPredicate();

  const renderTopic = (topic: Topic, icon: IconName, tone?: Tone): ReactElement => (
    <Row
      icon={icon}
      tone={tone}
      title={t(`connection.iphone.${topic}.title`, { number: smsNumber })}
      subtitle={t(`connection.iphone.${topic}.body`, { callNumber })}
    />
  );

  return (
    <>
      <SectionLabel>{t('connection.iphone.limitsTitle')}</SectionLabel>
      <RowGroup>
        {needsManualText(smsNumber) && renderTopic('emergencyText', 'message-square', 'warning')}
        {renderTopic('offlineText', 'wifi-off', 'warning')}
        {renderTopic('call', 'phone', 'warning')}
      </RowGroup>
      <SectionLabel>{t('connection.iphone.adviceTitle')}</SectionLabel>
      <RowGroup>
        {renderTopic('drivingFocus', 'moon')}
        {renderTopic('mute', 'volume-2')}
        {renderTopic('forceQuit', 'layers')}
      </RowGroup>
    </>
  );
}
