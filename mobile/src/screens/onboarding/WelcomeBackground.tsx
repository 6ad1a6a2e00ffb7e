import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

export function WelcomeBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <LinearGradient id="welcomeGradient" x1="0.3" y1="0" x2="0.7" y2="1">
          <Stop offset="0" stopColor={colors.heroTop} />
          <Stop offset="1" stopColor={colors.heroBottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#welcomeGradient)" />
    </Svg>
  );
}
