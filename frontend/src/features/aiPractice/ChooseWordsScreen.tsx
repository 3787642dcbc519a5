import { MAX_AI_ITEM_COUNT } from '@phrasefinch/contract/ai';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { GUTTER, spacing } from '@/theme/metrics';

import { CandidateList } from './CandidateList';
import { type Candidate, createPracticeRepository } from './practiceRepository';
import { EmptyBankState } from './PracticeStates';
import { type PracticeSession, usePracticeSession } from './usePracticeSession';

export function ChooseWordsScreen({ route }: ScreenProps<'ChooseWords'>) {
  const { t } = useTranslation();
  const sessionQuery = usePracticeSession(route.params.mode);
  const header = <ScreenHeader title={t('ai.words.title')} />;
  if (sessionQuery.data?.items.length)
    return <WordChooser header={header} session={sessionQuery.data} />;
  return (
    <Screen header={header}>
      <QueryView query={sessionQuery}>{() => <EmptyBankState />}</QueryView>
    </Screen>
  );
}

function removeDuplicates(candidates: Candidate[]): Candidate[] {
  return [...new Map(candidates.map((candidate) => [candidate.id, candidate])).values()];
}

function WordChooser({ header, session }: { header: ReactNode; session: PracticeSession }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { listCandidates, chooseItems } = useRepository(createPracticeRepository);
  const [searchText, setSearchText] = useState('');
  const [editedItems, setEditedItems] = useState<Candidate[] | null>(null);
  const chosenItems: Candidate[] = editedItems ?? session.items;
  const query = searchText.trim();
  const chosenIds = chosenItems.map(({ id }) => id);
  const isFull = chosenIds.length >= MAX_AI_ITEM_COUNT;

  const candidatesQuery = useDatabaseQuery(
    ['practiceCandidates', query],
    () => listCandidates(query),
    {
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
  );
  const allowLeaving = useLeaveConfirmation(editedItems !== null, {
    title: t('ai.words.discardTitle'),
    message: t('ai.words.discardMessage'),
    confirmLabel: t('ai.words.discard'),
    isDestructive: true,
  });
  const choice = useDatabaseMutation(() => chooseItems(session.mode, chosenIds), {
    onSuccess: () => {
      allowLeaving();
      navigation.goBack();
    },
  });

  function toggleCandidate(candidate: Candidate) {
    const otherItems = chosenItems.filter(({ id }) => id !== candidate.id);
    setEditedItems(chosenIds.includes(candidate.id) ? otherItems : [...otherItems, candidate]);
  }

  const footer = (
    <BlockButton
      label={t('ai.words.confirm')}
      isDisabled={chosenIds.length === 0}
      isLoading={choice.isPending}
      onPress={() => choice.mutate()}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.controls}>
        <TextField
          label={t('ai.words.search')}
          isLabelHidden
          placeholder={t('ai.words.search')}
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
        <View style={styles.summary}>
          <AppText
            variant="secondary"
            color="textSecondary"
            aria-live="polite"
            style={styles.count}
          >
            {t(isFull ? 'ai.words.full' : 'ai.words.chosenCount', {
              chosen: chosenIds.length,
              limit: MAX_AI_ITEM_COUNT,
            })}
          </AppText>
          <TextButton
            label={t('ai.words.clear')}
            isDisabled={chosenIds.length === 0}
            onPress={() => setEditedItems([])}
          />
        </View>
      </View>
      <QueryView query={candidatesQuery}>
        {(candidates) => (
          <CandidateList
            candidates={
              query === ''
                ? removeDuplicates([...session.items, ...candidates, ...chosenItems])
                : candidates
            }
            chosenIds={chosenIds}
            isFull={isFull}
            onToggle={toggleCandidate}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { flex: 1 },
});
