import { DICTIONARY_SOURCES, type DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill, PillRow } from '@/components/Pill';
import { useDirection } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

/** Credits an entry's sources, and says if its glosses were not written in the base language. */
export function EntrySources({ entry }: { entry: DictionaryEntry }) {
  const { t } = useTranslation();
  const { baseLang } = useDirection();
  const names = entry.sources.map((sourceId) => DICTIONARY_SOURCES[sourceId].name).join(', ');
  const isInOtherLanguage = entry.glossLang !== baseLang;
  return (
    <View style={styles.sources}>
      {(isInOtherLanguage || entry.isGlossConverted) && (
        <PillRow>
          {isInOtherLanguage && (
            <Pill
              icon="language"
              label={t('dictionary.glossLanguage', { language: t(`languages.${entry.glossLang}`) })}
            />
          )}
          {entry.isGlossConverted && (
            <Pill icon="swap-horizontal" label={t('dictionary.convertedGloss')} />
          )}
        </PillRow>
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('dictionary.sources', { names })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ sources: { gap: spacing.sm } });
