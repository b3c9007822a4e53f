import { paths } from '../links.js';
import { HOUR_MS } from '../time.js';
import { addCalendarDays, getStartInstant } from '../tournaments/dates.js';

const REMINDERS = ['day', 'hour', 'off'];

/** 'day' is the same local time on the previous day, which a clock change puts 23 or 25 hours earlier. */
export function getReminderTime(tournament, reminder) {
  if (reminder === 'off') {
    return null;
  }
  return reminder === 'hour'
    ? getStartInstant(tournament) - HOUR_MS
    : getStartInstant({ ...tournament, startDate: addCalendarDays(tournament.startDate, -1) });
}

/** Returns the reminders whose time has not passed, earliest first, then 'off'. */
export function getAvailableReminders(tournament, currentTime) {
  return REMINDERS.filter(
    (reminder) => reminder === 'off' || getReminderTime(tournament, reminder) > currentTime,
  );
}

/** Returns `preferredReminder`, or the next one that is still available. */
export function resolveReminder(tournament, preferredReminder, currentTime) {
  const reminders = getAvailableReminders(tournament, currentTime);
  return reminders.includes(preferredReminder) ? preferredReminder : reminders[0];
}

/** Returns the reminder that is set for a schedule entry, which may be later than its preferred one. */
export function getActiveReminder({ tournament, remindAt }) {
  return REMINDERS.find((reminder) => getReminderTime(tournament, reminder) === remindAt);
}

export function isReminderId(notificationId) {
  return notificationId.includes('_reminder_');
}

/**
 * The server's notification and the phone's scheduled one share `id`, so the phone displays one.
 * It includes `remindAt`, so a postponed tournament reminds again.
 */
export function createReminderNotification(entry) {
  const { userId, tournamentId, remindAt } = entry;
  const eventKey = `reminder_${tournamentId}_${remindAt}`;
  return {
    id: `${userId}_${eventKey}`,
    userId,
    eventKey,
    type: 'tournamentReminder',
    path: paths.tournament(tournamentId),
    values: entry.tournament,
  };
}

/** Returns the id of the reminder that the phone must cancel after an entry's update, or null. */
export function getSupersededReminderId(entry, updatedEntry) {
  const isSuperseded = entry.remindAt !== null && entry.remindAt !== updatedEntry.remindAt;
  return isSuperseded ? createReminderNotification(entry).id : null;
}
