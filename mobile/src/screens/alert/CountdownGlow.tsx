import type { ReactElement } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/palettes';

export function CountdownGlow({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id="countdownGlow" cx="50%" cy="28%" fx="50%" fy="28%" r="68%">
          <Stop offset={0} stopColor={colors[color]} />
          <Stop offset={1} stopColor={colors.canvas} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill="url(#countdownGlow)" />
    </Svg>
  );
}
