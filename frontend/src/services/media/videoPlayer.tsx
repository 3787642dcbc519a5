import { createVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import { convertToMilliseconds, type MediaPlayer } from './mediaPlayer';

export function openVideo(uri: string): MediaPlayer {
  const player = createVideoPlayer({ uri });
  player.preservesPitch = true;
  let hasEnded = false;
  let playbackRate = 1;

  player.addListener('playToEnd', () => {
    hasEnded = true;
  });
  const durationPromise = new Promise<number>((resolve, reject) => {
    if (player.status === 'readyToPlay') resolve(convertToMilliseconds(player.duration));
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve(convertToMilliseconds(player.duration));
      if (status === 'error') reject(new Error(error?.message));
    });
  });

  return {
    waitUntilLoaded: () => durationPromise,
    getStatus: () => ({
      positionMs: convertToMilliseconds(player.currentTime),
      isPaused: !player.playing && player.status !== 'loading',
      hasEnded,
    }),
    play() {
      player.playbackRate = playbackRate;
      player.play();
    },
    pause: () => player.pause(),
    async seekTo(positionMs) {
      player.currentTime = positionMs / 1000;
      hasEnded = false;
    },
    setRate(rate) {
      playbackRate = rate;
      // On iOS, assigning a rate also starts a paused player.
      if (player.playing) player.playbackRate = rate;
    },
    release() {
      player.removeAllListeners('playToEnd');
      player.removeAllListeners('statusChange');
      player.release();
    },
    videoView: (
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        playsInline
        // The default SurfaceView on Android does not move with screen transitions.
        surfaceType="textureView"
        style={styles.video}
      />
    ),
  };
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
