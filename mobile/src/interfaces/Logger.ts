export interface Logger {
  /** Records a failure that the app continues after. `operation` holds no personal data. */
  logFailure(operation: string, error: unknown): void;
}
