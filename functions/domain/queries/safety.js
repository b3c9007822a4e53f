export const blocksByPlayerQuery = {
  collection: 'blocks',
  filters: { userId: ['blockerId', '=='] },
  orderBy: [['createdAt', 'desc']],
};

export const openReportsQuery = { collection: 'reports', orderBy: [['createdAt', 'asc']] };

export const targetReportsQuery = {
  collection: 'reports',
  filters: { targetType: ['targetType', '=='], targetId: ['targetId', '=='] },
};
