import { calculateWinProbability, K_FACTOR } from '../elo.js';
import { createPointsChange } from '../history/playerResult.js';
import { calculatePointsResult } from './pointsResult.js';

export const EVEN_MATCH_DELTA = K_FACTOR / 2;

function getSituation(eloPoints) {
  if (eloPoints === 0) {
    return 'zero';
  }
  if (eloPoints === EVEN_MATCH_DELTA) {
    return 'even';
  }
  return eloPoints > EVEN_MATCH_DELTA ? 'upset' : 'expected';
}

/**
 * Returns why a points change has its size. `eloPoints` is `K_FACTOR` times `otherResultChance`,
 * the chance that the match had of ending the other way.
 */
export function explainChange({ isWin, teamRating, opponentRating, eloDelta, delta }) {
  const winChance = calculateWinProbability(teamRating, opponentRating);
  const eloPoints = Math.abs(eloDelta);
  return {
    winChance,
    otherResultChance: isWin ? 1 - winChance : winChance,
    eloPoints,
    situation: getSituation(eloPoints),
    isFloored: Math.abs(delta) < eloPoints,
  };
}

/** Returns the points change that the server would write for `self`, given each player's points. */
export function simulateChange(points, isWin) {
  const match = {
    teamA: ['self', 'partner'],
    teamB: ['firstOpponent', 'secondOpponent'],
    winner: isWin ? 'A' : 'B',
    sets: [],
  };
  const pointsResult = calculatePointsResult(match, (role) => points[role]);
  return createPointsChange({ ...match, pointsResult }, 'self', {});
}
