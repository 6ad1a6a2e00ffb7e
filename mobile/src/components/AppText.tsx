import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/palettes';
import { getTextStyle, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for timers and coordinates. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textStrong',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, areFontsLoaded } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        getTextStyle(variant, areFontsLoaded),
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
