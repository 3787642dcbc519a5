import type { Language } from '@phrasefinch/contract/languages';
import { MAX_MEDIA_BYTES } from '@phrasefinch/contract/limits';

import type { FileKind, PickedFile } from '@/services/filePicker';
import type { FileStore } from '@/services/fileStore';
import type { ParsedSubtitles } from '@/text/subtitles/cues';
import { MAX_SUBTITLE_BYTES, readSubtitleFile } from '@/text/subtitles/readSubtitleFile';

import type { MediaSource } from './importMaterial';
import { getFileExtension } from './materialRules';

export type Refusal = 'subtitlesTooLarge' | 'noTimedLines' | 'mediaTooLarge' | 'unplayable';

export type PickResult<Value> = { value: Value } | { refusal: Refusal };

export type MediaKind = Exclude<FileKind, 'any'>;

export interface PickedSubtitles extends ParsedSubtitles {
  name: string;
}

export interface PickedMedia extends MediaSource {
  name: string;
  type: 'audio' | 'video';
  sizeBytes: number | null;
  durationMs: number;
}

export async function readPickedSubtitles(
  fileStore: FileStore,
  file: PickedFile,
  language: Language,
): Promise<PickResult<PickedSubtitles>> {
  if ((file.sizeBytes ?? 0) > MAX_SUBTITLE_BYTES) return { refusal: 'subtitlesTooLarge' };
  // The picker accepts any file, and one of unknown size could be a whole film.
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of fileStore.readChunks(file.uri)) {
    byteCount += chunk.length;
    if (byteCount > MAX_SUBTITLE_BYTES) return { refusal: 'subtitlesTooLarge' };
    chunks.push(chunk);
  }
  const subtitles = readSubtitleFile(concatenateChunks(chunks, byteCount), language);
  if (subtitles.cues.length === 0) return { refusal: 'noTimedLines' };
  return { value: { ...subtitles, name: file.name } };
}

function concatenateChunks(chunks: Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function inspectPickedMedia(
  fileStore: FileStore,
  file: PickedFile,
  kind: MediaKind,
): Promise<PickResult<PickedMedia>> {
  if ((file.sizeBytes ?? 0) > MAX_MEDIA_BYTES) return { refusal: 'mediaTooLarge' };
  const info = await fileStore.probeMedia(file.uri);
  if (!info) return { refusal: 'unplayable' };
  // An audio file's cover art can count as a video track.
  const isVideo = info.hasVideo && kind !== 'audio' && !file.mimeType?.startsWith('audio/');
  return {
    value: {
      ...file,
      type: isVideo ? 'video' : 'audio',
      fileExtension: getFileExtension(file.name),
      durationMs: info.durationMs,
      thumbnailUri: isVideo ? info.thumbnailUri : null,
    },
  };
}
