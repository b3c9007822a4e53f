export const INITIAL_POINTS = 1000;
export const MIN_POINTS = 100;
export const K_FACTOR = 32;

export function calculateTeamRating([firstPoints, secondPoints]) {
  return (firstPoints + secondPoints) / 2;
}

export function calculateWinProbability(rating, opponentRating) {
  return 1 / (1 + 10 ** ((opponentRating - rating) / 400));
}

/** Returns the points that each winner gains and, before the floor, each loser loses. */
export function calculateEloDelta(winnerPoints, loserPoints) {
  const winProbability = calculateWinProbability(
    calculateTeamRating(winnerPoints),
    calculateTeamRating(loserPoints),
  );
  return Math.round(K_FACTOR * (1 - winProbability));
}

export function applyPointsDelta(points, delta) {
  return Math.max(MIN_POINTS, points + delta);
}
