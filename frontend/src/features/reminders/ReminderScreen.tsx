import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { SwitchRow } from '@/components/SwitchRow';
import { writePreference } from '@/database/preferences';
import { useDatabaseMutation } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';
import { formatDate } from '@/i18n/format';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/metrics';

import { NotificationPreview } from './NotificationPreview';
import { useReminderStatus, useUpcomingReminderTimes } from './reminderQueries';
import { applyTimeOfDay, REMINDER_PREFERENCE, type ReminderSettings } from './reminderSchedule';

export function ReminderScreen() {
  const { t } = useTranslation();
  const statusQuery = useReminderStatus();
  return (
    <ScrollScreen header={<ScreenHeader title={t('reminders.title')} />}>
      <QueryView query={statusQuery} isCompact>
        {(status) => <ReminderForm {...status} />}
      </QueryView>
    </ScrollScreen>
  );
}

function ReminderForm({ settings, isBlocked }: { settings: ReminderSettings; isBlocked: boolean }) {
  const { t } = useTranslation();
  const { database } = useAccount().scope;
  const { dateWheel, getNow, reminders } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [requestedIsEnabled, setRequestedIsEnabled] = useState(settings.isEnabled);
  const reminderTime = applyTimeOfDay(getNow(), settings);

  // A refusal leaves the setting on, so that allowing notifications in Settings is the last step.
  const toggleMutation = useDatabaseMutation(async (isEnabled: boolean) => {
    setRequestedIsEnabled(isEnabled);
    if (isEnabled) await reminders.requestPermission(t('reminders.channelName'));
    await writePreference(database, REMINDER_PREFERENCE, { ...settings, isEnabled });
  });
  const { mutate: saveTime } = useDatabaseMutation((time: Date) =>
    writePreference(database, REMINDER_PREFERENCE, {
      ...settings,
      hour: time.getHours(),
      minute: time.getMinutes(),
    }),
  );

  function confirmTime(time: Date) {
    setIsPickerOpen(false);
    saveTime(time);
  }

  return (
    <>
      {isBlocked ? (
        <DeniedState />
      ) : (
        <NotificationPreview timeLabel={formatDate(reminderTime, 'time')} />
      )}
      <ListGroup>
        <SwitchRow
          icon="notifications"
          tone="danger"
          title={t('reminders.toggle')}
          isOn={toggleMutation.isPending ? requestedIsEnabled : settings.isEnabled}
          onChange={toggleMutation.mutate}
        />
        <ListRow
          icon="time"
          title={t('reminders.time')}
          value={formatDate(reminderTime, 'time')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {settings.isEnabled && !isBlocked && !toggleMutation.isPending && <NextReminderNotice />}
      <AppText variant="secondary" color="textSecondary" style={styles.explanation}>
        {t('reminders.explanation')}
      </AppText>
      {isPickerOpen && (
        <dateWheel.Picker
          mode="time"
          title={t('reminders.pickTime')}
          initialValue={new Date(reminderTime)}
          getConfirmLabel={(time) => t('reminders.confirmTime', { time: formatDate(time, 'time') })}
          onConfirm={confirmTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function DeniedState() {
  const { t } = useTranslation();
  return (
    <StateView
      icon="notifications-off"
      title={t('reminders.deniedTitle')}
      message={t('reminders.deniedMessage')}
      isCompact
    >
      <BlockButton label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
    </StateView>
  );
}

function NextReminderNotice() {
  const { t } = useTranslation();
  const times = useUpcomingReminderTimes();
  if (!times) return null;
  const [nextTime] = times;
  const message =
    nextTime === undefined
      ? t('reminders.noItems')
      : t('reminders.nextReminder', { date: formatDate(nextTime, 'full') });
  return <Notice tone="primary" icon="calendar" message={message} />;
}

const styles = StyleSheet.create({ explanation: { paddingHorizontal: spacing.xs } });
