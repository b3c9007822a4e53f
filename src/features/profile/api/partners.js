import { createPartnerParameters } from '@rebond/functions/domain/partners/partnerFilters';
import {
  nearbyPartnersQuery,
  regionPartnersQuery,
  unlocatedPartnersQuery,
} from '@rebond/functions/domain/queries/partners';
import { fetchNearestPage } from '../../../api/fetchNearestPage';
import { fetchPage } from '../../../api/firestore';

async function fetchUnlocatedPage(firebase, parameters, cursor) {
  const { items, nextCursor } = await fetchPage(
    firebase,
    unlocatedPartnersQuery,
    { ...parameters, geohash: null },
    { cursor },
  );
  return { items, nextCursor: nextCursor && { unlocated: nextCursor } };
}

/**
 * With an `origin`, lists players nearest first and then those without a location. With a null
 * `origin`, lists the most active first.
 */
export async function fetchPartnersPage(firebase, { origin, ...filters }, cursor) {
  const parameters = createPartnerParameters(filters);
  if (!origin) {
    return fetchPage(firebase, regionPartnersQuery, parameters, { cursor });
  }
  if (cursor?.unlocated) {
    return fetchUnlocatedPage(firebase, parameters, cursor.unlocated);
  }

  const nearbyPage = await fetchNearestPage(firebase, nearbyPartnersQuery, parameters, {
    origin,
    cursor: cursor?.nearby,
  });
  if (nearbyPage.nextCursor) {
    return { items: nearbyPage.items, nextCursor: { nearby: nearbyPage.nextCursor } };
  }
  const unlocatedPage = await fetchUnlocatedPage(firebase, parameters);
  return { ...unlocatedPage, items: [...nearbyPage.items, ...unlocatedPage.items] };
}
