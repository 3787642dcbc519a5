import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { MATERIAL_APPEARANCES } from '@/features/materials/materialAppearance';
import { formatBytes } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { describeFailure, useMediaState } from './mediaState';
import type { MediaUsage } from './storageUsage';
import { TransferProgress } from './TransferProgress';
import { cancelTransfer } from './transferStore';
import { useMediaTransfers } from './useMediaTransfers';

interface MediaUsageRowProps {
  usage: MediaUsage;
  totalBytes: number;
  onDelete: () => void;
}

export function MediaUsageRow({ usage, totalBytes, onDelete }: MediaUsageRowProps) {
  const { t } = useTranslation();
  const { startUpload, startDownload } = useMediaTransfers();
  const { id, title, type } = usage.material;
  const isOnPhone = usage.localSizeBytes !== null;
  const state = useMediaState(usage.material, isOnPhone);
  const { icon, tone } = MATERIAL_APPEARANCES[type];
  const uploadAction = { label: t('storage.notice.upload'), onPress: () => startUpload(id) };

  function renderButton() {
    if (state.status === 'running') {
      const label = t('storage.cancelTransfer', { title });
      return <IconButton icon="close" label={label} onPress={() => cancelTransfer(id)} />;
    }
    if (isOnPhone) {
      const label = t('storage.deleteFile', { title });
      return <IconButton icon="trash-outline" label={label} onPress={onDelete} />;
    }
    return (
      <IconButton
        icon="cloud-download-outline"
        variant="tinted"
        label={t('storage.downloadFile', { title })}
        onPress={() => startDownload(id)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {state.status === 'running' ? (
            <TransferProgress transfer={state} />
          ) : (
            <SizeSummary usage={usage} totalBytes={totalBytes} />
          )}
        </View>
        {renderButton()}
      </View>
      {state.status === 'localOnly' && (
        <Notice
          icon="cloud-upload"
          message={t('storage.notice.noServerCopy')}
          action={uploadAction}
        />
      )}
      {state.status === 'failed' && (
        <Notice
          tone="danger"
          message={describeFailure(state)}
          action={
            state.kind === 'upload' ? { ...uploadAction, label: t('common.retry') } : undefined
          }
        />
      )}
    </View>
  );
}

function getLocation({ material, localSizeBytes }: MediaUsage) {
  if (localSizeBytes === null) return 'remoteOnly';
  return material.remoteKey === null ? 'localOnly' : 'synced';
}

function SizeSummary({ usage, totalBytes }: Omit<MediaUsageRowProps, 'onDelete'>) {
  const { t } = useTranslation();
  const { material, localSizeBytes } = usage;
  const size = formatBytes(localSizeBytes ?? material.sizeBytes);
  return (
    <>
      <ProgressBar
        label={t('storage.shareOfStorage')}
        progress={localSizeBytes ? localSizeBytes / totalBytes : 0}
      />
      <AppText variant="secondary" color="textSecondary">
        {t(`storage.locations.${getLocation(usage)}`, { size })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
