import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateDatabaseQueries } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import { reportError } from '@/services/crashReporting';

import { selectStoredPosition } from './playbackRules';
import { createPlayerRepository } from './playerRepository';
import type { PlayerState, PlayerStore } from './playerState';

const SAVE_INTERVAL_MS = 5_000;

/** Returns a value that changes whenever the position is worth a write. */
function getSaveKey(state: PlayerState): string {
  const { segmentIndex, positionMs } = selectStoredPosition(state);
  const positionKey = state.isPlaying ? Math.floor(positionMs / SAVE_INTERVAL_MS) : positionMs;
  return [segmentIndex, positionKey, state.durationMs].join();
}

/** Stores the position as it changes, since the system can end the app without an unmount. */
export function useResumePosition(store: PlayerStore, materialId: string): void {
  const queryClient = useQueryClient();
  const repository = useRepository(createPlayerRepository);

  useEffect(() => {
    function savePosition() {
      const state = store.getState();
      const position = { ...selectStoredPosition(state), durationMs: state.durationMs };
      return repository.saveResumePosition(materialId, position).catch(reportError);
    }

    void savePosition();
    const unsubscribe = store.subscribe((state, previousState) => {
      if (getSaveKey(state) !== getSaveKey(previousState)) void savePosition();
    });
    return () => {
      unsubscribe();
      // Only this last write refreshes queries: each refresh during playback would cost a render.
      void savePosition().then(() => invalidateDatabaseQueries(queryClient));
    };
  }, [store, materialId, repository, queryClient]);
}
