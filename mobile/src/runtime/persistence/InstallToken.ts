import type { RuntimeContext } from '../RuntimeContext';

/** The installation's bearer token, created on first use and held in memory. */
export class InstallToken {
  private token: string | null = null;
  private storedToken: string | null = null;
  /** True only when the secure store is known to hold no token, so that none is ever overwritten. */
  private needsSaving = false;

  constructor(private readonly context: RuntimeContext) {}

  /** Never waits for storage: while the secure store is unreadable, a temporary token is used. */
  getToken(): string {
    this.token ??= this.context.adapters.random.createToken();
    if (this.needsSaving) this.saveToken(this.token);
    return this.token;
  }

  /** Every token under which the server may hold this installation's rows. */
  listTokens(): string[] {
    return [...new Set([this.token, this.storedToken])].filter((token) => token !== null);
  }

  /** A temporary token stays in use until the process ends, because it is in the idempotency key. */
  restoreToken(storedToken: string | null): void {
    this.storedToken = storedToken;
    this.token ??= storedToken;
    this.needsSaving = storedToken === null;
  }

  discardTokens(): void {
    this.token = null;
    this.storedToken = null;
    this.needsSaving = false;
  }

  private saveToken(token: string): void {
    this.needsSaving = false;
    this.context.secrets.saveSecret('token', token).catch((error: unknown) => {
      this.context.adapters.logger.logFailure('save token', error);
      this.needsSaving = token === this.token;
    });
  }
}
