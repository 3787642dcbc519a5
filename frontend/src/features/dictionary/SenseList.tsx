import type { DictionaryEntry, Sense } from '@phrasefinch/contract/dictionary';
import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { useDirection } from '@/features/directions/activeDirection';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { createSenseText } from './senseText';

const COLLAPSED_SENSE_COUNT = 3;
const MAX_EXAMPLE_COUNT = 2;

interface SenseListProps {
  entry: DictionaryEntry;
  /** The sense with this gloss is checked. */
  meaning: string | null;
  onSelectMeaning: (meaning: string) => void;
}

export function SenseList({ entry, meaning, onSelectMeaning }: SenseListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { senses, glossLang } = entry;
  const selectedIndex = senses.findIndex(({ gloss }) => gloss === meaning);
  const visibleCount = isExpanded
    ? senses.length
    : Math.max(COLLAPSED_SENSE_COUNT, selectedIndex + 1);
  const hiddenCount = senses.length - visibleCount;
  const hasChoice = senses.length > 1 || selectedIndex < 0;
  return (
    <View>
      {hasChoice && (
        <AppText variant="secondary" color="textSecondary">
          {t('dictionary.senseHint')}
        </AppText>
      )}
      <View role="radiogroup" aria-label={t('dictionary.senses')}>
        {senses.slice(0, visibleCount).map((sense, index) => (
          <SenseRow
            key={index}
            sense={sense}
            glossLang={glossLang}
            isSelected={index === selectedIndex}
            hasIndicator={hasChoice}
            hasSeparator={index > 0}
            onPress={() => index !== selectedIndex && onSelectMeaning(sense.gloss)}
          />
        ))}
      </View>
      {hiddenCount > 0 && (
        <TextButton
          label={t('dictionary.showAllSenses', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

interface SenseRowProps {
  sense: Sense;
  glossLang: Language;
  isSelected: boolean;
  hasIndicator: boolean;
  hasSeparator: boolean;
  onPress: () => void;
}

function SenseRow({
  sense,
  glossLang,
  isSelected,
  hasIndicator,
  hasSeparator,
  onPress,
}: SenseRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { targetLang } = useDirection();
  const { parts, definition } = createSenseText(sense);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, hasSeparator && styles.separatedRow]}
    >
      <View style={styles.text}>
        <View style={styles.glossLine}>
          {sense.partOfSpeech && (
            <Pill label={t(`dictionary.partOfSpeech.${sense.partOfSpeech}`)} tone="primary" />
          )}
          <AppText variant="bodyLarge" weight="bold" language={glossLang} style={styles.gloss}>
            {parts.map(({ text, isAside }, index) =>
              isAside ? (
                <AppText key={index} color="textSecondary" language={glossLang}>
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        </View>
        {definition ? <AppText>{definition}</AppText> : null}
        {sense.examples.slice(0, MAX_EXAMPLE_COUNT).map(({ text, translation }, index) => (
          <View key={index}>
            <AppText color="textSecondary" language={targetLang}>
              {isSpacedLanguage(targetLang) ? t('dictionary.example', { text }) : text}
            </AppText>
            {translation ? (
              <AppText variant="secondary" color="textSecondary" language={glossLang}>
                {translation}
              </AppText>
            ) : null}
          </View>
        ))}
      </View>
      {hasIndicator && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.separator },
  text: { flex: 1, gap: spacing.xs },
  glossLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // It wraps beside the pill, and moves below it only if large text leaves too little room.
  gloss: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
}));
