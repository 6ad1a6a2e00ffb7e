import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import type { ColorName, Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const DEFAULT_MIN_TEXT_WIDTH = 112;
/** Below this window width, divided by the font scale, a leading element would split words. */
const LEADING_MIN_WINDOW_WIDTH = 190;

export interface RowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  /** Draws an `IconTile` in `tone` as the leading element. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `trailing` moves below the text rather than leave it less. `auto` is the unwrapped width. */
  minTextWidth?: number | 'auto';
  /** A control that stays at the end of the row at every text size. */
  accessory?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'textSubtle',
  icon,
  tone,
  leading,
  trailing,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  accessory,
  onPress,
  hasChevron = onPress !== undefined,
  accessibilityLabel,
}: RowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasLeadingSpace = width / fontScale >= LEADING_MIN_WINDOW_WIDTH;
  const flexBasis = minTextWidth === 'auto' ? minTextWidth : minTextWidth * fontScale;
  const content = (
    <>
      {hasLeadingSpace && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText variant="rowTitle" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="textSubtle" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingVertical: SPACING.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1, paddingVertical: SPACING.xs },
});
