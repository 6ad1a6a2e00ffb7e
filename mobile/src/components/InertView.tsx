import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface InertViewProps {
  isInert: boolean;
  children: ReactNode;
}

/** Fills its parent. While inert, its children stay mounted but get no touches or screen reader focus. */
export function InertView({ isInert, children }: InertViewProps): ReactElement {
  return (
    // A collapsable view would be created on the first change, which re-parents the native screens.
    <View collapsable={false} aria-hidden={isInert} style={[styles.view, isInert && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
