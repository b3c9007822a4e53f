function defineUserQuery(collection, field = 'userId', operator = '==') {
  return { collection, filters: { userId: [field, operator] } };
}

export const ownPointsChangesQuery = defineUserQuery('pointsChanges');
export const ownMatchRecordsQuery = defineUserQuery('matchRecords');
export const ownMonthStatisticsQuery = defineUserQuery('monthStatistics');
export const ownPairStatisticsQuery = defineUserQuery('pairStatistics');
export const ownVenueStatisticsQuery = defineUserQuery('venueStatistics');
export const ownSnapshotsQuery = defineUserQuery('rankingSnapshots');
export const ownReactionsQuery = defineUserQuery('reactions');
export const ownScheduleEntriesQuery = defineUserQuery('scheduleEntries');
export const ownDeviceTokensQuery = defineUserQuery('deviceTokens');
export const ownNotificationsQuery = defineUserQuery('notifications');
export const ownReportsQuery = defineUserQuery('reports', 'reporterId');

export const uploadedPostsQuery = defineUserQuery('posts', 'uploaderId');
export const causedNotificationsQuery = defineUserQuery('notifications', 'actorId');
export const receivedBlocksQuery = defineUserQuery('blocks', 'blockedId');
export const receivedReportsQuery = defineUserQuery('reports', 'reportedUserId');

export const ownMatchesQuery = defineUserQuery('matches', 'playerIds', 'array-contains');
export const teamASessionsQuery = defineUserQuery('liveSessions', 'teamA', 'array-contains');
export const teamBSessionsQuery = defineUserQuery('liveSessions', 'teamB', 'array-contains');

export const pendingDeletionsQuery = {
  collection: 'accountDeletions',
  filters: { latestTime: ['createdAt', '<='] },
  orderBy: [['createdAt', 'asc']],
};

export const deletedUsersQuery = {
  collection: 'users',
  filters: { earliestTime: ['deletedAt', '>'], latestTime: ['deletedAt', '<='] },
  orderBy: [['deletedAt', 'asc']],
};
