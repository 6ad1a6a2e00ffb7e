import type { Connectivity } from '../../src/interfaces/Connectivity';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import type { FakeEnvironment } from './FakeEnvironment';

export class FakeConnectivity implements Connectivity {
  private hasConnection = true;
  private readonly changes = new Emitter<boolean>();

  constructor(private readonly environment: FakeEnvironment) {}

  observeOnline(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.hasConnection);
    return this.environment.trackSubscription(this.changes.addListener(listener));
  }

  isOnline(): boolean {
    return this.hasConnection;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.hasConnection) return;
    this.hasConnection = isOnline;
    this.changes.emitValue(isOnline);
  }
}
