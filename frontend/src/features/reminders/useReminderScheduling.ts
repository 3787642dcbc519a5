import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/routes';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

import { useUpcomingReminderTimes } from './reminderQueries';

/** Mounted once by Home: keeps the phone's notifications current, and opens Review when one is tapped. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { getNow, reminders } = useServices();
  const navigation = useAppNavigation();
  const times = useUpcomingReminderTimes();
  const title = t('reminders.notificationTitle');
  const body = t('reminders.notificationBody');
  const channelName = t('reminders.channelName');

  // The query keeps the identity of `times` until they change, so most writes cause no native call.
  useEffect(() => {
    if (!times) return;
    const upcomingReminders = times
      .filter((time) => time > getNow())
      .map((time) => ({ time, title, body }));
    const update =
      times.length > 0
        ? reminders.replaceReminders(upcomingReminders, channelName)
        : reminders.cancelReminders();
    update.catch(reportError);
  }, [getNow, reminders, times, title, body, channelName]);

  useEffect(
    () =>
      reminders.subscribeToTaps(() =>
        navigation.navigate('Home', { screen: 'Review' }, { pop: true }),
      ),
    [reminders, navigation],
  );
}
