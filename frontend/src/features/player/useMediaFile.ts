import { useEffect, useEffectEvent } from 'react';

import { useRepository } from '@/features/directions/activeDirection';
import { reportError } from '@/services/crashReporting';
import type { MediaPlayer } from '@/services/media/mediaPlayer';
import { useServices } from '@/services/services';

import type { PlayerController } from './playerController';
import { createPlayerRepository } from './playerRepository';
import type { PlayerContent } from './usePlayerContent';

export function hasVideo({ material, mediaUri }: PlayerContent): boolean {
  return (
    mediaUri !== null &&
    (material.type === 'video' || Boolean(material.mimeType?.startsWith('video/')))
  );
}

/** Opens the material's audio or video after the first paint, and releases it on unmount. */
export function useMediaFile(
  controller: PlayerController,
  content: PlayerContent,
  onFailure: () => void,
): void {
  const { audio } = useServices();
  const repository = useRepository(createPlayerRepository);
  const { mediaUri, isTimed } = content;
  const materialId = content.material.id;
  const openMedia = hasVideo(content) ? audio.openVideo : audio.openAudio;
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!mediaUri) return;
    let isActive = true;
    let media: MediaPlayer | undefined;

    async function loadMedia(uri: string) {
      const cues = isTimed ? await repository.listCues(materialId) : [];
      if (!isActive) return;
      media = openMedia(uri);
      await controller.attachMedia(media, cues);
    }

    loadMedia(mediaUri).catch((error: unknown) => {
      reportError(error);
      if (isActive) handleFailure();
    });
    return () => {
      isActive = false;
      controller.detachMedia();
      media?.release();
    };
  }, [controller, repository, openMedia, materialId, mediaUri, isTimed]);
}
