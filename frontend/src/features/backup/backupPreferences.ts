import { z } from 'zod';

import type { Preference } from '@/database/preferences';

export const LAST_BACKUP_TIME: Preference<number | null> = {
  key: 'lastBackupTime',
  schema: z.number(),
  defaultValue: null,
};

const snapshotSchema = z.object({
  path: z.string(),
  createdAt: z.number(),
  /** Media files that the snapshot refers to. They stay on the phone for as long as it does. */
  mediaPaths: z.array(z.string()),
});

export type RestoreSnapshot = z.infer<typeof snapshotSchema>;

/** The backup of the data that the latest restore replaced. */
export const RESTORE_SNAPSHOT: Preference<RestoreSnapshot | null> = {
  key: 'restoreSnapshot',
  schema: snapshotSchema,
  defaultValue: null,
};
