import type { DirectionScope } from '@/database/scope';
import { importMaterial } from '@/features/materials/importMaterial';

import type { FakeFileStore } from './fakeFileStore';

interface TestVideo {
  title?: string;
  content?: string | Uint8Array;
}

/** Imports a video without lines, as Add Material does, and returns its id. It is not uploaded. */
export function importTestVideo(
  scope: DirectionScope,
  fileStore: FakeFileStore,
  { title = 'The Island Bakery', content = 'video content' }: TestVideo = {},
): Promise<string> {
  const { uri } = fileStore.addExternalFile('video.mp4', content);
  const source = { uri, fileExtension: 'mp4', mimeType: 'video/mp4', durationMs: 228_000 };
  return importMaterial(scope, fileStore, { type: 'video', title, segments: [], source });
}
