import fc from 'fast-check';
import {
  calculateResultDocuments,
  listDocuments,
  LOSING_SETS,
} from '../../testing/resultDocuments.js';
import { DAY_MS, getMonth } from '../time.js';

const PLAYER_IDS = ['ana', 'bob', 'cleo', 'dan', 'eva', 'finn'];
const PLAYERS = PLAYER_IDS.map((id) => ({ id, points: 1000 }));
const START_TIME = Date.UTC(2026, 0, 15);
const TEAMS = { teamA: ['ana', 'bob'], teamB: ['cleo', 'dan'] };

const wonSet = fc.integer({ min: 0, max: 6 }).map((games) => ({ a: games < 5 ? 6 : 7, b: games }));
const reverseSet = ({ a, b }) => ({ a: b, b: a });
const sets = fc
  .tuple(fc.constantFrom('WW', 'WLW', 'LWW', 'LL', 'LWL', 'WLL'), fc.tuple(wonSet, wonSet, wonSet))
  .map(([pattern, scores]) =>
    [...pattern].map((letter, index) =>
      letter === 'W' ? scores[index] : reverseSet(scores[index]),
    ),
  );

// The played dates are random and can be equal, so the order of validation is not that of play.
const matchSequence = fc
  .array(
    fc.record({
      playerIds: fc.shuffledSubarray(PLAYER_IDS, { minLength: 4, maxLength: 4 }),
      sets,
      dayIndex: fc.integer({ min: 0, max: 70 }),
      venueText: fc.constantFrom('Le Port', 'le port', 'Les Pins'),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map((matches) =>
    matches.map(({ playerIds, dayIndex, ...fields }, index) => ({
      ...fields,
      id: `match-${(index * 7) % 41}`,
      teamA: playerIds.slice(0, 2),
      teamB: playerIds.slice(2),
      scheduledAt: START_TIME + dayIndex * DAY_MS,
      validatedAt: START_TIME + (71 + index) * DAY_MS,
    })),
  );

/** Ana's matches in the order of play, derived without the code under test. */
function listAnaMatches(matches) {
  return matches
    .filter(({ teamA, teamB }) => [...teamA, ...teamB].includes('ana'))
    .map((match) => {
      const isTeamA = match.teamA.includes('ana');
      const ownSets = isTeamA ? match.sets : match.sets.map(reverseSet);
      const [team, opponents] = isTeamA ? [match.teamA, match.teamB] : [match.teamB, match.teamA];
      const isWin = ownSets.at(-1).a > ownSets.at(-1).b;
      return { ...match, sets: ownSets, team, opponents, isWin };
    })
    .sort((left, right) => left.scheduledAt - right.scheduledAt || (left.id < right.id ? -1 : 1));
}

function assertForAnyMatches(assertion, players = PLAYERS) {
  const property = fc.property(matchSequence, (matches) => {
    const anaMatches = listAnaMatches(matches);
    fc.pre(anaMatches.length > 0);
    assertion(calculateResultDocuments(players, matches), anaMatches);
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
}

const sum = (values) => values.reduce((total, value) => total + value, 0);
const getAnaChanges = (documents) =>
  listDocuments(documents, 'pointsChanges').filter(({ userId }) => userId === 'ana');
const countWinsAndLosses = (matches) => ({
  winCount: matches.filter(({ isWin }) => isWin).length,
  lossCount: matches.filter(({ isWin }) => !isWin).length,
});

describe('after any sequence of matches', () => {
  test.each([1000, 110])('points are the initial %i plus the sum of the changes', (points) =>
    assertForAnyMatches(
      (documents) =>
        expect(documents.get('users/ana').points).toBe(
          points + sum(getAnaChanges(documents).map(({ delta }) => delta)),
        ),
      PLAYER_IDS.map((id) => ({ id, points })),
    ),
  );

  test('the totals equal a recount', () =>
    assertForAnyMatches((documents, matches) => {
      const allSets = matches.flatMap((match) => match.sets);
      const countSets = (predicate) => allSets.filter(predicate).length;
      const decided = countWinsAndLosses(matches.filter((match) => match.sets.length === 3));
      const trailing = matches.filter(({ sets: [firstSet] }) => firstSet.a < firstSet.b);
      expect(documents.get('statistics/ana')).toMatchObject({
        ...countWinsAndLosses(matches),
        setsWon: countSets(({ a, b }) => a > b),
        setsLost: countSets(({ a, b }) => a < b),
        gamesWon: sum(allSets.map(({ a }) => a)),
        gamesLost: sum(allSets.map(({ b }) => b)),
        tieBreaksWon: countSets(({ a, b }) => a === 7 && b === 6),
        tieBreaksLost: countSets(({ a, b }) => a === 6 && b === 7),
        decidingSetsWon: decided.winCount,
        decidingSetsLost: decided.lossCount,
        firstSetsLost: trailing.length,
        comebackCount: countWinsAndLosses(trailing).winCount,
      });
    }));

  test('form and streaks equal a recount in the order of play', () =>
    assertForAnyMatches((documents, matches) => {
      const letters = matches.map(({ isWin }) => (isWin ? 'W' : 'L')).join('');
      const [lastRun] = letters.match(/W+$|L+$/);
      const { form, currentStreak, bestStreak } = documents.get('statistics/ana');
      expect({ form: form.map(({ matchId }) => matchId), currentStreak, bestStreak }).toEqual({
        form: matches.slice(-10).map(({ id }) => id),
        currentStreak: lastRun[0] === 'W' ? lastRun.length : -lastRun.length,
        bestStreak: Math.max(...letters.split('L').map((run) => run.length)),
      });
    }));

  test('each month equals a recount of the matches played in it', () =>
    assertForAnyMatches((documents, matches) => {
      for (const month of new Set(matches.map(({ scheduledAt }) => getMonth(scheduledAt)))) {
        expect(documents.get(`monthStatistics/ana_${month}`)).toMatchObject(
          countWinsAndLosses(matches.filter(({ scheduledAt }) => getMonth(scheduledAt) === month)),
        );
      }
    }));

  test('a head-to-head equals a recount', () =>
    assertForAnyMatches((documents, matches) => {
      const [otherId] = matches[0].opponents;
      expect(documents.get(`pairStatistics/ana_${otherId}`)).toMatchObject({
        together: countWinsAndLosses(matches.filter(({ team }) => team.includes(otherId))),
        against: countWinsAndLosses(matches.filter(({ opponents }) => opponents.includes(otherId))),
      });
    }));

  test('a venue counts its matches whatever the case of its name', () =>
    assertForAnyMatches((documents, matches) =>
      expect(documents.get('venueStatistics/ana_le-port')?.matchCount ?? 0).toBe(
        matches.filter(({ venueText }) => /port/i.test(venueText)).length,
      ),
    ));

  test('the personal best is the highest total reached', () =>
    assertForAnyMatches((documents) =>
      expect(documents.get('statistics/ana').personalBest.points).toBe(
        Math.max(...getAnaChanges(documents).map(({ pointsAfter }) => pointsAfter)),
      ),
    ));
});

test('the biggest upset is the win against the widest rating gap', () => {
  const documents = calculateResultDocuments(PLAYERS, [
    { ...TEAMS, id: 'loss', scheduledAt: 1, sets: LOSING_SETS },
    { ...TEAMS, id: 'upset', scheduledAt: 2 },
    { ...TEAMS, id: 'expected-win', scheduledAt: 3 },
  ]);
  expect(documents.get('statistics/ana').biggestUpset).toMatchObject({
    matchId: 'upset',
    ratingGap: 32,
  });
});

test('a validation that commits second is never dated before the first', () => {
  const documents = calculateResultDocuments(PLAYERS, [
    { ...TEAMS, id: 'first', scheduledAt: 0, validatedAt: 2000 },
    { ...TEAMS, id: 'second', scheduledAt: 0, validatedAt: 1000 },
  ]);
  expect(documents.get('pointsChanges/second_ana')).toMatchObject({ sequence: 2, at: 2000 });
});

test('a match played just after midnight in Paris belongs to the new month', () => {
  const scheduledAt = Date.UTC(2026, 5, 30, 22, 30);
  const documents = calculateResultDocuments(PLAYERS, [{ ...TEAMS, id: 'late', scheduledAt }]);
  expect(documents.get('matchRecords/late_ana').month).toBe('2026-07');
});
