import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Halos } from '../../components/Halos';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { getDesignatedContacts } from '../../domain/contact';
import { useAppState } from '../../hooks/useAppState';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { IntroductionBanner } from '../contacts/IntroductionBanner';
import { useTestAlertPrompt } from '../home/useTestAlertPrompt';
import { SetupStep } from './SetupStep';
import { useOnboardingStep } from './useOnboardingStep';

const RING_OPACITIES = [0.05, 0.07, 0.1];

const TEST_FACTS = [
  { name: 'alarm', icon: 'volume-2' },
  { name: 'dryRun', icon: 'slash' },
  { name: 'result', icon: 'message-square' },
] as const;

export function SetupTestScreen(): ReactElement {
  const { t } = useTranslation();
  const finishSetup = useOnboardingStep('test');
  const promptTestAlert = useTestAlertPrompt(finishSetup);
  const contact = useAppState((state) => getDesignatedContacts(state.contacts)[0]);
  const isCompact = useIsCompactLayout();
  return (
    <SetupStep
      step="test"
      title={t('onboarding.test.title')}
      description={t('onboarding.test.description')}
      onSkip={finishSetup}
      footer={<Button label={t('onboarding.test.start')} icon="play" onPress={promptTestAlert} />}
    >
      {!isCompact && (
        <Halos size={176} ringWidth={20} color="brand" opacities={RING_OPACITIES}>
          <Icon name="bell" size={44} color="brand" />
        </Halos>
      )}
      <RowGroup>
        {TEST_FACTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`onboarding.test.${name}.title`)}
            subtitle={t(`onboarding.test.${name}.body`)}
          />
        ))}
      </RowGroup>
      {contact?.introducedAt === null && <IntroductionBanner contact={contact} />}
    </SetupStep>
  );
}
