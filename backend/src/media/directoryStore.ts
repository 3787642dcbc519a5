import { mkdirSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaStore } from './mediaStore';

const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;

export function createDirectoryStore(directory: string): MediaStore {
  mkdirSync(directory, { recursive: true, mode: DIRECTORY_MODE });

  return {
    // flush: the app may delete its own copy as soon as the upload is acknowledged.
    write: (key, chunks) =>
      writeFile(path.join(directory, key), chunks, { mode: FILE_MODE, flush: true }),

    async read(key, range) {
      try {
        const file = await open(path.join(directory, key));
        return file.createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },

    delete: (key) => rm(path.join(directory, key), { force: true }),
  };
}
