import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's Back while the component is mounted. With no `onBack`, Back does nothing. */
export function useBackHandler(onBack?: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
