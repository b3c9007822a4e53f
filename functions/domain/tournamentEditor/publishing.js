import { addCalendarDays, countDaysBetween } from '../tournaments/dates.js';
import { tournamentSchema } from '../tournaments/tournamentSchema.js';

/**
 * A tournament belongs to its club's managers or, without a club, to its organizer.
 * `clubs` holds the documents that are known, the tournament's club among them.
 */
export function isTournamentOwner(player, { clubId, organizerId }, clubs) {
  return clubId === null
    ? player.isOrganizer && organizerId === player.id
    : clubs.some(
        (club) => club.id === clubId && !club.isArchived && club.managerIds.includes(player.id),
      );
}

export function getEditableFields(tournament) {
  return Object.fromEntries(
    Object.keys(tournamentSchema.fields).map((field) => [field, tournament[field]]),
  );
}

export function getChangedFields(previousFields, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== previousFields[field]),
  );
}

/** Returns the fields of a copy on the same weekday, at least a week later and not before `today`. */
export function createDuplicateFields(tournament, today) {
  const weekCount = Math.max(1, Math.ceil(countDaysBetween(tournament.startDate, today) / 7));
  return {
    ...getEditableFields(tournament),
    startDate: addCalendarDays(tournament.startDate, 7 * weekCount),
    endDate: addCalendarDays(tournament.endDate, 7 * weekCount),
  };
}

/** The town is what follows the last comma or the postal code of the club's address. */
export function getClubVenueFields({ name, address, region, lat, lng }) {
  const addressParts = address.split(/,|\b\d{5}\b/);
  const city = addressParts.length > 1 ? addressParts[addressParts.length - 1].trim() : '';
  return { venueText: name, city, region, lat, lng };
}
