import type { IncidentRecord } from '../../../mobile/src/domain/incident';
import type { FakePhone } from '../../../mobile/test/fakes/FakePhone';
import type { CallRecord, SmsAttempt } from '../../../mobile/test/fakes/phoneEvent';
import { readStoredData } from '../readStoredData';
import type { Scenario } from '../scenario';
import type { ScenarioEvent } from '../scenarioEvent';
import { findActionTarget } from '../SimulatedDriver';
import { startSimulation, type AdapterWrapper, type Simulation } from '../Simulation';

/** One event, and what the driver had on screen. */
export interface TraceStep {
  event: ScenarioEvent;
  /** False for a packet with no subscriber, and for any event while the process is dead. */
  hasReachedApp: boolean;
  /** The index of the first SMS attempt after the event. */
  attemptIndex: number;
  /** The crashes that a cancel hold starting with this event applies to. */
  cancellableIds: string[];
  /** False also for a countdown that only a cancel hold keeps running. */
  isCancelWindowOpen: boolean;
  /** The incident that a stop or retraction applies to. */
  targetIncidentId: string | undefined;
  createdIncidentId: string | undefined;
}

/** The stored incidents, beside what the fakes had recorded at that time. */
export interface StorageSnapshot {
  atMs: number;
  incidents: IncidentRecord[];
  attempts: SmsAttempt[];
  calls: CallRecord[];
}

export interface Trace {
  scenario: Scenario;
  phone: FakePhone;
  steps: TraceStep[];
  snapshots: StorageSnapshot[];
}

/** Before these events, a false claim could be overwritten, erased or come true. */
const SNAPSHOT_EVENT_TYPES: ScenarioEvent['type'][] = [
  'start_process',
  'delete_all_data',
  'set_cellular_available',
  'set_gateway_mode',
  'set_native_sms_mode',
];

async function takeSnapshot(phone: FakePhone, atMs: number): Promise<StorageSnapshot> {
  const { incidents } = await readStoredData(phone);
  const attempts = phone.smsAttempts.map((attempt) => ({ ...attempt }));
  return { atMs, incidents, attempts, calls: [...phone.dialer.calls] };
}

async function recordStep(simulation: Simulation, event: ScenarioEvent): Promise<TraceStep> {
  const { runtime, phone, getIncidents } = simulation.testRuntime;
  const now = runtime.clock.getTime();
  const incidents = getIncidents();
  const crashCountdowns = incidents.filter(
    ({ type, state }) => type === 'crash' && state === 'countdown',
  );
  const isCancelWindowOpen = crashCountdowns.some(
    ({ countdownEndsAt }) => now <= (countdownEndsAt ?? 0),
  );
  const attemptIndex = phone.smsAttempts.length;
  const hasReachedApp =
    event.type === 'receive_packet' ? phone.device.isSubscribed() : phone.isProcessRunning();
  await simulation.runEvent(event);
  // A new hold releases the previous one first, which dispatches a crash whose window has ended.
  const isCancellable = ({ id, countdownEndsAt }: IncidentRecord): boolean =>
    now < (countdownEndsAt ?? 0) ||
    getIncidents().some((incident) => incident.id === id && incident.state === 'countdown');
  return {
    event,
    hasReachedApp,
    attemptIndex,
    cancellableIds: crashCountdowns.filter(isCancellable).map(({ id }) => id),
    isCancelWindowOpen,
    targetIncidentId: findActionTarget(event.type, incidents)?.id,
    createdIncidentId: getIncidents().find(({ id }) => incidents.every((known) => known.id !== id))
      ?.id,
  };
}

export async function recordTrace(
  scenario: Scenario,
  wrapAdapters?: AdapterWrapper,
): Promise<Trace> {
  const simulation = await startSimulation(scenario, wrapAdapters);
  const { phone, clock } = simulation.testRuntime;
  const steps: TraceStep[] = [];
  const snapshots: StorageSnapshot[] = [];
  for (const event of scenario.events) {
    await clock.advanceUntil(event.atMs);
    if (SNAPSHOT_EVENT_TYPES.includes(event.type)) {
      snapshots.push(await takeSnapshot(phone, event.atMs));
    }
    steps.push(await recordStep(simulation, event));
  }
  await simulation.runUntil(scenario.durationMs);
  snapshots.push(await takeSnapshot(phone, scenario.durationMs));
  phone.database.deleteFile();
  return { scenario, phone, steps, snapshots };
}
