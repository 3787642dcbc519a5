import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StateView } from '@/components/StateView';
import { useDatabaseQuery } from '@/database/queries';
import type { Item } from '@/database/schema/items';
import { useSentencePlayback } from '@/features/audio/useSentencePlayback';
import { ItemEntry } from '@/features/dictionary/ItemEntry';
import { useRepository } from '@/features/directions/activeDirection';
import { useVisitEvents } from '@/features/review/useVisitEvents';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { formatSpokenSurface } from '@/text/ranges';

import { type EditableField, ItemFieldSheet } from './ItemFieldSheet';
import { ItemHeading } from './ItemHeading';
import { createItemRepository } from './itemRepository';
import { LearningTab } from './LearningTab';
import type { SentenceSource } from './saveItem';
import { useItemActions } from './useItemActions';

type DetailTab = 'entry' | 'learning';

export function WordDetailScreen({ route, navigation }: ScreenProps<'WordDetail'>) {
  const { t } = useTranslation();
  const { itemId, isFromReview = false } = route.params;
  const { findItem } = useRepository(createItemRepository);
  const itemQuery = useDatabaseQuery(['item', itemId], () => findItem(itemId));

  if (itemQuery.data) {
    return <WordDetail key={itemId} item={itemQuery.data} isFromReview={isFromReview} />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      <QueryView query={itemQuery}>
        {() => (
          <StateView icon="trash" title={t('bank.missingTitle')} message={t('bank.missingMessage')}>
            <BlockButton label={t('common.done')} onPress={() => navigation.goBack()} />
          </StateView>
        )}
      </QueryView>
    </Screen>
  );
}

function WordDetail({ item, isFromReview }: { item: Item; isFromReview: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<DetailTab>('learning');
  const [openSheet, setOpenSheet] = useState<EditableField | 'menu' | null>(null);
  const { speakText, playSentence } = useSentencePlayback();
  const logVisitEvent = useVisitEvents(item.id, isFromReview);
  const actions = useItemActions(item, {
    onEditField: setOpenSheet,
    onDeleted: () => navigation.goBack(),
  });

  const logOpening = useEffectEvent(() => {
    // A review card logs `detail` itself, before it opens this screen.
    if (!isFromReview) logVisitEvent('detail');
  });
  useEffect(() => logOpening(), []);

  function handleSpeak() {
    logVisitEvent('pronounce');
    void speakText(formatSpokenSurface(item.surface));
  }

  function handlePlaySentence(source: SentenceSource) {
    logVisitEvent('pronounce');
    void playSentence(source);
  }

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.options')}
      onPress={() => setOpenSheet('menu')}
    />
  );
  return (
    <ScrollScreen header={<ScreenHeader trailing={menuButton} />}>
      <ItemHeading item={item} onSpeak={handleSpeak} />
      <SegmentedControl<DetailTab>
        label={t('bank.detailTabs')}
        options={[
          { value: 'entry', label: t('bank.entry') },
          { value: 'learning', label: t('bank.myLearning') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'entry' ? (
        <ItemEntry item={item} />
      ) : (
        <LearningTab item={item} onPlaySentence={handlePlaySentence} onEditField={setOpenSheet} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet title={item.surface} actions={actions} onClose={() => setOpenSheet(null)} />
      )}
      {(openSheet === 'meaning' || openSheet === 'note') && (
        <ItemFieldSheet item={item} field={openSheet} onClose={() => setOpenSheet(null)} />
      )}
    </ScrollScreen>
  );
}
