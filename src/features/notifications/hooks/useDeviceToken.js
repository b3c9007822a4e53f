import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useServices } from '../../../services/ServicesProvider';
import { deleteDeviceToken, saveDeviceToken } from '../api/deviceTokens';
import { notificationKeys } from './notificationKeys';

const REMOVAL_TIMEOUT_MS = 3000;

/** Registers this phone once per launch. As a query, it waits for the network and retries. */
export function useDeviceTokenRegistration() {
  const { firebase, userId } = useAccount();
  const { pushService } = useServices();
  useQuery({
    queryKey: notificationKeys.deviceToken,
    async queryFn() {
      const token = await pushService.register();
      await saveDeviceToken(firebase, userId, token);
      return token;
    },
    enabled: Boolean(pushService),
    staleTime: 'static',
    meta: { isTransient: true },
  });
}

/**
 * Returns `removeDeviceToken()`, which never rejects and resolves within `REMOVAL_TIMEOUT_MS`, so
 * that sign-out works offline. The server removes a token left behind at the phone's next sign-in.
 */
export function useRemoveDeviceToken() {
  const { firebase, userId } = useAccount();
  const { pushService } = useServices();

  return async function removeDeviceToken() {
    if (!pushService) {
      return;
    }
    const removal = pushService
      .register()
      .then((token) => deleteDeviceToken(firebase, userId, token));
    let timeoutId;
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(resolve, REMOVAL_TIMEOUT_MS);
    });
    await Promise.race([Promise.allSettled([removal]), timeout]);
    clearTimeout(timeoutId);
  };
}
