import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/Confirmation';
import { showToast } from '@/components/Toast';
import { useDatabaseMutation } from '@/database/queries';
import type { Material } from '@/database/schema/materials';
import { useDirectionScope, useRepository } from '@/features/directions/activeDirection';
import { useMediaTransfers } from '@/features/storage/useMediaTransfers';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

import { describeImportError } from './describeImportError';
import { attachMedia } from './importMaterial';
import { createMaterialRepository } from './materialRepository';
import type { PickedMedia, PickedSubtitles } from './pickFiles';
import { type FilePick, useMediaPick, useSubtitlePick } from './useFilePicks';

/** Picks a subtitle file and makes it the material's lines. Replacing lines is confirmed first. */
export function useSubtitleAttachment(material: Material, onAttached?: () => void): FilePick {
  const { t } = useTranslation();
  const repository = useRepository(createMaterialRepository);
  const replacement = useDatabaseMutation(
    ({ cues }: PickedSubtitles) => repository.replaceSegments(material.id, cues),
    {
      onSuccess: (_, { cues, skippedCueCount }) => {
        showToast(
          skippedCueCount > 0
            ? t('materials.attach.linesAddedWithSkipped', { count: skippedCueCount })
            : t('materials.attach.linesAdded', { count: cues.length }),
        );
        onAttached?.();
      },
    },
  );

  async function confirmAndAttach(subtitles: PickedSubtitles) {
    const isConfirmed =
      material.segmentCount === 0 ||
      (await requestConfirmation({
        title: t('materials.attach.replaceTitle', { name: subtitles.name }),
        message: t('materials.attach.replaceMessage'),
        confirmLabel: t('materials.attach.replaceSubtitles'),
      }));
    if (isConfirmed) replacement.mutate(subtitles);
  }

  const pick = useSubtitlePick((subtitles) => void confirmAndAttach(subtitles));
  return { ...pick, isBusy: pick.isBusy || replacement.isPending };
}

/** Picks an audio or video file for a material that has none on this phone, and uploads it. */
export function useMediaAttachment(material: Material, onAttached?: () => void): FilePick {
  const { t } = useTranslation();
  const scope = useDirectionScope();
  const { fileStore } = useServices();
  const { startUpload } = useMediaTransfers();
  const attachment = useDatabaseMutation(
    (source: PickedMedia) =>
      attachMedia(scope, fileStore, { materialId: material.id, type: source.type, source }),
    {
      onSuccess: (_, source) => {
        startUpload(material.id);
        fileStore.deleteCachedCopy(source.uri).catch(reportError);
        showToast(t('materials.attach.mediaAdded', { name: source.name }));
        onAttached?.();
      },
      onError: (error) => showToast(describeImportError(error), 'danger'),
    },
  );
  const pick = useMediaPick('media', attachment.mutate);
  return { ...pick, isBusy: pick.isBusy || attachment.isPending };
}
