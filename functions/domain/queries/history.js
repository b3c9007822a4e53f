const OWNER_FILTER = { userId: ['userId', '=='] };

/** A query takes one `array-contains`: pass `opponentId` or `otherPlayerId`, not both. */
export const matchRecordsQuery = {
  collection: 'matchRecords',
  filters: OWNER_FILTER,
  optionalFilters: {
    isWin: ['isWin', '=='],
    partnerId: ['partnerId', '=='],
    opponentId: ['opponentIds', 'array-contains'],
    otherPlayerId: ['otherPlayerIds', 'array-contains'],
    venueKey: ['venueKey', '=='],
    startTime: ['playedAt', '>='],
    endTime: ['playedAt', '<'],
  },
  orderBy: [['playedAt', 'desc']],
};

export const monthStatisticsQuery = {
  collection: 'monthStatistics',
  filters: OWNER_FILTER,
  optionalFilters: { firstMonth: ['month', '>='] },
  orderBy: [['month', 'asc']],
};

export const frequentVenuesQuery = {
  collection: 'venueStatistics',
  filters: OWNER_FILTER,
  orderBy: [['matchCount', 'desc']],
};

export const frequentPlayersQuery = {
  collection: 'pairStatistics',
  filters: OWNER_FILTER,
  orderBy: [['matchCount', 'desc']],
};

export const bestPartnersQuery = {
  collection: 'pairStatistics',
  filters: { ...OWNER_FILTER, minimumCount: ['together.winCount', '>='] },
  orderBy: [
    ['together.winCount', 'desc'],
    ['together.lossCount', 'asc'],
  ],
};

export const toughestOpponentsQuery = {
  collection: 'pairStatistics',
  filters: { ...OWNER_FILTER, minimumCount: ['against.lossCount', '>='] },
  orderBy: [
    ['against.lossCount', 'desc'],
    ['against.winCount', 'asc'],
  ],
};
