import { calculateDistanceKm } from '../geo.js';

export const SORT_ORDERS = ['soonest', 'nearest'];

function sortByKey(entries, getKey) {
  return entries
    .map((entry) => ({ entry, key: getKey(entry) }))
    .sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key)))
    .map(({ entry }) => entry);
}

/** The order of `tournamentListQuery`, in which a null `startTime` comes first. */
export function sortBySoonest(entries) {
  return sortByKey(
    entries,
    ({ startDate, startTime, id }) => `${startDate}${startTime ?? ''} ${id}`,
  );
}

/** Tournaments at the same distance keep their order. */
export function sortByNearest(entries, origin) {
  return sortByKey(entries, (entry) => calculateDistanceKm(origin, entry));
}
