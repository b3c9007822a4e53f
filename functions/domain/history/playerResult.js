import { splitSearchWords } from '../searchText.js';
import { getMonth } from '../time.js';

/** Returns a match that has a `pointsResult` as `userId` saw it: in `sets`, `a` is their team. */
function createPlayerResult(match, userId) {
  const { ratingA, ratingB, delta: eloDelta, changes } = match.pointsResult;
  const isTeamA = match.teamA.includes(userId);
  const [team, opponentIds] = isTeamA ? [match.teamA, match.teamB] : [match.teamB, match.teamA];
  const isWin = isTeamA === (match.winner === 'A');
  const { delta, pointsAfter } = changes.find((change) => change.userId === userId);

  return {
    shared: {
      userId,
      matchId: match.id,
      isWin,
      delta,
      partnerId: team.find((playerId) => playerId !== userId),
      opponentIds,
      sets: match.sets.map(({ a, b }) => (isTeamA ? { a, b } : { a: b, b: a })),
      venueText: match.venueText,
    },
    points: {
      eloDelta: isWin ? eloDelta : 0 - eloDelta,
      pointsAfter,
      teamRating: isTeamA ? ratingA : ratingB,
      opponentRating: isTeamA ? ratingB : ratingA,
    },
  };
}

/** `sequence` numbers a player's changes from 1, in the order of validation. */
export function createPointsChange(match, userId, { sequence, at }) {
  const { shared, points } = createPlayerResult(match, userId);
  return { ...shared, ...points, sequence, at };
}

export function createMatchRecord(match, userId) {
  const { shared } = createPlayerResult(match, userId);
  return {
    ...shared,
    otherPlayerIds: [shared.partnerId, ...shared.opponentIds],
    venueKey: splitSearchWords(match.venueText).join('-'),
    playedAt: match.scheduledAt,
    month: getMonth(match.scheduledAt),
  };
}
