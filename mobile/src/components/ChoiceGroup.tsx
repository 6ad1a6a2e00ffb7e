import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

export interface Choice<Value> extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: Value;
  isDisabled?: boolean;
}

interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({
  accessibilityLabel,
  choices,
  value: selectedValue,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label={accessibilityLabel}>
      {choices.map(({ value, isDisabled, ...rowProps }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={rowProps.title}
            accessibilityHint={rowProps.subtitle ?? undefined}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(value)}
          >
            <Row
              {...rowProps}
              accessory={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle'}
                  size={22}
                  color={isSelected ? 'brand' : 'outlineStrong'}
                />
              }
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
