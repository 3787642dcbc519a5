import { readPreference } from '@/database/preferences';
import { useDatabaseQuery } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';
import { useRepository } from '@/features/directions/activeDirection';
import { findMediaUri } from '@/features/storage/findMediaUri';
import { useServices } from '@/services/services';

import { PLAYER_PREFERENCES, type PlayerPreferences } from './playerPreferences';
import { createPlayerRepository, type MaterialOverview } from './playerRepository';

export interface PlayerContent extends MaterialOverview {
  /** Null unless the file is on this phone. */
  mediaUri: string | null;
  imageUri: string | null;
  preferences: PlayerPreferences;
}

/** Reads all that the player needs except its lines. The data is null for a deleted material. */
export function usePlayerContent(materialId: string) {
  const { fileStore } = useServices();
  const { database } = useAccount().scope;
  const repository = useRepository(createPlayerRepository);

  async function readContent(): Promise<PlayerContent | null> {
    const overview = await repository.findOverview(materialId);
    if (!overview) return null;
    const uri = await findMediaUri(fileStore, overview.material);
    const isImage = overview.material.type === 'image';
    return {
      ...overview,
      mediaUri: isImage ? null : uri,
      imageUri: isImage ? uri : null,
      preferences: await readPreference(database, PLAYER_PREFERENCES),
    };
  }

  // A cached result would open the player at an outdated position.
  return useDatabaseQuery(['playerContent', materialId], readContent, { gcTime: 0 });
}
