import {
  countDaysBetween,
  getRegionDate,
  getStartInstant,
  isPastTournament,
} from '../tournaments/dates.js';

/**
 * Returns `{ name, dayCount }`. `name` is 'cancelled', 'past', 'inProgress', 'today', 'tomorrow' or
 * 'later', and `dayCount` counts the days until the start in the tournament's region.
 */
export function getPhase(tournament, currentTime) {
  const today = getRegionDate(tournament.region, currentTime);
  const dayCount = countDaysBetween(today, tournament.startDate);
  if (tournament.status === 'cancelled') {
    return { name: 'cancelled', dayCount };
  }
  if (isPastTournament(tournament, currentTime)) {
    return { name: 'past', dayCount };
  }
  if (getStartInstant(tournament) <= currentTime) {
    return { name: 'inProgress', dayCount };
  }
  return { name: ['today', 'tomorrow'][dayCount] ?? 'later', dayCount };
}
