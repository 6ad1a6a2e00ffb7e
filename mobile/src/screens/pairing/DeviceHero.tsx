import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceIllustration } from '../../components/DeviceIllustration';
import { Halos } from '../../components/Halos';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { CORNER_RADIUS } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/palettes';

const REGULAR_SIZES = { disc: 148, ring: 28, mark: 44 };
const COMPACT_SIZES = { disc: 80, ring: 10, mark: 30 };
const RING_OPACITIES = [0.45, 1];

interface DeviceHeroProps {
  tone?: Tone;
  /** Drawn in a badge at the edge of the illustration. */
  icon?: IconName;
  isPulsing?: boolean;
}

export function DeviceHero({
  tone = 'brand',
  icon,
  isPulsing = false,
}: DeviceHeroProps): ReactElement {
  const { colors } = useTheme();
  const { disc, ring, mark } = useIsCompactLayout() ? COMPACT_SIZES : REGULAR_SIZES;
  const { foreground, background } = TONES[tone];
  const markStyle = {
    width: mark,
    height: mark,
    backgroundColor: colors[foreground],
    borderColor: colors.surface,
  };
  return (
    <Halos
      size={disc + 4 * ring}
      ringWidth={ring}
      color={background}
      opacities={RING_OPACITIES}
      isPulsing={isPulsing}
    >
      <View style={[styles.circle, { width: disc, height: disc, backgroundColor: colors.surface }]}>
        <DeviceIllustration size={disc * 0.68} isActive={isPulsing || tone === 'success'} />
      </View>
      {icon && (
        <View style={[styles.circle, styles.mark, markStyle]}>
          <Icon name={icon} size={mark / 2} color="surface" />
        </View>
      )}
    </Halos>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.full },
  mark: { position: 'absolute', right: 0, bottom: 0, borderWidth: 3 },
});
