export interface SmsComposer {
  /** Resolves once the prefilled composer is opening, and rejects when it cannot open. */
  openComposer(to: string, text: string): Promise<void>;
}
