import './phoneScreen.css';

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '../../../mobile/src/App';
import { useClockTime } from '../useClockTime';
import type { Preview } from './Preview';

function SystemBars({ preview }: { preview: Preview }): ReactElement {
  const { hasCellularService, phoneBatteryPct } = useStore(preview.settingsStore);
  return (
    <div className="system-bars" aria-hidden>
      {/* An attribute, so that a test's text query never matches the status bar. */}
      <div className="status-bar" data-time={useClockTime(preview.clock)}>
        <svg width="50" height="12" fill="currentColor">
          <path
            d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z"
            opacity={hasCellularService ? 1 : 0.3}
          />
          <rect x="25.5" y="0.5" width="22" height="11" rx="3" fill="none" stroke="currentColor" />
          <rect x="27" y="2" width={0.19 * phoneBatteryPct} height="8" rx="1.5" />
          <rect x="48.5" y="4" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}

export function PhoneScreen({ preview }: { preview: Preview }): ReactElement {
  const { processId, runtime } = useStore(preview.processStore);
  return (
    <>
      <App key={processId} runtime={runtime} />
      <SystemBars preview={preview} />
    </>
  );
}
