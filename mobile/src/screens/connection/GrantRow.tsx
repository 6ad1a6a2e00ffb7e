import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useRuntime } from '../../context/RuntimeContext';
import type { CheckId } from '../../domain/readinessCheck';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { CHECK_PRESENTATION, type FixAction } from './checkPresentation';

interface GrantRowProps {
  checkId: CheckId;
  name: string;
  description: string;
  /** Whether `description` names a lost function. */
  isLost?: boolean;
  /** Null when access is granted. */
  action: FixAction | null;
}

/** A permission or system setting, with the button that grants it. */
export function GrantRow({
  checkId,
  name,
  description,
  isLost = false,
  action,
}: GrantRowProps): ReactElement {
  const { t } = useTranslation();
  const { readiness } = useRuntime();
  // An icon and a button together leave a narrow row too little width for the longest name.
  const isNarrow = useIsNarrowLayout();
  const label = action && t(`connection.actions.${action}`);
  return (
    <Row
      icon={isNarrow ? undefined : CHECK_PRESENTATION[checkId].icon}
      tone={isLost ? 'critical' : 'brand'}
      title={name}
      subtitle={description}
      subtitleColor={isLost ? 'critical' : 'textSubtle'}
      trailing={
        label ? (
          <Button
            label={label}
            accessibilityLabel={`${label}: ${name}`}
            size="small"
            variant={action === 'settings' ? 'secondary' : 'primary'}
            onPress={() => readiness.fixProblem(checkId)}
          />
        ) : (
          <StatusBadge label={t('connection.permissions.allowed')} tone="success" icon="check" />
        )
      }
    />
  );
}
