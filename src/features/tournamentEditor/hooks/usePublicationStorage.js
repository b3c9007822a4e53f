import { useEffect, useRef } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { useServices } from '../../../services/ServicesProvider';
import { removePublication, storePublication } from '../api/pendingPublication';

/**
 * Returns the function that stores the form's publication. The form closes once it is published or
 * discarded, which removes it. `isResumed` is true when the form opened on the stored publication.
 */
export function usePublicationStorage(isResumed) {
  const { accountStorage } = useAccount();
  const { crashReporter } = useServices();
  const isStoredRef = useRef(isResumed);

  useEffect(
    () => () => {
      if (isStoredRef.current) {
        removePublication({ accountStorage }).catch(crashReporter.reportError);
      }
    },
    [accountStorage, crashReporter],
  );

  return (publication) => {
    isStoredRef.current = true;
    // A full disk does not prevent publishing.
    return storePublication({ accountStorage }, publication).catch(crashReporter.reportError);
  };
}
