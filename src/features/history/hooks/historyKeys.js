export const historyKeys = {
  records: (userId, filters, pageSize) => ['history', 'records', userId, filters, pageSize],
  statistics: (userId) => ['history', 'statistics', userId],
  months: (parameters) => ['history', 'months', parameters],
  pair: (userId, otherUserId) => ['history', 'pair', userId, otherUserId],
  rivalries: (userId) => ['history', 'rivalries', userId],
  frequentPlayers: ['history', 'frequentPlayers'],
  frequentVenues: ['history', 'frequentVenues'],
};
