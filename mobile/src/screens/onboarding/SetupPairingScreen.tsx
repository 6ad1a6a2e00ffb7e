import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import { PairingActions } from '../pairing/PairingActions';
import { PairingPanel } from '../pairing/PairingPanel';
import { usePairingSession } from '../pairing/usePairingSession';
import { SetupStep } from './SetupStep';
import { useOnboardingStep } from './useOnboardingStep';

export function SetupPairingScreen(): ReactElement {
  const { t } = useTranslation();
  const { pairing } = useRuntime();
  const goToNextStep = useOnboardingStep('pairing');
  const view = usePairingSession({ scansWhenPaired: false });

  const renderFooter = (): ReactElement => {
    if (view === 'paired') return <Button label={t('common.continue')} onPress={goToNextStep} />;
    if (view === 'scanning' || view === 'bluetooth_unsupported') {
      return <Button label={t('onboarding.pairing.skip')} variant="text" onPress={goToNextStep} />;
    }
    return <PairingActions view={view} />;
  };

  return (
    <SetupStep
      step="pairing"
      title={t('pairing.title')}
      description={view === 'scanning' ? t('pairing.instructions') : undefined}
      onSkip={goToNextStep}
      footer={renderFooter()}
    >
      <PairingPanel view={view} />
      {view === 'paired' && (
        <Button
          label={t('pairing.pairAnother')}
          variant="text"
          size="small"
          onPress={() => pairing.startScan()}
        />
      )}
    </SetupStep>
  );
}
