import { toBase64 } from '@exodus/bytes/base64.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { extractImageText } from '@/api/extraction';
import { useDatabaseQuery } from '@/database/queries';
import { refreshAiUsage } from '@/features/aiThreads/useAiUsage';
import { useAccount } from '@/features/auth/accountContext';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { createMaterialRepository } from '@/features/materials/materialRepository';
import { findMediaUri } from '@/features/storage/findMediaUri';
import { useServices } from '@/services/services';

/** The material, and its photo's URI where the file is on the phone. */
export function useImageMaterial(materialId: string) {
  const { fileStore } = useServices();
  const { findMaterial } = useRepository(createMaterialRepository);
  return useDatabaseQuery(['imageMaterial', materialId], async () => {
    const material = await findMaterial(materialId);
    return material && { material, photoUri: await findMediaUri(fileStore, material) };
  });
}

/** Has the AI read the photo. Each run costs a request, so only the learner starts another. */
export function useImageExtraction(materialId: string, photoUri: string) {
  const { fileStore } = useServices();
  const { apiClient } = useAccount();
  const { baseLang, targetLang } = useDirection();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['imageExtraction', materialId],
    queryFn: async ({ signal }) => {
      const image = toBase64(await fileStore.readBytes(photoUri));
      return extractImageText(apiClient, { baseLang, targetLang, image }, signal).finally(() =>
        refreshAiUsage(queryClient),
      );
    },
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
