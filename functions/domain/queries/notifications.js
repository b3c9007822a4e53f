export const inboxQuery = {
  collection: 'notifications',
  filters: { userId: ['userId', '=='] },
  optionalFilters: { isRead: ['isRead', '=='] },
  orderBy: [['createdAt', 'desc']],
};

export const playerDeviceTokensQuery = {
  collection: 'deviceTokens',
  filters: { userId: ['userId', '=='] },
  orderBy: [['registeredAt', 'desc']],
};

export const earlierRegistrationsQuery = {
  collection: 'deviceTokens',
  filters: { token: ['token', '=='], registeredAt: ['registeredAt', '<'] },
  orderBy: [['registeredAt', 'asc']],
};
