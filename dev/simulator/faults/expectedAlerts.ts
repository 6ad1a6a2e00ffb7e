import { encodePacket, formatHex } from '../../../mobile/test/fakes/encodePacket';
import type { Scenario } from '../scenario';
import { FULL_CANCEL_HOLD_MS, type ScenarioEvent } from '../scenarioEvent';
import type { FaultTimeline } from './FaultTimeline';
import type { Trace, TraceStep } from './recordTrace';

const ALERT_KINDS = ['crash', 'sos'] as const;

/** Generated schedules are in the US. */
const EMERGENCY_NUMBER = '911';

const HOLD_INTERRUPTIONS: ScenarioEvent['type'][] = [
  'kill_process',
  'dispatch_alert',
  'call_emergency',
  'delete_all_data',
];

export type AlertKind = (typeof ALERT_KINDS)[number];

/** A crash or SOS press that reached the app, however often its packet was repeated. */
export interface ExpectedAlert {
  kind: AlertKind;
  incidentId: string | undefined;
  receivedAtMs: number;
  /** Each cancel, stop, retraction or deletion that applies to the alert. */
  endings: { atMs: number; attemptIndex: number; type: ScenarioEvent['type'] }[];
}

export function listRecipients({ contacts }: Scenario, kind: AlertKind): string[] {
  const numbers = contacts
    .filter(({ role }) => role === 'designated')
    .map(({ phoneE164 }) => phoneE164);
  return kind === 'crash' ? [EMERGENCY_NUMBER, ...numbers] : numbers;
}

/** A packet is valid when encoding its fields reproduces it. */
function findAlertKind(hex: string): AlertKind | undefined {
  const bytes = Buffer.from(hex, 'hex');
  if (bytes.length !== 8) return undefined;
  const fields = {
    severity: bytes.readUint8(1),
    uptimeMs: bytes.readUint32LE(2),
    batteryPct: bytes.readUint8(6),
  };
  return ALERT_KINDS.find((type) => formatHex(encodePacket({ type, ...fields })) === hex);
}

function isHoldCompleted({ scenario, steps }: Trace, hold: TraceStep): boolean {
  if (hold.event.type !== 'hold_cancel' || hold.event.holdMs < FULL_CANCEL_HOLD_MS) return false;
  const completesAtMs = hold.event.atMs + FULL_CANCEL_HOLD_MS;
  const isInterruption = ({ event }: TraceStep): boolean => {
    if (event.type === 'hold_cancel') return event.atMs < completesAtMs;
    if (event.type === 'expire_background_task') return scenario.platform === 'ios';
    return HOLD_INTERRUPTIONS.includes(event.type);
  };
  return !steps
    .slice(steps.indexOf(hold) + 1)
    .some((step) => step.event.atMs <= completesAtMs && isInterruption(step));
}

function listEndings(trace: Trace, packetStep: TraceStep): ExpectedAlert['endings'] {
  const incidentId = packetStep.createdIncidentId ?? '';
  const laterSteps = trace.steps.slice(trace.steps.indexOf(packetStep) + 1);
  return laterSteps.flatMap((step) => {
    const { attemptIndex } = step;
    const { atMs, type } = step.event;
    if (!step.hasReachedApp) return [];
    if (type === 'delete_all_data' || step.targetIncidentId === incidentId) {
      return { atMs, attemptIndex, type };
    }
    const isCancel = step.cancellableIds.includes(incidentId) && isHoldCompleted(trace, step);
    return isCancel ? { atMs: atMs + FULL_CANCEL_HOLD_MS, attemptIndex, type } : [];
  });
}

export function listExpectedAlerts(trace: Trace, timeline: FaultTimeline): ExpectedAlert[] {
  const alerts: ExpectedAlert[] = [];
  const receivedAtMsByHex = new Map<string, number>();
  for (const step of trace.steps) {
    const { event, createdIncidentId: incidentId } = step;
    if (event.type !== 'receive_packet' || !step.hasReachedApp) continue;
    const kind = findAlertKind(event.hex);
    if (kind === undefined) continue;

    const earlierMs = receivedAtMsByHex.get(event.hex);
    if (earlierMs !== undefined) {
      const mayLackRecord =
        timeline.mayBeLost(earlierMs, event.atMs) || timeline.mayHaveExpired(earlierMs, event.atMs);
      if (!mayLackRecord || incidentId === undefined) continue;
    }
    receivedAtMsByHex.set(event.hex, event.atMs);

    const mayJoinIncident = kind === 'sos' || step.isCancelWindowOpen;
    if (mayJoinIncident && incidentId === undefined) continue;
    alerts.push({ kind, incidentId, receivedAtMs: event.atMs, endings: listEndings(trace, step) });
  }
  return alerts;
}
