import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { transcribeMedia } from '@/api/media';
import { showToast } from '@/components/Toast';
import { invalidateDatabaseQueries } from '@/database/queries';
import type { Material } from '@/database/schema/materials';
import { getLimitResetTime } from '@/features/aiThreads/aiErrors';
import { refreshAiUsage } from '@/features/aiThreads/useAiUsage';
import { useAccount } from '@/features/auth/accountContext';
import { useAiLimitUpgrade } from '@/features/billing/useAiLimitUpgrade';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { useAppNavigation } from '@/navigation/routes';

import { createMaterialRepository } from './materialRepository';

/** Transcribes the uploaded file into lines. The request goes on after the player is left. */
export function useTranscription({ id: materialId, remoteKey }: Material) {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const { targetLang } = useDirection();
  const repository = useRepository(createMaterialRepository);
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const offerUpgrade = useAiLimitUpgrade();
  const mutationKey = ['transcription', materialId];

  /** Returns the count of transcribed lines. */
  async function transcribeFile(key: string): Promise<number> {
    const { segments } = await transcribeMedia(apiClient, { remoteKey: key, targetLang });
    // Meanwhile, the learner may have deleted the material or added subtitles.
    const material = await repository.findMaterial(materialId);
    if (segments.length > 0 && material?.segmentCount === 0) {
      await repository.replaceSegments(materialId, segments);
      showToast(t('materials.attach.linesAdded', { count: segments.length }));
      await invalidateDatabaseQueries(queryClient);
    }
    return segments.length;
  }

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: transcribeFile,
    onError: (error) => {
      const resetAt = getLimitResetTime(error);
      if (resetAt !== undefined && navigation.isFocused())
        offerUpgrade(resetAt, startTranscription);
    },
    onSettled: () => refreshAiUsage(queryClient),
  });

  function startTranscription() {
    if (remoteKey !== null && queryClient.isMutating({ mutationKey }) === 0) mutate(remoteKey);
  }

  // Read from the cache, so that a reopened player shows a request that is still running.
  const latestRun = useMutationState({ filters: { mutationKey } }).at(-1);
  return {
    startTranscription,
    isRunning: latestRun?.status === 'pending',
    hasNoSpeech: latestRun?.data === 0,
    error: latestRun?.error ?? null,
  };
}
