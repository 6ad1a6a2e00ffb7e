import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PERMISSION_NAMES, type PermissionName } from '../../../mobile/src/domain/phoneStatus';
import type { Preview } from '../phone/Preview';
import { SelectField } from './fields';
import { PanelCard } from './PanelCard';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  bluetooth: 'Bluetooth',
  location: 'Location',
  backgroundLocation: 'Background location',
  sms: 'SMS',
  call: 'Calls',
  notifications: 'Notifications',
};

const STATES = {
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Blocked',
};

export function PermissionControls({ preview }: { preview: Preview }): ReactElement {
  const { permissions } = useStore(preview.settingsStore);
  const { status } = preview.phone.system;
  return (
    <PanelCard title="Permissions">
      {PERMISSION_NAMES.filter((name) => status.permissions[name] !== 'unavailable').map((name) => (
        <SelectField
          key={name}
          label={PERMISSION_LABELS[name]}
          choices={STATES}
          value={permissions[name]}
          onChange={(state) =>
            preview.changeSettings({ permissions: { ...permissions, [name]: state } })
          }
        />
      ))}
    </PanelCard>
  );
}
