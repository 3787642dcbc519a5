import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useDirection } from '@/features/directions/activeDirection';
import { GUTTER, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { findUsedItemIds } from './usedItems';
import type { PracticeSession } from './usePracticeSession';

/** The session's items, ticked off as the learner uses them. A tap lists them all with their meanings. */
export function ItemStrip({ session: { items, messages } }: { session: PracticeSession }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { targetLang } = useDirection();
  // In a narrow window, three pills would have their labels cut.
  const visibleCount = useIsNarrowWindow() ? 2 : 3;
  const [isListOpen, setIsListOpen] = useState(false);
  const usedIds = useMemo(() => {
    const texts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
    return findUsedItemIds(items, texts, targetLang);
  }, [items, messages, targetLang]);

  // The ticked items give way, so that one still to use is always in view.
  const usedItems = items.filter(({ id }) => usedIds.has(id));
  const unusedItems = items.filter(({ id }) => !usedIds.has(id));
  const visibleUsedCount = visibleCount - Math.min(unusedItems.length, 1);
  const visibleItems = [...usedItems.slice(-visibleUsedCount), ...unusedItems].slice(
    0,
    visibleCount,
  );
  const hiddenCount = items.length - visibleItems.length;
  const usedCountLabel = t('ai.practice.usedCount', { used: usedIds.size, total: items.length });

  return (
    <>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.strip}>
        <View style={styles.heading}>
          <AppText variant="label" color="textSecondary">
            {t('ai.practice.useThese')}
          </AppText>
          <AppText
            variant="secondary"
            color={unusedItems.length === 0 ? 'onSuccessSoft' : 'textSecondary'}
          >
            {usedCountLabel}
          </AppText>
        </View>
        <View style={styles.pills}>
          {visibleItems.map(({ id, surface }) =>
            usedIds.has(id) ? (
              <Pill key={id} label={surface} tone="success" icon="checkmark" />
            ) : (
              <Pill key={id} label={surface} />
            ),
          )}
          {hiddenCount > 0 && (
            <View>
              <Pill label={`+${hiddenCount}`} />
            </View>
          )}
        </View>
      </Touchable>
      {isListOpen && (
        <Sheet title={usedCountLabel} onClose={() => setIsListOpen(false)}>
          <ListGroup isPlain>
            {items.map(({ id, surface, meaning, sentence }) => (
              <ListRow
                key={id}
                title={surface}
                subtitle={meaning ?? sentence}
                value={usedIds.has(id) ? t('ai.practice.itemUsed') : undefined}
                trailing={
                  usedIds.has(id) && <Icon name="checkmark-circle" size={22} color="success" />
                }
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    gap: spacing.sm,
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pills: { flexDirection: 'row', gap: spacing.xs + 2 },
}));
