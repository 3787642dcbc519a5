import type { Language } from '@phrasefinch/contract/languages';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { MarkedSentence } from '@/components/MarkedSentence';
import { useDirection } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

import { createCardPrompt } from './cardPrompt';
import type { SessionCard } from './useReviewSession';

/** Longer sentences use a smaller size, so that the meaning stays in view. */
const MAX_LARGE_SENTENCE_LENGTH = 110;

export function CardFace({ card }: { card: SessionCard }) {
  const { t } = useTranslation();
  const { baseLang, targetLang } = useDirection();
  const { item, isRevealed } = card;
  const { sentence, ranges, canBlank } = createCardPrompt(card);
  const promptKey = canBlank ? 'review.card.noMeaning' : 'review.card.recallMeaning';
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
      <Animated.View key={String(isRevealed)} entering={FadeIn} style={styles.content}>
        <View>
          <MarkedSentence
            variant={sentence.length > MAX_LARGE_SENTENCE_LENGTH ? 'reading' : 'prompt'}
            language={targetLang}
            sentence={sentence}
            ranges={ranges}
            isBlanked={canBlank && !isRevealed}
          />
          {isRevealed && item.reading ? (
            <AppText color="textSecondary" language={targetLang}>
              {item.reading}
            </AppText>
          ) : null}
        </View>
        {item.meaning ? (
          <LabelledText label={t('review.card.meaning')} text={item.meaning} language={baseLang} />
        ) : (
          <AppText color="textSecondary">
            {t(isRevealed ? 'review.card.addMeaning' : promptKey)}
          </AppText>
        )}
        {isRevealed && item.note ? (
          <LabelledText label={t('review.card.note')} text={item.note} />
        ) : null}
      </Animated.View>
    </ScrollView>
  );
}

function LabelledText({
  label,
  text,
  language,
}: {
  label: string;
  text: string;
  language?: Language;
}) {
  return (
    <View>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="reading" language={language}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xs },
});
