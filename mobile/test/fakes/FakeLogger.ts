import type { Logger } from '../../src/interfaces/Logger';

export class FakeLogger implements Logger {
  readonly failures: { operation: string; error: unknown }[] = [];

  logFailure(operation: string, error: unknown): void {
    this.failures.push({ operation, error });
  }
}
