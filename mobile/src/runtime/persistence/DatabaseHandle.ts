import type { SqliteClient } from '../../interfaces/SqliteClient';
import { openRepositories, type Repositories } from '../../storage/Repositories';

/** Opens the database once, and tracks whether memory reflects its content. */
export class DatabaseHandle {
  /** Null until the stored data is in memory. A write before that could overwrite unread data. */
  writable: Repositories | null = null;
  private opening: Promise<Repositories> | null = null;

  constructor(private readonly openClient: () => Promise<SqliteClient>) {}

  /** A call after a failure opens the database again. */
  openDatabase(): Promise<Repositories> {
    this.opening ??= this.openClient()
      .then(openRepositories)
      .catch((error: unknown) => {
        this.opening = null;
        throw error;
      });
    return this.opening;
  }
}
