import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { PinnedFooter } from './PinnedFooter';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen behind everything, the system bars included. */
  background?: ReactNode;
  /** False for a virtualized list, which adds `SCREEN_MARGIN` and `useBottomClearance()` itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.canvas }]}>
      {background ? <View style={StyleSheet.absoluteFill}>{background}</View> : null}
      {/* An edge-to-edge Android window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeAreaPadding]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? SPACING.sm : bottomClearance },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <PinnedFooter hasDivider={isOverflowing}>{footer}</PinnedFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
