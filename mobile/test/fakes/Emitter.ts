import type { Unsubscribe } from '../../src/interfaces/Unsubscribe';

export class Emitter<Value = void> {
  private subscriptions: { listener: (value: Value) => void }[] = [];

  addListener(listener: (value: Value) => void): Unsubscribe {
    const subscription = { listener };
    this.subscriptions = [...this.subscriptions, subscription];
    return () => {
      this.subscriptions = this.subscriptions.filter((other) => other !== subscription);
    };
  }

  hasListeners(): boolean {
    return this.subscriptions.length > 0;
  }

  emitValue(value: Value): void {
    for (const subscription of this.subscriptions) {
      if (this.subscriptions.includes(subscription)) subscription.listener(value);
    }
  }
}
