import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionLabel } from '@/components/SectionLabel';
import { useDirection } from '@/features/directions/activeDirection';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { formatReading } from './entryFields';
import { EntrySources } from './EntrySources';

/** The main sense of the one part of a compound that the dictionary knows. */
export function PartEntry({ entry }: { entry: DictionaryEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { targetLang } = useDirection();
  const { headword, reading, senses, glossLang } = entry;
  return (
    <View style={styles.part}>
      <SectionLabel label={t('dictionary.partOfWord')} />
      <AppText variant="bodyLarge" weight="bold" language={targetLang}>
        {headword}
        {reading && reading !== headword ? (
          <AppText color="textSecondary" language={targetLang}>
            {`  ${formatReading(reading, targetLang)}`}
          </AppText>
        ) : null}
      </AppText>
      <AppText language={glossLang}>{senses[0]?.gloss}</AppText>
      <EntrySources entry={entry} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  part: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
