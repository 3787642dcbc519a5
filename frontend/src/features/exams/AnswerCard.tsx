import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Question } from '@/database/schema/exams';
import { useDirection } from '@/features/directions/activeDirection';
import { useAppNavigation } from '@/navigation/routes';
import { TONES } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

/** An answered question: the right option, beside the learner's if that was wrong. It opens its item. */
export function AnswerCard({ question }: { question: Question }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { targetLang } = useDirection();
  const { itemId, prompt, options, answerIndex, chosenIndex, explanation } = question;
  const wrongOption = options.find(
    (_option, index) => index === chosenIndex && index !== answerIndex,
  );
  const rightOption = options[answerIndex];
  const card = (
    <Card style={styles.card}>
      <AppText variant="rowTitle" language={prompt ? targetLang : undefined}>
        {prompt || t('exams.question.listenWord')}
      </AppText>
      <View style={styles.options}>
        {wrongOption !== undefined && <OptionTag option={wrongOption} isRight={false} />}
        {rightOption !== undefined && <OptionTag option={rightOption} isRight />}
      </View>
      {wrongOption !== undefined && explanation && (
        <AppText variant="secondary" color="textSecondary">
          {explanation}
        </AppText>
      )}
    </Card>
  );
  if (itemId === null) return card;
  return (
    <Touchable onPress={() => navigation.navigate('WordDetail', { itemId })}>{card}</Touchable>
  );
}

/** Unlike a Pill it wraps, since an option can be a whole sentence. */
function OptionTag({ option, isRight }: { option: string; isRight: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fill, content } = TONES[isRight ? 'success' : 'danger'];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <Icon name={isRight ? 'checkmark' : 'close'} size={14} color={content} />
      <AppText
        accessibilityLabel={t(
          isRight ? 'exams.question.rightOption' : 'exams.question.wrongOption',
          { option },
        )}
        variant="secondary"
        weight="semibold"
        color={content}
        style={styles.tagText}
      >
        {option}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radius.lg },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  tagText: { flexShrink: 1 },
});
