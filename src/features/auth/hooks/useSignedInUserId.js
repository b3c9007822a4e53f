import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider';
import { watchSignedInUser } from '../api/session';

/** Returns `{ isLoaded, userId }`; `userId` is null when no account is signed in. */
export function useSignedInUserId() {
  const { firebase } = useServices();
  const [state, setState] = useState({ isLoaded: false, userId: null });

  useEffect(
    () =>
      watchSignedInUser(firebase, (user) =>
        setState({ isLoaded: true, userId: user?.uid ?? null }),
      ),
    [firebase],
  );

  return state;
}
