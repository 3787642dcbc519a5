import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { HeroCard } from '@/components/HeroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { Separator } from '@/components/Separator';
import { SurfaceContext } from '@/components/surface';
import { formatBytes } from '@/i18n/format';
import { GUTTER, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { MediaUsageRow } from './MediaUsageRow';
import { AiThreadSection, PendingDeletionSection } from './StorageSections';
import { isCachedMedia, type MediaUsage, sumLocalBytes } from './storageUsage';
import { useLocalMediaDeletion, useMediaUsage } from './useStorageCleanup';

export function StorageCleanupScreen() {
  const { t } = useTranslation();
  const query = useMediaUsage();
  const { confirmDeletion, isDeleting } = useLocalMediaDeletion();
  const cachedUsages = query.data?.filter(isCachedMedia) ?? [];
  const deleteButton = (
    <BlockButton
      label={
        cachedUsages.length === 0
          ? t('storage.deleteCached')
          : t('storage.deleteCachedWithSize', { size: formatBytes(sumLocalBytes(cachedUsages)) })
      }
      isDisabled={cachedUsages.length === 0}
      isLoading={isDeleting}
      onPress={() => void confirmDeletion(cachedUsages)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('storage.title')} />} footer={deleteButton}>
      <QueryView query={query}>
        {(usages) => (
          <UsageList usages={usages} onDelete={(usage) => void confirmDeletion([usage])} />
        )}
      </QueryView>
    </Screen>
  );
}

interface UsageListProps {
  usages: MediaUsage[];
  onDelete: (usage: MediaUsage) => void;
}

/** Looks like a ListGroup, but is virtualized: an account can have hundreds of files. */
function UsageList({ usages, onDelete }: UsageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalBytes = sumLocalBytes(usages);
  return (
    <FlashList
      data={usages}
      keyExtractor={({ material }) => material.id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <HeroCard style={styles.hero}>
            <AppText variant="label" color="onHero">
              {t('storage.onThisPhone')}
            </AppText>
            <AppText role="heading" variant="display" color="onHero">
              {formatBytes(totalBytes)}
            </AppText>
            <AppText variant="secondary" color="onHero">
              {t('storage.reassurance')}
            </AppText>
          </HeroCard>
          <SectionLabel label={t('storage.media')} />
        </View>
      }
      renderItem={({ item, index }) => (
        <SurfaceContext value="card">
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === usages.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Separator />}
            <MediaUsageRow usage={item} totalBytes={totalBytes} onDelete={() => onDelete(item)} />
          </View>
        </SurfaceContext>
      )}
      ListEmptyComponent={
        <ListGroup>
          <ListRow
            icon="film"
            title={t('storage.noMediaTitle')}
            subtitle={t('storage.noMediaMessage')}
          />
        </ListGroup>
      }
      ListFooterComponent={
        <View style={styles.sections}>
          <AiThreadSection />
          <PendingDeletionSection />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  hero: { gap: spacing.xs },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  sections: { gap: spacing.md, paddingVertical: spacing.md },
}));
