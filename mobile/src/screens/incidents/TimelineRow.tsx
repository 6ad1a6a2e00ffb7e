import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { CORNER_RADIUS, MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { TONES } from '../../theme/palettes';
import { TEXT_VARIANTS } from '../../theme/typography';
import type { EntryDescription } from './describeTimelineEntry';

const MARKER_SIZE = 18;

interface TimelineRowProps extends EntryDescription {
  offsetLabel: string;
  offsetWidth: number;
  rawErrors: string[];
  isLast: boolean;
}

function RawErrors({
  title,
  rawErrors,
}: Pick<TimelineRowProps, 'title' | 'rawErrors'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('common.details')}: ${title}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label" color="brand">
          {t('common.details')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="brand" />
      </Touchable>
      {isExpanded && (
        <View style={[styles.errors, { backgroundColor: colors.surfaceMuted }]}>
          {rawErrors.map((line) => (
            <AppText key={line} variant="caption" selectable>
              {line}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}

export function TimelineRow({
  title,
  caption,
  tone,
  offsetLabel,
  offsetWidth,
  rawErrors,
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
        {rawErrors.length > 0 && <RawErrors title={title} rawErrors={rawErrors} />}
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
  // The negative margins keep a full touch target from loosening the rows.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -SPACING.md,
  },
  errors: {
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS.field,
  },
});
