/** Parameters come from `getQueryParameters`. */
export const tournamentListQuery = {
  collection: 'tournaments',
  filters: { fromDate: ['startDate', '>='] },
  optionalFilters: {
    toDate: ['startDate', '<='],
    region: ['region', '=='],
    type: ['type', '=='],
    level: ['level', '=='],
    categories: ['category', 'in'],
    genders: ['gender', 'in'],
  },
  orderBy: [
    ['startDate', 'asc'],
    ['startTime', 'asc'],
  ],
};

export const clubTournamentsQuery = {
  collection: 'tournaments',
  filters: { clubId: ['clubId', '=='], fromDate: ['endDate', '>='] },
  orderBy: [['endDate', 'asc']],
};

export const sampleTournamentsQuery = {
  collection: 'tournaments',
  filters: { isSample: ['isSample', '=='] },
  optionalFilters: { beforeDate: ['endDate', '<'] },
  orderBy: [['endDate', 'asc']],
};

export const catalogShardsQuery = {
  collection: 'tournamentCatalogShards',
  filters: { shardIds: ['shardId', 'in'] },
};

export const entriesOfTournamentsQuery = {
  collection: 'scheduleEntries',
  filters: { tournamentIds: ['tournamentId', 'in'] },
};
