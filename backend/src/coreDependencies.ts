import type { PooledDatabase } from './database/connection';

/** What every resource needs. A resource extends it with its own dependencies. */
export interface CoreDependencies {
  database: PooledDatabase;
  getNow: () => Date;
}
