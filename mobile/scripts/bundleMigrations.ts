// Packs drizzle-kit's SQL files into one JSON file, which Metro, Jest and Node can all import.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import journal from '../src/storage/migrations/meta/_journal.json';

const migrationsDirectory = join(__dirname, '../src/storage/migrations');

const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readFileSync(join(migrationsDirectory, `${tag}.sql`), 'utf8'),
  ]),
);

writeFileSync(
  join(migrationsDirectory, 'bundle.json'),
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
