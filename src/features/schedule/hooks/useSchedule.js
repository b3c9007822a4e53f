import { AppError } from '@rebond/functions/domain/AppError';
import { MAX_ENTRY_COUNT } from '@rebond/functions/domain/schedule/entries';
import { getActiveReminder } from '@rebond/functions/domain/schedule/reminders';
import { isPastTournament } from '@rebond/functions/domain/tournaments/dates';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { useToast } from '../../../components';
import { deleteEntry, saveEntry, watchSchedule } from '../api/schedule';

export const SCHEDULE_KEY = ['schedule'];

/** The player's schedule entries, latest first, kept up to date. */
export function useScheduleQuery() {
  const { firebase, userId } = useAccount();
  return useQuery(
    createLiveQueryOptions({ queryKey: SCHEDULE_KEY, watch: watchSchedule(firebase, userId) }),
  );
}

function assertHasCapacity(entries) {
  const upcomingEntries = entries.filter(
    (entry) => !isPastTournament(entry.tournament, Date.now()),
  );
  if (upcomingEntries.length >= MAX_ENTRY_COUNT) {
    throw new AppError('scheduleFull', `Schedule full: limit=${MAX_ENTRY_COUNT}`, {
      values: { limit: MAX_ENTRY_COUNT },
    });
  }
}

/** The player's `entry` for a tournament, if any, and its actions, which end with a toast. */
export function useScheduleEntry(tournamentId) {
  const { t } = useTranslation();
  const { firebase, userId } = useAccount();
  const { showToast, showError } = useToast();
  const { data: entries = [] } = useScheduleQuery();
  const { mutateAsync } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: 'schedule' },
    mutationFn: (action) => action(),
  });

  /** `action` resolves with the text of the toast. */
  const runAction = (action) => mutateAsync(action).then(showToast, showError);
  const saveReminder = async (reminder) =>
    getActiveReminder(await saveEntry(firebase, { userId, tournamentId, reminder }));

  return {
    entry: entries.find((entry) => entry.tournamentId === tournamentId),
    addEntry: (reminder = 'day') =>
      runAction(async () => {
        assertHasCapacity(entries);
        return t(`schedule.added.${await saveReminder(reminder)}`);
      }),
    changeReminder: (reminder) =>
      runAction(async () => t(`schedule.reminderStatus.${await saveReminder(reminder)}`)),
    removeEntry: () =>
      runAction(async () => {
        await deleteEntry(firebase, { userId, tournamentId });
        return t('schedule.removed');
      }),
  };
}
