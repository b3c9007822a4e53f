export const managedClubsQuery = {
  collection: 'clubs',
  filters: { userId: ['managerIds', 'array-contains'], isArchived: ['isArchived', '=='] },
};
