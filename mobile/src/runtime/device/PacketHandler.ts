import {
  classifyDeviceEvent,
  decodeDeviceEvent,
  estimateEventTime,
  type DeviceEvent,
  type Heartbeat,
} from '../../domain/deviceEvent';
import { createIncident } from '../../domain/incident';
import type { Timestamp } from '../../domain/time';
import type { CrashCountdown } from '../alert/CrashCountdown';
import type { TestAlert } from '../alert/TestAlert';
import type { SosHandler } from '../calls/SosHandler';
import { refreshRegionAndLock, type RuntimeContext } from '../RuntimeContext';

/** Decodes packets, drops bad and repeated ones, and starts an incident for the rest. */
export class PacketHandler {
  private heartbeat: Heartbeat | null = null;

  constructor(
    private readonly context: RuntimeContext,
    private readonly countdown: CrashCountdown,
    private readonly sosHandler: SosHandler,
    private readonly testAlert: TestAlert,
  ) {}

  /** Returns the decoded event, or null for a dropped packet. */
  handlePacket(bleId: string, bytes: Uint8Array): DeviceEvent | null {
    const { adapters, appStore, clock, incidents } = this.context;
    const result = decodeDeviceEvent(bytes);
    if (!result.isValid) {
      adapters.logger.logFailure('decode packet', result.error);
      appStore.setState(({ droppedPacketCount }) => ({
        droppedPacketCount: droppedPacketCount + 1,
      }));
      return null;
    }

    const { event } = result;
    const { uptimeMs } = event;
    const receivedAt = clock.getTime();
    const { handledEvents } = incidents.getJournal();
    const type = classifyDeviceEvent(
      { bleId, type: event.type, uptimeMs, receivedAt },
      handledEvents,
    );
    if (type === 'heartbeat') {
      this.heartbeat = { uptimeMs, receivedAt, isFromCurrentConnection: true };
    } else if (type !== 'duplicate') {
      const incidentId = this.startIncident(type, event, receivedAt);
      incidents.updateJournal({
        handledEvents: [...handledEvents, { bleId, type, uptimeMs, receivedAt, incidentId }],
      });
      // Ending the test any earlier would unpin the clock, which could jump after `receivedAt`.
      this.testAlert.endTest();
    }
    return event;
  }

  handleDisconnect(): void {
    if (this.heartbeat) this.heartbeat = { ...this.heartbeat, isFromCurrentConnection: false };
  }

  clearHeartbeat(): void {
    this.heartbeat = null;
  }

  private startIncident(type: 'crash' | 'sos', event: DeviceEvent, receivedAt: Timestamp): string {
    refreshRegionAndLock(this.context);
    const incident = {
      ...createIncident(this.context.adapters.random.createId(), type, receivedAt),
      severity: event.severity,
      deviceEventAt: estimateEventTime(event.uptimeMs, this.heartbeat, receivedAt),
    };
    return type === 'crash'
      ? this.countdown.handleCrash(incident)
      : this.sosHandler.handlePress(incident);
  }
}
