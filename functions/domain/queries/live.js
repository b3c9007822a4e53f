export const liveSessionsByHostsQuery = {
  collection: 'liveSessions',
  filters: { state: ['state', '=='], hostIds: ['hostId', 'in'] },
};

export const hostedSessionsQuery = {
  collection: 'liveSessions',
  filters: { hostId: ['hostId', '=='] },
};

export const silentSessionsQuery = {
  collection: 'liveSessions',
  filters: { state: ['state', '=='], cutoffTime: ['heartbeatAt', '<='] },
  orderBy: [['heartbeatAt', 'asc']],
};

export const presentViewersQuery = {
  collection: 'liveViewers',
  filters: { matchId: ['matchId', '=='], cutoffTime: ['seenAt', '>'] },
  orderBy: [['seenAt', 'asc']],
};

export const expiredViewersQuery = {
  collection: 'liveViewers',
  filters: { cutoffTime: ['seenAt', '<='] },
  orderBy: [['seenAt', 'asc']],
};
