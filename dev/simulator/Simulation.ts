import {
  createTestRuntime,
  type TestRuntime,
  type TestRuntimeOptions,
} from '../../mobile/test/createTestRuntime';
import { flushPromises } from '../../mobile/test/fakes/FakeClock';
import type { Scenario } from './scenario';
import type { ScenarioEvent } from './scenarioEvent';
import { SimulatedDriver } from './SimulatedDriver';

export type AdapterWrapper = TestRuntimeOptions['wrapAdapters'];

/** Applies scenario events to the real runtime on a fake phone. */
export class Simulation {
  private readonly driver: SimulatedDriver;

  constructor(readonly testRuntime: TestRuntime) {
    this.driver = new SimulatedDriver(testRuntime);
  }

  /** Advances to the event, and applies it before the timers that are due at the same time. */
  async runEvent(event: ScenarioEvent): Promise<void> {
    await this.testRuntime.clock.advanceUntil(event.atMs);
    this.applyEvent(event);
    await flushPromises();
  }

  runUntil(endMs: number): Promise<void> {
    const { clock } = this.testRuntime;
    return clock.advanceTime(endMs - clock.getElapsedMs());
  }

  private applyEvent(event: ScenarioEvent): void {
    const { phone, clock, startProcess } = this.testRuntime;
    switch (event.type) {
      case 'receive_packet':
        return phone.device.sendPacket(new Uint8Array(Buffer.from(event.hex, 'hex')));
      case 'set_location': {
        const address = event.address ? { street: event.address, locality: null } : null;
        return phone.location.setPosition({ ...event, address });
      }
      case 'lose_location_signal':
        return phone.location.loseSignal();
      case 'disable_location':
        return phone.location.disableLocation();
      case 'set_cellular_available':
        phone.smsSender.hasService = event.available;
        return;
      case 'set_internet_available':
        return phone.connectivity.setOnline(event.available);
      case 'set_storage_available':
        return phone.setStorageAvailable(event.available);
      case 'set_device_available':
        return phone.device.setAvailable(event.available);
      case 'set_native_sms_mode':
        return phone.smsSender.setMode(event.mode, event.to);
      case 'set_gateway_mode':
        return phone.gateway.setMode(event.mode);
      case 'set_permission':
        return phone.system.setPermission(event.name, event.granted ? 'granted' : 'denied');
      case 'kill_process':
        return phone.killProcess();
      case 'start_process':
        if (!phone.isProcessRunning()) startProcess();
        return;
      case 'expire_background_task':
        return phone.background.expireTask();
      case 'change_clock':
        return clock.changeWallTime(event.offsetMs);
      default:
        return this.driver.performAction(event);
    }
  }
}

export async function startSimulation(
  { platform, startTime, region, profile, contacts }: Scenario,
  wrapAdapters?: AdapterWrapper,
): Promise<Simulation> {
  const options = { platform, startTime, region, profile, contacts, wrapAdapters };
  return new Simulation(await createTestRuntime({ ...options, position: null }));
}
