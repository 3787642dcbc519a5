import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { createExclusiveAudio, type ExclusiveAudio } from './exclusiveAudio';

/** Its tasks also stop when the screen is left and when the app leaves the foreground. */
export function useExclusiveAudio(): ExclusiveAudio {
  const [exclusiveAudio] = useState(createExclusiveAudio);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') exclusiveAudio.stopAudioTask();
      });
      return () => {
        subscription.remove();
        exclusiveAudio.stopAudioTask();
      };
    }, [exclusiveAudio]),
  );
  return exclusiveAudio;
}
