import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { DISPATCH_DEADLINE_MS } from '../../domain/incident';
import { SECOND_MS } from '../../domain/time';
import type { ColorName } from '../../theme/palettes';

const RADIUS = 46;
const STROKE_WIDTH = 6;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  size: number;
  color: ColorName;
  elapsedMs: number;
  /** Position of the tick mark. */
  cancelWindowMs: number;
}

function getDashOffset(elapsedMs: number): number {
  return CIRCUMFERENCE * Math.max(0, 1 - elapsedMs / DISPATCH_DEADLINE_MS);
}

/** One full turn is the dispatch deadline. `elapsedMs` is expected to change every second. */
export function CountdownRing({
  size,
  color,
  elapsedMs,
  cancelWindowMs,
}: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const dashOffset = useSharedValue(getDashOffset(elapsedMs));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(getDashOffset(elapsedMs));
    if (isMotionReduced) return;
    dashOffset.set(
      withTiming(getDashOffset(elapsedMs + SECOND_MS), {
        duration: SECOND_MS,
        easing: Easing.linear,
      }),
    );
  }, [dashOffset, elapsedMs, isMotionReduced]);

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-51 -51 102 102"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round" transform="rotate(-90)">
        <Circle r={RADIUS} stroke={colors.countdownTrack} />
        <AnimatedCircle
          r={RADIUS}
          stroke={colors[color]}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
        <Line
          x1={RADIUS - 4}
          x2={RADIUS + 4}
          stroke={colors.white}
          strokeWidth={1.6}
          transform={`rotate(${(360 * cancelWindowMs) / DISPATCH_DEADLINE_MS})`}
        />
      </G>
    </Svg>
  );
}
