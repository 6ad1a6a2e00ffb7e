import type { Contact } from '../domain/contact';
import { INSERTION_ORDER, type Database } from './database';
import { contacts } from './schema';

export class ContactRepository {
  constructor(private readonly database: Database) {}

  listContacts(): Contact[] {
    return this.database.select().from(contacts).orderBy(INSERTION_ORDER).all();
  }

  replaceContacts(rows: readonly Contact[]): void {
    this.database.transaction((transaction) => {
      transaction.delete(contacts).run();
      for (const row of rows) transaction.insert(contacts).values(row).run();
    });
  }
}
