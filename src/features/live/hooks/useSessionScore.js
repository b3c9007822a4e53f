import { getSessionScore } from '@rebond/functions/domain/live/session';
import { useSessionQuery } from './useSessionQuery';

const selectScore = (session) => session && getSessionScore(session);

/** The score of a loaded session. Its parts keep their identity until they change. */
export function useSessionScore(matchId) {
  return useSessionQuery(matchId, selectScore).data;
}
