import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useDirection } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

import { formatReading, isHeadword } from './entryFields';

const MAX_LARGE_HEADWORD_LENGTH = 16;

interface EntryHeadingProps {
  surface: string;
  /** Without an entry, the heading is `surface` itself. */
  entry: DictionaryEntry | undefined;
  /** Shown if `surface` is another form of the headword. */
  formLabel: string;
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function EntryHeading({
  surface,
  entry,
  formLabel,
  isCompact,
  leading,
  trailing,
}: EntryHeadingProps) {
  const { targetLang } = useDirection();
  const headword = entry?.headword ?? surface;
  const isLarge = !isCompact && !leading && headword.length <= MAX_LARGE_HEADWORD_LENGTH;
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isLarge ? 'display' : 'tabTitle'}
          language={targetLang}
          numberOfLines={4}
        >
          {headword}
        </AppText>
        {entry?.reading && entry.reading !== headword ? (
          <AppText color="textSecondary" language={targetLang}>
            {formatReading(entry.reading, targetLang)}
          </AppText>
        ) : null}
        {entry && !isHeadword(surface, entry, targetLang) && (
          <AppText variant="secondary" color="textSecondary">
            {formLabel}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs / 2 },
});
