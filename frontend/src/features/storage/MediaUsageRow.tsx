import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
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

function getLocation({ material, localSizeBytes }: MediaUsage) {
  if (localSizeBytes === null) return 'remoteOnly';
  return material.remoteKey === null ? 'localOnly' : 'synced';
}

export function MediaUsageRow({ usage, totalBytes, onDelete }: MediaUsageRowProps) {
  const { t } = useTranslation();
  const { material, localSizeBytes } = usage;
  const state = useMediaState(material, localSizeBytes !== null);
  const { icon, tone } = MATERIAL_APPEARANCES[material.type];
  const size = formatBytes(localSizeBytes ?? material.sizeBytes);
  const isTransferring = state.status === 'running';
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {material.title}
        </AppText>
        {isTransferring ? (
          <TransferProgress transfer={state} />
        ) : (
          <>
            <ProgressBar
              label={t('storage.shareOfStorage')}
              progress={(localSizeBytes ?? 0) / (totalBytes || 1)}
            />
            <AppText variant="secondary" color="textSecondary">
              {t(`storage.locations.${getLocation(usage)}`, { size })}
            </AppText>
          </>
        )}
        {state.status === 'failed' && (
          <AppText role="alert" variant="secondary" weight="medium" color="danger">
            {describeFailure(state)}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {isTransferring ? (
          <IconButton
            icon="close"
            label={t('storage.cancelTransfer', { title: material.title })}
            onPress={() => cancelTransfer(material.id)}
          />
        ) : (
          <FileActions usage={usage} onDelete={onDelete} />
        )}
      </View>
    </View>
  );
}

function FileActions({ usage, onDelete }: Omit<MediaUsageRowProps, 'totalBytes'>) {
  const { t } = useTranslation();
  const { startUpload, startDownload } = useMediaTransfers();
  const { id, title } = usage.material;
  const location = getLocation(usage);
  if (location === 'remoteOnly') {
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
    <>
      {location === 'localOnly' && (
        <IconButton
          icon="cloud-upload-outline"
          variant="tinted"
          label={t('storage.uploadFile', { title })}
          onPress={() => startUpload(id)}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={t('storage.deleteFile', { title })}
        onPress={onDelete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.xs },
});
