import './layout.css';
import './fields.css';
import './activity.css';

import { useFonts } from 'expo-font';
import { useSyncExternalStore, type CSSProperties, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { FONT_ASSETS } from '../../../mobile/src/theme/fontAssets';
import { PALETTES, type Palette } from '../../../mobile/src/theme/palettes';
import { Inbox } from '../inbox/Inbox';
import { observePreview } from '../previewHandle';
import { DeviceControls } from './DeviceControls';
import { LocationControls } from './LocationControls';
import { NotificationCard } from './NotificationCard';
import { PanelHeader } from './PanelHeader';
import { PermissionControls } from './PermissionControls';
import { PhoneControls } from './PhoneControls';
import { PhoneFrame } from './PhoneFrame';
import { SoundCard } from './SoundCard';
import { SystemControls } from './SystemControls';

function toCssVariables(palette: Palette): CSSProperties {
  return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
}

export function PanelPage(): ReactElement {
  useFonts(FONT_ASSETS);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preview = useSyncExternalStore(observePreview, () => window.preview);
  return (
    <main className="panel-page" style={{ ...toCssVariables(PALETTES[colorScheme]), colorScheme }}>
      <PhoneFrame preview={preview} />
      {preview && (
        <div className="panel">
          <PanelHeader preview={preview} />
          <div className="control-columns">
            <div className="column">
              <DeviceControls preview={preview} />
              <PhoneControls preview={preview} />
              <LocationControls preview={preview} />
            </div>
            <div className="column">
              <PermissionControls preview={preview} />
              <SystemControls preview={preview} />
            </div>
          </div>
          <div className="column activity-column">
            <SoundCard preview={preview} />
            <NotificationCard preview={preview} />
            <Inbox preview={preview} />
          </div>
        </div>
      )}
    </main>
  );
}
