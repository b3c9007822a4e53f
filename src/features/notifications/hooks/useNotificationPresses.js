import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { useServices } from '../../../services/ServicesProvider';
import { markAllAsRead } from '../api/notifications';
import { useOpenPath } from './useOpenPath';

/** Opens the target of a pressed notification, including the one that launched the app. */
export function useNotificationPresses() {
  const { firebase, userId } = useAccount();
  const { localNotifications, crashReporter } = useServices();
  const openPath = useOpenPath();
  const { mutate: handlePress } = useMutation({
    mutationFn(path) {
      openPath(path);
      return markAllAsRead(firebase, userId, path);
    },
  });

  useEffect(() => {
    localNotifications
      .getInitialPath()
      .then((path) => path && handlePress(path), crashReporter.reportError);
    return localNotifications.onPress(handlePress);
  }, [crashReporter, handlePress, localNotifications]);
}
