import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRepository } from '@/features/directions/activeDirection';

import { clampNumber } from './playbackRules';
import {
  createPlayerRepository,
  type MaterialOverview,
  SEGMENT_PAGE_SIZE,
} from './playerRepository';

export type SegmentPages = ReturnType<typeof useSegmentPages>;

/** Reads a material's lines a page at a time, so that opening it takes the same time at any length. */
export function useSegmentPages({ material, firstSegmentId }: MaterialOverview) {
  const { id: materialId, segmentCount } = material;
  const queryClient = useQueryClient();
  const repository = useRepository(createPlayerRepository);

  return useMemo(() => {
    const queryKey = ['segmentPages', materialId, firstSegmentId, segmentCount];

    function getPageQuery(segmentIndex: number) {
      const pageIndex = Math.floor(
        clampNumber(segmentIndex, 0, segmentCount - 1) / SEGMENT_PAGE_SIZE,
      );
      return queryOptions({
        queryKey: [...queryKey, pageIndex],
        queryFn: () => repository.listSegmentPage(materialId, pageIndex),
        staleTime: Infinity,
      });
    }

    return {
      queryKey,
      getPageQuery,
      async findSegment(segmentIndex: number) {
        const page = await queryClient.ensureQueryData(getPageQuery(segmentIndex));
        return page[segmentIndex % SEGMENT_PAGE_SIZE];
      },
      /** Loads at least half a page of lines on each side of `segmentIndex`. */
      loadSurroundingPages(segmentIndex: number) {
        const indexes = [
          segmentIndex - SEGMENT_PAGE_SIZE / 2,
          segmentIndex + SEGMENT_PAGE_SIZE / 2,
        ];
        return Promise.all(
          indexes.map((index) => queryClient.ensureQueryData(getPageQuery(index))),
        );
      },
    };
  }, [queryClient, repository, materialId, firstSegmentId, segmentCount]);
}
