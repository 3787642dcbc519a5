import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { useDatabaseQuery } from '@/database/queries';
import type { Item } from '@/database/schema/items';
import { useRepository } from '@/features/directions/activeDirection';
import { useServices } from '@/services/services';

import { ContextRow } from './ContextRow';
import { ExpandableGroup } from './ExpandableGroup';
import { HistoryRow } from './HistoryRow';
import type { EditableField } from './ItemFieldSheet';
import { createLearningRepository } from './learningRepository';
import { LearningStats } from './LearningStats';
import type { SentenceSource } from './saveItem';

const INITIAL_CONTEXT_COUNT = 3;
const INITIAL_HISTORY_COUNT = 6;

interface LearningTabProps {
  item: Item;
  onPlaySentence: (source: SentenceSource) => void;
  onEditField: (field: EditableField) => void;
}

export function LearningTab({ item, onPlaySentence, onEditField }: LearningTabProps) {
  const { t } = useTranslation();
  const now = useServices().getNow();
  const { readLearning } = useRepository(createLearningRepository);
  const learningQuery = useDatabaseQuery(['learning', item.id], () => readLearning(item.id));
  return (
    <QueryView query={learningQuery} isCompact>
      {(learning) =>
        learning && (
          <>
            <LearningStats
              dueAt={item.dueAt}
              now={now}
              reviewCount={learning.reviewCount}
              examErrorCount={learning.examErrorCount}
            />
            <ExpandableGroup
              label={t('bank.contexts')}
              rows={learning.contexts}
              initialRowCount={INITIAL_CONTEXT_COUNT}
              renderRow={(context) => (
                <ContextRow
                  key={context.id}
                  context={context}
                  onPlay={() => onPlaySentence(context)}
                />
              )}
            />
            <ListGroup>
              <ListRow
                icon="language"
                title={t('bank.meaning')}
                subtitle={item.meaning || t('bank.addMeaning')}
                onPress={() => onEditField('meaning')}
              />
              <ListRow
                icon="create-outline"
                tone="violet"
                title={t('bank.note')}
                subtitle={item.note ?? t('bank.addNote')}
                onPress={() => onEditField('note')}
              />
            </ListGroup>
            <ExpandableGroup
              label={t('bank.history')}
              rows={learning.history}
              initialRowCount={INITIAL_HISTORY_COUNT}
              renderRow={(entry) => <HistoryRow key={entry.id} entry={entry} now={now} />}
            />
          </>
        )
      }
    </QueryView>
  );
}
