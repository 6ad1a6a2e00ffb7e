import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import type { ReadinessCheck } from '../../domain/readinessCheck';
import { SECOND_MS } from '../../domain/time';
import { useAppState } from '../../hooks/useAppState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getWorkingGroups } from './checkGroups';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function WorkingChecks({
  checks,
}: {
  checks: readonly ReadinessCheck[];
}): ReactElement | null {
  const { t } = useTranslation();
  const appState = useAppState((state) => state);
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const groups = getWorkingGroups(checks);
  if (groups.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('connection.working')}</SectionLabel>
      <RowGroup>
        {groups.map(({ name, icon, formatDetail }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`connection.groups.${name}`)}
            subtitle={formatDetail(t, appState, now)}
            accessory={<Icon name="check-circle" color="success" />}
          />
        ))}
      </RowGroup>
    </>
  );
}
