import { useDatabaseMutation } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';

import { createItemRepository } from './itemRepository';
import type { SaveResult } from './saveItem';

/** Saves items in one transaction; highlights and lists then show them. */
export function useSaveItems(options: { onSuccess?: (results: SaveResult[]) => void } = {}) {
  return useDatabaseMutation(useRepository(createItemRepository).saveItems, options);
}
