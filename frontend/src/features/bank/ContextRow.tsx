import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MarkedSentence } from '@/components/MarkedSentence';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useDirection } from '@/features/directions/activeDirection';
import { formatTimestamp } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import type { SourcedContext } from './learningRepository';

/** A sentence in which the item was met. While its material exists, it opens the Player at that line. */
export function ContextRow({ context, onPlay }: { context: SourcedContext; onPlay: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { targetLang } = useDirection();
  const { sentence, ranges, material, segment } = context;
  const markedSentence = (
    <MarkedSentence sentence={sentence} ranges={ranges} language={targetLang} />
  );
  const startMs = segment?.startMs ?? null;

  return (
    <View style={styles.row}>
      {material ? (
        <Touchable
          role="link"
          accessibilityHint={t('bank.openSource')}
          onPress={() =>
            navigation.navigate('Player', { materialId: material.id, segmentIndex: segment?.index })
          }
          style={styles.text}
        >
          {markedSentence}
          <View style={styles.source}>
            <Pill label={material.title} tone="primary" icon="open-outline" />
            {startMs !== null && (
              <View>
                <Pill label={formatTimestamp(startMs)} />
              </View>
            )}
          </View>
        </Touchable>
      ) : (
        <View style={styles.text}>{markedSentence}</View>
      )}
      <IconButton icon="play" label={t('bank.playSentence')} onPress={onPlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.sm },
  source: { flexDirection: 'row', gap: spacing.xs },
});
