import { shallow } from 'zustand/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import { useRuntime } from '../context/RuntimeContext';
import type { IncidentRecord } from '../domain/incident';

/** Selects from the incidents of the last 24 hours, oldest first. */
export function useIncidents<Selection>(
  selector: (incidents: IncidentRecord[]) => Selection,
): Selection {
  const { incidentStore } = useRuntime();
  return useStoreWithEqualityFn(incidentStore, ({ incidents }) => selector(incidents), shallow);
}
