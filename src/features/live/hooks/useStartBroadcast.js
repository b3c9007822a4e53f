import { createBroadcast } from '@rebond/functions/domain/live/broadcast';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { createDocumentId } from '../../../api/firestore';
import { useToast } from '../../../components';
import { startSession } from '../api/liveSessions';
import { useBroadcasts } from './useBroadcasts';

/** Returns the mutation that goes live. Its variable is the team that serves first. */
export function useStartBroadcast(matchId) {
  const { firebase } = useAccount();
  const { showError } = useToast();
  const { addBroadcast, findBroadcast } = useBroadcasts();
  const [broadcastId, setBroadcastId] = useState(null);

  return useMutation({
    async mutationFn(firstServer) {
      // A retry keeps the id, so the server starts one broadcast.
      const input = {
        matchId,
        firstServer,
        broadcastId: broadcastId ?? createDocumentId(firebase),
      };
      setBroadcastId(input.broadcastId);
      const session = await startSession(firebase, input);
      await addBroadcast(createBroadcast(session, findBroadcast(matchId)));
    },
    onError: showError,
  });
}
