import {
  createAlertMessage,
  getMessageId,
  shouldAlert,
} from '@rebond/functions/domain/notificationDelivery';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { PAGE_SIZE } from '../../../api/firestore';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/ServicesProvider';
import { createUserQueryOptions } from '../../players/hooks/usePlayers';
import { useRelations } from '../../players/hooks/useRelations';
import { watchUnreadNotifications } from '../api/notifications';
import { useNotificationSettingsQuery } from './useNotificationSettings';

/** Returns a snapshot handler that reports each notification created after the first snapshot. */
function createArrivalDetector(onArrival) {
  let knownIds = null;
  let backlogEndTime = 0;

  return (notifications) => {
    if (knownIds === null) {
      knownIds = new Set(notifications.map(getMessageId));
      // The rest of a long backlog enters later snapshots, as newer notifications are read.
      backlogEndTime = notifications[PAGE_SIZE - 1]?.createdAt ?? 0;
    }
    for (const notification of notifications) {
      const messageId = getMessageId(notification);
      if (notification.createdAt > backlogEndTime && !knownIds.has(messageId)) {
        knownIds.add(messageId);
        onArrival(notification);
      }
    }
  };
}

/** Displays what reaches the inbox while the app runs, which needs no push service. */
export function useInboxAlerts() {
  const { firebase, userId } = useAccount();
  const { localNotifications, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { language } = useFormat();
  const { data: settings } = useNotificationSettingsQuery();
  const relations = useRelations();
  const isReady = Boolean(settings) && relations.isLoaded;

  const { mutate: displayAlert } = useMutation({
    async mutationFn(notification) {
      if (shouldAlert(notification, { ...settings, ...relations })) {
        const { actorId } = notification;
        const actor =
          actorId && (await queryClient.fetchQuery(createUserQueryOptions(firebase, actorId)));
        await localNotifications.display(createAlertMessage(notification, { language, actor }));
      }
    },
  });

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    // The SDK serves this listener and the badge's from the same reads.
    const watch = watchUnreadNotifications(firebase, userId);
    return watch(createArrivalDetector(displayAlert), crashReporter.reportError);
  }, [crashReporter, displayAlert, firebase, isReady, userId]);
}

/** Displays pushed messages, except those sent to an account that used this phone before. */
export function usePushAlerts() {
  const { userId } = useAccount();
  const { pushService, localNotifications, crashReporter } = useServices();

  useEffect(
    () =>
      pushService?.onMessage(({ recipientId = userId, ...message }) => {
        if (recipientId === userId) {
          localNotifications.display(message).catch(crashReporter.reportError);
        }
      }),
    [crashReporter, localNotifications, pushService, userId],
  );
}
