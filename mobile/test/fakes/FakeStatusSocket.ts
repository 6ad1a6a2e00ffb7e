import type { SmsStatusChange, StatusSocket } from '../../src/interfaces/StatusSocket';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import type { FakeEnvironment } from './FakeEnvironment';

/** Silent until a test calls `sendStatus`, because delivery must work without the socket. */
export class FakeStatusSocket implements StatusSocket {
  private readonly changes = new Emitter<SmsStatusChange>();

  constructor(private readonly environment: FakeEnvironment) {}

  connect(_token: string, listener: (change: SmsStatusChange) => void): Unsubscribe {
    return this.environment.trackSubscription(this.changes.addListener(listener));
  }

  isConnected(): boolean {
    return this.changes.hasListeners();
  }

  sendStatus(change: SmsStatusChange): void {
    this.changes.emitValue(change);
  }
}
