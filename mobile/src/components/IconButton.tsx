import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, MIN_TOUCH_TARGET } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** With no tone, the button is an outlined surface. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      {tone ? (
        <IconTile icon={icon} tone={tone} isRound />
      ) : (
        <View
          style={[styles.face, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          <Icon name={icon} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
  },
});
