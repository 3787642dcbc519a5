import type { AccountDatabase } from './accountDatabase';
import type { Direction } from './schema/directions';

/** What a repository of a whole account is created from. */
export interface AccountScope {
  accountId: string;
  database: AccountDatabase;
  /** Returns epoch milliseconds, the unit of every time column. */
  getNow: () => number;
}

/** What a repository of one direction is created from, so that no query can omit the direction. */
export interface DirectionScope extends AccountScope {
  direction: Direction;
}
