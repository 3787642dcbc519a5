import { readPreference, writePreference } from '@/database/preferences';
import { useDatabaseMutation } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';

import { PLAYER_PREFERENCES, type PlayerPreferences } from './playerPreferences';

export function useUpdatePlayerPreferences(): (changes: Partial<PlayerPreferences>) => void {
  const { database } = useAccount().scope;
  return useDatabaseMutation(async (changes: Partial<PlayerPreferences>) => {
    const preferences = await readPreference(database, PLAYER_PREFERENCES);
    await writePreference(database, PLAYER_PREFERENCES, { ...preferences, ...changes });
  }).mutate;
}
