import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useDirection } from '@/features/directions/activeDirection';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface PhraseOfferProps {
  /** The phrase as it stands in the sentence. */
  surface: string;
  entry: DictionaryEntry;
  onPress: () => void;
}

export function PhraseOffer({ surface, entry, onPress }: PhraseOfferProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { targetLang } = useDirection();
  return (
    <Touchable
      aria-label={t('dictionary.openPhrase', { surface })}
      onPress={onPress}
      style={styles.offer}
    >
      <Icon name="link" color="violet" />
      <View style={styles.text}>
        <AppText variant="label" color="violet">
          {t('dictionary.phraseOffer')}
        </AppText>
        <AppText variant="bodyLarge" weight="bold" language={targetLang}>
          {surface}
        </AppText>
        <AppText variant="secondary" language={entry.glossLang} numberOfLines={1}>
          {entry.senses[0]?.gloss}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="violet" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.lg,
    backgroundColor: colors.violetSoft,
  },
  text: { flex: 1 },
}));
