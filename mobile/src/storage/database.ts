import { sql } from 'drizzle-orm';
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqliteClient, SqliteStatement } from '../interfaces/SqliteClient';
import migrationBundle from './migrations/bundle.json';

export type Database = ExpoSQLiteDatabase;

export const INSERTION_ORDER = sql<number>`rowid`;

/** Drizzle's driver prepares a statement for every query and never finalizes one. */
function cacheStatements(client: SqliteClient): Pick<SqliteClient, 'prepareSync'> {
  const statements = new Map<string, SqliteStatement>();
  return {
    prepareSync(query) {
      const statement = statements.get(query) ?? client.prepareSync(query);
      statements.set(query, statement);
      return statement;
    },
  };
}

export async function migrateDatabase(client: SqliteClient): Promise<Database> {
  // `secure_delete` overwrites deleted rows, which would otherwise stay readable in the file.
  client.execSync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  const database = drizzle(cacheStatements(client) as Parameters<typeof drizzle>[0]);
  await migrate(database, migrationBundle);
  return database;
}
