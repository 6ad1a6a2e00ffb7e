import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/palettes';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 20, color = 'textStrong' }: IconProps): ReactElement {
  const { colors, areFontsLoaded } = useTheme();
  if (!areFontsLoaded) return <View style={{ width: size, height: size }} />;
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
