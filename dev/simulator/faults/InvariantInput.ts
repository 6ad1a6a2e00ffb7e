import type { ExpectedAlert } from './expectedAlerts';
import type { FaultTimeline } from './FaultTimeline';
import type { Trace } from './recordTrace';

export interface InvariantInput extends Trace {
  timeline: FaultTimeline;
  alerts: ExpectedAlert[];
}
