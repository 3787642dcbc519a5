import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BlockButton } from '@/components/BlockButton';
import { TextButton } from '@/components/TextButton';
import { useBottomInset } from '@/components/useBottomInset';
import type { Question } from '@/database/schema/exams';
import { GUTTER, spacing } from '@/theme/metrics';

import { AnswerOptions } from './AnswerOptions';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionPrompt } from './QuestionPrompt';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface QuestionViewProps {
  question: Question;
  submitLabel: string;
  isSubmitting: boolean;
  /** Receives null for a skipped question. */
  onSubmit: (chosenIndex: number | null) => void;
  onContinue: () => void;
}

export function QuestionView({
  question,
  submitLabel,
  isSubmitting,
  onSubmit,
  onContinue,
}: QuestionViewProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isGuarded = useDoubleTapGuard();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <QuestionPrompt question={question} />
        <AnswerOptions
          question={question}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ScrollView>
      {question.chosenIndex === null ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          {question.type === 'listening' && (
            <TextButton
              label={t('exams.question.skip')}
              color="textSecondary"
              isDisabled={isGuarded}
              onPress={() => onSubmit(null)}
            />
          )}
          <BlockButton
            label={submitLabel}
            isDisabled={selectedIndex === null}
            isLoading={isSubmitting}
            onPress={() => onSubmit(selectedIndex)}
          />
        </View>
      ) : (
        <FeedbackPanel question={question} onContinue={onContinue} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: GUTTER, paddingTop: spacing.md },
  footer: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
