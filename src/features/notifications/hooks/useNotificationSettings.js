import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { useToast } from '../../../components';
import { saveCategory, watchSettings } from '../api/settings';
import { notificationKeys } from './notificationKeys';

/** The account's `{ language, mutedCategories }`, kept up to date. */
export function useNotificationSettingsQuery() {
  const { firebase, userId } = useAccount();
  return useQuery(
    createLiveQueryOptions({
      queryKey: notificationKeys.settings,
      watch: watchSettings(firebase, userId),
    }),
  );
}

/** Takes `{ category, isEnabled }`. The listener shows the change at once, and undoes a refused one. */
export function useCategoryMutation() {
  const { firebase, userId } = useAccount();
  const { showError } = useToast();
  return useMutation({
    mutationFn: (change) => saveCategory(firebase, userId, change),
    onError: showError,
  });
}
