import type { SqliteClient } from '../interfaces/SqliteClient';
import { ContactRepository } from './ContactRepository';
import { migrateDatabase, type Database } from './database';
import { IncidentRepository } from './IncidentRepository';
import * as tables from './schema';
import { SettingRepository } from './SettingRepository';

export class Repositories {
  readonly contacts: ContactRepository;
  readonly incidents: IncidentRepository;
  readonly settings: SettingRepository;

  constructor(
    private readonly client: SqliteClient,
    private readonly database: Database,
  ) {
    this.contacts = new ContactRepository(database);
    this.incidents = new IncidentRepository(database);
    this.settings = new SettingRepository(database);
  }

  runTransaction(writeRows: () => void): void {
    this.database.transaction(writeRows);
  }

  /** Removes the copies of deleted rows that the write-ahead log still holds. */
  truncateLog(): void {
    this.client.execSync('PRAGMA wal_checkpoint(TRUNCATE);');
  }

  eraseAll(): void {
    this.runTransaction(() => {
      for (const table of Object.values(tables)) this.database.delete(table).run();
    });
    this.client.execSync('VACUUM;');
    this.truncateLog();
  }
}

export async function openRepositories(client: SqliteClient): Promise<Repositories> {
  return new Repositories(client, await migrateDatabase(client));
}
