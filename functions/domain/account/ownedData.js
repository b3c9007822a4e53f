// What belongs to one player alone: the export copies it whole, and account deletion removes it.
import {
  ownDeviceTokensQuery,
  ownMatchRecordsQuery,
  ownMonthStatisticsQuery,
  ownNotificationsQuery,
  ownPairStatisticsQuery,
  ownPointsChangesQuery,
  ownReactionsQuery,
  ownReportsQuery,
  ownScheduleEntriesQuery,
  ownSnapshotsQuery,
  ownVenueStatisticsQuery,
} from '../queries/account.js';

/** Collections in which the player's id is the id of a document. */
export const OWNED_DOCUMENT_COLLECTIONS = [
  'settings',
  'statistics',
  'organizerRequests',
  'liveViewers',
  'usage',
];

/** Each takes `userId`. */
export const OWNED_DOCUMENT_QUERIES = [
  ownPointsChangesQuery,
  ownMatchRecordsQuery,
  ownMonthStatisticsQuery,
  ownPairStatisticsQuery,
  ownVenueStatisticsQuery,
  ownSnapshotsQuery,
  ownReactionsQuery,
  ownScheduleEntriesQuery,
  ownReportsQuery,
  ownDeviceTokensQuery,
  ownNotificationsQuery,
];
