import { useCallback } from 'react';
import { array, number, object, string } from 'yup';
import { useStoredValue } from '../../../api/useStoredValue';

const BROADCASTS = {
  name: 'liveBroadcasts',
  schema: array(
    object({
      matchId: string().required(),
      broadcastId: string().required(),
      status: string().required().oneOf(['live', 'ending', 'interrupted']),
      revision: number().required(),
      pointLog: string()
        .defined()
        .matches(/^[AB]*$/),
    }),
  ),
  defaultValue: [],
};

/** The broadcasts that this phone hosts, one per match. Each function resolves once stored. */
export function useBroadcasts(options) {
  const {
    value: broadcasts,
    isLoaded,
    updateValue,
    watchValue,
  } = useStoredValue(BROADCASTS, options);

  const addBroadcast = (broadcast) =>
    updateValue((items) => [
      broadcast,
      ...items.filter(({ matchId }) => matchId !== broadcast.matchId),
    ]);

  /** `getNext(broadcast)` returns the changed broadcast, or null to remove it. */
  const updateBroadcast = useCallback(
    (broadcastId, getNext) =>
      updateValue((items) =>
        items
          .map((item) => (item.broadcastId === broadcastId ? getNext(item) : item))
          .filter(Boolean),
      ),
    [updateValue],
  );

  /** `listener` receives undefined once the broadcast is removed. */
  const watchBroadcast = useCallback(
    (broadcastId, listener) =>
      watchValue((items) => items.find((item) => item.broadcastId === broadcastId), listener),
    [watchValue],
  );

  const findBroadcast = (matchId) => broadcasts.find((item) => item.matchId === matchId);

  return { broadcasts, isLoaded, findBroadcast, addBroadcast, updateBroadcast, watchBroadcast };
}
