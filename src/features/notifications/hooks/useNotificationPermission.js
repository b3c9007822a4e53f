import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { boolean } from 'yup';
import { useStoredValue } from '../../../api/useStoredValue';
import { useServices } from '../../../services/ServicesProvider';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { notificationKeys } from './notificationKeys';
import { useUnreadNotifications } from './useUnreadNotifications';

const WAS_REQUESTED = {
  name: 'wasNotificationPermissionRequested',
  schema: boolean(),
  defaultValue: false,
};

/** `status` is 'loading', 'granted', 'unrequested' or 'refused', read again on return to the app. */
export function useNotificationPermission() {
  const { localNotifications } = useServices();
  const queryClient = useQueryClient();
  const { value: wasRequested, isLoaded, updateValue } = useStoredValue(WAS_REQUESTED);
  const { data: isGranted } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => localNotifications.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });

  const requestPermission = useCallback(async () => {
    const isAllowed = await localNotifications.requestPermission();
    queryClient.setQueryData(notificationKeys.permission, isAllowed);
    await updateValue(() => true);
  }, [localNotifications, queryClient, updateValue]);

  function getStatus() {
    if (isGranted === undefined || !isLoaded) {
      return 'loading';
    }
    if (isGranted) {
      return 'granted';
    }
    return wasRequested ? 'refused' : 'unrequested';
  }

  const status = getStatus();
  return { status, isMissing: ['unrequested', 'refused'].includes(status), requestPermission };
}

/** Asks once, when the player first has something to be notified about rather than at first launch. */
export function usePermissionPrompt() {
  const { crashReporter } = useServices();
  const { followingCount, matchCount } = useCurrentPlayer();
  const unreadCount = useUnreadNotifications().length;
  const { status, requestPermission } = useNotificationPermission();
  const shouldRequest = status === 'unrequested' && followingCount + matchCount + unreadCount > 0;

  useEffect(() => {
    if (shouldRequest) {
      requestPermission().catch(crashReporter.reportError);
    }
  }, [crashReporter, requestPermission, shouldRequest]);
}
