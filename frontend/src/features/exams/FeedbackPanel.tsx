import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { BottomPanel } from '@/components/BottomPanel';
import { playHaptic } from '@/components/haptics';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import type { Question } from '@/database/schema/exams';
import { useDirection } from '@/features/directions/activeDirection';
import { TONES } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { getOutcome } from './examRules';

/** A long explanation scrolls, so that the options stay in view. */
const MAX_TEXT_HEIGHT_FRACTION = 0.3;

interface FeedbackPanelProps {
  question: Question;
  onContinue: () => void;
}

export function FeedbackPanel({ question, onContinue }: FeedbackPanelProps) {
  const { t } = useTranslation();
  const { targetLang } = useDirection();
  const maxHeight = useWindowDimensions().height * MAX_TEXT_HEIGHT_FRACTION;
  const isGuarded = useDoubleTapGuard();
  const { itemId, surface, meaning, explanation, isUnsavedToken } = question;
  const isRight = getOutcome(question) === 'right';
  const tone = isRight ? 'success' : 'danger';
  const { fill, content } = TONES[tone];
  const title = t(isRight ? 'exams.feedback.right' : 'exams.feedback.wrong');

  useEffect(() => {
    playHaptic(isRight ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(title);
  }, [isRight, title]);

  return (
    <Animated.View entering={FadeInDown}>
      <BottomPanel fill={fill}>
        <ScrollView style={{ maxHeight }} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="tabTitle" color={content}>
            {title}
          </AppText>
          <AppText color={content}>
            <AppText weight="semibold" color={content} language={targetLang}>
              {surface}
            </AppText>
            {meaning && ` · ${meaning}`}
          </AppText>
          {explanation && <AppText color={content}>{explanation}</AppText>}
          {!isRight && itemId && (
            <AppText color={content}>
              {t(isUnsavedToken ? 'exams.feedback.addedToBank' : 'exams.feedback.backInReview')}
            </AppText>
          )}
        </ScrollView>
        <BlockButton
          label={t('common.continue')}
          variant={tone}
          isDisabled={isGuarded}
          onPress={onContinue}
        />
      </BottomPanel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs } });
