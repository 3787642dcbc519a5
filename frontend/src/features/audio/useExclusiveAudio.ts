import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** The playback or recording in progress, of which the whole app has one at most. */
let activeController: AbortController | undefined;

export interface ExclusiveAudio {
  /** Aborts any other audio task in the app, then runs `task`, which must end when its signal aborts. */
  runAudioTask: <Result>(task: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;
  /** Aborts this owner's task, and no other. */
  stopAudioTask: () => void;
}

function createExclusiveAudio(): ExclusiveAudio {
  let ownController: AbortController | undefined;
  return {
    async runAudioTask(task) {
      activeController?.abort();
      const controller = new AbortController();
      activeController = controller;
      ownController = controller;
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') controller.abort();
      });
      try {
        return await task(controller.signal);
      } finally {
        subscription.remove();
      }
    },
    stopAudioTask: () => ownController?.abort(),
  };
}

/** Its tasks also stop when the screen is left and when the app leaves the foreground. */
export function useExclusiveAudio(): ExclusiveAudio {
  const [exclusiveAudio] = useState(createExclusiveAudio);
  useFocusEffect(useCallback(() => exclusiveAudio.stopAudioTask, [exclusiveAudio]));
  return exclusiveAudio;
}
