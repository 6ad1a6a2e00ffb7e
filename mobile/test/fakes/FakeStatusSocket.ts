import type { SmsStatusChange, StatusSocket } from '../../src/interfaces/StatusSocket';
import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';
import { Emitter } from './Emitter';
import type { FakeEnvironment } from './FakeEnvironment';

/** Silent until a test calls `sendStatus`, because delivery must work without the socket. */
export class FakeStatusSocket implements StatusSocket {
  /** The token of the latest connection. */
  token: string | null = null;
  private readonly changes = new Emitter<SmsStatusChange>();

  constructor(private readonly environment: FakeEnvironment) {}

  connect(token: string, listener: (change: SmsStatusChange) => void): Unsubscribe {
    this.token = token;
    return this.environment.trackSubscription(this.changes.addListener(listener));
  }

  isConnected(): boolean {
    return this.changes.hasListeners();
  }

  sendStatus(change: SmsStatusChange): void {
    this.changes.emitValue(change);
  }
}
