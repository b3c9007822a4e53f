import {
  applyPointsDelta,
  calculateEloDelta,
  calculateTeamRating,
  K_FACTOR,
} from '@rebond/functions/domain/elo';
import { getTeam } from '@rebond/functions/domain/matches/lineup';

const EVEN_MATCH_DELTA = K_FACTOR / 2;

/** `eloDelta` is what the winners gain. */
function getExplanation(isWin, eloDelta) {
  if (eloDelta === EVEN_MATCH_DELTA) {
    return 'even';
  }
  const isUpset = eloDelta > EVEN_MATCH_DELTA;
  if (isWin) {
    return isUpset ? 'upsetWin' : 'expectedWin';
  }
  return isUpset ? 'upsetLoss' : 'expectedLoss';
}

function getValidatedStakes({ pointsResult, winner }, teams, userId) {
  const ownChange = pointsResult.changes.find((change) => change.userId === userId);
  return {
    ratings: teams.map((team) => pointsResult[`rating${team}`]),
    deltas: [ownChange?.delta ?? pointsResult.delta],
    explanation: getExplanation(teams[0] === winner, pointsResult.delta),
  };
}

function getProjectedStakes({ winner }, teams, playersByTeam, userId) {
  const [points, opponentPoints] = teams.map((team) =>
    playersByTeam[team].map((player) => player?.points),
  );
  if ([...points, ...opponentPoints].includes(undefined)) {
    return null;
  }
  const gain = calculateEloDelta(points, opponentPoints);
  const opponentGain = calculateEloDelta(opponentPoints, points);
  const ownPoints = playersByTeam[teams[0]].find(({ id }) => id === userId)?.points ?? points[0];
  const loss = applyPointsDelta(ownPoints, -opponentGain) - ownPoints;
  const ratings = [points, opponentPoints].map(calculateTeamRating);

  if (!winner) {
    return { ratings, deltas: [gain, loss], explanation: 'undecided' };
  }
  const isWin = teams[0] === winner;
  const explanation = getExplanation(isWin, isWin ? gain : opponentGain);
  return { ratings, deltas: [isWin ? gain : loss], explanation };
}

/**
 * Describes the points of a match for the team of `userId`, or for a spectator, the winners.
 * `teams` and `ratings` start with that team. `deltas` is its outcome, or its gain and its loss
 * while there is no result. Returns null while a player's points are unknown.
 */
export function getStakes(match, playersByTeam, userId) {
  const ownTeam = getTeam(match, userId);
  const teams = (ownTeam ?? match.winner) === 'B' ? ['B', 'A'] : ['A', 'B'];
  const stakes = match.pointsResult
    ? getValidatedStakes(match, teams, userId)
    : getProjectedStakes(match, teams, playersByTeam, userId);
  return stakes && { ...stakes, teams, isPlayer: ownTeam !== null };
}
