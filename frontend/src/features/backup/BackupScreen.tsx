import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Card } from '@/components/Card';
import { HeroCard } from '@/components/HeroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useActiveDirectionStore } from '@/features/directions/activeDirection';
import { formatDate, formatPastDay } from '@/i18n/format';
import { useServices } from '@/services/services';

import { RestoreSheet } from './RestoreSheet';
import { type RunningJob, useBackupJobs } from './useBackupJobs';
import { useLastBackupTime } from './useLastBackupTime';

export function BackupScreen() {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const hasData = useActiveDirectionStore((state) => state.direction !== null);
  const lastBackupTime = useLastBackupTime();
  const jobs = useBackupJobs();
  const { runningJob, snapshot, checkedBackup } = jobs;
  // Every other screen would wait for the job's transaction.
  usePreventRemove(runningJob !== null, () => undefined);

  const mainButton = hasData ? (
    <BlockButton label={t('backup.start')} icon="share-outline" onPress={jobs.startBackup} />
  ) : (
    <BlockButton label={t('backup.chooseFile')} icon="folder-open" onPress={jobs.pickBackup} />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('settings.backup')} leading={runningJob ? 'none' : 'back'} />}
      footer={runningJob ? <JobProgress job={runningJob} /> : mainButton}
    >
      <HeroCard>
        <AppText variant="label" color="onHero">
          {t('backup.lastBackup')}
        </AppText>
        <AppText variant="display" color="onHero">
          {lastBackupTime === null ? t('backup.never') : formatPastDay(lastBackupTime, getNow())}
        </AppText>
        <AppText variant="secondary" color="onHero">
          {t('backup.contents')}
        </AppText>
      </HeroCard>
      {jobs.errorMessage !== null && <Notice tone="danger" message={jobs.errorMessage} />}
      <ListGroup label={t('backup.restore')}>
        <ListRow
          icon="folder-open"
          title={t('backup.restoreFile')}
          subtitle={t('backup.restoreFileHint')}
          onPress={jobs.pickBackup}
        />
        {snapshot && (
          <ListRow
            icon="arrow-undo"
            tone="warning"
            title={t('backup.undo')}
            subtitle={t('backup.undoHint', { date: formatDate(snapshot.createdAt, 'medium') })}
            onPress={() => jobs.checkSnapshot(snapshot.path)}
          />
        )}
      </ListGroup>
      <AppText variant="secondary" color="textSecondary">
        {t('backup.mediaNote')}
      </AppText>
      {checkedBackup && (
        <RestoreSheet
          header={checkedBackup.header}
          onConfirm={() => jobs.startRestore(checkedBackup.uri)}
          onClose={jobs.cancelRestore}
        />
      )}
    </ScrollScreen>
  );
}

function JobProgress({ job }: { job: RunningJob }) {
  const { t } = useTranslation();
  const label = t(`backup.jobs.${job.name}`);
  return (
    <Card>
      <AppText variant="rowTitle" aria-live="polite">
        {label}
      </AppText>
      <ProgressBar label={label} progress={job.progress} variant="session" />
    </Card>
  );
}
