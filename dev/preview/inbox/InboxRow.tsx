import type { ReactElement, ReactNode } from 'react';

import { PanelIcon, type PanelIconName } from '../panel/PanelIcon';
import type { InboxEntry } from './inboxEntry';

const KINDS: Record<InboxEntry['kind'], { label: string; icon: PanelIconName }> = {
  native_sms: { label: 'SMS', icon: 'message-circle' },
  gateway_sms: { label: 'Gateway', icon: 'cloud' },
  composer: { label: 'Composer opened', icon: 'edit' },
  call: { label: 'Call placed', icon: 'phone-call' },
  dialer: { label: 'Dialer opened', icon: 'phone' },
  share: { label: 'Shared', icon: 'share' },
  settings: { label: 'Settings opened', icon: 'settings' },
};

function renderLinks(text: string): ReactNode[] {
  // Splitting on a capturing group puts the matches at the odd indexes.
  return text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ),
  );
}

interface InboxRowProps {
  entry: InboxEntry;
  contactName?: string;
}

export function InboxRow({
  entry: { kind, target, text, at },
  contactName,
}: InboxRowProps): ReactElement {
  const time = new Date(at).toLocaleTimeString('en-GB');
  return (
    <li>
      <div>
        <strong>{contactName ?? target}</strong>
        <p className="hint">{contactName ? `${target} · ${time}` : time}</p>
      </div>
      <span className={`badge ${kind}`}>
        <PanelIcon name={KINDS[kind].icon} />
        {KINDS[kind].label}
      </span>
      {text && <blockquote>{renderLinks(text)}</blockquote>}
    </li>
  );
}
