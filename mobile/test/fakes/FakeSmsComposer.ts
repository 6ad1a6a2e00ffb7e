import type { SmsComposer } from '../../src/interfaces/SmsComposer';
import type { FakeEnvironment } from './FakeEnvironment';
import type { FakePhoneSystem } from './FakePhoneSystem';
import type { ComposerRecord } from './phoneEvent';

export class FakeSmsComposer implements SmsComposer {
  /** False is a phone with no messaging app. */
  isAvailable = true;
  readonly history: ComposerRecord[] = [];

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly system: FakePhoneSystem,
  ) {}

  async openComposer(to: string, text: string): Promise<void> {
    if (!this.isAvailable) throw new Error('composer is unavailable');
    if (!this.system.isInForeground()) throw new Error('composer cannot open from the background');
    const composer = { atMs: this.environment.clock.getElapsedMs(), to, text };
    this.history.push(composer);
    this.environment.events.emitValue({ type: 'composer_opened', composer });
  }
}
