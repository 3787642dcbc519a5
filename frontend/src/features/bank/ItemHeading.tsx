import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { Item } from '@/database/schema/items';
import { formatReading } from '@/features/dictionary/entryFields';
import { useDirection } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

/** A longer surface is set smaller, so that a whole clause does not fill the screen. */
const MAX_TITLE_LENGTH = 32;

export function ItemHeading({ item, onSpeak }: { item: Item; onSpeak: () => void }) {
  const { t } = useTranslation();
  const { baseLang, targetLang } = useDirection();
  const { surface, reading, meaning } = item;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={surface.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          language={targetLang}
        >
          {surface}
        </AppText>
        {reading && reading !== surface ? (
          <AppText color="textSecondary" language={targetLang}>
            {formatReading(reading, targetLang)}
          </AppText>
        ) : null}
        {meaning ? (
          <AppText color="textSecondary" language={baseLang} numberOfLines={2}>
            {meaning}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon="volume-high"
        variant="tinted"
        label={t('bank.speak', { surface })}
        onPress={onSpeak}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
