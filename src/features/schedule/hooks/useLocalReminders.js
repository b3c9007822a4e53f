import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/ServicesProvider';
import { useNotificationPermission } from '../../notifications/hooks/useNotificationPermission';
import { syncLocalReminders } from '../api/localReminders';
import { useAreRemindersMuted } from './useAreRemindersMuted';
import { useScheduleQuery } from './useSchedule';

/** Schedules the reminders on the phone too, so that they arrive offline and without a push service. */
export function useLocalReminders() {
  const { localNotifications, crashReporter } = useServices();
  const { language } = useFormat();
  const { data: entries } = useScheduleQuery();
  const areMuted = useAreRemindersMuted();
  const { status, requestPermission } = useNotificationPermission();
  const isReady = entries !== undefined && areMuted !== undefined && status !== 'loading';
  const isEnabled = !areMuted && status === 'granted';

  const { mutate: syncReminders } = useMutation({
    // One sync at a time, so that an earlier one cannot restore a cancelled reminder.
    scope: { id: 'localReminders' },
    mutationFn: (schedule) => syncLocalReminders(localNotifications, schedule),
  });

  useEffect(() => {
    if (isReady) {
      syncReminders({ entries: isEnabled ? entries : [], language });
    }
  }, [entries, isEnabled, isReady, language, syncReminders]);

  const shouldRequestPermission =
    isReady && !areMuted && status === 'unrequested' && entries.some((entry) => entry.remindAt);

  useEffect(() => {
    if (shouldRequestPermission) {
      requestPermission().catch(crashReporter.reportError);
    }
  }, [crashReporter, requestPermission, shouldRequestPermission]);
}
