export const playerSearchQuery = {
  collection: 'users',
  filters: { prefix: ['searchPrefixes', 'array-contains'] },
  optionalFilters: { region: ['region', '=='] },
};
