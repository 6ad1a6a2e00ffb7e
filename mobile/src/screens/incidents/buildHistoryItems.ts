import type { IncidentSummary } from '../../domain/incident';
import type { Timestamp } from '../../domain/time';

export type HistoryPeriod = 'today' | 'yesterday' | 'month' | 'monthAndYear';

export interface HeaderItem {
  type: 'header';
  key: string;
  period: HistoryPeriod;
  at: Timestamp;
}

export interface IncidentItem {
  type: 'incident';
  key: string;
  period: HistoryPeriod;
  incident: IncidentSummary;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type HistoryItem = HeaderItem | IncidentItem;

export function isSingleDay(period: HistoryPeriod): period is 'today' | 'yesterday' {
  return period === 'today' || period === 'yesterday';
}

/** Local midnight at the start of the day that contains `timestamp`. */
export function getDayStart(timestamp: Timestamp): Timestamp {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

function getPeriod(timestamp: Timestamp, todayStart: Timestamp): HistoryPeriod {
  const dayStart = getDayStart(timestamp);
  if (dayStart === todayStart) return 'today';
  if (dayStart === getDayStart(todayStart - 1)) return 'yesterday';
  const isCurrentYear = new Date(timestamp).getFullYear() === new Date(todayStart).getFullYear();
  return isCurrentYear ? 'month' : 'monthAndYear';
}

/** Flattens `incidents`, newest first, into list items with a header before each day or month. */
export function buildHistoryItems(
  incidents: readonly IncidentSummary[],
  todayStart: Timestamp,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousGroupKey: string | null = null;
  for (const incident of incidents) {
    const { id, appReceivedAt: at } = incident;
    const period = getPeriod(at, todayStart);
    const groupKey = `${period}:${new Date(at).getFullYear()}-${new Date(at).getMonth()}`;
    const isFirstInGroup = groupKey !== previousGroupKey;
    const previousItem = items.at(-1);

    if (isFirstInGroup) items.push({ type: 'header', key: `header:${id}`, period, at });
    else if (previousItem?.type === 'incident') previousItem.isLastInGroup = false;
    items.push({
      type: 'incident',
      key: id,
      period,
      incident,
      isFirstInGroup,
      isLastInGroup: true,
    });
    previousGroupKey = groupKey;
  }
  return items;
}
