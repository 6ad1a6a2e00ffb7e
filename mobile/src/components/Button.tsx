import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { ALERT_TOUCH_TARGET, CORNER_RADIUS, MIN_TOUCH_TARGET, SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { fill: 'brand', border: 'brand', content: 'onBrand' },
  secondary: { fill: 'surface', border: 'outline', content: 'textStrong' },
  emergency: { fill: 'emergency', border: 'emergency', content: 'onEmergency' },
  emergencyOutline: { fill: 'transparent', border: 'countdownProgress', content: 'critical' },
  brandOutline: { fill: 'transparent', border: 'brand', content: 'brand' },
  destructive: { fill: 'criticalSurface', border: 'criticalSurface', content: 'critical' },
  inverse: { fill: 'white', border: 'white', content: 'heroBottom' },
  text: { fill: 'transparent', border: 'transparent', content: 'brand' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

const SIZES = {
  small: { minHeight: 40, borderRadius: CORNER_RADIUS.field, text: 'label', iconSize: 16 },
  regular: { minHeight: 56, borderRadius: CORNER_RADIUS.button, text: 'rowTitle', iconSize: 20 },
  large: {
    minHeight: ALERT_TOUCH_TARGET,
    borderRadius: CORNER_RADIUS.button,
    text: 'rowTitle',
    iconSize: 20,
  },
} as const;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Replaces `label` for screen readers where it is ambiguous, such as "Allow". */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = BUTTON_VARIANTS[variant];
  const { text, iconSize, ...shape } = SIZES[size];
  const isEmergency = variant === 'emergency';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      feedback={isEmergency ? 'impact' : 'selection'}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[styles.face, shape, { backgroundColor: colors[fill], borderColor: colors[border] }]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !isBusy && <Icon name={icon} size={iconSize} color={content} />}
        <AppText
          variant={isEmergency && size === 'large' ? 'action' : text}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
