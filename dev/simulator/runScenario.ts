import type { Contact } from '../../mobile/src/domain/contact';
import type { Delivery } from '../../mobile/src/domain/delivery';
import type { Device } from '../../mobile/src/domain/device';
import type { Incident, IncidentRecord } from '../../mobile/src/domain/incident';
import type { Profile } from '../../mobile/src/domain/profile';
import type { TestRuntime } from '../../mobile/test/createTestRuntime';
import type { CallRecord, ComposerRecord, SmsAttempt } from '../../mobile/test/fakes/phoneEvent';
import { readStoredData } from './readStoredData';
import type { Scenario } from './scenario';
import { startSimulation } from './Simulation';

type WithIsoTimes<Row> = {
  [Field in keyof Row]: Field extends `${string}At` ? string | null : Row[Field];
};

interface IncidentOutput extends WithIsoTimes<Omit<Incident, 'latestFix'>> {
  deliveries: WithIsoTimes<Delivery>[];
}

export interface ScenarioResult {
  smsAttempts: Pick<SmsAttempt, 'atMs' | 'channel' | 'to' | 'text' | 'accepted'>[];
  calls: CallRecord[];
  composers: ComposerRecord[];
  notifications: { atMs: number; title: string }[];
  connectionAttempts: number[];
  profile: Profile | null;
  device: WithIsoTimes<Device> | null;
  contacts: WithIsoTimes<Contact>[];
  incidents: IncidentOutput[];
}

function formatTimes<Row extends object>(row: Row): WithIsoTimes<Row> {
  const entries = Object.entries(row).map(([field, value]) => {
    const isTimestamp = field.endsWith('At') && typeof value === 'number';
    return [field, isTimestamp ? new Date(value).toISOString() : value];
  });
  return Object.fromEntries(entries);
}

function formatIncident(record: IncidentRecord): IncidentOutput {
  const { messages: _messages, latestFix: _latestFix, deliveries, ...incident } = record;
  return { ...formatTimes(incident), deliveries: deliveries.map(formatTimes) };
}

/** Includes the countdown's notification, which the alarm posts. */
function recordNotifications({ phone, clock }: TestRuntime): ScenarioResult['notifications'] {
  const notifications: ScenarioResult['notifications'] = [];
  const addTitle = (title: string): void => {
    notifications.push({ atMs: clock.getElapsedMs(), title });
  };
  phone.observeEvents((event) => {
    if (event.type === 'notification_shown') addTitle(event.notification.title);
    if (event.type === 'alarm_started') addTitle(event.content.title);
  });
  return notifications;
}

export async function runScenario(scenario: Scenario): Promise<ScenarioResult> {
  const simulation = await startSimulation(scenario);
  const { testRuntime } = simulation;
  const { phone } = testRuntime;
  const notifications = recordNotifications(testRuntime);
  const setupAttemptCount = phone.ble.connectionAttempts.length;

  for (const event of scenario.events) await simulation.runEvent(event);
  await simulation.runUntil(scenario.durationMs);

  const { profile, device, contacts, incidents } = await readStoredData(phone);
  const liveDevice = phone.isProcessRunning()
    ? testRuntime.runtime.appStore.getState().device
    : null;
  return {
    smsAttempts: phone.smsAttempts.map(({ atMs, channel, to, text, accepted }) => ({
      atMs,
      channel,
      to,
      text,
      accepted,
    })),
    calls: phone.dialer.calls,
    composers: phone.composer.history,
    notifications,
    connectionAttempts: phone.ble.connectionAttempts
      .slice(setupAttemptCount)
      .map(({ atMs }) => atMs),
    profile,
    device: device && { ...formatTimes(device), state: liveDevice?.state ?? 'disconnected' },
    contacts: contacts.map(formatTimes),
    incidents: incidents.map(formatIncident),
  };
}
