import { calculateDistanceKm } from '@rebond/functions/domain/geo';
import { REGIONS } from '@rebond/functions/domain/regions';
import { getRegionDate } from '@rebond/functions/domain/tournaments/dates';

export const RADII_KM = [5, 10, 25, 50, 100];
export const DEFAULT_RADIUS_KM = 25;
export const NO_FILTERS = { radiusKm: null, type: null, surface: null, federation: null };

/** Returns today's date by region name. */
export function getRegionDates(currentTime) {
  return Object.fromEntries(REGIONS.map(({ name }) => [name, getRegionDate(name, currentTime)]));
}

export function selectOpenTournaments(catalogEntries, regionDates) {
  return catalogEntries.filter(
    ({ status, endDate, region }) => status === 'scheduled' && endDate >= regionDates[region],
  );
}

/** A null filter accepts every value. The radius applies only with a `position`. */
export function applyMapFilters(tournaments, { radiusKm, ...fieldFilters }, position) {
  const activeFilters = Object.entries(fieldFilters).filter(([, value]) => value !== null);
  const hasRadius = Boolean(position && radiusKm);
  return tournaments.filter(
    (tournament) =>
      activeFilters.every(([field, value]) => tournament[field] === value) &&
      (!hasRadius || calculateDistanceKm(position, tournament) <= radiusKm),
  );
}

/** `federation` is free text, so the options are the values in use, most frequent first. */
export function getFederations(tournaments) {
  const counts = new Map();
  for (const { federation } of tournaments) {
    counts.set(federation, (counts.get(federation) ?? 0) + 1);
  }
  return [...counts.keys()].sort((left, right) => counts.get(right) - counts.get(left));
}
