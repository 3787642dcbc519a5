import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useDatabaseQuery } from '@/database/queries';
import type { Material } from '@/database/schema/materials';
import { useMediaAttachment } from '@/features/materials/useAttachments';
import { formatBytes } from '@/i18n/format';
import { useServices } from '@/services/services';
import { GUTTER, spacing } from '@/theme/metrics';

import { findMediaUri } from './findMediaUri';
import { describeFailure, type MediaState, useMediaState } from './mediaState';
import { TransferProgress } from './TransferProgress';
import { cancelTransfer } from './transferStore';
import { useMediaTransfers } from './useMediaTransfers';

/** Upload progress or failure with Retry, the download offer, or the missing-file state. Null when all is well. */
export function MediaNotice({ material }: { material: Material }) {
  const { fileStore } = useServices();
  const { data: uri } = useDatabaseQuery(['mediaNoticeUri', material.localUri], () =>
    findMediaUri(fileStore, material),
  );
  const state = useMediaState(material, material.localUri !== null && uri !== null);
  if (state.status === 'none' || state.status === 'synced') return null;
  return (
    <View style={styles.container}>
      <StateNotice material={material} state={state} />
    </View>
  );
}

function StateNotice({ material, state }: { material: Material; state: MediaState }) {
  const { t } = useTranslation();
  const { startUpload, startDownload } = useMediaTransfers();
  const uploadFile = () => startUpload(material.id);
  const downloadFile = () => startDownload(material.id);

  switch (state.status) {
    case 'running':
      return (
        <View style={styles.transfer}>
          <TransferProgress transfer={state} style={styles.progress} />
          <TextButton label={t('common.cancel')} onPress={() => cancelTransfer(material.id)} />
        </View>
      );
    case 'failed':
      if (state.kind === 'download' && hasErrorCode(state.error, 'notFound'))
        return <MissingFileNotice material={material} message={t('storage.errors.notOnServer')} />;
      return (
        <Notice
          tone="danger"
          message={describeFailure(state)}
          action={{
            label: t('common.retry'),
            onPress: state.kind === 'upload' ? uploadFile : downloadFile,
          }}
        />
      );
    case 'localOnly':
      return (
        <Notice
          tone="primary"
          icon="phone-portrait"
          message={t('storage.notice.localOnly')}
          action={{ label: t('storage.notice.upload'), onPress: uploadFile }}
        />
      );
    case 'remoteOnly':
      return (
        <Notice
          tone="primary"
          icon="cloud-download"
          message={t('storage.notice.remoteOnly', { size: formatBytes(material.sizeBytes) })}
          action={{ label: t('storage.notice.download'), onPress: downloadFile }}
        />
      );
    default:
      return <MissingFileNotice material={material} message={t('storage.errors.missing')} />;
  }
}

/** Offers to pick an audio or video file again. An image cannot be replaced, as its lines come from it. */
function MissingFileNotice({ material, message }: { material: Material; message: string }) {
  const { t } = useTranslation();
  const { startPick, isBusy, errorMessage } = useMediaAttachment(material);
  const isReplaceable = material.type !== 'image' && !isBusy;
  return (
    <>
      <Notice
        message={isBusy ? t('materials.form.reading') : message}
        action={
          isReplaceable ? { label: t('storage.notice.chooseFile'), onPress: startPick } : undefined
        }
      />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: GUTTER, marginVertical: spacing.sm },
  transfer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1 },
});
