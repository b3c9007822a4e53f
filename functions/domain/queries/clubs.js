export const clubSearchQuery = {
  collection: 'clubs',
  filters: { isArchived: ['isArchived', '=='] },
  optionalFilters: { prefix: ['searchPrefixes', 'array-contains'], region: ['region', '=='] },
};

export const nearbyClubsQuery = {
  collection: 'clubs',
  filters: {
    isArchived: ['isArchived', '=='],
    firstGeohash: ['geohash', '>='],
    lastGeohash: ['geohash', '<='],
  },
  orderBy: [['geohash', 'asc']],
};

export const clubsByVerificationQuery = {
  collection: 'clubs',
  filters: { isArchived: ['isArchived', '=='], isVerified: ['isVerified', '=='] },
};

/** Archived clubs included. */
export const clubsByManagerQuery = {
  collection: 'clubs',
  filters: { userId: ['managerIds', 'array-contains'] },
};

export const clubsByImageUploaderQuery = {
  collection: 'clubs',
  filters: { userId: ['imageUploaderIds', 'array-contains'] },
};

export const clubMembersQuery = { collection: 'users', filters: { clubId: ['homeClubId', '=='] } };

export const allClubPostsQuery = { collection: 'posts', filters: { clubId: ['authorId', '=='] } };

export const organizerRequestsQuery = {
  collection: 'organizerRequests',
  filters: { status: ['status', '=='] },
  orderBy: [['createdAt', 'asc']],
};
