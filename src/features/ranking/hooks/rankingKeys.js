export const rankingKeys = {
  board: (board, aroundPoints) => ['ranking', 'board', board, aroundPoints],
  standing: (board, points) => ['ranking', 'standing', board, points],
  friends: ['ranking', 'friends'],
  snapshots: (userId, firstMonth) => ['ranking', 'snapshots', userId, firstMonth],
  pointsHistory: ['ranking', 'pointsHistory'],
  pointsChange: (matchId) => ['ranking', 'pointsChange', matchId],
  validation: (sequence) => ['ranking', 'validation', sequence],
};
