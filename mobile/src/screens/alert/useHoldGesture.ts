import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useRuntime } from '../../context/RuntimeContext';

const RESET_ANIMATION_MS = 150;

export interface HoldOptions {
  /** How long the runtime takes to complete the hold. Here it only paces the animation. */
  durationMs: number;
  onHoldStart: () => void;
  onHoldRelease: () => void;
}

interface HoldGesture {
  gesture: PanGesture;
  isHeld: boolean;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

/** Reports press and release. The runtime times the hold. */
export function useHoldGesture({
  durationMs,
  onHoldStart,
  onHoldRelease,
}: HoldOptions): HoldGesture {
  const { haptics } = useRuntime().services;
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);

  // An unmounted gesture reports no release, which would let an abandoned hold complete.
  const releaseActiveHold = useEffectEvent(() => {
    if (isHeld) onHoldRelease();
  });
  useEffect(() => () => releaseActiveHold(), []);

  // A long press fails when the finger moves or a second one lands; a pan lasts until release.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onBegin(() => {
      onHoldStart();
      setIsHeld(true);
      haptics.playFeedback('impact');
      // With reduced motion, a bar that jumped to full would say that the hold is complete.
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: durationMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    })
    .onFinalize(() => {
      onHoldRelease();
      setIsHeld(false);
      progress.set(withTiming(0, { duration: RESET_ANIMATION_MS }));
    });

  return { gesture, isHeld, progress };
}
