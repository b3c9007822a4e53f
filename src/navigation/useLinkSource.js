import { URL_PREFIX } from '@rebond/functions/domain/links';
import { useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';

/**
 * Returns the `getInitialURL` and `subscribe` linking options of a navigator that mounts late, or
 * more than once. A link waits for it through sign-in and onboarding, and is delivered only once.
 */
export function useLinkSource() {
  const pendingUrlRef = useRef(null);
  const listenerRef = useRef(null);

  useEffect(() => {
    pendingUrlRef.current = Linking.getInitialURL();
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (listenerRef.current) {
        listenerRef.current(url);
      } else if (url.startsWith(URL_PREFIX)) {
        // The prefix excludes the redirect of Google sign-in on iOS.
        pendingUrlRef.current = url;
      }
    });
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      async getInitialURL() {
        const url = pendingUrlRef.current;
        pendingUrlRef.current = null;
        return url;
      },
      subscribe(listener) {
        listenerRef.current = listener;
        return () => {
          listenerRef.current = null;
        };
      },
    }),
    [],
  );
}
