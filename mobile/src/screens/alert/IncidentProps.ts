import type { IncidentRecord } from '../../domain/incident';

export interface IncidentProps {
  incident: IncidentRecord;
}
