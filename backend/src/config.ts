import { z } from 'zod';

import { aiConfigSchema } from './ai/config';
import { authConfigSchema } from './auth/config';
import { databaseConfigSchema } from './database/config';
import { httpConfigSchema } from './http/config';
import { mailConfigSchema } from './mail/config';
import { mediaConfigSchema } from './media/config';

const configSchema = httpConfigSchema
  .and(databaseConfigSchema)
  .and(mailConfigSchema)
  .and(authConfigSchema)
  .and(mediaConfigSchema)
  .and(aiConfigSchema);

export type Config = z.infer<typeof configSchema>;

/**
 * Validates the environment, where an empty variable counts as unset. The error names each invalid
 * variable without its value, which may hold a password.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
