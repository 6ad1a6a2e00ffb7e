import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: CORNER_RADIUS.card, borderWidth: 1 },
});
