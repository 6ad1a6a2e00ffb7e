import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';

interface PinnedFooterProps {
  /** Marks the edge beneath which more content scrolls. */
  hasDivider: boolean;
  children: ReactNode;
}

export function PinnedFooter({ hasDivider, children }: PinnedFooterProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomClearance();
  const borderColor = hasDivider ? colors.outline : colors.transparent;
  return <View style={[styles.footer, { paddingBottom, borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
