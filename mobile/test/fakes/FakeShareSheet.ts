import type { ShareSheet } from '../../src/interfaces/ScreenServices';
import type { FakeEnvironment } from './FakeEnvironment';

export class FakeShareSheet implements ShareSheet {
  isAvailable = true;
  readonly history: { title: string; text: string }[] = [];

  constructor(private readonly environment: FakeEnvironment) {}

  async shareText(title: string, text: string): Promise<void> {
    if (!this.isAvailable) throw new Error('share sheet is unavailable');
    this.history.push({ title, text });
    this.environment.events.emitValue({ type: 'text_shared', title, text });
  }
}
