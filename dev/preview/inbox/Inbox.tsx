import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelButton } from '../panel/fields';
import { PanelCard } from '../panel/PanelCard';
import type { Preview } from '../phone/Preview';
import { InboxRow } from './InboxRow';
import { createSinkClient, useSinkEntries } from './useSinkEntries';

export function Inbox({ preview }: { preview: Preview }): ReactElement {
  const { appStore } = useStore(preview.processStore).runtime;
  const contacts = useStore(appStore, (state) => state.contacts);
  const phoneEntries = useStore(preview.inboxStore).entries;
  const sinkEntries = useSinkEntries(preview.options);
  const entries = [...phoneEntries, ...(sinkEntries ?? [])]
    .sort((left, right) => left.at - right.at)
    .reverse();

  const clearInbox = (): void => {
    preview.inboxStore.setState({ entries: [] });
    createSinkClient(preview.options)?.clearMessages().catch(console.warn);
  };

  return (
    <PanelCard
      title="Inbox"
      action={
        entries.length > 0 && <PanelButton label="Clear" variant="text" onClick={clearInbox} />
      }
    >
      {sinkEntries === null && (
        <p role="alert">
          The SMTP sink on port {preview.options.sinkPort} does not answer, so gateway texts are not
          listed. Start it with npm run dev.
        </p>
      )}
      {entries.length === 0 && (
        <p className="hint">Every text and call appears here, newest first.</p>
      )}
      <ol className="inbox-list">
        {entries.map((entry) => (
          <InboxRow
            key={entry.id}
            entry={entry}
            contactName={contacts.find(({ phoneE164 }) => phoneE164 === entry.target)?.name}
          />
        ))}
      </ol>
    </PanelCard>
  );
}
