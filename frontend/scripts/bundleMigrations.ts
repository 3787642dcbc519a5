// The phone cannot read the generated .sql files, so their statements are bundled as JSON.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = path.join(__dirname, '../src/database/migrations');
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory });
const statementLists = migrations.map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

writeFileSync(
  path.join(migrationsDirectory, 'statements.json'),
  `${JSON.stringify(statementLists, null, 2)}\n`,
);
