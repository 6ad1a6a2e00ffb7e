import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '../../components/Banner';
import { useRuntime } from '../../context/RuntimeContext';
import { getDesignatedContacts } from '../../domain/contact';
import type { CheckId, ReadinessCheck } from '../../domain/readinessCheck';
import { findCheckPermission } from '../../domain/readinessProblems';
import { useAppState } from '../../hooks/useAppState';
import type { RootNavigation } from '../../navigation/types';
import { CHECK_PRESENTATION, RESULT_TONES, type FixAction } from './checkPresentation';

interface Remedy {
  title: string;
  consequence: string;
  /** What to do when no button can fix the problem by itself. */
  hint?: string;
  action: FixAction | null;
  onPress: () => void;
}

/** Returns a function that describes a failing check: what is lost, and the button that fixes it. */
export function useProblemDescriber(): (problem: ReadinessCheck) => BannerProps {
  const { t } = useTranslation();
  const { readiness } = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const permissions = useAppState((state) => state.phoneStatus?.permissions);
  const isPaired = useAppState((state) => state.device !== null);
  const hasContacts = useAppState((state) => getDesignatedContacts(state.contacts).length > 0);

  const getRemedyOverrides = (checkId: CheckId): Partial<Remedy> => {
    const permission = findCheckPermission(checkId);
    if (permission && permissions?.[permission] === 'blocked') return { action: 'settings' };
    if (checkId === 'device' && !isPaired) {
      return {
        title: t('connection.unpaired.problem'),
        consequence: t('connection.unpaired.consequence'),
        action: 'pair',
        onPress: () => navigation.navigate('Pairing'),
      };
    }
    if (checkId === 'contacts' && !hasContacts) {
      return { action: 'add', onPress: () => navigation.navigate('ContactForm') };
    }
    if (checkId === 'contacts') {
      return {
        hint: t('connection.hints.contacts'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Contacts' }, { pop: true }),
      };
    }
    if (checkId === 'device' || checkId === 'deviceBattery' || checkId === 'phoneBattery') {
      return { hint: t(`connection.hints.${checkId}`) };
    }
    return {};
  };

  return ({ id, result }) => {
    const { title, consequence, hint, action, onPress }: Remedy = {
      title: t(`checks.${id}.problem`),
      consequence: t(`checks.${id}.consequence`),
      action: CHECK_PRESENTATION[id].action,
      onPress: () => readiness.fixProblem(id),
      ...getRemedyOverrides(id),
    };
    const label = action && t(`connection.actions.${action}`);
    return {
      title,
      message: hint ? `${consequence} ${hint}` : consequence,
      tone: RESULT_TONES[result],
      icon: CHECK_PRESENTATION[id].icon,
      action: label ? { label, accessibilityLabel: `${label}: ${title}`, onPress } : undefined,
    };
  };
}
