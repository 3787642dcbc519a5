import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { spacing } from '@/theme/metrics';

interface EntryChipsProps {
  entries: DictionaryEntry[];
  selectedEntry: DictionaryEntry;
  onSelectIndex: (index: number) => void;
}

/** Homographs are told apart by their reading, or else numbered. */
function formatEntryLabel(entry: DictionaryEntry, entries: DictionaryEntry[]): string {
  const homographs = entries.filter(({ headword }) => headword === entry.headword);
  if (homographs.length === 1) return entry.headword;
  const hasUniqueReading =
    entry.reading && homographs.filter(({ reading }) => reading === entry.reading).length === 1;
  return `${entry.headword} · ${hasUniqueReading ? entry.reading : homographs.indexOf(entry) + 1}`;
}

/** The choice between candidate entries. Renders nothing for a single one. */
export function EntryChips({ entries, selectedEntry, onSelectIndex }: EntryChipsProps) {
  const { t } = useTranslation();
  if (entries.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={t('dictionary.entries')} style={styles.chips}>
      {entries.map((entry, index) => (
        <Chip
          key={index}
          label={formatEntryLabel(entry, entries)}
          isSelected={entry === selectedEntry}
          onPress={() => onSelectIndex(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
