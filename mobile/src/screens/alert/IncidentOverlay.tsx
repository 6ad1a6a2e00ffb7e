import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ThemedStatusBar } from '../../components/ThemedStatusBar';
import { ConfirmationProvider } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { DarkThemeProvider } from '../../context/ThemeContext';
import { isInCountdown } from '../../domain/incidentQueries';
import { useBackHandler } from '../../hooks/useBackHandler';
import { ErrorBoundary } from '../app/ErrorBoundary';
import { RenderErrorScreen } from '../app/RenderErrorScreen';
import { EmergencyCallScreen } from '../call/EmergencyCallScreen';
import { SosSheet } from '../sos/SosSheet';
import { CancelledScreen } from './CancelledScreen';
import { CloseButton } from './CloseButton';
import { CountdownScreen } from './CountdownScreen';
import { DeliveryStatusScreen } from './DeliveryStatusScreen';
import type { IncidentProps } from './IncidentProps';
import { TestResultScreen } from './TestResultScreen';

function AlertStageScreen({ incident }: IncidentProps): ReactElement {
  if (isInCountdown(incident)) return <CountdownScreen incident={incident} />;
  if (incident.testResult)
    return <TestResultScreen incident={incident} result={incident.testResult} />;
  if (incident.state === 'cancelled' || incident.type === 'test')
    return <CancelledScreen incident={incident} />;
  return <DeliveryStatusScreen incident={incident} />;
}

function IncidentScreen({ incident }: IncidentProps): ReactElement {
  if (incident.type === 'sos') {
    return (
      <ConfirmationProvider>
        <SosSheet incident={incident} />
      </ConfirmationProvider>
    );
  }
  if (incident.type === 'manual' && incident.messages.length === 0) {
    return (
      <ConfirmationProvider>
        <ThemedStatusBar />
        <EmergencyCallScreen incident={incident} />
      </ConfirmationProvider>
    );
  }
  return (
    <DarkThemeProvider>
      {/* The key discards an open confirmation if the incident's countdown is repeated. */}
      <ConfirmationProvider key={incident.countdownStartedAt}>
        <ThemedStatusBar />
        <AlertStageScreen incident={incident} />
      </ConfirmationProvider>
    </DarkThemeProvider>
  );
}

export function IncidentOverlay({ incident }: IncidentProps): ReactElement {
  const { t } = useTranslation();
  const { alerts, countdown, logger } = useRuntime();
  const isCountingDown = isInCountdown(incident);
  useBackHandler(isCountingDown ? undefined : () => alerts.dismissIncident(incident.id));
  useEffect(() => Keyboard.dismiss(), []);

  // The countdown runs without its screen, so the driver must still be able to cancel it.
  const renderFallback = (retryRender: () => void): ReactElement => (
    <RenderErrorScreen onRetry={retryRender}>
      {isCountingDown ? (
        <Button
          label={t('alert.countdown.cancel')}
          size="large"
          onPress={() => countdown.cancelAlert()}
        />
      ) : (
        <CloseButton incident={incident} />
      )}
    </RenderErrorScreen>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <ErrorBoundary logger={logger} renderFallback={renderFallback}>
        <IncidentScreen incident={incident} />
      </ErrorBoundary>
    </View>
  );
}
