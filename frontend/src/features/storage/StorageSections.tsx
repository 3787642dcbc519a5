import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { TextButton } from '@/components/TextButton';
import { formatBytes } from '@/i18n/format';

import { useAiThreadCleanup, usePendingDeletions } from './useStorageCleanup';

export function AiThreadSection() {
  const { t } = useTranslation();
  const { query, confirmClearing } = useAiThreadCleanup();
  return (
    <QueryView query={query} isCompact>
      {({ threadCount, sizeBytes }) => (
        <ListGroup label={t('storage.ai')}>
          <ListRow
            icon="chatbubbles"
            tone="warning"
            title={t('storage.threads')}
            subtitle={
              threadCount === 0
                ? t('storage.noThreads')
                : t('storage.threadSummary', { count: threadCount, size: formatBytes(sizeBytes) })
            }
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('storage.clearThreads')}
                isDisabled={threadCount === 0}
                onPress={() => void confirmClearing()}
              />
            }
          />
        </ListGroup>
      )}
    </QueryView>
  );
}

export function PendingDeletionSection() {
  const { t } = useTranslation();
  const { pendingFiles, retry } = usePendingDeletions();
  if (pendingFiles.length === 0) return null;
  const size = formatBytes(pendingFiles.reduce((total, { sizeBytes }) => total + sizeBytes, 0));
  return (
    <ListGroup label={t('storage.server')}>
      <ListRow
        icon="cloud"
        tone="danger"
        title={t('storage.pendingTitle')}
        subtitle={t('storage.pendingSummary', { count: pendingFiles.length, size })}
        trailing={
          <TextButton
            label={t('common.retry')}
            isDisabled={retry.isPending}
            onPress={retry.mutate}
          />
        }
      />
    </ListGroup>
  );
}
