import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import type { Readiness } from '../../domain/evaluateReadiness';
import { findProblem } from '../../domain/readinessProblems';
import { GrantRow } from './GrantRow';

/** Only the battery exemption has a system prompt; the others are switches on a settings page. */
const SETTINGS = [
  { checkId: 'batteryOptimization', action: 'allow' },
  { checkId: 'fullScreenAlerts', action: 'settings' },
  { checkId: 'unusedAppReset', action: 'settings' },
] as const;

/** The settings that keep monitoring alive, as far as this Android version has them. */
export function AndroidSettings({ readiness }: { readiness: Readiness }): ReactElement | null {
  const { t } = useTranslation();
  const settings = SETTINGS.filter(({ checkId }) =>
    readiness.checks.some(({ id }) => id === checkId),
  );
  if (settings.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('connection.android.title')}</SectionLabel>
      <RowGroup>
        {settings.map(({ checkId, action }) => (
          <GrantRow
            key={checkId}
            checkId={checkId}
            name={t(`connection.android.${checkId}.name`)}
            description={t(`connection.android.${checkId}.purpose`)}
            action={findProblem(readiness, checkId) ? action : null}
          />
        ))}
      </RowGroup>
    </>
  );
}
