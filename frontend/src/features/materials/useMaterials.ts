import { TIER_LIMITS } from '@phrasefinch/contract/limits';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import type { Material, MaterialType } from '@/database/schema/materials';
import { useAccount } from '@/features/auth/accountContext';
import { useUpgradeRequest } from '@/features/billing/useUpgradeRequest';
import { useRepository } from '@/features/directions/activeDirection';
import { useAppNavigation } from '@/navigation/routes';

import { createMaterialRepository } from './materialRepository';

const PAGE_SIZE = 30;

/** The first rows of the Materials tab. `loadMore` extends them by a page. */
export function useMaterialList(type: MaterialType | null) {
  const repository = useRepository(createMaterialRepository);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(
    ['materials', type, limit],
    async () => ({
      type,
      materials: await repository.listMaterials(type, limit),
      lastOpenedMaterial: type ? null : await repository.findLastOpenedMaterial(),
    }),
    { placeholderData: keepPreviousData },
  );

  function loadMore() {
    if (query.data?.materials.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { query, loadMore };
}

/** The account's material count and its limit, or null while loading or without a limit. */
export function useMaterialQuota(): { usedCount: number; limit: number } | null {
  const { account } = useAccount();
  const repository = useRepository(createMaterialRepository);
  const usedCount = useDatabaseQuery(['materialCount'], repository.countAccountMaterials).data;
  const limit = TIER_LIMITS[account.tier].materialCount;
  return usedCount === undefined || limit === Infinity ? null : { usedCount, limit };
}

/** Returns a function that opens Add Material on `type`. At the limit, the paywall comes first. */
export function useAddMaterialRequest(type: MaterialType | null): () => void {
  const { account } = useAccount();
  const repository = useRepository(createMaterialRepository);
  const requestUpgrade = useUpgradeRequest();
  const navigation = useAppNavigation();
  const { mutate } = useDatabaseMutation(async () => {
    const materialCount = await repository.countAccountMaterials();
    const isWithinLimit = materialCount < TIER_LIMITS[account.tier].materialCount;
    if (isWithinLimit || (await requestUpgrade({ limit: 'materials' })))
      navigation.navigate('AddMaterial', type ? { type } : undefined);
  });
  return mutate;
}

export function useOpenMaterial(): (material: Material) => void {
  const navigation = useAppNavigation();
  return function openMaterial({ id, type, segmentCount }) {
    const isAwaitingWords = type === 'image' && segmentCount === 0;
    navigation.navigate(isAwaitingWords ? 'ImageWords' : 'Player', { materialId: id });
  };
}
