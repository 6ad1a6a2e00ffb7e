import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, because a native switch is smaller than a touch target. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <Row
        {...rowProps}
        accessory={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={value}
              trackColor={{ false: colors.outlineStrong, true: colors.brand }}
              thumbColor={colors.white}
              ios_backgroundColor={colors.outlineStrong}
            />
          </View>
        }
      />
    </Touchable>
  );
}
