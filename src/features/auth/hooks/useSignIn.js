import { useState } from 'react';
import { assertOnline } from '../../../api/errors';
import { useServices } from '../../../services/ServicesProvider';
import { signInWithGoogleToken } from '../api/session';

export function useSignIn() {
  const { firebase, googleSignIn } = useServices();
  const [error, setError] = useState(null);

  async function signIn() {
    setError(null);
    try {
      assertOnline();
      const idToken = await googleSignIn.requestIdToken();
      if (idToken !== null) {
        await signInWithGoogleToken(firebase, idToken);
      }
    } catch (signInError) {
      setError(signInError);
    }
  }

  return { signIn, error };
}
