import { isSpacedLanguage } from '@phrasefinch/contract/languages';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { playHaptic } from '@/components/haptics';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { getSpanKind, type Span } from '@/features/bank/saveItem';
import { useDirection } from '@/features/directions/activeDirection';
import { createSurface, type TextRange } from '@/text/ranges';
import { splitIntoCharacters, tokenizeSentence } from '@/text/tokens';
import { radius, spacing } from '@/theme/metrics';

import { createCells, overlapsAny } from './cells';
import { toggleUnit } from './selection';
import { TokenChip } from './TokenChip';

interface AdjustSheetProps {
  /** Its ranges are the initial selection, and are empty for a new save. */
  span: Span;
  isSaving: boolean;
  onSave: (span: Span) => void;
  onClose: () => void;
}

/** Selects a span by taps: by word, or by character in Chinese and Japanese. */
export function AdjustSheet({ span, isSaving, onSave, onClose }: AdjustSheetProps) {
  const { t } = useTranslation();
  const language = useDirection().targetLang;
  const { sentence } = span;
  const isByWord = isSpacedLanguage(language);
  const units = useMemo(
    () => (isByWord ? tokenizeSentence(sentence, language) : splitIntoCharacters(sentence)),
    [isByWord, sentence, language],
  );
  const [ranges, setRanges] = useState(span.ranges);
  const adjustedSpan = { ...span, ranges };

  function handleToggle(unit: TextRange) {
    playHaptic('selection');
    setRanges((currentRanges) => toggleUnit(currentRanges, units, unit));
  }

  function handleSave() {
    // Saving the same span again would replace the item, and lose a meaning chosen since.
    if (JSON.stringify(ranges) === JSON.stringify(span.ranges)) onClose();
    else onSave(adjustedSpan);
  }

  return (
    <Sheet
      title={t(span.ranges.length > 0 ? 'saving.adjustTitle' : 'saving.saveWords')}
      onClose={onClose}
    >
      <AppText variant="secondary" color="textSecondary">
        {t(isByWord ? 'saving.wordHint' : 'saving.characterHint')}
      </AppText>
      <View style={styles.chips}>
        {createCells(sentence, units).map(({ token, start, end }) => {
          const isSelected = overlapsAny(token, ranges);
          return (
            <TokenChip
              key={start}
              text={sentence.slice(start, end)}
              mark={isSelected ? 'selected' : 'none'}
              language={language}
              role="checkbox"
              aria-label={token.text}
              aria-checked={isSelected}
              onPress={() => handleToggle(token)}
            />
          );
        })}
      </View>
      <SpanPreview span={adjustedSpan} />
      <ButtonRow>
        <BlockButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <BlockButton
          label={t('common.save')}
          isDisabled={ranges.length === 0}
          isLoading={isSaving}
          onPress={handleSave}
        />
      </ButtonRow>
    </Sheet>
  );
}

function SpanPreview({ span }: { span: Span }) {
  const { t } = useTranslation();
  const language = useDirection().targetLang;
  return (
    <Card accessible role="status" aria-live="polite" style={styles.preview}>
      {span.ranges.length === 0 ? (
        <AppText color="textSecondary">{t('saving.nothingSelected')}</AppText>
      ) : (
        <>
          <AppText variant="heading" language={language} style={styles.surface}>
            {createSurface(span.sentence, span.ranges)}
          </AppText>
          <Pill label={t(`common.${getSpanKind(span, language)}`)} tone="primary" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  // Two lines fit, so the sheet does not resize and move the chips as the surface grows.
  preview: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  surface: { flex: 1, minWidth: 0 },
});
