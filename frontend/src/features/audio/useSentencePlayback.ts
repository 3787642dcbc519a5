import { useMemo, useState } from 'react';

import type { SentenceSource } from '@/features/bank/saveItem';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { findMediaUri } from '@/features/storage/findMediaUri';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

import { createClipRepository } from './clipRepository';
import { type PlaybackResult, playFile } from './playMedia';
import { speakAloud } from './speakAloud';
import { useExclusiveAudio } from './useExclusiveAudio';

/**
 * Plays in the target language, stops when the screen is left, and tells the learner about a
 * missing voice. Promises resolve when the sound has ended and never reject. The functions keep
 * their identity between renders.
 */
export function useSentencePlayback() {
  const { audio, fileStore, speech } = useServices();
  const { targetLang: language } = useDirection();
  const repository = useRepository(createClipRepository);
  const { runAudioTask, stopAudioTask } = useExclusiveAudio();
  const [activeTaskCount, setActiveTaskCount] = useState(0);

  const actions = useMemo(() => {
    async function playClip(segmentId: string, signal: AbortSignal): Promise<PlaybackResult> {
      try {
        const clip = await repository.findClip(segmentId);
        const uri = clip && (await findMediaUri(fileStore, clip));
        if (!clip || !uri) return 'unavailable';
        return await playFile(audio, uri, { range: clip.range, signal });
      } catch (error) {
        reportError(error);
        return 'unavailable';
      }
    }

    /** Plays the source clip where the media is on the phone, else speech. */
    async function playSentence({ sentence, segmentId }: SentenceSource): Promise<PlaybackResult> {
      setActiveTaskCount((count) => count + 1);
      const result = await runAudioTask(async (signal) => {
        const clipResult = segmentId === null ? 'unavailable' : await playClip(segmentId, signal);
        if (clipResult !== 'unavailable') return clipResult;
        return speakAloud(speech, { text: sentence, language, signal });
      });
      setActiveTaskCount((count) => count - 1);
      return result;
    }

    return {
      playSentence,
      speakText: (text: string) => playSentence({ sentence: text, segmentId: null }),
    };
  }, [audio, fileStore, speech, language, repository, runAudioTask]);

  return { ...actions, stopPlayback: stopAudioTask, isPlaying: activeTaskCount > 0 };
}
