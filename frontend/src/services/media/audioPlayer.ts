import { createAudioPlayer } from 'expo-audio';

import { configureAudioSession } from './audioSession';
import { convertToMilliseconds, type MediaPlayer } from './mediaPlayer';

export function openAudio(uri: string): MediaPlayer {
  // By default iOS deactivates the session 100 ms after a pause, which cuts off any speech or
  // recording that has started since.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let isPlaybackRequested = false;
  let hasEnded = false;

  const durationPromise = new Promise<number>((resolve, reject) => {
    // A small file can load before the listener exists.
    if (player.isLoaded) resolve(convertToMilliseconds(player.duration));
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error(status.error));
      if (status.isLoaded) resolve(convertToMilliseconds(status.duration));
      if (status.didJustFinish) hasEnded = true;
      // expo-audio resumes by itself after a call or on return to the foreground.
      if (status.playing && !isPlaybackRequested) player.pause();
    });
  });
  const loadPromise = Promise.all([durationPromise, configureAudioSession('playback')]);

  return {
    waitUntilLoaded: async () => (await loadPromise)[0],
    getStatus: () => ({
      positionMs: convertToMilliseconds(player.currentTime),
      isPaused: !player.playing && !player.isBuffering,
      hasEnded,
    }),
    play() {
      isPlaybackRequested = true;
      player.play();
    },
    pause() {
      isPlaybackRequested = false;
      player.pause();
    },
    async seekTo(positionMs) {
      // The default tolerance on iOS is unlimited.
      await player.seekTo(positionMs / 1000, 0, 0);
      hasEnded = false;
    },
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    release() {
      player.removeAllListeners('playbackStatusUpdate');
      player.remove();
      player.release();
    },
    videoView: null,
  };
}
