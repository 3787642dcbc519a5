import { type AudioStatus, setAudioModeAsync } from 'expo-audio';

import { createDeviceAudio } from './audio';

const mockAudioPlayer = {
  addListener: jest.fn(),
  seekTo: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
};
const mockVideoPlayer = {
  addListener: jest.fn(),
  play: jest.fn(),
  playing: false,
  playbackRate: 1,
};
const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: jest.fn(),
};
const mockDeleteFile = jest.fn();

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  createAudioPlayer: () => mockAudioPlayer,
  useAudioRecorder: () => mockRecorder,
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-video', () => ({
  createVideoPlayer: () => mockVideoPlayer,
  VideoView: () => null,
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { exists: true, delete: () => mockDeleteFile(uri) };
  },
}));

const audio = createDeviceAudio();

function emitAudioStatus(status: Partial<AudioStatus>) {
  mockAudioPlayer.addListener.mock.calls[0][1](status);
}

function listRecordingModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
}

beforeEach(() => jest.resetAllMocks());

describe('audio player', () => {
  it('reports the duration in milliseconds', async () => {
    const player = audio.openAudio('radio.mp3');
    emitAudioStatus({ isLoaded: true, duration: 25.5 });
    expect(await player.waitUntilLoaded()).toBe(25_500);
  });

  it('rejects a file that cannot be decoded', async () => {
    const player = audio.openAudio('radio.ogg');
    emitAudioStatus({ error: 'Cannot Open' });
    await expect(player.waitUntilLoaded()).rejects.toThrow('Cannot Open');
  });

  it('seeks with no tolerance', async () => {
    await audio.openAudio('radio.mp3').seekTo(1_500);
    expect(mockAudioPlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
  });

  it('pauses again when the library resumes by itself', () => {
    audio.openAudio('radio.mp3');
    emitAudioStatus({ playing: true });
    expect(mockAudioPlayer.pause).toHaveBeenCalledTimes(1);
  });
});

describe('video player', () => {
  it('holds a new rate back until playback starts', () => {
    const player = audio.openVideo('film.mp4');
    player.setRate(0.5);
    const pausedRate = mockVideoPlayer.playbackRate;
    player.play();
    expect([pausedRate, mockVideoPlayer.playbackRate]).toEqual([1, 0.5]);
  });
});

describe('recorder', () => {
  const { record } = audio.useRecorder();
  const { signal } = new AbortController();

  it('reports levels until the system interrupts', async () => {
    mockRecorder.getStatus
      .mockReturnValueOnce({ isRecording: true, durationMillis: 80, metering: -12 })
      .mockReturnValue({ isRecording: false });
    const onProgress = jest.fn();
    await record(signal, onProgress);
    expect(onProgress.mock.calls).toEqual([[{ durationMs: 80, levelDb: -12 }]]);
  });

  it('resets the audio session after a failure', async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone in use'));
    await Promise.allSettled([record(signal, jest.fn())]);
    expect(listRecordingModes()).toEqual([true, false]);
  });

  it('deletes the file of a recorder that was released', async () => {
    mockRecorder.getStatus.mockImplementation(() => {
      throw new Error('The shared object was released');
    });
    await Promise.allSettled([record(signal, jest.fn())]);
    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/recording.m4a');
  });
});
