import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from '../../context/RuntimeContext';

export function useChecksOnFocus(): void {
  const { readiness } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      readiness.runChecks();
    }, [readiness]),
  );
}
