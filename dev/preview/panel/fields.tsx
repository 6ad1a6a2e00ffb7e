import { useId, type ReactElement } from 'react';

import { PanelIcon, type PanelIconName } from './PanelIcon';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceProps<Value extends string> extends FieldProps<Value> {
  /** The label of each value. */
  choices: Partial<Record<Value, string>>;
}

interface PanelButtonProps {
  label: string;
  icon?: PanelIconName;
  variant?: 'primary' | 'secondary' | 'emergency' | 'text';
  /** Without it, the button submits its form. */
  onClick?: () => void;
}

export function PanelButton({
  label,
  icon,
  variant = 'secondary',
  onClick,
}: PanelButtonProps): ReactElement {
  return (
    <button className={`button ${variant}`} onClick={onClick}>
      {icon && <PanelIcon name={icon} />}
      {label}
    </button>
  );
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

export function PercentField({ label, value, onChange }: FieldProps<number>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="range"
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
      />
      <span className="percent">{value}%</span>
    </label>
  );
}

export function SelectField<Value extends string>({
  label,
  value,
  choices,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label className="field">
      {label}
      <select
        value={value}
        data-value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {(Object.keys(choices) as Value[]).map((choice) => (
          <option key={choice} value={choice}>
            {choices[choice]}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SegmentedField<Value extends string>({
  label,
  value,
  choices,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const groupName = useId();
  return (
    <div className="segments" role="radiogroup" aria-label={label}>
      {(Object.keys(choices) as Value[]).map((choice) => (
        <label key={choice}>
          <input
            type="radio"
            name={groupName}
            checked={choice === value}
            onChange={() => onChange(choice)}
          />
          {choices[choice]}
        </label>
      ))}
    </div>
  );
}
