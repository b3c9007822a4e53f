import { findNearestPage } from '@rebond/functions/domain/partners/nearestSearch';
import { fetchDocuments, PAGE_SIZE } from './firestore';

/**
 * Like `fetchPage`, nearest to `origin` first, with `distanceKm` on each item. `definition` is
 * ordered by `geohash` and has the filters `firstGeohash` (>=) and `lastGeohash` (<=).
 */
export function fetchNearestPage(firebase, definition, parameters, { origin, cursor }) {
  const fetchRange = ({ firstGeohash, lastGeohash, ...rangeOptions }) =>
    fetchDocuments(
      firebase,
      definition,
      { ...parameters, firstGeohash, lastGeohash },
      rangeOptions,
    );
  return findNearestPage({ origin, cursor, pageSize: PAGE_SIZE, fetchRange });
}
