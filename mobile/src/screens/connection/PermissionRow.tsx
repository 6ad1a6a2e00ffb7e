import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionName, PermissionState, PhoneStatus } from '../../domain/phoneStatus';
import type { FixAction } from './checkPresentation';
import { GrantRow } from './GrantRow';

const PERMISSION_ACTIONS: Record<PermissionState, FixAction | null> = {
  undetermined: 'allow',
  denied: 'allow',
  blocked: 'settings',
  granted: null,
  unavailable: null,
};

interface PermissionRowProps {
  permission: PermissionName;
  phoneStatus: PhoneStatus;
}

export function PermissionRow({ permission, phoneStatus }: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`connection.permissions.${permission}.name`);
  const state = phoneStatus.permissions[permission];

  if (permission === 'location' && state === 'granted' && !phoneStatus.isLocationPrecise) {
    return (
      <GrantRow
        checkId="preciseLocation"
        name={name}
        description={t('connection.permissions.approximate')}
        isLost
        action="fix"
      />
    );
  }

  const isLost = state === 'denied' || state === 'blocked';
  return (
    <GrantRow
      checkId={`${permission}Permission`}
      name={name}
      description={t(`connection.permissions.${permission}.${isLost ? 'loss' : 'purpose'}`)}
      isLost={isLost}
      action={PERMISSION_ACTIONS[state]}
    />
  );
}
