import { useEffect, useState } from 'react';

import { getServiceUrl, type PreviewOptions } from '../previewOptions';
import type { InboxEntry } from './inboxEntry';
import { SinkClient, type SinkMessage } from './SinkClient';

const POLL_INTERVAL_MS = 1000;

/** Returns null with the fake gateway, which sends no mail. */
export function createSinkClient({ gateway, sinkPort }: PreviewOptions): SinkClient | null {
  return gateway === 'real' ? new SinkClient(getServiceUrl(sinkPort)) : null;
}

function toInboxEntry({ id, to, text, receivedAt }: SinkMessage): InboxEntry {
  return { id, kind: 'gateway_sms', target: to, text, at: receivedAt };
}

/** The texts that the server has mailed to the SMTP sink, or null while the sink is unreachable. */
export function useSinkEntries(options: PreviewOptions): InboxEntry[] | null {
  const [entries, setEntries] = useState<InboxEntry[] | null>([]);

  useEffect(() => {
    const sink = createSinkClient(options);
    if (sink === null) return;
    const loadEntries = (): void => {
      sink.listMessages().then(
        (messages) => setEntries(messages.map(toInboxEntry)),
        () => setEntries(null),
      );
    };
    loadEntries();
    const intervalId = setInterval(loadEntries, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [options]);

  return entries;
}
