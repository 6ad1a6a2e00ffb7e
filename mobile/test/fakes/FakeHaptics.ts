import type { Haptics } from '../../src/interfaces/ScreenServices';

export class FakeHaptics implements Haptics {
  readonly history: string[] = [];

  playFeedback(kind: string): void {
    this.history.push(kind);
  }
}
