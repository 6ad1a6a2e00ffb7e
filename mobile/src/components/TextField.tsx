import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { getTextStyle, TEXT_VARIANTS } from '../theme/typography';
import { AppText } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark, areFontsLoaded } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.brand : colors.outline;
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={TEXT_VARIANTS.input.maxScale}
        placeholderTextColor={colors.textSubtle}
        cursorColor={colors.brand}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          getTextStyle('input', areFontsLoaded),
          {
            color: colors.textStrong,
            backgroundColor: colors.surface,
            borderColor: error ? colors.critical : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {note ? (
        <AppText variant="caption" color={error ? 'critical' : 'textSubtle'}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: CORNER_RADIUS.field,
    borderWidth: 1.5,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
