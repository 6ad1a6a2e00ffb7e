import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RowGroup } from '../../components/RowGroup';
import { useRuntime } from '../../context/RuntimeContext';
import { PERMISSION_NAMES } from '../../domain/phoneStatus';
import { findProblem } from '../../domain/readinessProblems';
import { useAppState } from '../../hooks/useAppState';
import { selectReadiness } from '../../runtime/selectors';
import { AndroidSettings } from './AndroidSettings';
import { PermissionRow } from './PermissionRow';
import { useChecksOnFocus } from './useChecksOnFocus';
import { useProblemDescriber } from './useProblemDescriber';

/** The permissions and system settings that the driver can grant, as children of a `Screen`. */
export function PermissionsPanel(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const phoneStatus = useAppState((state) => state.phoneStatus);
  const isChecking = useAppState((state) => state.isChecking);
  const readiness = useAppState(selectReadiness);
  const describeProblem = useProblemDescriber();
  useChecksOnFocus();

  if (phoneStatus === null) {
    if (isChecking)
      return <Banner tone="neutral" icon="loader" title={t('connection.summary.checking')} />;
    return (
      <ErrorBanner
        title={t('connection.permissions.unreadable')}
        action={{ label: t('common.retry'), onPress: () => runtime.readiness.runChecks() }}
      />
    );
  }

  const permissions = PERMISSION_NAMES.filter(
    (name) => phoneStatus.permissions[name] !== 'unavailable',
  );
  const locationProblem = findProblem(readiness, 'locationServices');
  return (
    <>
      {locationProblem && <Banner {...describeProblem(locationProblem)} />}
      <RowGroup>
        {permissions.map((permission) => (
          <PermissionRow key={permission} permission={permission} phoneStatus={phoneStatus} />
        ))}
      </RowGroup>
      {/* Android 15 locks the SMS switch of an app that was not installed from a store. */}
      {phoneStatus.permissions.sms === 'blocked' && (
        <Banner
          title={t('connection.permissions.smsRestricted.title')}
          message={t('connection.permissions.smsRestricted.message')}
        />
      )}
      <AndroidSettings readiness={readiness} />
    </>
  );
}
