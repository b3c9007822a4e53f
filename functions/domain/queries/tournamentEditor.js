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
