import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { TONES } from '../../theme/palettes';
import { TEXT_VARIANTS } from '../../theme/typography';
import type { EntryDescription } from './describeTimelineEntry';

const MARKER_SIZE = 18;

interface TimelineRowProps extends EntryDescription {
  offsetLabel: string;
  offsetWidth: number;
  isLast: boolean;
}

export function TimelineRow({
  title,
  caption,
  tone,
  offsetLabel,
  offsetWidth,
  isLast,
}: TimelineRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  const textScale = Math.min(fontScale, TEXT_VARIANTS.label.maxScale);
  const firstLineHeight = TEXT_VARIANTS.label.style.lineHeight * textScale;

  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color="textSubtle"
        isTabular
        style={[styles.offset, { minWidth: offsetWidth * textScale }]}
      >
        {offsetLabel}
      </AppText>
      <View style={styles.rail}>
        <View style={[styles.markerSlot, { height: firstLineHeight }]}>
          <View style={[styles.marker, { backgroundColor: colors[background] }]}>
            <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
          </View>
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.outline }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="label">{title}</AppText>
        {caption !== '' && (
          <AppText variant="caption" color="textSubtle">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  offset: { textAlign: 'right' },
  rail: { alignItems: 'center' },
  markerSlot: { justifyContent: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    padding: SPACING.xs,
    borderRadius: CORNER_RADIUS.full,
  },
  dot: { flex: 1, borderRadius: CORNER_RADIUS.full },
  connector: { flex: 1, width: 2, marginVertical: 2, borderRadius: CORNER_RADIUS.full },
  text: { flex: 1 },
  spacedText: { paddingBottom: SPACING.lg },
});
