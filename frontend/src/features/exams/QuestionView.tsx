import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BlockButton } from '@/components/BlockButton';
import { useBottomInset } from '@/components/useBottomInset';
import type { Question } from '@/database/schema/exams';
import { GUTTER, spacing } from '@/theme/metrics';

import { AnswerOptions } from './AnswerOptions';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionPrompt } from './QuestionPrompt';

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
  const bottomInset = useBottomInset();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <QuestionPrompt question={question} onSkip={() => onSubmit(null)} />
        <AnswerOptions
          question={question}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ScrollView>
      {question.chosenIndex === null ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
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
