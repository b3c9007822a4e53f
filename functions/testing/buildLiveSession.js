import { createSessionDocument, getScoreFields } from '../domain/live/session.js';

/** Returns the point log of love games won by the teams of `gameWinners`, such as 'ABAB'. */
export function buildGames(gameWinners) {
  return [...gameWinners].map((team) => team.repeat(4)).join('');
}

/** Returns a live session of `match`, hosted by its creator, with `fields` on top. */
export function buildLiveSession(match, { currentTime = 0, ...fields } = {}) {
  const session = {
    ...createSessionDocument({
      match,
      hostId: match.creatorId,
      broadcastId: 'first-broadcast',
      firstServer: 'A',
      currentTime,
    }),
    ...fields,
  };
  return { ...session, ...getScoreFields(session) };
}
