import { getMessageId, isNotificationVisible } from '@rebond/functions/domain/notificationDelivery';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useToast } from '../../../components';
import { useRelations } from '../../players/hooks/useRelations';
import { fetchInboxPage, markAllAsRead, markAsRead } from '../api/notifications';
import { notificationKeys } from './notificationKeys';
import { useUnreadNotifications } from './useUnreadNotifications';

/** The pages of the inbox, read again whenever the unread listener reports a change. */
export function useInbox() {
  const { firebase, userId } = useAccount();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const { hiddenUserIds } = useRelations();
  const unreadNotifications = useUnreadNotifications();
  const { query, items } = usePagedQuery({
    queryKey: notificationKeys.inbox,
    fetchPage: (cursor) => fetchInboxPage(firebase, userId, cursor),
    refetchOnMount: 'always',
  });

  const unreadIds = unreadNotifications.map(getMessageId).join();
  const lastUnreadIds = useRef(unreadIds);
  useEffect(() => {
    if (unreadIds !== lastUnreadIds.current) {
      lastUnreadIds.current = unreadIds;
      // Invalidation alone would keep a first read that started before the change.
      const filter = { queryKey: notificationKeys.inbox };
      queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
    }
  }, [queryClient, unreadIds]);

  const markOneMutation = useMutation({
    mutationFn: (notificationId) => markAsRead(firebase, notificationId),
    // The listener does not cover an unread notification beyond its page.
    onSuccess: () => query.refetch({ cancelRefetch: false }),
  });
  const markAllMutation = useMutation({
    mutationFn: () => markAllAsRead(firebase, userId),
    onError: showError,
  });

  return {
    query,
    notifications: items.filter((item) => isNotificationVisible(item, hiddenUserIds)),
    hasUnread: unreadNotifications.length > 0,
    markOneMutation,
    markAllMutation,
  };
}
