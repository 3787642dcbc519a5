import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { type OptionState, OptionTile } from '@/components/OptionTile';
import type { Question } from '@/database/schema/exams';
import { useDirection } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

const ICON_SIZE = 22;
const STATE_ICONS: Partial<Record<OptionState, IconName>> = {
  selected: 'radio-button-on',
  correct: 'checkmark-circle',
  wrong: 'close-circle',
};

interface AnswerOptionsProps {
  question: Question;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

export function AnswerOptions({ question, selectedIndex, onSelect }: AnswerOptionsProps) {
  const { t } = useTranslation();
  const { baseLang, targetLang } = useDirection();
  const { type, options, answerIndex, chosenIndex } = question;

  function getState(index: number): OptionState {
    if (chosenIndex === null) return index === selectedIndex ? 'selected' : 'idle';
    if (index === answerIndex) return 'correct';
    return index === chosenIndex ? 'wrong' : 'idle';
  }

  function getLabel(option: string, state: OptionState): string {
    if (state === 'correct') return t('exams.question.rightOption', { option });
    return state === 'wrong' ? t('exams.question.wrongOption', { option }) : option;
  }

  return (
    <View role="radiogroup" aria-label={t('exams.question.answers')} style={styles.options}>
      {options.map((option, index) => {
        const state = getState(index);
        const icon = STATE_ICONS[state];
        return (
          <OptionTile
            key={option}
            label={getLabel(option, state)}
            state={state}
            isReadOnly={chosenIndex !== null}
            onPress={() => onSelect(index)}
          >
            {(contentColor) => (
              <>
                <AppText
                  variant="bodyLarge"
                  weight={type === 'usage' ? 'medium' : 'semibold'}
                  color={contentColor}
                  language={type === 'meaning' ? baseLang : targetLang}
                  style={styles.text}
                >
                  {option}
                </AppText>
                <View style={styles.iconSlot}>
                  {icon && <Icon name={icon} size={ICON_SIZE} color={contentColor} />}
                </View>
              </>
            )}
          </OptionTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  text: { flex: 1 },
  // Always present, so that selecting an option does not rewrap its text.
  iconSlot: { width: ICON_SIZE },
});
