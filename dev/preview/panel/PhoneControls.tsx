import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../phone/Preview';
import { SegmentedField, SwitchField } from './fields';
import { PanelCard } from './PanelCard';
import { useSettingBinder } from './useSettingBinder';

const PLATFORMS = { android: 'Android', ios: 'iOS' };
const SCREEN_STATES = { foreground: 'App open', background: 'Background', locked: 'Locked' };

export function PhoneControls({ preview }: { preview: Preview }): ReactElement {
  const bindSetting = useSettingBinder(preview);
  const { platform } = useStore(preview.settingsStore);
  const { screenState } = useStore(preview.systemUi.store);
  return (
    <PanelCard title="Phone">
      <div className="stack">
        <SegmentedField
          label="Platform"
          choices={PLATFORMS}
          value={platform}
          onChange={(value) => preview.changePlatform(value)}
        />
        <SegmentedField
          label="Screen"
          choices={SCREEN_STATES}
          value={screenState}
          onChange={(value) => preview.systemUi.setScreenState(value)}
        />
      </div>
      <SwitchField label="Bluetooth" {...bindSetting('isBluetoothOn')} />
      <SwitchField label="Cellular service" {...bindSetting('hasCellularService')} />
      <SwitchField label="Data" {...bindSetting('isOnline')} />
    </PanelCard>
  );
}
