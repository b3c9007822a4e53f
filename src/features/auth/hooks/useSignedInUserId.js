import { useEffect, useState } from 'react';
import { string } from 'yup';
import { createScopedStorage } from '../../../api/scopedStorage';
import { useServices } from '../../../services/ServicesProvider';
import { watchSignedInUser } from '../api/session';

const STORAGE_NAME = 'signedInUserId';

/**
 * Returns `{ isLoaded, userId }`; `userId` is null when no account is signed in.
 * Firebase verifies a stored session with its server before it reports it, which takes up to a
 * minute on a weak network. Until then `isLoaded` is false and `userId` is the last one reported,
 * so that the cached screens open at once. Their requests wait for the verification.
 */
export function useSignedInUserId() {
  const { firebase, storage, crashReporter } = useServices();
  const [storedUserId, setStoredUserId] = useState(null);
  const [verifiedUserId, setVerifiedUserId] = useState(undefined);

  useEffect(() => {
    const deviceStorage = createScopedStorage(storage, 'device');
    deviceStorage.read(STORAGE_NAME, string()).then(setStoredUserId, crashReporter.reportError);

    return watchSignedInUser(firebase, (user) => {
      setVerifiedUserId(user?.uid ?? null);
      const storageUpdate = user
        ? deviceStorage.write(STORAGE_NAME, user.uid)
        : deviceStorage.remove(STORAGE_NAME);
      storageUpdate.catch(crashReporter.reportError);
    });
  }, [crashReporter, firebase, storage]);

  const isLoaded = verifiedUserId !== undefined;
  return { isLoaded, userId: isLoaded ? verifiedUserId : storedUserId };
}
