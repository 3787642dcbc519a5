import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { Queryable } from './accountDatabase';
import { preferences } from './schema/preferences';

/** A setting of one account on this phone. The feature that uses it declares it. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export async function readPreference<Value>(
  database: Queryable,
  preference: Preference<Value>,
): Promise<Value> {
  const [row] = await database
    .select()
    .from(preferences)
    .where(eq(preferences.key, preference.key));
  return preference.schema.catch(preference.defaultValue).parse(row?.value);
}

export async function writePreference<Value>(
  database: Queryable,
  { key }: Preference<Value>,
  value: NonNullable<Value>,
): Promise<void> {
  await database
    .insert(preferences)
    .values({ key, value })
    .onConflictDoUpdate({ target: preferences.key, set: { value } });
}
