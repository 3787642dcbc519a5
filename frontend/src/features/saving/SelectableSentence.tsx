import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { useDirection } from '@/features/directions/activeDirection';
import type { TextRange } from '@/text/ranges';
import { tokenizeSentence } from '@/text/tokens';
import { PRESSED_OPACITY } from '@/theme/metrics';

import { createCells, getMark, groupTokenIndexes, overlapsAny } from './cells';
import { useConfirmedSpanStore } from './confirmedSpanStore';
import { ReadingCell } from './ReadingCell';
import { TokenChip } from './TokenChip';
import { useSavedRanges } from './useSavedRanges';
import { LONG_PRESS_GUARD_PROPS, useSpanGesture } from './useSpanGesture';

const SAVE_WORDS_ACTION = 'saveWords';

interface SelectableSentenceProps {
  sentence: string;
  /** `reading` is running text for the player, where a tap is `onTapSentence`; `chips` has a button for each token. */
  variant: 'reading' | 'chips';
  onTapSentence?: () => void;
  onTapToken?: (token: TextRange) => void;
  /** Long-press and drag has ended on this span. */
  onSelectSpan: (range: TextRange) => void;
  /** The screen reader's "Save words" action. */
  onRequestAdjust: () => void;
}

/** Tokenizes in the active direction's target language and highlights saved items by itself. */
export function SelectableSentence({
  sentence,
  variant,
  onTapSentence,
  onTapToken,
  onSelectSpan,
  onRequestAdjust,
}: SelectableSentenceProps) {
  const { t } = useTranslation();
  const language = useDirection().targetLang;
  const tokens = useMemo(() => tokenizeSentence(sentence, language), [sentence, language]);
  const cells = useMemo(() => createCells(sentence, tokens), [sentence, tokens]);
  const groups = useMemo(() => groupTokenIndexes(tokens), [tokens]);
  const savedRanges = useSavedRanges(sentence, tokens);
  const confirmedRanges = useConfirmedSpanStore(({ span }) =>
    span?.sentence === sentence ? span.ranges : null,
  );
  const { gesture, setContainer, draggedRange } = useSpanGesture(tokens, onSelectSpan);
  const selectedRanges = draggedRange ? [draggedRange] : (confirmedRanges ?? []);
  const marks = { savedRanges, selectedRanges };

  const controlProps = {
    ...LONG_PRESS_GUARD_PROPS,
    accessibilityActions:
      tokens.length > 0 ? [{ name: SAVE_WORDS_ACTION, label: t('saving.saveWords') }] : [],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      if (nativeEvent.actionName === SAVE_WORDS_ACTION) onRequestAdjust();
    },
  };

  // Keys are indexes, so that a recycled row updates its views instead of replacing them.
  function renderCell(index: number) {
    const cell = cells[index];
    if (!cell) return null;
    const { text, start, end } = cell.token;
    if (variant === 'reading') {
      return (
        <ReadingCell
          key={index}
          sentence={sentence}
          cell={cell}
          marks={marks}
          language={language}
        />
      );
    }
    return (
      <TokenChip
        key={index}
        text={sentence.slice(cell.start, cell.end)}
        mark={getMark(cell.token, marks)}
        language={language}
        aria-label={text}
        accessibilityHint={overlapsAny(cell.token, savedRanges) ? t('saving.saved') : undefined}
        onPress={() => onTapToken?.({ start, end })}
        {...controlProps}
      />
    );
  }

  function renderGroup(indexes: number[]) {
    if (indexes.length === 1) return indexes.map(renderCell);
    return (
      <View key={indexes.join()} collapsable={false} style={styles.group}>
        {indexes.map(renderCell)}
      </View>
    );
  }

  const content = (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={setContainer}
        collapsable={false}
        aria-hidden={variant === 'reading'}
        style={styles.cells}
      >
        {cells.length > 0 ? (
          groups.flatMap(renderGroup)
        ) : (
          <AppText variant="reading">{sentence}</AppText>
        )}
      </View>
    </GestureDetector>
  );
  if (variant === 'chips') return content;
  return (
    <Pressable
      role="button"
      aria-label={sentence}
      accessibilityLanguage={language}
      onPress={() => onTapSentence?.()}
      {...controlProps}
      style={({ pressed }) => [styles.sentence, pressed && !draggedRange && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  sentence: { flexShrink: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  pressed: { opacity: PRESSED_OPACITY },
});
