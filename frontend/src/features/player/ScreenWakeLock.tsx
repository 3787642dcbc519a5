import { useKeepAwake } from 'expo-keep-awake';
import { useStore } from 'zustand';

import type { PlayerStore } from './playerState';

/** Playback stops in the background, so the screen must not lock by itself during it. */
export function ScreenWakeLock({ store }: { store: PlayerStore }) {
  const isPlaying = useStore(store, (state) => state.isPlaying);
  return isPlaying && <ActiveWakeLock />;
}

function ActiveWakeLock() {
  // Releasing the lock fails on Android once the activity is gone, and is then not needed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
