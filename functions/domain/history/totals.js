import { MAX_SET_COUNT } from '../score.js';

const TIE_BREAK_GAME_COUNT = 13;

export const EMPTY_RECORD = { matchCount: 0, winCount: 0, lossCount: 0, delta: 0 };

export const EMPTY_SCORE_TOTALS = {
  setsWon: 0,
  setsLost: 0,
  gamesWon: 0,
  gamesLost: 0,
  tieBreaksWon: 0,
  tieBreaksLost: 0,
  decidingSetsWon: 0,
  decidingSetsLost: 0,
  firstSetsLost: 0,
  comebackCount: 0,
};

/** Returns the win-loss record after one more match record or points change. */
export function addToRecord(record, { isWin, delta }) {
  return {
    matchCount: record.matchCount + 1,
    winCount: record.winCount + Number(isWin),
    lossCount: record.lossCount + Number(!isWin),
    delta: record.delta + delta,
  };
}

export function countRecord(results) {
  return results.reduce(addToRecord, EMPTY_RECORD);
}

export function addToScoreTotals(totals, { isWin, sets }) {
  const wonSets = sets.filter(({ a, b }) => a > b);
  const lostSets = sets.filter(({ a, b }) => a < b);
  const isTieBreak = ({ a, b }) => a + b === TIE_BREAK_GAME_COUNT;
  const hasDecidingSet = sets.length === MAX_SET_COUNT;
  const hasLostFirstSet = sets[0].a < sets[0].b;

  return {
    setsWon: totals.setsWon + wonSets.length,
    setsLost: totals.setsLost + lostSets.length,
    gamesWon: sets.reduce((sum, { a }) => sum + a, totals.gamesWon),
    gamesLost: sets.reduce((sum, { b }) => sum + b, totals.gamesLost),
    tieBreaksWon: totals.tieBreaksWon + wonSets.filter(isTieBreak).length,
    tieBreaksLost: totals.tieBreaksLost + lostSets.filter(isTieBreak).length,
    decidingSetsWon: totals.decidingSetsWon + Number(hasDecidingSet && isWin),
    decidingSetsLost: totals.decidingSetsLost + Number(hasDecidingSet && !isWin),
    firstSetsLost: totals.firstSetsLost + Number(hasLostFirstSet),
    comebackCount: totals.comebackCount + Number(hasLostFirstSet && isWin),
  };
}

export function calculateWinRate({ winCount, matchCount }) {
  return matchCount === 0 ? 0 : winCount / matchCount;
}
