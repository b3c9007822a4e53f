export const publishedByOrganizerQuery = {
  collection: 'tournaments',
  filters: { organizerId: ['organizerId', '=='] },
  orderBy: [['startDate', 'desc']],
};

export const publishedByClubQuery = {
  collection: 'tournaments',
  filters: { clubId: ['clubId', '=='] },
  orderBy: [['startDate', 'desc']],
};

/** A caller passes one of the two. */
const OWNER_FILTERS = { clubId: ['clubId', '=='], organizerId: ['organizerId', '=='] };

export const upcomingPublishedQuery = {
  collection: 'tournaments',
  filters: { today: ['endDate', '>='] },
  optionalFilters: OWNER_FILTERS,
  orderBy: [['endDate', 'asc']],
};

export const pastPublishedQuery = {
  collection: 'tournaments',
  filters: { today: ['endDate', '<'] },
  optionalFilters: OWNER_FILTERS,
  orderBy: [['endDate', 'desc']],
};
