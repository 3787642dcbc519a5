import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { OptionTile } from '@/components/OptionTile';
import { StateView } from '@/components/StateView';
import { useDirection } from '@/features/directions/activeDirection';
import { GUTTER, spacing } from '@/theme/metrics';

import type { Candidate } from './practiceRepository';

interface CandidateListProps {
  candidates: Candidate[];
  chosenIds: string[];
  isFull: boolean;
  onToggle: (candidate: Candidate) => void;
}

export function CandidateList({ candidates, chosenIds, isFull, onToggle }: CandidateListProps) {
  const { t } = useTranslation();
  const { baseLang, targetLang } = useDirection();
  if (candidates.length === 0) {
    return (
      <StateView
        icon="search"
        tone="violet"
        title={t('ai.words.noMatchTitle')}
        message={t('ai.words.noMatchMessage')}
      />
    );
  }

  function renderCandidate(candidate: Candidate) {
    const { id, surface, meaning } = candidate;
    const isChosen = chosenIds.includes(id);
    return (
      <OptionTile
        role="checkbox"
        label={meaning ? `${surface}, ${meaning}` : surface}
        state={isChosen ? 'selected' : 'idle'}
        isDisabled={isFull && !isChosen}
        onPress={() => onToggle(candidate)}
        style={styles.tile}
        faceStyle={styles.tileFace}
      >
        {(contentColor) => (
          <>
            <Icon name={isChosen ? 'checkbox' : 'square-outline'} size={22} color={contentColor} />
            <View style={styles.text}>
              <AppText
                variant="bodyLarge"
                weight="semibold"
                color={contentColor}
                language={targetLang}
              >
                {surface}
              </AppText>
              {!!meaning && (
                <AppText
                  variant="secondary"
                  color="textSecondary"
                  language={baseLang}
                  numberOfLines={1}
                >
                  {meaning}
                </AppText>
              )}
            </View>
          </>
        )}
      </OptionTile>
    );
  }

  return (
    <FlashList
      data={candidates}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderCandidate(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  tile: { marginBottom: spacing.sm },
  tileFace: { paddingVertical: spacing.sm },
  text: { flex: 1 },
});
