const BOARD_FILTERS = { region: ['region', '=='], homeClubId: ['homeClubId', '=='] };
const RANKED_FILTER = { isRanked: ['isRanked', '=='] };
const OWNERS_FILTER = { userIds: ['userId', 'in'] };

export const leaderboardQuery = {
  collection: 'users',
  filters: RANKED_FILTER,
  optionalFilters: BOARD_FILTERS,
  orderBy: [['points', 'desc']],
};

/** The leaderboard read upwards. */
export const reversedLeaderboardQuery = {
  collection: 'users',
  filters: RANKED_FILTER,
  optionalFilters: { ...BOARD_FILTERS, abovePoints: ['points', '>'] },
  orderBy: [['points', 'asc']],
};

export const rankedPlayersByIdQuery = {
  collection: 'users',
  filters: { ...RANKED_FILTER, userIds: ['authSubject', 'in'] },
};

export const pointsHistoryQuery = {
  collection: 'pointsChanges',
  filters: { userId: ['userId', '=='] },
  optionalFilters: { lastSequence: ['sequence', '<='] },
  orderBy: [['sequence', 'desc']],
};

export const matchPointsChangesQuery = {
  collection: 'pointsChanges',
  filters: { matchId: ['matchId', '=='] },
};

export const playerSnapshotsQuery = {
  collection: 'rankingSnapshots',
  filters: { userId: ['userId', '=='], firstMonth: ['month', '>='] },
  orderBy: [['month', 'asc']],
};

export const allUsersQuery = { collection: 'users' };

export const recentPointsChangesQuery = {
  collection: 'pointsChanges',
  filters: { ...OWNERS_FILTER, startTime: ['at', '>='] },
  orderBy: [['at', 'asc']],
};

export const auditedMatchesQuery = {
  collection: 'matches',
  filters: { state: ['state', '=='], userIds: ['playerIds', 'array-contains-any'] },
};

export const auditedPointsChangesQuery = { collection: 'pointsChanges', filters: OWNERS_FILTER };
export const auditedRecordsQuery = { collection: 'matchRecords', filters: OWNERS_FILTER };
export const auditedStatisticsQuery = { collection: 'statistics', filters: OWNERS_FILTER };
export const auditedMonthsQuery = { collection: 'monthStatistics', filters: OWNERS_FILTER };
export const auditedVenuesQuery = { collection: 'venueStatistics', filters: OWNERS_FILTER };
export const auditedPairsQuery = { collection: 'pairStatistics', filters: OWNERS_FILTER };
