import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../phone/Preview';
import { useClockTime } from '../useClockTime';
import { PanelButton } from './fields';
import { NotificationList } from './NotificationList';

function getAppUrl(): string {
  const url = new URL(window.location.href);
  url.searchParams.set('view', 'app');
  return url.href;
}

/** Covers the app while the phone is locked or another app is open. */
function SystemScreen({ preview: { clock, systemUi } }: { preview: Preview }): ReactElement | null {
  const { isAppVisible, screenState } = useStore(systemUi.store);
  const time = useClockTime(clock);
  if (isAppVisible) return null;
  const isLocked = screenState === 'locked';
  return (
    <section className="system-screen" aria-label="System screen">
      <p>{isLocked ? 'The phone is locked' : 'Mileflare is in the background'}</p>
      <time>{time}</time>
      <NotificationList systemUi={systemUi} />
      <PanelButton
        label={isLocked ? 'Unlock' : 'Open Mileflare'}
        icon={isLocked ? 'unlock' : 'maximize-2'}
        onClick={() => systemUi.setScreenState('foreground')}
      />
    </section>
  );
}

/** The frame gives the app its own window, so that its dimensions and sheets are a phone's. */
export function PhoneFrame({ preview }: { preview: Preview | undefined }): ReactElement {
  return (
    <div className="phone-frame">
      <iframe title="Mileflare" src={getAppUrl()} />
      {preview && <SystemScreen preview={preview} />}
    </div>
  );
}
