import fc from 'fast-check';
import { buildGames } from '../testing/buildLiveSession.js';
import { calculateLiveScore } from './liveScore.js';
import { findInvalidSetIndex, getMatchWinner } from './score.js';

const DEUCE = 'ABABAB';
const SIX_ALL = buildGames('AB'.repeat(6));
const LOVE_SET = buildGames('AAAAAA');
const GOLDEN = { goldenPoint: true };

describe('games', () => {
  test.each([
    ['', '0', '0'],
    ['A', '15', '0'],
    ['ABB', '15', '30'],
    ['AAAB', '40', '15'],
    [DEUCE, '40', '40'],
    [`${DEUCE}B`, '40', 'AD'],
    [`${DEUCE}BA`, '40', '40'],
  ])('the points of %j are %s–%s', (pointLog, a, b) => {
    expect(calculateLiveScore(pointLog).points).toEqual({ a, b });
  });

  test('two points in a row win a game from deuce', () => {
    expect(calculateLiveScore(`${DEUCE}BAAA`).games).toEqual({ a: 1, b: 0 });
  });

  test('the golden point wins a game from deuce', () => {
    expect(calculateLiveScore(`${DEUCE}B`, GOLDEN).games).toEqual({ a: 0, b: 1 });
  });
});

describe('sets', () => {
  test('6–5 does not end a set', () => {
    expect(calculateLiveScore(buildGames('ABABABABABA')).setScores).toEqual([]);
  });

  test('7–5 ends a set', () => {
    expect(calculateLiveScore(buildGames('ABABABABABAA'))).toMatchObject({
      setScores: [{ a: 7, b: 5 }],
      games: { a: 0, b: 0 },
      currentSet: 2,
    });
  });

  test.each([{}, GOLDEN])('a tie-break needs a lead of two with %j', (options) => {
    const score = calculateLiveScore(`${SIX_ALL}${'AB'.repeat(6)}A`, options);
    expect(score.points).toEqual({ a: '7', b: '6' });
  });

  test('a tie-break is recorded as 7–6', () => {
    expect(calculateLiveScore(SIX_ALL + 'B'.repeat(7)).setScores).toEqual([{ a: 6, b: 7 }]);
  });

  test('sets entered before the broadcast count toward the match', () => {
    expect(calculateLiveScore(LOVE_SET, { initialSets: [{ a: 6, b: 3 }] }).winner).toBe('A');
  });

  test('points after the match is won are ignored', () => {
    const wonMatch = LOVE_SET + LOVE_SET;
    expect(calculateLiveScore(`${wonMatch}BBBBA`)).toEqual(calculateLiveScore(wonMatch));
  });
});

describe('serve', () => {
  test('changes after each game', () => {
    expect(calculateLiveScore('AAAA', { firstServer: 'B' }).servingTeam).toBe('A');
  });

  test('changes after the first point of a tie-break, then every two points', () => {
    const servingTeams = [0, 1, 2, 3, 4, 5].map(
      (pointCount) => calculateLiveScore(SIX_ALL + 'A'.repeat(pointCount)).servingTeam,
    );
    expect(servingTeams.join('')).toBe('ABBAAB');
  });

  test('the first receiver of a tie-break serves the next set', () => {
    expect(calculateLiveScore(SIX_ALL + 'A'.repeat(7)).servingTeam).toBe('B');
  });
});

test.each([
  [null, 'AB', {}],
  ['gamePoint', 'AAA', {}],
  ['breakPoint', 'BBB', {}],
  ['deuce', DEUCE, {}],
  ['goldenPoint', DEUCE, GOLDEN],
  ['tieBreak', SIX_ALL, {}],
  ['setPoint', `${buildGames('AAAAA')}AAA`, {}],
  ['setPoint', buildGames('AAAAA') + DEUCE, GOLDEN],
  ['matchPoint', `${LOVE_SET}${SIX_ALL}AAAAAA`, {}],
  [null, LOVE_SET + LOVE_SET, {}],
])('the situation is %s (case %#)', (situation, pointLog, options) => {
  expect(calculateLiveScore(pointLog, options).situation).toBe(situation);
});

test('each completed game is an event named after its highest stake', () => {
  const { events } = calculateLiveScore(LOVE_SET, { initialSets: [{ a: 6, b: 3 }] });
  expect(events.map(({ kind }) => kind).join()).toBe('game,break,game,break,game,match');
});

test('a log with another character is an error', () => {
  expect(() => calculateLiveScore('ABx')).toThrow('index=2');
});

test('every log yields sets that the match accepts, with the same winner', () => {
  const pointLogs = fc.string({ unit: fc.constantFrom('A', 'B'), maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(pointLogs, fc.boolean(), (pointLog, goldenPoint) => {
      const { setScores, winner } = calculateLiveScore(pointLog, { goldenPoint });
      return findInvalidSetIndex(setScores) === -1 && getMatchWinner(setScores) === winner;
    }),
    { seed: 1 },
  );
});
