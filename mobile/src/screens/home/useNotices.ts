import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '../../components/Banner';
import type { PermissionName } from '../../domain/phoneStatus';
import type { ReadinessCheck } from '../../domain/readinessCheck';
import { findCheckPermission, getRootProblems } from '../../domain/readinessProblems';
import { useAppState } from '../../hooks/useAppState';
import { formatList } from '../../i18n/formatters';
import type { RootNavigation } from '../../navigation/types';
import { selectEmergencyNumbers, selectReadiness } from '../../runtime/selectors';
import { countMissingPermissions } from '../connection/countMissingPermissions';
import { useProblemDescriber } from '../connection/useProblemDescriber';
import { useIncidentNotice } from './useIncidentNotice';

const MAX_NAMED_FUNCTION_COUNT = 3;

/** The device and the contacts have their own cards, and other warnings stay on Connection. */
function needsNotice({ id, result }: ReadinessCheck): boolean {
  if (id === 'device' || id === 'contacts') return false;
  return result === 'critical' || id === 'deviceBattery' || id === 'phoneBattery';
}

function describePermissions(
  t: TFunction,
  permissions: PermissionName[],
  missingCount: number,
  onPress: () => void,
): BannerProps {
  const functions: string[] = permissions.map((name) => t(`home.permissions.functions.${name}`));
  const namedFunctions =
    functions.length > MAX_NAMED_FUNCTION_COUNT
      ? [...functions.slice(0, MAX_NAMED_FUNCTION_COUNT - 1), t('home.permissions.more')]
      : functions;
  const title = t('home.permissions.title', { count: missingCount });
  const label = t('connection.actions.review');
  return {
    title,
    message: t('home.permissions.message', { functions: formatList(t, namedFunctions) }),
    tone: 'critical',
    action: { label, accessibilityLabel: `${label}: ${title}`, onPress },
  };
}

/** Home's banners, the most urgent first. Several missing permissions share one banner. */
export function useNotices(): BannerProps[] {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const describeProblem = useProblemDescriber();
  const incidentNotice = useIncidentNotice();
  const problems = getRootProblems(useAppState(selectReadiness)).filter(needsNotice);
  const missingPermissionCount = useAppState(countMissingPermissions);
  const { isAbroad, callNumber } = useAppState(selectEmergencyNumbers);

  const notices = incidentNotice ? [incidentNotice] : [];
  const permissions = problems.flatMap(({ id }) => findCheckPermission(id) ?? []);
  if (permissions.length > 1) {
    const otherProblems = problems.filter(({ id }) => findCheckPermission(id) === null);
    notices.push(
      describePermissions(t, permissions, missingPermissionCount, () =>
        navigation.navigate('Permissions'),
      ),
      ...otherProblems.map(describeProblem),
    );
  } else {
    notices.push(...problems.map(describeProblem));
  }
  if (isAbroad) {
    notices.push({
      icon: 'globe',
      title: t('home.abroad.title'),
      message: t('home.abroad.message', { number: callNumber }),
    });
  }
  return notices;
}
