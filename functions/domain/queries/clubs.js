export const clubSearchQuery = {
  collection: 'clubs',
  filters: { isArchived: ['isArchived', '=='] },
  optionalFilters: { prefix: ['searchPrefixes', 'array-contains'], region: ['region', '=='] },
};
