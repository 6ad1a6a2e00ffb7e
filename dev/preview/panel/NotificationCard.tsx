import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../phone/Preview';
import { NotificationList } from './NotificationList';
import { PanelCard } from './PanelCard';

export function NotificationCard({ preview: { systemUi } }: { preview: Preview }): ReactElement {
  const { alarm, notifications } = useStore(systemUi.store);
  const isEmpty = alarm === null && notifications.length === 0;
  return (
    <PanelCard title="Notifications" action={isEmpty && <span className="badge">None</span>}>
      {!isEmpty && <NotificationList systemUi={systemUi} />}
    </PanelCard>
  );
}
