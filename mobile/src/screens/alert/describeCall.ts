import type { TFunction } from 'i18next';

import type { IncidentRecord } from '../../domain/incident';
import { getCalls } from '../../domain/incidentQueries';

/** Describes the latest call to `number`. No platform reports whether a call connected. */
export function describeCall(
  t: TFunction,
  incident: IncidentRecord,
  number: string,
): string | null {
  const call = getCalls(incident).findLast(({ recipient }) => recipient === number);
  if (!call) return null;
  if (call.status === 'failed') return t('call.status.failed');
  return t(call.callMode === 'direct' ? 'call.status.direct' : 'call.status.dialer');
}
