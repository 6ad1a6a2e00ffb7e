import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import type { IncidentSummary } from '../../domain/incident';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const PAGE_SIZE = 30;

interface IncidentPages {
  /** Null until the first page has loaded. */
  incidents: IncidentSummary[] | null;
  hasFailed: boolean;
  loadNextPage: () => void;
  reloadPages: () => void;
}

export function useIncidentPages(historyVersion: number): IncidentPages {
  const { history } = useRuntime();
  const [pages, setPages] = useState<{ rows: IncidentSummary[]; hasMore: boolean } | null>(null);
  const latestRequestId = useRef(0);

  const query = useAsyncAction(
    'list incidents',
    async (keptRows: IncidentSummary[], limit: number) => {
      const requestId = ++latestRequestId.current;
      const newRows = await history.listIncidents(limit, keptRows.at(-1));
      if (requestId !== latestRequestId.current) return;
      setPages({ rows: [...keptRows, ...newRows], hasMore: newRows.length === limit });
    },
  );

  // Every loaded page is read again, so that the scroll position holds.
  const reloadPages = (): void => {
    const pageCount = Math.max(1, Math.ceil((pages?.rows.length ?? 0) / PAGE_SIZE));
    query.run([], pageCount * PAGE_SIZE);
  };
  const handleHistoryChange = useEffectEvent(reloadPages);
  useEffect(() => handleHistoryChange(), [historyVersion]);

  return {
    incidents: pages?.rows ?? null,
    hasFailed: query.hasFailed,
    loadNextPage: () => {
      if (pages?.hasMore && !query.isPending) query.run(pages.rows, PAGE_SIZE);
    },
    reloadPages,
  };
}
