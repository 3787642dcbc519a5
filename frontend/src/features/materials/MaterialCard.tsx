import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Pill, PillRow } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import {
  describeTransferError,
  type MediaState,
  useMediaState,
} from '@/features/storage/mediaState';
import { TransferProgress } from '@/features/storage/TransferProgress';
import { useMediaTransfers } from '@/features/storage/useMediaTransfers';
import { formatTimestamp } from '@/i18n/format';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { MaterialSummary } from './materialRepository';
import { MaterialThumbnail, THUMBNAIL_SIZE } from './MaterialThumbnail';

interface MaterialCardProps {
  material: MaterialSummary;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function MaterialCard({ material, onOpen, onOpenMenu }: MaterialCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useMediaState(material, material.localUri !== null);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={onOpen} onLongPress={onOpenMenu} style={styles.main}>
          <MaterialThumbnail material={material} />
          <View style={styles.text}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {material.title}
            </AppText>
            <MaterialPills material={material} state={state} />
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={t('common.optionsFor', { name: material.title })}
          onPress={onOpenMenu}
        />
      </View>
      <UploadRow materialId={material.id} state={state} />
    </View>
  );
}

function MaterialPills({ material, state }: { material: MaterialSummary; state: MediaState }) {
  const { t } = useTranslation();
  const { type, durationMs, segmentCount, savedCount } = material;
  return (
    <PillRow>
      <Pill label={t(`materials.types.${type}`)} />
      {durationMs !== null && <Pill icon="time-outline" label={formatTimestamp(durationMs)} />}
      {durationMs === null && segmentCount > 0 && (
        <Pill label={t('materials.lineCount', { count: segmentCount })} />
      )}
      {type === 'image' && segmentCount === 0 && (
        <Pill tone="primary" icon="sparkles" label={t('materials.awaitingWords')} />
      )}
      {savedCount > 0 && (
        <Pill
          tone="warning"
          icon="bookmark"
          label={t('materials.savedCount', { count: savedCount })}
        />
      )}
      {state.status === 'remoteOnly' && (
        <Pill icon="cloud-outline" label={t('materials.onServer')} />
      )}
    </PillRow>
  );
}

/** A sibling of the card's main button, since a control cannot be nested in another. */
function UploadRow({ materialId, state }: { materialId: string; state: MediaState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startUpload } = useMediaTransfers();

  if (state.status === 'running') {
    return <TransferProgress transfer={state} style={[styles.footer, styles.progress]} />;
  }
  const hasFailed = state.status === 'failed' && state.kind === 'upload';
  if (!hasFailed && state.status !== 'localOnly') return null;
  return (
    <Touchable onPress={() => startUpload(materialId)} style={[styles.footer, styles.retry]}>
      <PillRow>
        {hasFailed ? (
          <>
            <Pill tone="danger" icon="refresh" label={t('materials.uploadFailed')} />
            <AppText variant="caption" weight="regular" color="textSecondary">
              {describeTransferError(state.error)}
            </AppText>
          </>
        ) : (
          <Pill tone="primary" icon="cloud-upload-outline" label={t('materials.notUploaded')} />
        )}
      </PillRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: spacing.md, borderRadius: radius.lg, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  footer: { marginLeft: THUMBNAIL_SIZE + 2 * spacing.md, marginRight: spacing.lg },
  progress: { paddingBottom: spacing.md },
  retry: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -spacing.md,
    paddingVertical: spacing.sm,
  },
}));
