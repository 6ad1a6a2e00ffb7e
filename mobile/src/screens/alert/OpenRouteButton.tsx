import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppState } from '../../hooks/useAppState';
import { navigationRef } from '../../navigation/navigationRef';
import type { IncidentProps } from './IncidentProps';

interface OpenRouteButtonProps extends IncidentProps, Omit<ButtonProps, 'onPress'> {
  routeName: 'Connection' | 'ContactForm';
}

/** Leaves the incident for a screen of the app. Absent while that screen cannot be shown. */
export function OpenRouteButton({
  incident,
  routeName,
  ...buttonProps
}: OpenRouteButtonProps): ReactElement | null {
  const { alerts } = useRuntime();
  const isAppReachable = useAppState((state) => !state.isLocked && state.storageStatus === 'ready');
  if (!isAppReachable) return null;

  const openRoute = (): void => {
    if (navigationRef.isReady()) navigationRef.navigate(routeName);
    alerts.dismissIncident(incident.id);
  };

  return <Button size="large" onPress={openRoute} {...buttonProps} />;
}
