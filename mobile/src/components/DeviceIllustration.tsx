import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

const LETTER_S = 'c-.4-2.4-5.4-2.4-5.4.4 0 3 5.6 1.4 5.6 4.4 0 2.8-5.4 2.8-5.8.2';

interface DeviceIllustrationProps {
  size?: number;
  /** Whether the status ring is lit. */
  isActive?: boolean;
}

/** The plug-in crash detector with its SOS button. */
export function DeviceIllustration({
  size = 48,
  isActive = true,
}: DeviceIllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill={colors.deviceMetal}>
        <Rect x={28} y={64} width={8} height={15} rx={4} />
        <Rect x={64} y={64} width={8} height={15} rx={4} />
        <Rect x={43} y={86} width={14} height={13} rx={5} />
      </G>
      <Path d="M34 52h32l-3 34a7 7 0 0 1-7 6H44a7 7 0 0 1-7-6z" fill={colors.deviceBody} />
      <Circle cx={50} cy={32} r={30} fill={colors.deviceHead} stroke={colors.deviceBody} />
      <Circle
        cx={50}
        cy={32}
        r={23.5}
        fill="none"
        stroke={isActive ? colors.deviceLight : colors.deviceMetal}
        strokeWidth={2.5}
      />
      <Circle cx={50} cy={32} r={19} fill={colors.emergency} />
      <G fill="none" stroke={colors.onEmergency} strokeWidth={2.2} strokeLinecap="round">
        <Path d={`M43 29.5${LETTER_S}M62.4 29.5${LETTER_S}`} />
        <Ellipse cx={50} cy={32} rx={3.5} ry={4.3} />
      </G>
    </Svg>
  );
}
