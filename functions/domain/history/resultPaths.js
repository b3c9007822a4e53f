/** The paths of the documents that a validation writes for one player. */
export const resultPaths = {
  pointsChange: ({ matchId, userId }) => `pointsChanges/${matchId}_${userId}`,
  matchRecord: ({ matchId, userId }) => `matchRecords/${matchId}_${userId}`,
  statistics: ({ userId }) => `statistics/${userId}`,
  month: ({ userId, month }) => `monthStatistics/${userId}_${month}`,
  venue: ({ userId, venueKey }) => `venueStatistics/${userId}_${venueKey}`,
  pair: ({ userId, otherUserId }) => `pairStatistics/${userId}_${otherUserId}`,
};
