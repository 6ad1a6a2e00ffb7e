import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../phone/Preview';
import { PercentField, SelectField, SwitchField } from './fields';
import { PanelCard } from './PanelCard';
import { useSettingBinder } from './useSettingBinder';

const LOCALES = { 'en-US': 'English', 'es-US': 'Spanish' };
const REGIONS = {
  US: 'United States',
  AU: 'Australia',
  CA: 'Canada',
  FR: 'France',
  DE: 'Germany',
  JP: 'Japan',
  MX: 'Mexico',
  KR: 'South Korea',
  ES: 'Spain',
  GB: 'United Kingdom',
};

export function SystemControls({ preview }: { preview: Preview }): ReactElement {
  const bindSetting = useSettingBinder(preview);
  const { platform } = useStore(preview.settingsStore);
  return (
    <PanelCard title="System settings">
      <SelectField label="Region" choices={REGIONS} {...bindSetting('region')} />
      <SelectField label="Language" choices={LOCALES} {...bindSetting('locale')} />
      <SwitchField label="Precise location" {...bindSetting('isLocationPrecise')} />
      {platform === 'android' && (
        <>
          <SwitchField label="SIM card" {...bindSetting('hasSim')} />
          <SwitchField label="Full-screen alerts" {...bindSetting('canUseFullScreenAlerts')} />
          <SwitchField label="Battery optimization" {...bindSetting('isBatteryOptimized')} />
          <SwitchField label="Pause app if unused" {...bindSetting('isUnusedAppResetEnabled')} />
        </>
      )}
      <SwitchField label="Storage works" {...bindSetting('isStorageAvailable')} />
      <PercentField label="Phone battery" {...bindSetting('phoneBatteryPct')} />
    </PanelCard>
  );
}
