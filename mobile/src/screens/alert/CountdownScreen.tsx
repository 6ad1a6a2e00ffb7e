import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { SPACING } from '../../theme/metrics';
import { CancelButton } from './CancelButton';
import { CountdownGlow } from './CountdownGlow';
import { CountdownHeader } from './CountdownHeader';
import { CountdownTimer } from './CountdownTimer';
import { DispatchActions } from './DispatchActions';
import type { IncidentProps } from './IncidentProps';
import { LocationCard } from './LocationCard';

const CountdownContent = memo(function CountdownContent({ incident }: IncidentProps) {
  const isCompact = useIsCompactLayout();
  // The first frame is text only. Gestures, animations and SVG are slow to mount, and follow it.
  const hasDetails = useDeferredValue(true, false);
  const isTest = incident.type === 'test';

  return (
    <Screen
      background={hasDetails && <CountdownGlow color={isTest ? 'testGlow' : 'countdownGlow'} />}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      footer={hasDetails && <CancelButton />}
    >
      <CountdownHeader isTest={isTest} />
      <CountdownTimer incident={incident} hasRing={hasDetails} />
      {hasDetails && (
        <>
          <DispatchActions isTest={isTest} />
          {/* The card keeps the two buttons that dispatch away from Cancel. */}
          <LocationCard incident={incident} />
        </>
      )}
    </Screen>
  );
});

/** The runtime updates a new incident several times in one task; none may delay the first frame. */
export function CountdownScreen({ incident }: IncidentProps): ReactElement {
  return <CountdownContent incident={useDeferredValue(incident)} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xl },
  compactContent: { gap: SPACING.sm },
});
