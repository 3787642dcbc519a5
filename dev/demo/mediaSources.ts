import { Asset } from 'expo-asset';

import type { MaterialType } from '@/database/schema/materials';
import type { MediaSource } from '@/features/materials/importMaterial';

async function loadAsset(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Returns the demo's one file of each media type. The pictures are drawn, and the voices synthesized. */
export async function loadMediaSource(type: MaterialType): Promise<MediaSource | undefined> {
  switch (type) {
    case 'video':
      return {
        uri: await loadAsset(require('./media/island-bakery.mp4')),
        thumbnailUri: await loadAsset(require('./media/island-bakery.jpg')),
        fileExtension: 'mp4',
        mimeType: 'video/mp4',
        durationMs: 45_000,
      };
    case 'audio':
      return {
        uri: await loadAsset(require('./media/small-talk.mp3')),
        fileExtension: 'mp3',
        mimeType: 'audio/mpeg',
        durationMs: 33_000,
      };
    case 'image':
      return {
        uri: await loadAsset(require('./media/textbook.jpg')),
        fileExtension: 'jpg',
        mimeType: 'image/jpeg',
      };
    default:
      return undefined;
  }
}
