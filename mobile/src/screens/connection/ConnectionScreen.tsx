import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackBar } from '../../components/BackBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { getRootProblems } from '../../domain/readinessProblems';
import { useAppState } from '../../hooks/useAppState';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { selectReadiness } from '../../runtime/selectors';
import { TONES } from '../../theme/palettes';
import { HopChain } from './HopChain';
import { useChecksOnFocus } from './useChecksOnFocus';
import { useCheckSummary } from './useCheckSummary';
import { useProblemDescriber } from './useProblemDescriber';
import { WorkingChecks } from './WorkingChecks';

export function ConnectionScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const readiness = useAppState(selectReadiness);
  const isChecking = useAppState((state) => state.isChecking);
  const hasPhoneStatus = useAppState((state) => state.phoneStatus !== null);
  const describeProblem = useProblemDescriber();
  const summary = useCheckSummary();
  const summaryText = isChecking ? t('connection.summary.checking') : summary.text;
  useChecksOnFocus();
  useScreenAnnouncement(summaryText);

  return (
    <Screen
      header={<BackBar title={t('connection.title')} />}
      footer={
        <Button
          label={t('connection.checkAgain')}
          icon="refresh-cw"
          variant="secondary"
          isBusy={isChecking}
          onPress={() => runtime.readiness.runChecks()}
        />
      }
    >
      <Card>
        {hasPhoneStatus && <HopChain checks={readiness.checks} />}
        {hasPhoneStatus && <Divider />}
        <AppText
          variant="label"
          color={TONES[isChecking ? 'neutral' : summary.tone].foreground}
          isCentered
        >
          {summaryText}
        </AppText>
      </Card>
      {getRootProblems(readiness).map((problem) => (
        <Banner key={problem.id} {...describeProblem(problem)} />
      ))}
      <WorkingChecks checks={readiness.checks} />
    </Screen>
  );
}
