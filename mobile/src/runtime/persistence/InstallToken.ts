import type { RuntimeContext } from '../RuntimeContext';

/** The installation's bearer token, created on first use and held in memory. */
export class InstallToken {
  private token: string | null = null;
  /** True only when the secure store is known to hold no token, so that none is ever overwritten. */
  private needsSaving = false;

  constructor(private readonly context: RuntimeContext) {}

  /** Never waits for storage: while the secure store is unreadable, a temporary token is used. */
  getToken(): string {
    this.token ??= this.context.adapters.random.createToken();
    if (this.needsSaving) this.saveToken(this.token);
    return this.token;
  }

  restoreToken(storedToken: string | null): void {
    this.token = storedToken ?? this.token;
    this.needsSaving = storedToken === null;
  }

  /** Returns the token that was in use, if any. */
  discardToken(): string | null {
    const { token } = this;
    this.token = null;
    this.needsSaving = false;
    return token;
  }

  private saveToken(token: string): void {
    this.needsSaving = false;
    this.context.secrets.saveSecret('token', token).catch((error: unknown) => {
      this.context.adapters.logger.logFailure('save token', error);
      this.needsSaving = token === this.token;
    });
  }
}
