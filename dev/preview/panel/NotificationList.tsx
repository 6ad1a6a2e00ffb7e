import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SystemUi } from '../phone/SystemUi';

interface NotificationButtonProps {
  content: { title: string; body: string };
  onClick: () => void;
}

function NotificationButton({ content, onClick }: NotificationButtonProps): ReactElement {
  return (
    <button className="notification" onClick={onClick}>
      <strong>{content.title}</strong>
      <span className="hint">{content.body}</span>
    </button>
  );
}

export function NotificationList({ systemUi }: { systemUi: SystemUi }): ReactElement {
  const { alarm, notifications } = useStore(systemUi.store);
  return (
    <div className="stack">
      {alarm && (
        <NotificationButton content={alarm} onClick={() => systemUi.setScreenState('foreground')} />
      )}
      {notifications.map(({ id, ...content }) => (
        <NotificationButton
          key={id}
          content={content}
          onClick={() => systemUi.tapNotification(id)}
        />
      ))}
    </div>
  );
}
