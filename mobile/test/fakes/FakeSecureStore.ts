import type { SecureStore } from '../../src/interfaces/SecureStore';
import type { FakeEnvironment } from './FakeEnvironment';

export class FakeSecureStore implements SecureStore {
  /** When false, every method of `SecureStore` rejects. */
  isAvailable = true;
  private readonly entries: Map<string, string>;

  constructor(
    private readonly environment: FakeEnvironment,
    initialEntries: Record<string, string> = {},
  ) {
    this.entries = new Map(Object.entries(initialEntries));
  }

  async getItem(key: string): Promise<string | null> {
    this.assertAvailable();
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertAvailable();
    this.entries.set(key, value);
    this.environment.events.emitValue({ type: 'storage_written' });
  }

  async deleteItem(key: string): Promise<void> {
    this.assertAvailable();
    this.entries.delete(key);
    this.environment.events.emitValue({ type: 'storage_written' });
  }

  exportEntries(): Record<string, string> {
    return Object.fromEntries(this.entries);
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('secure store is unavailable');
  }
}
