import type { ThreadItem } from '@/database/schema/aiThreads';
import type { Item } from '@/database/schema/items';

export function createThreadItem({
  id,
  surface,
  sentence,
  lemma,
  meaning,
}: Pick<Item, 'id' | 'surface' | 'lemma' | 'meaning'> & { sentence: string }): ThreadItem {
  return { id, surface, sentence, lemma: lemma ?? undefined, meaning: meaning || undefined };
}
