import { z } from 'zod';

import { pairedDeviceSchema } from '../domain/device';
import { storedProfileSchema } from '../domain/profile';
import type { SecureStore } from '../interfaces/SecureStore';

const secretsSchema = z.object({
  token: z.string().nullable(),
  profile: storedProfileSchema.nullable(),
  /** A copy of the database's record, so that monitoring starts when only one store is readable. */
  device: pairedDeviceSchema.nullable(),
  /** Tokens of erased installations whose `DELETE /me` has not succeeded yet. */
  retiredTokens: z.array(z.string()).nullable(),
  /** Set while "Delete all my data" has yet to erase the database. */
  isErasurePending: z.literal(true).nullable(),
});

export type Secrets = z.infer<typeof secretsSchema>;

export class SecretRepository {
  constructor(private readonly secureStore: SecureStore) {}

  async readSecrets(): Promise<Secrets> {
    const keys = secretsSchema.keyof().options;
    const entries = await Promise.all(keys.map(async (key) => [key, await this.readJson(key)]));
    return secretsSchema.parse(Object.fromEntries(entries));
  }

  saveSecret<Key extends keyof Secrets>(key: Key, value: Secrets[Key]): Promise<void> {
    return value === null
      ? this.secureStore.deleteItem(key)
      : this.secureStore.setItem(key, JSON.stringify(value));
  }

  /** Deletes the profile and device, retires the token, and returns every retired token. */
  async eraseSecrets(): Promise<string[]> {
    await Promise.all([this.saveSecret('profile', null), this.saveSecret('device', null)]);
    const secrets = await this.readSecrets();
    if (secrets.token === null) return secrets.retiredTokens ?? [];

    const retiredTokens = [...(secrets.retiredTokens ?? []), secrets.token];
    await this.saveSecret('retiredTokens', retiredTokens);
    await this.saveSecret('token', null);
    return retiredTokens;
  }

  async removeRetiredToken(token: string): Promise<void> {
    const { retiredTokens } = await this.readSecrets();
    const remainingTokens = (retiredTokens ?? []).filter((retiredToken) => retiredToken !== token);
    await this.saveSecret('retiredTokens', remainingTokens.length > 0 ? remainingTokens : null);
  }

  private async readJson(key: keyof Secrets): Promise<unknown> {
    return JSON.parse((await this.secureStore.getItem(key)) ?? 'null');
  }
}
