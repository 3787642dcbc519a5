import type { TimeRange } from '@/features/audio/clips';
import type { ExclusiveAudio } from '@/features/audio/exclusiveAudio';
import type { PlaybackResult } from '@/features/audio/playMedia';
import type { MediaPlayer } from '@/services/media/mediaPlayer';

import {
  advanceLoopMarks,
  isPastFileEnd,
  locateLine,
  locateResumePosition,
  locateStep,
  locateTime,
  type PlaybackPosition,
  selectShadowRange,
} from './playbackRules';
import {
  type PlaybackContext,
  type PlaybackTask,
  playMediaContinuously,
  playShadowOriginal,
  speakContinuously,
  speakCurrentLine,
} from './playbackTasks';
import type { PlayerState } from './playerState';

interface PlayerDependencies extends PlaybackContext, ExclusiveAudio {
  onError: (error: unknown) => void;
}

export type PlayerController = ReturnType<typeof createPlayerController>;

/** The player's actions, which are the same for speech, audio and video. */
export function createPlayerController(dependencies: PlayerDependencies) {
  const { store, runAudioTask, stopAudioTask, onError } = dependencies;
  const { getState, setState } = store;

  function runTask(task: PlaybackTask): Promise<PlaybackResult> {
    return runAudioTask(async (signal) => {
      function markPaused() {
        setState({ isPlaying: false });
      }

      setState({ isPlaying: true });
      signal.addEventListener('abort', markPaused);
      try {
        return await task(dependencies, signal);
      } catch (error) {
        onError(error);
        return 'unavailable';
      } finally {
        signal.removeEventListener('abort', markPaused);
        if (!signal.aborted) markPaused();
      }
    });
  }

  function startPlayback() {
    const { mode, isShadowing } = getState();
    const continuousTask = mode === 'speech' ? speakContinuously : playMediaContinuously;
    void runTask(isShadowing ? playShadowOriginal : continuousTask);
  }

  function moveTo(position: PlaybackPosition, shouldPlay: boolean) {
    stopAudioTask();
    setState({ ...position, isLineSpoken: false });
    if (shouldPlay) startPlayback();
    else getState().media?.seekTo(position.positionMs).catch(onError);
  }

  function scrollToCurrentLine() {
    setState((state) => ({ scrollRequestCount: state.scrollRequestCount + 1 }));
  }

  function seekWithControl(position: PlaybackPosition) {
    const { isPlaying, isShadowing } = getState();
    moveTo(position, isPlaying || isShadowing);
    scrollToCurrentLine();
  }

  return {
    store,
    scrollToCurrentLine,
    pausePlayback: stopAudioTask,

    togglePlayback() {
      if (getState().isPlaying) return stopAudioTask();
      startPlayback();
      scrollToCurrentLine();
    },

    playLine(segmentIndex: number) {
      const state = getState();
      const position = locateLine(state, segmentIndex);
      if (state.mode !== 'untimed' && !isPastFileEnd(state, position.positionMs))
        return moveTo(position, true);
      // The line has no position in the media, so speech reads it.
      setState({ segmentIndex });
      void runTask(speakCurrentLine);
    },

    pauseAtLine: (segmentIndex: number) => moveTo(locateLine(getState(), segmentIndex), false),
    seekToLine: (segmentIndex: number) => seekWithControl(locateLine(getState(), segmentIndex)),
    seekToTime: (positionMs: number) => seekWithControl(locateTime(getState(), positionMs)),
    seekByStep: (step: 1 | -1) => seekWithControl(locateStep(getState(), step)),

    toggleLoop() {
      setState((state) =>
        state.mode === 'untimed'
          ? { loopMarks: advanceLoopMarks(state) }
          : { isLooping: !state.isLooping },
      );
    },

    toggleListening() {
      setState((state) => ({ isListening: !state.isListening, revealedIndexes: [] }));
      scrollToCurrentLine();
    },

    revealLine(segmentIndex: number) {
      setState((state) => ({ revealedIndexes: [...state.revealedIndexes, segmentIndex] }));
    },

    startShadowing() {
      const state = getState();
      setState({
        isShadowing: true,
        shadowRange: state.mode === 'untimed' ? selectShadowRange(state) : null,
      });
      startPlayback();
    },

    stopShadowing() {
      stopAudioTask();
      setState({ isShadowing: false, shadowRange: null });
    },

    playOriginal: () => runTask(playShadowOriginal),

    applySettings(settings: Pick<PlayerState, 'rate' | 'pausesAfterLine' | 'subtitleOffsetMs'>) {
      const isOffsetChanged = settings.subtitleOffsetMs !== getState().subtitleOffsetMs;
      setState(settings);
      const state = getState();
      state.media?.setRate(settings.rate);
      if (isOffsetChanged && state.media && !state.isLooping)
        setState(locateTime(state, state.positionMs));
    },

    /** Rejects if the file cannot be played. */
    async attachMedia(media: MediaPlayer, cues: TimeRange[]) {
      setState({ media, cues });
      setState(locateResumePosition);
      scrollToCurrentLine();
      const durationMs = await media.waitUntilLoaded();
      if (getState().media !== media) return;
      setState({ durationMs });
      const { rate, isPlaying, positionMs } = getState();
      media.setRate(rate);
      if (!isPlaying) media.seekTo(positionMs).catch(onError);
    },

    detachMedia() {
      stopAudioTask();
      setState({ media: null });
    },
  };
}
