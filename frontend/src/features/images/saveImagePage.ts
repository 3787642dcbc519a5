import type { DirectionScope } from '@/database/scope';
import { saveItem } from '@/features/bank/saveItem';
import { writeSegments } from '@/features/materials/materialRepository';

import { getProposalSpan, type ImagePage } from './imagePage';

/** Stores the page's sentences as the material's lines and saves its selected words, all or nothing. */
export function saveImagePage(
  scope: DirectionScope,
  materialId: string,
  page: ImagePage,
): Promise<void> {
  return scope.database.runTransaction(async (transaction) => {
    const segmentIds = await writeSegments(
      transaction,
      scope,
      materialId,
      page.sentences.map((text) => ({ text })),
    );
    for (const proposal of page.proposals.filter(({ isSelected }) => isSelected)) {
      await saveItem(transaction, scope, {
        ...getProposalSpan(page, proposal),
        segmentId: segmentIds[proposal.sentenceIndex] ?? null,
        meaning: proposal.meaning,
      });
    }
  });
}
