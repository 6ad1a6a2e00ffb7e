import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useRuntime } from '../context/RuntimeContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  feedback?: 'selection' | 'impact';
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a role, pressed and disabled states, and haptic feedback. */
export function Touchable({
  onPress,
  feedback = 'selection',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = useRuntime().services;
  return (
    <Pressable
      role="button"
      onPress={() => {
        onPress();
        haptics.playFeedback(feedback);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
