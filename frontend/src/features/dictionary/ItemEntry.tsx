import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Separator } from '@/components/Separator';
import { useDatabaseQuery } from '@/database/queries';
import type { Item } from '@/database/schema/items';
import type { Span } from '@/features/bank/saveItem';
import { useDirection, useRepository } from '@/features/directions/activeDirection';

import { createDictionaryRepository } from './dictionaryRepository';
import { EntryChips } from './EntryChips';
import { createEntryFields } from './entryFields';
import { EntryHeading } from './EntryHeading';
import { EntrySources } from './EntrySources';
import { getSurroundingText } from './lookup';
import { MissingEntry } from './MissingEntry';
import { SenseList } from './SenseList';
import { useDictionaryLookup } from './useDictionaryLookup';
import { useEntrySelection } from './useEntrySelection';
import { useMeaningUpdates } from './useMeaningUpdates';

/** The content of Word Detail's "Entry" tab. Tapping a sense makes it the item's meaning. */
export function ItemEntry({ item }: { item: Item }) {
  const repository = useRepository(createDictionaryRepository);
  const spanQuery = useDatabaseQuery(['latestSpan', item.id], () =>
    repository.findLatestSpan(item.id),
  );
  return (
    <QueryView query={spanQuery} isCompact>
      {(span) => <EntryCard item={item} span={span} />}
    </QueryView>
  );
}

function EntryCard({ item, span }: { item: Item; span: Span | null }) {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  const { surface, kind } = item;
  const lookup = useDictionaryLookup({ surface, kind, ...(span && getSurroundingText(span)) });
  const { entry, selectIndex } = useEntrySelection(lookup.entries, item);
  const { replaceFields, fillEmptyMeaning } = useMeaningUpdates(surface);

  if (!entry) {
    return (
      <Card>
        <MissingEntry
          lookup={lookup}
          surface={surface}
          sentence={span?.sentence ?? surface}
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
