import { PRESENCE_INTERVAL_MS } from '@rebond/functions/domain/live/session';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { deletePresence, savePresence } from '../api/liveSessions';
import { useRepeatedRequest } from './useRepeatedRequest';

/** Counts the player as a viewer of `matchId`. A presence that cannot be deleted expires. */
export function usePresence(matchId) {
  const { firebase, userId } = useAccount();
  const { mutate: leave } = useMutation({ mutationFn: () => deletePresence(firebase, userId) });

  useRepeatedRequest({
    sendRequest: () => savePresence(firebase, userId, matchId),
    intervalMs: PRESENCE_INTERVAL_MS,
    restartKey: matchId,
  });
  useEffect(() => () => leave(), [leave]);
}
