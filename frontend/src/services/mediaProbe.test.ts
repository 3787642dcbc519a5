import { EventEmitter } from 'node:events';

import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { probeMedia } from './mediaProbe';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

function startProbe() {
  const player = Object.assign(new EventEmitter(), {
    status: 'loading',
    duration: 228.4,
    generateThumbnailsAsync: () => Promise.reject(new Error('No frame')),
    release: jest.fn(),
  });
  // The fake has only the members that the probe uses.
  jest.mocked(createVideoPlayer).mockReturnValue(player as unknown as VideoPlayer);
  return {
    player,
    result: probeMedia('file:///picked'),
    loadSource: (videoTrackCount: number) =>
      player.emit('sourceLoad', { availableVideoTracks: Array(videoTrackCount).fill({}) }),
    setStatus: (status: string) => Object.assign(player, { status }).emit('statusChange'),
  };
}

afterEach(() => jest.useRealTimers());

describe('probeMedia', () => {
  it('reports audio when the player is ready before its tracks are known', async () => {
    const { result, loadSource, setStatus } = startProbe();
    setStatus('readyToPlay');
    loadSource(0);
    expect(await result).toEqual({ durationMs: 228_400, hasVideo: false, thumbnailUri: null });
  });

  it('accepts a video whose thumbnail fails', async () => {
    const { result, loadSource, setStatus } = startProbe();
    loadSource(1);
    setStatus('readyToPlay');
    expect(await result).toEqual({ durationMs: 228_400, hasVideo: true, thumbnailUri: null });
  });

  it('refuses a file whose tracks load but cannot be decoded', async () => {
    const { result, loadSource, setStatus } = startProbe();
    loadSource(1);
    setStatus('error');
    expect(await result).toBeNull();
  });

  it('releases a player that never loads', async () => {
    jest.useFakeTimers();
    const { player, result } = startProbe();
    jest.advanceTimersByTime(20_000);
    expect(await result).toBeNull();
    expect(player.release).toHaveBeenCalledTimes(1);
  });
});
