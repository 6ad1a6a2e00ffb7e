import type { CallMode } from '../../src/domain/delivery';
import type { Dialer } from '../../src/interfaces/Dialer';
import type { FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';
import type { CallRecord } from './phoneEvent';

export class FakeDialer implements Dialer {
  /** False is a phone that cannot place calls. */
  isAvailable = true;
  readonly calls: CallRecord[] = [];

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {}

  canPlaceDirectCall(): boolean {
    return this.system.isGranted('call');
  }

  async placeCall(number: string): Promise<void> {
    if (!this.canPlaceDirectCall()) throw new Error('CALL_PHONE is not granted');
    this.startCall(number, 'direct');
  }

  async openDialer(number: string): Promise<void> {
    if (!this.system.isInForeground()) throw new Error('dialer cannot open from the background');
    this.startCall(number, 'dialer');
  }

  private startCall(to: string, mode: CallMode): void {
    if (!this.isAvailable) throw new Error('telephony is unavailable');
    const call = { atMs: this.environment.clock.getElapsedMs(), to, mode };
    this.calls.push(call);
    this.environment.events.emitValue({ type: 'call_started', call });
  }
}
