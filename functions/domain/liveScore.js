import { getMatchWinner, isValidSetScore } from './score.js';

const TEAMS = ['A', 'B'];
const ZERO = { a: 0, b: 0 };
const POINT_NAMES = ['0', '15', '30', '40'];
const GAME_POINT_COUNT = 4;
const TIE_BREAK_POINT_COUNT = 7;
const TIE_BREAK_GAME_COUNT = 6;

/** By the kind of event that the next point would cause, from the highest stake to the lowest. */
const SITUATIONS = { match: 'matchPoint', set: 'setPoint', break: 'breakPoint', game: 'gamePoint' };

const getOpponent = (team) => (team === 'A' ? 'B' : 'A');
const increment = ({ a, b }, team) => (team === 'A' ? { a: a + 1, b } : { a, b: b + 1 });
const isTieBreak = ({ games }) =>
  games.a === TIE_BREAK_GAME_COUNT && games.b === TIE_BREAK_GAME_COUNT;
const hasReachedDeuce = (state) =>
  !isTieBreak(state) && Math.min(state.points.a, state.points.b) >= GAME_POINT_COUNT - 1;

function isGameWon(state, { a, b }) {
  const targetCount = isTieBreak(state) ? TIE_BREAK_POINT_COUNT : GAME_POINT_COUNT;
  const requiredLead = state.goldenPoint && !isTieBreak(state) ? 1 : 2;
  return Math.max(a, b) >= targetCount && Math.abs(a - b) >= requiredLead;
}

function playPoint(state, team) {
  if (state.winner) {
    return state;
  }
  const points = increment(state.points, team);
  const pointCount = state.pointCount + 1;
  if (!isGameWon(state, points)) {
    return { ...state, points, pointCount };
  }

  const games = increment(state.games, team);
  const isSetWon = isValidSetScore(games);
  const setScores = isSetWon ? [...state.setScores, games] : state.setScores;
  const winner = getMatchWinner(setScores);
  const gameKind = team === state.gameServer ? 'game' : 'break';
  const setKind = winner ? 'match' : 'set';
  return {
    ...state,
    points: ZERO,
    pointCount,
    games: isSetWon ? ZERO : games,
    setScores,
    winner,
    gameServer: getOpponent(state.gameServer),
    events: [...state.events, { kind: isSetWon ? setKind : gameKind, team, games, pointCount }],
  };
}

/** In a tie-break the serve changes after the first point, then every two points. */
function getServingTeam(state) {
  const changeCount = isTieBreak(state) ? Math.ceil((state.points.a + state.points.b) / 2) : 0;
  return changeCount % 2 === 0 ? state.gameServer : getOpponent(state.gameServer);
}

function getPointLabels(state) {
  const { a, b } = state.points;
  const getLabel = (ownCount, otherCount) => {
    if (isTieBreak(state)) {
      return String(ownCount);
    }
    if (hasReachedDeuce(state)) {
      return ownCount > otherCount ? 'AD' : '40';
    }
    return POINT_NAMES[ownCount];
  };
  return { a: getLabel(a, b), b: getLabel(b, a) };
}

function getSituation(state) {
  const nextKinds = TEAMS.map((team) => playPoint(state, team).events[state.events.length]?.kind);
  const stake = Object.keys(SITUATIONS).find((kind) => nextKinds.includes(kind));
  if (!stake) {
    if (isTieBreak(state)) {
      return 'tieBreak';
    }
    return hasReachedDeuce(state) ? 'deuce' : null;
  }
  const isGoldenPoint = state.goldenPoint && hasReachedDeuce(state);
  return isGoldenPoint && stake === 'break' ? 'goldenPoint' : SITUATIONS[stake];
}

/**
 * Derives the score from `pointLog`, a string such as 'ABBA' that names the winner of each point.
 * `initialSets` were completed before the first logged point, which `firstServer` serves.
 * Points that follow the end of the match are ignored.
 *
 * `setScores` holds the completed sets and `games` the current one. `events` has one
 * `{ kind: 'game'|'break'|'set'|'match', team, games, pointCount }` per completed game.
 */
export function calculateLiveScore(pointLog, options = {}) {
  const { goldenPoint = false, firstServer = 'A', initialSets = [] } = options;
  const invalidIndex = pointLog.search(/[^AB]/);
  if (invalidIndex !== -1) {
    throw new RangeError(`Invalid pointLog: index=${invalidIndex}, expected 'A' or 'B'`);
  }

  const state = [...pointLog].reduce(playPoint, {
    goldenPoint,
    points: ZERO,
    pointCount: 0,
    games: ZERO,
    setScores: initialSets,
    winner: getMatchWinner(initialSets),
    gameServer: firstServer,
    events: [],
  });
  const { setScores, winner, games, events, pointCount } = state;
  return {
    setScores,
    winner,
    games,
    events,
    pointCount,
    currentSet: winner ? setScores.length : setScores.length + 1,
    points: getPointLabels(state),
    servingTeam: winner ? null : getServingTeam(state),
    situation: getSituation(state),
  };
}
