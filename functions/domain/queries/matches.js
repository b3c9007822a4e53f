/** Latest first, so that matches that were never played fall off the end of a page. */
export const playerMatchesByStateQuery = {
  collection: 'matches',
  filters: { userId: ['playerIds', 'array-contains'], states: ['state', 'in'] },
  orderBy: [['scheduledAt', 'desc']],
};

export const openMatchesQuery = {
  collection: 'matches',
  filters: {
    isPublic: ['isPublic', '=='],
    state: ['state', '=='],
    region: ['region', '=='],
    openSlot: ['openSlot', '=='],
    levels: ['level', 'in'],
    earliestTime: ['scheduledAt', '>='],
  },
  orderBy: [['scheduledAt', 'asc']],
};

/** `invite` is `{ userId, status }`. */
export const matchesByInviteQuery = {
  collection: 'matches',
  filters: { invite: ['invites', 'array-contains'] },
};

export const dueResultRemindersQuery = {
  collection: 'matches',
  filters: { currentTime: ['remindAt', '<='] },
  orderBy: [['remindAt', 'asc']],
};

export const submittedResultsQuery = {
  collection: 'matches',
  filters: { state: ['state', '=='], latestTime: ['submittedAt', '<='] },
  orderBy: [['submittedAt', 'asc']],
};
