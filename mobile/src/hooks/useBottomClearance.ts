import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

/** The bottom padding that keeps content clear of the floating tab bar or the home indicator. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return tabBarHeight === undefined
    ? Math.max(insets.bottom, SPACING.md)
    : tabBarHeight + SPACING.lg;
}
