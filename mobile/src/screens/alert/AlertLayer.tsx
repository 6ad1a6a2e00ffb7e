import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InertView } from '../../components/InertView';
import { selectPresentedIncident } from '../../domain/incidentQueries';
import { useAppState } from '../../hooks/useAppState';
import { useIncidents } from '../../hooks/useIncidents';
import { SplashScreen } from '../app/SplashScreen';
import { IncidentOverlay } from './IncidentOverlay';

/**
 * Draws the presented incident over the app. The app arrives as `children`, so an incident
 * neither re-renders it nor depends on it.
 */
export function AlertLayer({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const incident = useIncidents(selectPresentedIncident);
  const isLocked = useAppState((state) => state.isLocked);
  const isAppCovered = incident !== null && incident.type !== 'sos';
  // This change reaches every view of the app, so it follows the overlay's first frame.
  const isAppInert = useDeferredValue(incident !== null);

  return (
    <>
      <InertView isInert={isAppInert}>
        <InertView isInert={isLocked}>{children}</InertView>
        {isLocked && !isAppCovered && (
          <View style={StyleSheet.absoluteFill}>
            <SplashScreen message={t('common.locked')} />
          </View>
        )}
      </InertView>
      {incident && <IncidentOverlay key={incident.id} incident={incident} />}
    </>
  );
}
