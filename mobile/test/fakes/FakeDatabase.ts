import type { Database, SqlJsStatic, Statement } from 'sql.js';

import type { SqliteClient, SqliteStatement, SqliteValue } from '../../src/interfaces/SqliteClient';
import type { FakeEnvironment } from './FakeEnvironment';

/** sql.js reopens its connection during an export, which resets these. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

/** The phone's database file, on sql.js. */
export class FakeDatabase {
  /** When false, opening and every statement throw. */
  isAvailable = true;
  openDelayMs = 0;
  private writeCount = 0;
  private database: Database | null = null;
  /** Shared by SQL text, because Drizzle never finalizes a statement and WASM has no collector. */
  private readonly statements = new Map<string, Statement>();
  private connectionId = 0;

  constructor(
    private readonly environment: FakeEnvironment,
    private readonly sqlJs: SqlJsStatic,
    private readonly initialBytes?: Uint8Array | null,
  ) {}

  async openClient(): Promise<SqliteClient> {
    const { connectionId } = this;
    await this.environment.delayResponse(this.openDelayMs);
    this.assertUsable(connectionId);
    return {
      prepareSync: (sql) => this.createStatement(connectionId, sql),
      execSync: (sql) => {
        this.assertUsable(connectionId);
        this.getDatabase().run(sql);
        this.recordWrite();
      },
    };
  }

  /** Reads rows for an assertion, also while the database is unavailable to the app. */
  queryRows(sql: string, params: SqliteValue[] = []): Record<string, SqliteValue>[] {
    return this.readRows(sql, params, (statement) => statement.getAsObject());
  }

  /** Open clients and their statements stay usable. */
  exportBytes(): Uint8Array {
    const pragmaStatements = CONNECTION_PRAGMAS.map(
      (name) => `PRAGMA ${name} = ${this.queryRows(`PRAGMA ${name}`)[0]?.[name]};`,
    );
    this.statements.clear();
    const bytes = this.getDatabase().export();
    this.getDatabase().run(pragmaStatements.join(''));
    return bytes;
  }

  /** Every client opened so far throws from now on. */
  closeClients(): void {
    this.connectionId += 1;
  }

  /** Discards the data and frees its WASM memory. */
  deleteFile(): void {
    this.closeClients();
    this.statements.clear();
    this.database?.close();
    this.database = null;
  }

  private getDatabase(): Database {
    this.database ??= new this.sqlJs.Database(this.initialBytes);
    return this.database;
  }

  private assertUsable(connectionId: number): void {
    if (connectionId !== this.connectionId) throw new Error('database connection is closed');
    if (!this.isAvailable) throw new Error('SQLITE_IOERR: disk I/O error');
  }

  private createStatement(connectionId: number, sql: string): SqliteStatement {
    this.assertUsable(connectionId);
    const isWrite = !/^\s*select\b/i.test(sql);
    const executeQuery = <Row>(params: SqliteValue[], readRow: (row: Statement) => Row): Row[] => {
      this.assertUsable(connectionId);
      if (isWrite) this.recordWrite();
      return this.readRows(sql, params, readRow);
    };
    return {
      executeSync: (params) => {
        const rows = executeQuery(params, (statement) => statement.getAsObject());
        return {
          changes: this.getDatabase().getRowsModified(),
          lastInsertRowId: Number(this.queryRows('SELECT last_insert_rowid() AS id')[0]?.id),
          getAllSync: () => rows,
          getFirstSync: () => rows[0] ?? null,
        };
      },
      executeForRawResultSync: (params) => {
        const rows = executeQuery(params, (statement) => statement.get());
        return { getAllSync: () => rows };
      },
    };
  }

  private readRows<Row>(
    sql: string,
    params: SqliteValue[],
    readRow: (row: Statement) => Row,
  ): Row[] {
    const statement = this.statements.get(sql) ?? this.getDatabase().prepare(sql);
    this.statements.set(sql, statement);
    try {
      statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      return rows;
    } finally {
      statement.reset();
    }
  }

  /** Emits one event after the current transaction, which an export would roll back. */
  private recordWrite(): void {
    this.writeCount += 1;
    const { writeCount } = this;
    void Promise.resolve().then(() => {
      if (writeCount !== this.writeCount) return;
      this.environment.events.emitValue({ type: 'storage_written' });
    });
  }
}
