import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useTheme } from '../../context/ThemeContext';
import { HOPS, type CheckResult, type Hop, type ReadinessCheck } from '../../domain/readinessCheck';
import { getWorstResult } from '../../domain/readinessProblems';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { TONES } from '../../theme/palettes';
import { RESULT_TONES } from './checkPresentation';

const NODE_SIZE = 46;

/** Four labels share one line. The results below them scale fully. */
const LABEL_MAX_FONT_SCALE = 1.2;

const HOP_ICONS: Record<Hop, IconName> = {
  device: 'cpu',
  phone: 'smartphone',
  network: 'bar-chart',
  recipients: 'users',
};

const RESULT_ICONS: Record<CheckResult, IconName> = {
  ok: 'check',
  warning: 'minus',
  critical: 'x',
};

/** The path of an alert, with the worst result of each hop. */
export function HopChain({ checks }: { checks: readonly ReadinessCheck[] }): ReactElement {
  return (
    <View style={styles.chain}>
      {HOPS.map((hop, index) => (
        <HopNode
          key={hop}
          hop={hop}
          result={getWorstResult(checks.filter((check) => check.hop === hop))}
          hasLink={index < HOPS.length - 1}
        />
      ))}
    </View>
  );
}

interface HopNodeProps {
  hop: Hop;
  result: CheckResult;
  /** Whether a line leads to the next hop. */
  hasLink: boolean;
}

function HopNode({ hop, result, hasLink }: HopNodeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`connection.hops.${hop}`);
  const tone = RESULT_TONES[result];
  const toneColor = colors[TONES[tone].foreground];
  const linkColor = result === 'critical' ? colors.outline : toneColor;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${t(`connection.hopResults.${result}`)}`}
      style={styles.node}
    >
      {hasLink && (
        <View style={styles.linkSpan}>
          <View style={[styles.link, { backgroundColor: linkColor }]} />
        </View>
      )}
      <View>
        <IconTile icon={HOP_ICONS[hop]} tone={tone} size={NODE_SIZE} isRound />
        <View style={[styles.mark, { backgroundColor: toneColor, borderColor: colors.surface }]}>
          <Icon name={RESULT_ICONS[result]} size={11} color="surface" />
        </View>
      </View>
      <AppText
        variant="badge"
        color="textSubtle"
        isCentered
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  node: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  linkSpan: {
    position: 'absolute',
    top: NODE_SIZE / 2 - 1,
    left: '50%',
    width: '100%',
    paddingHorizontal: NODE_SIZE / 2 + SPACING.xs,
  },
  link: { height: 3, borderRadius: CORNER_RADIUS.full },
  mark: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 2,
  },
});
