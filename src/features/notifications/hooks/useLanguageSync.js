import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { useIsOnline } from '../../../api/useIsOnline';
import { useFormat } from '../../../i18n/useFormat';
import { saveLanguage } from '../api/settings';

/**
 * Tells the server which language to push in. It does not react to the stored value, or two phones
 * in different languages would overwrite each other without end.
 */
export function useLanguageSync() {
  const { firebase, userId } = useAccount();
  const { language } = useFormat();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({ mutationFn: (value) => saveLanguage(firebase, userId, value) });

  useEffect(() => {
    if (isOnline) {
      mutate(language);
    }
  }, [isOnline, language, mutate]);
}
