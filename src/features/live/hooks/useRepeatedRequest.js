import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../../api/useIsOnline';
import { useIsScreenActive } from '../../../utils/useIsScreenActive';

/**
 * While the screen is in front and online, calls `sendRequest` at once and every `intervalMs`.
 * A change of `restartKey` calls it again at once.
 */
export function useRepeatedRequest({ sendRequest, intervalMs, restartKey, onError }) {
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const { mutate } = useMutation({ mutationFn: sendRequest, onError, gcTime: 0 });

  useEffect(() => {
    if (isOnline && isScreenActive) {
      mutate();
      const intervalId = setInterval(() => mutate(), intervalMs);
      return () => clearInterval(intervalId);
    }
  }, [intervalMs, isOnline, isScreenActive, mutate, restartKey]);
}
