import { z } from 'zod';

import { type Preference, readPreference, writePreference } from '@/database/preferences';
import { useDatabaseMutation } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';

export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5];

const playerPreferencesSchema = z.object({
  rate: z.number(),
  pausesAfterLine: z.boolean(),
  showsTranslations: z.boolean(),
  isSavingHintDismissed: z.boolean(),
});

export type PlayerPreferences = z.infer<typeof playerPreferencesSchema>;

export const PLAYER_PREFERENCES: Preference<PlayerPreferences> = {
  key: 'player',
  schema: playerPreferencesSchema,
  defaultValue: {
    rate: 1,
    pausesAfterLine: false,
    showsTranslations: true,
    isSavingHintDismissed: false,
  },
};

export function useUpdatePlayerPreferences(): (changes: Partial<PlayerPreferences>) => void {
  const { database } = useAccount().scope;
  return useDatabaseMutation(async (changes: Partial<PlayerPreferences>) => {
    const preferences = await readPreference(database, PLAYER_PREFERENCES);
    await writePreference(database, PLAYER_PREFERENCES, { ...preferences, ...changes });
  }).mutate;
}
