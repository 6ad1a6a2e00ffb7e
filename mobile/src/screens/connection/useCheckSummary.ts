import { useTranslation } from 'react-i18next';

import { getRootProblems, getWorstResult } from '../../domain/readinessProblems';
import { useAppState } from '../../hooks/useAppState';
import { selectReadiness } from '../../runtime/selectors';
import type { Tone } from '../../theme/palettes';
import { RESULT_TONES } from './checkPresentation';

interface CheckSummary {
  text: string;
  tone: Tone;
}

/** The outcome of all checks in a few words. */
export function useCheckSummary(): CheckSummary {
  const { t } = useTranslation();
  return useAppState((state): CheckSummary => {
    if (state.phoneStatus === null)
      return { text: t('connection.summary.checking'), tone: 'neutral' };

    const problems = getRootProblems(selectReadiness(state));
    const tone = RESULT_TONES[getWorstResult(problems)];
    if (problems.length === 0) return { text: t('connection.summary.passing'), tone };
    if (state.device !== null && problems.every(({ id }) => id === 'device')) {
      return { text: t('connection.summary.outOfRange'), tone };
    }
    return { text: t('connection.summary.problems', { count: problems.length }), tone };
  });
}
