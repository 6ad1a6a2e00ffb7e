import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../phone/Preview';
import { PanelButton, PercentField, SwitchField } from './fields';
import { PanelCard } from './PanelCard';
import { RawPacketForm } from './RawPacketForm';
import { useSettingBinder } from './useSettingBinder';

export function DeviceControls({ preview }: { preview: Preview }): ReactElement {
  const bindSetting = useSettingBinder(preview);
  const { appStore } = useStore(preview.processStore).runtime;
  const isConnected = useStore(appStore, (state) => state.device?.state === 'connected');
  const droppedPacketCount = useStore(appStore, (state) => state.droppedPacketCount);
  const { device } = preview.phone;
  return (
    <PanelCard title="Crash detector">
      <fieldset className="stack" disabled={!isConnected}>
        <div className="button-row">
          <PanelButton
            label="Crash"
            icon="zap"
            variant="emergency"
            onClick={() => device.sendCrash()}
          />
          <PanelButton label="SOS" icon="life-buoy" onClick={() => device.sendSos()} />
        </div>
        <RawPacketForm onSend={(bytes) => device.sendPacket(bytes)} />
        <p className="hint">
          {isConnected
            ? `Connected. Invalid packets dropped: ${droppedPacketCount}`
            : 'Not connected to the app. Pair it there, or load the sample driver.'}
        </p>
      </fieldset>
      <SwitchField label="Device power" {...bindSetting('isDevicePowered')} />
      <PercentField label="Device battery" {...bindSetting('deviceBatteryPct')} />
    </PanelCard>
  );
}
