import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in the Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds the bytes of media files. Owners, sizes and content types are in PostgreSQL. */
export interface MediaStore {
  /** Rejects with the error of `chunks` if it throws. A failed write must be followed by delete. */
  write: (key: string, chunks: AsyncIterable<Buffer>) => Promise<void>;
  /** Resolves to undefined if the store has no file for `key`. */
  read: (key: string, range?: ByteRange) => Promise<Readable | undefined>;
  /** Removes a complete or a partly written file. An unknown key is not an error. */
  delete: (key: string) => Promise<void>;
}
