import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { Pill, PillRow } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/features/auth/accountContext';
import { formatDate } from '@/i18n/format';

import type { BackupHeader } from './backupFormat';

interface RestoreSheetProps {
  header: BackupHeader;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what a backup holds, and asks before it replaces the account's data. */
export function RestoreSheet({
  header: { accountId, createdAt, rowCounts },
  onConfirm,
  onClose,
}: RestoreSheetProps) {
  const { t } = useTranslation();
  const { account } = useAccount();
  return (
    <Sheet
      title={t('backup.confirmTitle', {
        date: formatDate(createdAt, 'medium'),
        time: formatDate(createdAt, 'time'),
      })}
      onClose={onClose}
    >
      <PillRow>
        <Pill
          icon="language"
          tone="primary"
          label={t('backup.directionCount', { count: rowCounts.directions })}
        />
        <Pill
          icon="library"
          tone="violet"
          label={t('directions.materialCount', { count: rowCounts.materials })}
        />
        <Pill
          icon="bookmark"
          tone="warning"
          label={t('directions.itemCount', { count: rowCounts.items })}
        />
        <Pill
          icon="school"
          tone="success"
          label={t('backup.examCount', { count: rowCounts.exams })}
        />
      </PillRow>
      <AppText color="textSecondary">{t('backup.confirmMessage')}</AppText>
      {accountId !== account.id && <Notice message={t('backup.otherAccount')} />}
      <BlockButton label={t('backup.confirm')} variant="danger" onPress={onConfirm} />
      <BlockButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
