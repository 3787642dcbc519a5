import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { BottomPanel } from '@/components/BottomPanel';
import { ButtonRow } from '@/components/ButtonRow';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useDatabaseQuery } from '@/database/queries';
import { createItemRepository } from '@/features/bank/itemRepository';
import type { SaveResult } from '@/features/bank/saveItem';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { spacing } from '@/theme/metrics';

interface SaveConfirmationPanelProps {
  result: SaveResult;
  onUndo: () => void;
  onAdjust: () => void;
  onLookUp: () => void;
  onDismiss: () => void;
}

function getOutcome({ isNewItem, newContextId }: SaveResult) {
  if (isNewItem) return 'newItem';
  return newContextId === null ? 'alreadySaved' : 'newSentence';
}

export function SaveConfirmationPanel({
  result,
  onUndo,
  onAdjust,
  onLookUp,
  onDismiss,
}: SaveConfirmationPanelProps) {
  const { t } = useTranslation();
  const { baseLang, targetLang } = useDirection();
  const { findItem } = useRepository(createItemRepository);
  const { itemId, surface, kind } = result;
  const meaning = useDatabaseQuery(['item', itemId], () => findItem(itemId)).data?.meaning;
  const outcome = getOutcome(result);
  const hasSaved = outcome !== 'alreadySaved';
  const status = t(`saving.${outcome}`, { kind: t(`common.${kind}`) });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${surface}. ${status}`);
  }, [surface, status]);

  return (
    <BottomPanel>
      <View style={styles.header}>
        <Icon
          name={hasSaved ? 'checkmark-circle' : 'bookmark'}
          size={28}
          color={hasSaved ? 'success' : 'warning'}
        />
        <View role="status" style={styles.text}>
          <AppText variant="heading" language={targetLang} numberOfLines={2}>
            {surface}
          </AppText>
          {meaning ? (
            <AppText language={baseLang} numberOfLines={1}>
              {meaning}
            </AppText>
          ) : null}
          <AppText variant="secondary" color="textSecondary">
            {status}
          </AppText>
        </View>
        <IconButton icon="close" label={t('saving.dismiss')} onPress={onDismiss} />
      </View>
      <ButtonRow>
        {hasSaved && (
          <BlockButton label={t('saving.undo')} variant="secondary" isCompact onPress={onUndo} />
        )}
        <BlockButton label={t('saving.adjust')} variant="secondary" isCompact onPress={onAdjust} />
        <BlockButton label={t('saving.lookUp')} isCompact onPress={onLookUp} />
      </ButtonRow>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
