import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Finch } from '@/components/Finch';
import { HeroCard } from '@/components/HeroCard';
import { Pill, PillRow } from '@/components/Pill';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/metrics';

import type { DueSummary } from './dueRepository';
import { formatNextDue } from './formatNextDue';

export function DueHero({ dueCount, duePhraseCount, nextDueAt }: DueSummary) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const isNarrow = useIsNarrowWindow();
  const hasDueItems = dueCount > 0;
  const dueWordCount = dueCount - duePhraseCount;
  return (
    <HeroCard>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="label" color="onHero">
            {t(hasDueItems ? 'review.dueLabel' : 'review.nothingDueLabel')}
          </AppText>
          <AppText
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            color="onHero"
            maxFontSizeMultiplier={1.3}
          >
            {hasDueItems ? t('review.dueTitle', { count: dueCount }) : t('review.nothingDueTitle')}
          </AppText>
          {hasDueItems && (
            <PillRow>
              {duePhraseCount > 0 && (
                <Pill tone="hero" label={t('review.phraseCount', { count: duePhraseCount })} />
              )}
              {dueWordCount > 0 && (
                <Pill tone="hero" label={t('review.wordCount', { count: dueWordCount })} />
              )}
            </PillRow>
          )}
          {!hasDueItems && nextDueAt !== null && (
            <AppText variant="secondary" weight="medium" color="onHero">
              {formatNextDue(nextDueAt, getNow())}
            </AppText>
          )}
        </View>
        <Finch size={isNarrow ? 60 : 76} />
      </View>
      <BlockButton
        variant="hero"
        label={t(hasDueItems ? 'review.start' : 'review.practiseEarly')}
        onPress={() =>
          navigation.navigate('ReviewSession', { mode: hasDueItems ? 'due' : 'early' })
        }
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginBottom: spacing.sm },
  text: { flex: 1, gap: spacing.sm },
});
