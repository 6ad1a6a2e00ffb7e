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
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0];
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
