import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Separator } from '@/components/Separator';
import { useDatabaseQuery } from '@/database/queries';
import type { Item } from '@/database/schema/items';
import { useDirection, useRepository } from '@/features/directions/activeDirection';

import { createDictionaryRepository } from './dictionaryRepository';
import { EntryChips } from './EntryChips';
import { createEntryFields } from './entryFields';
import { EntryHeading } from './EntryHeading';
import { EntrySources } from './EntrySources';
import { MissingEntry } from './MissingEntry';
import { SenseList } from './SenseList';
import { useDictionaryLookup } from './useDictionaryLookup';
import { useEntrySelection } from './useEntrySelection';
import { useMeaningUpdates } from './useMeaningUpdates';

/** The content of Word Detail's "Entry" tab. Tapping a sense makes it the item's meaning. */
export function ItemEntry({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  const repository = useRepository(createDictionaryRepository);
  const { surface, kind } = item;
  const lookup = useDictionaryLookup({ surface, kind });
  const { entry, selectIndex } = useEntrySelection(lookup.entries, item);
  const { replaceFields, fillEmptyMeaning } = useMeaningUpdates(surface);
  const { data: sentence } = useDatabaseQuery(['latestSentence', item.id], () =>
    repository.findLatestSentence(item.id),
  );

  if (!entry) {
    return (
      <Card>
        <MissingEntry
          lookup={lookup}
          surface={surface}
          sentence={sentence ?? surface}
          isSaved
          onAiMeaning={fillEmptyMeaning}
        />
      </Card>
    );
  }
  return (
    <Card>
      <EntryHeading
        surface={surface}
        entry={entry}
        formLabel={t('dictionary.savedForm', { surface })}
        isCompact
      />
      <EntryChips entries={lookup.entries} selectedEntry={entry} onSelectIndex={selectIndex} />
      <SenseList
        entry={entry}
        meaning={item.meaning}
        onSelectMeaning={(meaning) =>
          replaceFields(createEntryFields(surface, entry, targetLang, meaning))
        }
      />
      <Separator />
      <EntrySources entry={entry} />
    </Card>
  );
}
