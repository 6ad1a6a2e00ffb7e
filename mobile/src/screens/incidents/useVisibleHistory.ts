import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { selectPresentedIncident } from '../../domain/incidentQueries';
import type { Timestamp } from '../../domain/time';
import { getDayStart } from './buildHistoryItems';

interface VisibleHistory {
  historyVersion: number;
  todayStart: Timestamp;
}

/**
 * Both values stand still while the screen is unfocused or under an alert, so that the writes of
 * an alert cause no query and no render here.
 */
export function useVisibleHistory(): VisibleHistory {
  const { appStore, incidentStore, clock } = useRuntime();
  const [historyVersion, setHistoryVersion] = useState(appStore.getState().historyVersion);
  const [todayStart, setTodayStart] = useState(() => getDayStart(clock.getTime()));

  useFocusEffect(
    useCallback(() => {
      const readStores = (): void => {
        if (selectPresentedIncident(incidentStore.getState().incidents) !== null) return;
        setHistoryVersion(appStore.getState().historyVersion);
        setTodayStart(getDayStart(clock.getTime()));
      };
      readStores();
      const subscriptions = [appStore.subscribe(readStores), incidentStore.subscribe(readStores)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [appStore, incidentStore, clock]),
  );

  return { historyVersion, todayStart };
}
