import { buildGames, buildLiveSession } from '../../testing/buildLiveSession.js';
import { buildMatch } from '../../testing/buildMatch.js';
import { getProposedSets, getScoreFields, getStartingScore } from './session.js';

const players = ['camille', 'leo', 'hugo', 'ines'].map((id) => ({ id }));
const match = buildMatch({ id: 'match', players });
const LOVE_SET = { a: 6, b: 0 };
const session = buildLiveSession(match, { pointLog: `${buildGames('AAAAAAB')}A` });

test('scoreA and scoreB are the games of the current set', () => {
  expect(getScoreFields(session)).toEqual({
    scoreA: 0,
    scoreB: 1,
    currentSet: 2,
    setScores: [LOVE_SET],
  });
});

describe('a new broadcast', () => {
  const getScore = (changes) =>
    getStartingScore({ match: { ...match, ...changes }, previousSession: session });

  test('continues the previous points when the entered sets agree', () => {
    expect(getScore({ sets: [LOVE_SET] }).pointLog).toBe(session.pointLog);
  });

  test('starts from the entered sets when they differ', () => {
    const sets = [{ a: 6, b: 2 }];
    expect(getScore({ sets })).toMatchObject({ pointLog: '', initialSets: sets });
  });

  test('starts again when a player was replaced', () => {
    expect(getScore({ teamB: ['hugo', 'nora'] }).pointLog).toBe('');
  });
});

describe('proposed sets', () => {
  test('are the completed sets only', () => {
    expect(getProposedSets(session, match, 'hugo')).toEqual([LOVE_SET]);
  });

  test.each([
    ['a spectator', {}, 'nora'],
    ['a match that already has them', { sets: [LOVE_SET] }, 'hugo'],
    ['a submitted match', { state: 'pending_validation' }, 'hugo'],
    ['other teams', { teamB: ['hugo', 'nora'] }, 'hugo'],
  ])('are not offered for %s', (_name, changes, userId) => {
    expect(getProposedSets(session, { ...match, ...changes }, userId)).toBeNull();
  });
});
