import type { Language } from '@phrasefinch/contract/languages';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

import { type Cell, type CellPart, type Marks, splitCellByMarks } from './cells';

/** The part of the reading line height that lies between the marks of two lines. */
const LINE_GAP = 4;
const UNDERLINE_WIDTH = 2;

interface ReadingCellProps {
  sentence: string;
  cell: Cell;
  marks: Marks;
  language: Language;
}

/** One token of running text. It is a view of its own, because nested text cannot be measured. */
export function ReadingCell({ sentence, cell, marks, language }: ReadingCellProps) {
  const styles = useStyles();

  function getMarkStyle({ start, end, mark }: CellPart) {
    if (mark !== 'selected') return mark === 'saved' && styles.saved;
    return [
      styles.selected,
      marks.selectedRanges.some((range) => range.start === start) && styles.selectionStart,
      marks.selectedRanges.some((range) => range.end === end) && styles.selectionEnd,
    ];
  }

  return (
    <View style={styles.cell}>
      {splitCellByMarks(cell, marks).map((part) => (
        <AppText
          key={part.start - cell.start}
          variant="reading"
          language={language}
          color={part.mark === 'selected' ? 'onPrimary' : 'textPrimary'}
          style={[styles.text, getMarkStyle(part)]}
        >
          {sentence.slice(part.start, part.end).replace(/\s+/g, ' ')}
        </AppText>
      ))}
    </View>
  );
}

// No mark changes a cell's size, so the text never reflows under the finger.
const useStyles = createThemedStyles((colors) => ({
  cell: { flexDirection: 'row', maxWidth: '100%', paddingVertical: LINE_GAP / 2 },
  text: { flexShrink: 1, minWidth: 0, lineHeight: textVariants.reading.lineHeight - LINE_GAP },
  saved: {
    marginBottom: -UNDERLINE_WIDTH,
    borderBottomWidth: UNDERLINE_WIDTH,
    borderBottomColor: colors.savedUnderline,
    backgroundColor: colors.warningSoft,
  },
  selected: { backgroundColor: colors.primary },
  selectionStart: {
    marginLeft: -spacing.xs / 2,
    paddingLeft: spacing.xs / 2,
    borderTopLeftRadius: spacing.xs,
    borderBottomLeftRadius: spacing.xs,
  },
  selectionEnd: {
    marginRight: -spacing.xs / 2,
    paddingRight: spacing.xs / 2,
    borderTopRightRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
  },
}));
