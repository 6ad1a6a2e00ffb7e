import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';

const PULSE_DURATION_MS = 1100;
const PULSE_MIN_SCALE = 0.88;

interface HalosProps {
  /** The diameter of the outermost ring. */
  size: number;
  ringWidth: number;
  color: ColorName;
  /** One entry per ring, outermost first. Each ring is drawn over the previous one. */
  opacities: readonly number[];
  isPulsing?: boolean;
  children: ReactNode;
}

/** Concentric translucent circles behind centered content. */
export function Halos({
  size,
  ringWidth,
  color,
  opacities,
  isPulsing = false,
  children,
}: HalosProps): ReactElement {
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion() && isPulsing;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isAnimated) return undefined;
    scale.set(withRepeat(withTiming(PULSE_MIN_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
    return () => {
      cancelAnimation(scale);
      scale.set(1);
    };
  }, [isAnimated, scale]);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[styles.rings, pulseStyle]}>
        {opacities.map((opacity, index) => (
          <View
            key={index}
            style={[
              styles.ring,
              { inset: index * ringWidth, opacity, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </Animated.View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  ring: { position: 'absolute', borderRadius: CORNER_RADIUS.full },
});
