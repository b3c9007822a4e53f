import { useAccount } from '../../../api/AccountProvider';
import { CACHE_STORAGE_NAME } from '../../../api/cachePersistence';
import { useServices } from '../../../services/ServicesProvider';
import { signOutOfFirebase } from '../api/session';

/**
 * Returns `endSession({ shouldEraseAccountData })`, which signs out and removes the cached screens
 * and local notifications. Unsent scores and drafts wait for the account's next sign-in, unless
 * `shouldEraseAccountData` is set.
 */
export function useEndSession() {
  const { firebase, accountStorage } = useAccount();
  const { googleSignIn, localNotifications, mediaFiles } = useServices();

  return async function endSession({ shouldEraseAccountData = false } = {}) {
    accountStorage.close();
    await signOutOfFirebase(firebase);
    await Promise.allSettled([
      ...(shouldEraseAccountData
        ? [accountStorage.clear(), mediaFiles.removeAll()]
        : [accountStorage.remove(CACHE_STORAGE_NAME)]),
      localNotifications.cancelAll(),
      googleSignIn.signOut(),
    ]);
  };
}
