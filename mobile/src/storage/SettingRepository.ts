import { z } from 'zod';

import { alertJournalSchema, clockCheckpointSchema, EMPTY_JOURNAL } from '../domain/alertJournal';
import { pairedDeviceSchema } from '../domain/device';
import { gatewayCapabilitiesSchema } from '../domain/gatewayCapabilities';
import { DEFAULT_PREFERENCES, preferencesSchema } from '../domain/preferences';
import { INITIALLY_PASSING_CHECK_IDS, type CheckId } from '../domain/readinessCheck';
import type { Database } from './database';
import { prepareUpsert, type Upsert } from './prepareUpsert';
import { settings } from './schema';

const storedSettingsSchema = z.object({
  /** False in a new database, beside which the keychain may hold an earlier installation's data. */
  isInitialized: z.boolean().default(false),
  device: pairedDeviceSchema.nullable().default(null),
  preferences: preferencesSchema.default(DEFAULT_PREFERENCES),
  gatewayCapabilities: gatewayCapabilitiesSchema.nullable().default(null),
  passingCheckIds: z.array(z.custom<CheckId>()).default(INITIALLY_PASSING_CHECK_IDS),
  journal: alertJournalSchema.default(EMPTY_JOURNAL),
  checkpoint: clockCheckpointSchema.nullable().default(null),
});

export type StoredSettings = z.infer<typeof storedSettingsSchema>;

/** Single values, each stored as one JSON row. */
export class SettingRepository {
  private readonly upsertSetting: Upsert<typeof settings>;

  constructor(private readonly database: Database) {
    this.upsertSetting = prepareUpsert(database, settings, settings.key);
  }

  readSettings(): StoredSettings {
    const rows = this.database.select().from(settings).all();
    return storedSettingsSchema.parse(
      Object.fromEntries(rows.map(({ key, value }) => [key, value])),
    );
  }

  saveSettings(changes: Partial<StoredSettings>): void {
    for (const [key, value] of Object.entries(changes)) this.upsertSetting({ key, value });
  }
}
