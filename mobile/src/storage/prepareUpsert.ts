import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

export type Upsert<Table extends SQLiteTable> = (row: Table['$inferSelect']) => void;

/** Builds the insert-or-update statement once, because building it costs more than running it. */
export function prepareUpsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  primaryKey: SQLiteColumn,
): Upsert<Table> {
  const names = Object.keys(getTableColumns(table));
  const statement = database
    .insert<SQLiteTable>(table)
    .values(Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])))
    .onConflictDoUpdate({
      target: primaryKey,
      set: Object.fromEntries(names.map((name) => [name, sql`excluded.${sql.identifier(name)}`])),
    })
    .prepare();
  return (row) => void statement.run(row);
}
