import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, MIN_TOUCH_TARGET, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The action moves below the text when it would leave the text less than this width. */
const MIN_TEXT_WIDTH = 136;

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function Banner({
  title,
  message,
  tone = 'brand',
  icon = tone === 'critical' ? 'alert-triangle' : 'info',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.body}>
        <View accessible style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color={foreground}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel ?? action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="label" color={foreground}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS.button,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1, paddingVertical: SPACING.xs },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
