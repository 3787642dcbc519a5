import type { Audio } from '@/services/audio';
import type { MediaPlayer, MediaStatus } from '@/services/media/mediaPlayer';

const FAKE_DURATION_MS = 60_000;

/** Its position moves only by a seek, or when a test changes `status`. */
interface FakeMediaPlayer extends MediaPlayer {
  uri: string;
  status: MediaStatus;
  rate: number;
  isReleased: boolean;
}

interface FakeAudioOptions {
  durationMs?: number;
  isMicrophoneAllowed?: boolean;
  isPlayable?: boolean;
}

export interface FakeAudio extends Audio {
  players: FakeMediaPlayer[];
  /** The recordings that have not been deleted. */
  recordingUris: Set<string>;
}

export function createFakeMediaPlayer(
  uri: string,
  options: FakeAudioOptions = {},
): FakeMediaPlayer {
  const { durationMs = FAKE_DURATION_MS, isPlayable = true } = options;
  const status = { positionMs: 0, isPaused: true, hasEnded: false };
  const player: FakeMediaPlayer = {
    uri,
    status,
    rate: 1,
    isReleased: false,
    async waitUntilLoaded() {
      if (!isPlayable) throw new Error(`Cannot decode ${uri}`);
      return durationMs;
    },
    getStatus: () => ({ ...status }),
    play: () => Object.assign(status, { isPaused: false }),
    pause: () => Object.assign(status, { isPaused: true }),
    seekTo: async (positionMs) => void Object.assign(status, { positionMs, hasEnded: false }),
    setRate: (rate) => Object.assign(player, { rate }),
    release: () => Object.assign(player, { isReleased: true }),
    videoView: null,
  };
  return player;
}

export function createFakeAudio(options: FakeAudioOptions = {}): FakeAudio {
  const players: FakeMediaPlayer[] = [];
  const recordingUris = new Set<string>();
  let recordingCount = 0;

  function openPlayer(uri: string): MediaPlayer {
    const player = createFakeMediaPlayer(uri, options);
    players.push(player);
    return player;
  }

  return {
    players,
    recordingUris,
    openAudio: openPlayer,
    openVideo: openPlayer,
    requestMicrophone: async () => options.isMicrophoneAllowed ?? true,
    useRecorder: () => ({
      async record(signal, onProgress) {
        recordingCount += 1;
        const uri = `file:///cache/recording-${recordingCount}.m4a`;
        recordingUris.add(uri);
        onProgress({ durationMs: 1_200, levelDb: -20 });
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
        return uri;
      },
    }),
    deleteRecording: (uri) => recordingUris.delete(uri),
  };
}
