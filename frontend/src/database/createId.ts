import { uuidv7 } from 'uuidv7';

/** Returns a time-ordered UUID, so that new rows append to the primary key index. */
export function createId(): string {
  return uuidv7();
}
