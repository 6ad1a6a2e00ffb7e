import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/palettes';

const ROAD_OUTLINE = 'M45 54h10l25 44H20z';
const LANE_MARKINGS =
  'M48 62a2 2 0 0 1 4 0v4a2 2 0 0 1-4 0zM48 74a2 2 0 0 1 4 0v6a2 2 0 0 1-4 0zM48 88a2 2 0 0 1 4 0v6a2 2 0 0 1-4 0z';

interface LogoProps {
  size?: number;
  color?: ColorName;
}

/** A flare that signals from the end of a road. */
export function Logo({ size = 112, color = 'onHero' }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" stroke={colors[color]} strokeWidth={5} strokeLinecap="round">
        <Path d="M21.4 53.5a33 33 0 1 1 57.2 0" opacity={0.55} />
        <Path d="M32.3 48a21 21 0 1 1 35.4 0" />
      </G>
      <Circle cx={50} cy={37} r={10} fill={colors.flare} />
      <Path d={ROAD_OUTLINE + LANE_MARKINGS} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
