import { isNotificationVisible } from '@rebond/functions/domain/notificationDelivery';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { createLiveQueryOptions } from '../../../api/liveQueries';
import { useRelations } from '../../players/hooks/useRelations';
import { watchUnreadNotifications } from '../api/notifications';
import { notificationKeys } from './notificationKeys';

/** The most recent unread notifications, kept up to date. */
export function useUnreadNotifications() {
  const { firebase, userId } = useAccount();
  const { hiddenUserIds } = useRelations();
  const { data: notifications = [] } = useQuery(
    createLiveQueryOptions({
      queryKey: notificationKeys.unread,
      watch: watchUnreadNotifications(firebase, userId),
    }),
  );
  return notifications.filter((notification) => isNotificationVisible(notification, hiddenUserIds));
}
