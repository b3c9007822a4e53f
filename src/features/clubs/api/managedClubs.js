import { managedClubsQuery } from '@rebond/functions/domain/queries/managedClubs';
import { watchDocuments } from '../../../api/firestore';

const MAX_CLUB_COUNT = 100;

export function watchManagedClubs(firebase, userId) {
  const parameters = { userId, isArchived: false };
  return watchDocuments(firebase, managedClubsQuery, parameters, { pageSize: MAX_CLUB_COUNT });
}
