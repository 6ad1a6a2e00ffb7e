import { createIncident, DISPATCH_DEADLINE_MS, type IncidentRecord } from '../../domain/incident';
import { isEndedByDriver, selectPresentedIncident } from '../../domain/incidentQueries';
import type { Recipient } from '../../domain/recipient';
import { MINUTE_MS } from '../../domain/time';
import type { CrashCountdown } from '../alert/CrashCountdown';
import { enqueueInitialMessages } from '../alert/initialMessages';
import type { TestAlert } from '../alert/TestAlert';
import { refreshRegionAndLock, type RuntimeContext } from '../RuntimeContext';
import { selectCrashRecipients, selectEmergencyNumbers } from '../selectors';
import type { CallPlacer } from './CallPlacer';

/** A later call or text starts a new incident, so that its time and location are current. */
const INCIDENT_REUSE_WINDOW_MS = 10 * MINUTE_MS;

/** The driver's own call or text for help, recorded as a `manual` incident. */
export class EmergencyCaller {
  constructor(
    private readonly context: RuntimeContext,
    private readonly callPlacer: CallPlacer,
    private readonly countdown: CrashCountdown,
    private readonly testAlert: TestAlert,
  ) {}

  callEmergency(): void {
    const { appStore, incidents } = this.context;
    refreshRegionAndLock(this.context);
    this.testAlert.endTest();
    const incidentId = this.reuseOrCreateIncident(
      selectPresentedIncident(incidents.listIncidents()),
    );
    const { callNumber } = selectEmergencyNumbers(appStore.getState());
    this.callPlacer.callRecipient(incidentId, {
      role: 'emergency',
      number: callNumber,
      name: null,
    });
    this.countdown.dispatchAlert();
  }

  sendManualAlert(presentedIncidentId: string, role: Recipient['role']): void {
    const { appStore, clock, incidents } = this.context;
    const incidentId = this.reuseOrCreateIncident(
      incidents.findIncident(presentedIncidentId) ?? null,
    );
    const recipients = selectCrashRecipients(appStore.getState()).filter(
      (recipient) => recipient.role === role,
    );
    incidents.updateIncident(incidentId, { deadlineAt: clock.getTime() + DISPATCH_DEADLINE_MS });
    enqueueInitialMessages(this.context, incidentId, 'manual_alert', recipients);
  }

  private reuseOrCreateIncident(presented: IncidentRecord | null): string {
    const { adapters, clock, incidents } = this.context;
    const now = clock.getTime();
    if (presented?.type === 'manual') {
      const isRecent = now - presented.appReceivedAt < INCIDENT_REUSE_WINDOW_MS;
      if (isRecent && !isEndedByDriver(presented)) return presented.id;
      incidents.updateIncident(presented.id, { isDismissed: true });
    }
    const incident = createIncident(adapters.random.createId(), 'manual', now);
    incidents.addIncident(incident);
    return incident.id;
  }
}
