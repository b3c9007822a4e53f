import { getAvailableReminders } from '@rebond/functions/domain/schedule/reminders';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../utils/useCurrentTime';

/** The reminders that can still be set, as options. Empty when it is too late for any. */
export function useReminderOptions(tournament) {
  const { t } = useTranslation();
  const reminders = getAvailableReminders(tournament, useCurrentTime());
  return reminders.length === 1 || tournament.status === 'cancelled'
    ? []
    : reminders.map((reminder) => ({
        value: reminder,
        label: t(`schedule.reminders.${reminder}`),
      }));
}
