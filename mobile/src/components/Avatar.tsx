import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS } from '../theme/metrics';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  // Array.from splits by code point, so a surrogate pair stays whole.
  const initial = Array.from(name.trim())[0];
  if (initial === undefined) return <IconTile icon="user" size={size} isRound />;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.brandSurface }]}
    >
      <AppText variant="rowTitle" color="brand" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.full },
});
