export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteStatement {
  executeSync(params: SqliteValue[]): {
    changes: number;
    lastInsertRowId: number;
    getAllSync(): unknown[];
    getFirstSync(): unknown;
  };
  executeForRawResultSync(params: SqliteValue[]): { getAllSync(): unknown[] };
}

/** The part of expo-sqlite's database that Drizzle's driver uses. A statement can run many times. */
export interface SqliteClient {
  prepareSync(sql: string): SqliteStatement;
  execSync(sql: string): void;
}
