import { useStore } from 'zustand';

import type { PhoneSettings, SettingChanges } from '../phone/phoneSettings';
import type { Preview } from '../phone/Preview';

type SettingBinder = <Name extends keyof SettingChanges>(
  name: Name,
) => { value: PhoneSettings[Name]; onChange: (value: PhoneSettings[Name]) => void };

/** Returns a function that gives a field the `value` and `onChange` of one setting. */
export function useSettingBinder(preview: Preview): SettingBinder {
  const settings = useStore(preview.settingsStore);
  return (name) => ({
    value: settings[name],
    onChange: (value) => preview.changeSettings({ [name]: value }),
  });
}
