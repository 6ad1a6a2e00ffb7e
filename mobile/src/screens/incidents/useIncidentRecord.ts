import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import type { IncidentRecord } from '../../domain/incident';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVisibleHistory } from './useVisibleHistory';

interface IncidentQuery {
  /** Undefined until loaded; null when no incident has this id. */
  incident: IncidentRecord | null | undefined;
  hasFailed: boolean;
  reloadIncident: () => void;
}

export function useIncidentRecord(incidentId: string): IncidentQuery {
  const { history } = useRuntime();
  const { historyVersion } = useVisibleHistory();
  const [incident, setIncident] = useState<IncidentRecord | null>();
  const query = useAsyncAction('read incident', async () => {
    const record = await history.getIncident(incidentId);
    // A deleted incident stays on screen during the exit transition.
    setIncident((previousRecord) => record ?? previousRecord ?? null);
  });

  const handleHistoryChange = useEffectEvent(query.run);
  useEffect(() => handleHistoryChange(), [historyVersion, incidentId]);

  return { incident, hasFailed: query.hasFailed, reloadIncident: query.run };
}
