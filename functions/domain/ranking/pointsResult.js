import { applyPointsDelta, calculateEloDelta, calculateTeamRating } from '../elo.js';

/** Returns the `pointsResult` of a finished match. `getPoints(userId)` gives the points before it. */
export function calculatePointsResult({ teamA, teamB, winner }, getPoints) {
  const [winnerIds, loserIds] = winner === 'A' ? [teamA, teamB] : [teamB, teamA];
  const delta = calculateEloDelta(winnerIds.map(getPoints), loserIds.map(getPoints));

  return {
    ratingA: calculateTeamRating(teamA.map(getPoints)),
    ratingB: calculateTeamRating(teamB.map(getPoints)),
    delta,
    changes: [...teamA, ...teamB].map((userId) => {
      const points = getPoints(userId);
      const pointsAfter = applyPointsDelta(points, winnerIds.includes(userId) ? delta : -delta);
      return { userId, delta: pointsAfter - points, pointsAfter };
    }),
  };
}
