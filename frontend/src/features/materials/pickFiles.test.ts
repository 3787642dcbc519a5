import { createFakeFileStore } from '@/testing/fakeFileStore';

import { inspectPickedMedia, readPickedSubtitles } from './pickFiles';

const fileStore = createFakeFileStore();

describe('readPickedSubtitles', () => {
  it('reads a file that spans several chunks', async () => {
    const text = '長い台詞です。'.repeat(80);
    const file = fileStore.addExternalFile('a.srt', `1\n00:00:01,000 --> 00:00:02,000\n${text}\n`);
    expect(await readPickedSubtitles(fileStore, file, 'ja')).toMatchObject({
      value: { name: 'a.srt', cues: [{ text, startMs: 1_000, endMs: 2_000 }] },
    });
  });

  it('refuses a file without a cue', async () => {
    const file = fileStore.addExternalFile('notes.srt', 'Just notes');
    expect(await readPickedSubtitles(fileStore, file, 'en')).toEqual({ refusal: 'noTimedLines' });
  });

  it('refuses a file over 5 MB without reading it', async () => {
    const file = { uri: 'content://absent', name: 'a.srt', sizeBytes: 5_000_001, mimeType: null };
    expect(await readPickedSubtitles(fileStore, file, 'en')).toEqual({
      refusal: 'subtitlesTooLarge',
    });
  });

  it('stops at 5 MB in a file of unknown size', async () => {
    const file = fileStore.addExternalFile('film.mkv', new Uint8Array(5_000_001));
    expect(await readPickedSubtitles(fileStore, { ...file, sizeBytes: null }, 'en')).toEqual({
      refusal: 'subtitlesTooLarge',
    });
  });
});

describe('inspectPickedMedia', () => {
  const video = fileStore.addExternalFile('film.mp4');

  it('accepts exactly 500 MB', async () => {
    expect(
      await inspectPickedMedia(fileStore, { ...video, sizeBytes: 500_000_000 }, 'video'),
    ).toMatchObject({ value: { type: 'video', fileExtension: 'mp4', durationMs: 228_000 } });
  });

  it('refuses one byte more', async () => {
    expect(
      await inspectPickedMedia(fileStore, { ...video, sizeBytes: 500_000_001 }, 'video'),
    ).toEqual({ refusal: 'mediaTooLarge' });
  });

  it('refuses a file that the phone cannot play', async () => {
    const file = fileStore.addExternalFile('film.rm');
    expect(await inspectPickedMedia(fileStore, file, 'video')).toEqual({ refusal: 'unplayable' });
  });

  it('treats a file without a video track as audio', async () => {
    const file = fileStore.addExternalFile('talk.mp3');
    expect(await inspectPickedMedia(fileStore, file, 'media')).toMatchObject({
      value: { type: 'audio' },
    });
  });
});
