import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { useTheme } from '../context/ThemeContext';
import { useBackHandler } from '../hooks/useBackHandler';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { CORNER_RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { PinnedFooter } from './PinnedFooter';

interface BottomSheetProps {
  /** Called on a swipe down, a backdrop tap or Back. The parent then unmounts the sheet. */
  onClose: () => void;
  closesOnBackdropPress?: boolean;
  /** Pinned below the scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

/** Open while mounted. It is not a native modal, so a later sibling can cover it. */
export function BottomSheet({
  onClose,
  closesOnBackdropPress = true,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library's own Back listener outlives a sheet that is unmounted while open.
  useBackHandler(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      closeOnPressBack={false}
      closeOnTouchBackdrop={closesOnBackdropPress}
      keyboardHandlerEnabled={false}
      drawUnderStatusBar={false}
      useBottomSafeAreaPadding={false}
      disableElevation
      overlayColor={colors.ink}
      defaultOverlayOpacity={isDark ? 0.8 : 0.6}
      backdropProps={{ accessible: false, 'aria-hidden': true }}
      containerStyle={{
        ...styles.sheet,
        backgroundColor: colors.canvas,
        borderColor: colors.outline,
      }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: colors.outlineStrong }}
      onClose={onClose}
    >
      <ScrollView
        {...scrollViewProps}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <PinnedFooter hasDivider={isOverflowing}>{footer}</PinnedFooter>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: CORNER_RADIUS.sheet,
    borderTopRightRadius: CORNER_RADIUS.sheet,
    borderTopWidth: 1,
  },
  indicator: { width: 40, height: 5, marginTop: SPACING.md, opacity: 0.5 },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
