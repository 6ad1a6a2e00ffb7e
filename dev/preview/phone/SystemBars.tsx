import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useClockTime } from '../useClockTime';
import type { Preview } from './Preview';

/**
 * A browser does not get the app's status bar style. Three white layers turn what is beneath them
 * gray, invert it, and push it to black or white.
 */
const BLEND_MODES = ['saturation', 'difference', 'overlay'] as const;

function StatusIcons({ preview }: { preview: Preview }): ReactElement {
  const { hasCellularService, phoneBatteryPct } = useStore(preview.settingsStore);
  return (
    <svg width="50" height="12" fill="currentColor">
      <path
        d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z"
        opacity={hasCellularService ? 1 : 0.15}
      />
      <rect x="25.5" y="0.5" width="22" height="11" rx="3" fill="none" stroke="currentColor" />
      <rect x="27" y="2" width={0.19 * phoneBatteryPct} height="8" rx="1.5" />
      <rect x="48.5" y="4" width="1.5" height="4" rx="0.75" />
    </svg>
  );
}

export function SystemBars({ preview }: { preview: Preview }): ReactElement[] {
  const time = useClockTime(preview.clock);
  return BLEND_MODES.map((mixBlendMode) => (
    <div key={mixBlendMode} className="system-bars" aria-hidden>
      {/* The time is an attribute, so that a test's text query never matches it. */}
      <div className="status-bar" style={{ mixBlendMode }} data-time={time}>
        <StatusIcons preview={preview} />
      </div>
      <div className="home-indicator" style={{ mixBlendMode }} />
    </div>
  ));
}
