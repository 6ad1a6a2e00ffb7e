import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS } from '../theme/metrics';
import { TONES, type Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const borderRadius = isRound ? CORNER_RADIUS.full : CORNER_RADIUS.tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
