import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { BUTTON_VARIANTS } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { ALERT_TOUCH_TARGET, CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { useHoldGesture, type HoldOptions } from './useHoldGesture';

const VARIANTS = {
  cancel: { fill: 'white', border: 'white', content: 'ink', progress: 'cancelProgress' },
  emergencyOutline: { ...BUTTON_VARIANTS.emergencyOutline, progress: 'countdownGlow' },
  brandOutline: { ...BUTTON_VARIANTS.brandOutline, progress: 'testGlow' },
  text: { ...BUTTON_VARIANTS.text, progress: 'brandSurface' },
} as const;

interface HoldButtonProps extends HoldOptions {
  label: string;
  /** A second line, which changes to "Keep holding" during the hold. */
  hint?: string;
  /** Names the effect, because a screen reader activates the button with no hold. */
  accessibilityLabel: string;
  onAccessibilityActivate: () => void;
  variant: keyof typeof VARIANTS;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function HoldButton({
  label,
  hint,
  accessibilityLabel,
  onAccessibilityActivate,
  variant,
  icon,
  style,
  ...holdOptions
}: HoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { gesture, isHeld, progress } = useHoldGesture(holdOptions);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const { fill, border, content, progress: progressColor } = VARIANTS[variant];

  return (
    <GestureDetector gesture={gesture.withTestId(accessibilityLabel)}>
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={[{ name: 'activate', label: accessibilityLabel }]}
        onAccessibilityAction={onAccessibilityActivate}
        onAccessibilityTap={onAccessibilityActivate}
        style={[
          styles.button,
          { backgroundColor: colors[fill], borderColor: colors[border] },
          style,
        ]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.progress,
            { backgroundColor: colors[progressColor] },
            progressStyle,
          ]}
        />
        {icon && <Icon name={icon} color={content} />}
        <View style={styles.text}>
          <AppText variant={hint ? 'heading' : 'rowTitle'} color={content} isCentered>
            {label}
          </AppText>
          {hint ? (
            <AppText variant="label" color={content} isCentered maxFontSizeMultiplier={1.5}>
              {isHeld ? t('alert.keepHolding') : hint}
            </AppText>
          ) : null}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: ALERT_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS.button,
    borderWidth: 1.5,
    overflow: 'hidden',
  },
  progress: { transformOrigin: 'left' },
  text: { flexShrink: 1 },
});
