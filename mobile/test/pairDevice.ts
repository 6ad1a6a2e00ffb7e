import type { Runtime } from '../src/runtime/Runtime';
import type { FakeClock } from './fakes/FakeClock';
import type { FakePhone } from './fakes/FakePhone';

export interface RunningApp {
  runtime: Runtime;
  phone: FakePhone;
  clock: Pick<FakeClock, 'advanceTime'>;
}

/** Pairs the fake phone's device as the pairing screen does. */
export async function pairDevice({ runtime, phone, clock }: RunningApp): Promise<void> {
  const { bleId, name, rssi } = phone.device;
  runtime.pairing.pairDevice({ bleId, name, rssi });
  await clock.advanceTime(0);
  const { status } = runtime.pairingStore.getState();
  if (status !== 'paired') throw new Error(`pairing status must be "paired", got "${status}"`);
  runtime.pairing.stopPairing();
}
