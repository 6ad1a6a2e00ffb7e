import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

interface AlertScreenLayoutProps {
  header?: ReactNode;
  /** Always pinned to the bottom. */
  primaryAction: ReactNode;
  /** Pinned too, except in a compact layout, where they would leave no room for the content. */
  secondaryActions: ReactNode;
  children: ReactNode;
}

export function AlertScreenLayout({
  header,
  primaryAction,
  secondaryActions,
  children,
}: AlertScreenLayoutProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Screen
      header={header}
      footer={
        <>
          {primaryAction}
          {!isCompact && secondaryActions}
        </>
      }
    >
      {children}
      {isCompact && secondaryActions}
    </Screen>
  );
}
