import { getStartInstant, isPastTournament } from '../tournaments/dates.js';
import { getReminderTime, resolveReminder } from './reminders.js';

/** The app follows this many entries, so it refuses more upcoming ones. */
export const MAX_ENTRY_COUNT = 100;

const DATE_FIELDS = ['startDate', 'endDate', 'startTime'];
const VENUE_FIELDS = ['venueText', 'city', 'region'];
const SUMMARY_FIELDS = ['name', 'status', ...DATE_FIELDS, ...VENUE_FIELDS];

export function getEntryPath(userId, tournamentId) {
  return `scheduleEntries/${userId}_${tournamentId}`;
}

export function isSchedulable(tournament, currentTime) {
  return tournament.status === 'scheduled' && !isPastTournament(tournament, currentTime);
}

/** An entry keeps a summary of the tournament as its owner last knew it, and is ordered by `endDate`. */
function createSummaryFields(tournament) {
  return {
    tournament: Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, tournament[field]])),
    endDate: tournament.endDate,
  };
}

function createReminderFields(tournament, reminder, currentTime) {
  const remindAt = isSchedulable(tournament, currentTime)
    ? getReminderTime(tournament, resolveReminder(tournament, reminder, currentTime))
    : null;
  return { remindAt, reminderSent: false };
}

/** `reminder` is the player's preference; once its time has passed, the next one is used. */
export function createEntry({ userId, tournament, reminder, currentTime }) {
  return {
    userId,
    tournamentId: tournament.id,
    ...createSummaryFields(tournament),
    reminder,
    ...createReminderFields(tournament, reminder, currentTime),
  };
}

function hasChanged(entry, tournament, fields) {
  return fields.some((field) => entry.tournament[field] !== tournament[field]);
}

function getNotificationType(entry, tournament) {
  if (tournament.status === 'cancelled') {
    return hasChanged(entry, tournament, ['status']) ? 'tournamentCancelled' : null;
  }
  if (hasChanged(entry, tournament, ['status', ...DATE_FIELDS])) {
    return 'tournamentRescheduled';
  }
  return hasChanged(entry, tournament, VENUE_FIELDS) ? 'tournamentRelocated' : null;
}

/**
 * Returns `{ changes, notificationType }` that bring `entry` up to date with `tournament`, or null
 * when it is current or the tournament had already ended.
 */
export function getEntryUpdate(entry, tournament, currentTime) {
  const hasEnded = [entry.tournament, tournament].every((version) =>
    isPastTournament(version, currentTime),
  );
  if (hasEnded || !hasChanged(entry, tournament, SUMMARY_FIELDS)) {
    return null;
  }
  const needsNewReminder =
    hasChanged(entry, tournament, ['status']) ||
    getStartInstant(entry.tournament) !== getStartInstant(tournament);
  return {
    changes: {
      ...createSummaryFields(tournament),
      ...(needsNewReminder && createReminderFields(tournament, entry.reminder, currentTime)),
    },
    notificationType: getNotificationType(entry, tournament),
  };
}
